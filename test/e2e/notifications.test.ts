import { expect, test } from './fixtures'
import { getButton, pressButton, selectTab } from './steps'

const ITEM = { id: 'item', name: 'Dolvira', strength: '200 mg' }
const HOUSEHOLD = { items: [ITEM], reminders: [{ itemId: ITEM.id, personName: 'Mum' }] }

test('an item that expires in 20 days gets the 7-day notice only, and permission is asked', async ({
  page,
  device,
}) => {
  await pressButton(page, 'Scan')
  await device.scanCode('010590123412345717270100')
  await pressButton(page, 'Skip')
  await pressButton(page, 'Save')
  await expect(page.getByText('Soon', { exact: true })).toBeVisible()

  expect(await device.listPendingNotifications()).toMatchObject([
    { fireAt: '2027-01-24T08:00:00.000Z', body: 'Paracetamol X 500 mg: use by 31 Jan 2027' },
  ])

  await device.setNow('2027-01-24T09:05')
  const [notice] = await device.listDisplayedNotifications()
  await device.pressNotification(notice.id)
  await expect(getButton(page, 'Add reminder')).toBeVisible()
})

test('saving the first reminder asks for permission, so its dose sounds', async ({
  page,
  device,
}) => {
  await device.seedDatabase({ items: [ITEM] })
  await expect(getButton(page, 'Allow notifications')).toBeVisible()
  await pressButton(page, /^Dolvira/)
  await pressButton(page, 'Add reminder')
  await pressButton(page, 'Save')
  await expect(page.getByText('Reminder saved')).toBeVisible()

  await device.setNow('2027-01-11T08:00')
  expect(await device.listDisplayedNotifications()).toMatchObject([{ title: 'Medicine at 08:00' }])
})

test('a banner asks for permission once something is planned', async ({ page, device }) => {
  await expect(getButton(page, 'Allow notifications')).toBeHidden()
  await device.seedDatabase(HOUSEHOLD)
  await pressButton(page, 'Allow notifications')
  await expect(getButton(page, 'Allow notifications')).toBeHidden()
  await device.setNow('2027-01-11T08:00')
  expect(await device.listDisplayedNotifications()).toHaveLength(1)
})

test.describe('with notification permission', () => {
  test.use({ deviceOptions: { permissions: { notifications: 'granted' } } })
  test.beforeEach(({ device }) => device.seedDatabase(HOUSEHOLD))

  for (const [permission, title] of [
    ['notifications', 'Notifications are off'],
    ['exactAlarms', 'Alerts may be late'],
  ]) {
    test(`denying ${permission} shows a banner that opens the setting`, async ({
      page,
      device,
    }) => {
      await device.setPermission(permission, false)
      await expect(page.getByText(title)).toBeVisible()
      await selectTab(page, 'Reminders')
      await pressButton(page, 'Open settings')
      expect(await device.listOpenedSettingsPages()).toEqual([permission])

      await device.setPermission(permission, true)
      await expect(page.getByText(title)).toHaveCount(0)
    })
  }

  test('a dose is snoozed and then taken from its notification', async ({ page, device }) => {
    await selectTab(page, 'Reminders')
    for (const [time, actionId] of [
      ['08:00', 'snooze'],
      ['08:15', 'take'],
    ]) {
      await device.setNow(`2027-01-11T${time}`)
      const [{ id, title, body }] = await device.listDisplayedNotifications()
      expect([title, body]).toEqual(['Mum · Medicine at 08:00', 'Dolvira 200 mg: 1 tablet'])
      await device.pressNotificationAction(id, actionId)
    }
    await expect(page.getByText('Taken 08:15')).toBeVisible()
  })

  test("pressing yesterday's notification opens that day from any screen", async ({
    page,
    device,
  }) => {
    await pressButton(page, /^Dolvira/)
    await device.setNow('2027-01-12T07:00')
    const [notification] = await device.listDisplayedNotifications()
    await device.pressNotification(notification.id)

    await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true')
    await expect(page.getByRole('radio', { name: /Monday, 11 January/ })).toBeChecked()
  })

  test('Settings says how far alerts reach, tests them and opens the battery settings', async ({
    page,
    device,
  }) => {
    await selectTab(page, 'Settings')
    await expect(page.getByText('Alerts scheduled through 13 Mar')).toBeVisible()
    await pressButton(page, 'Alerts')
    await pressButton(page, 'Battery settings')
    await pressButton(page, 'Send a test notification')

    expect(await device.listDisplayedNotifications()).toMatchObject([
      { title: 'Test notification' },
    ])
    expect(await device.listOpenedSettingsPages()).toEqual(['battery'])
  })
})
