import { CALENDAR_IDS } from '../../dev/fakes/deviceState'
import { expect, test } from './fixtures'
import { openRemindersSegment, openSetting, pressButton } from './steps'

const getCalendarSwitch = page => page.getByRole('switch', { name: 'Add to phone calendar' })
const listCalendarIds = async device =>
  (await device.listCalendarEvents()).map(({ calendarId }) => calendarId)

async function saveReminder(page) {
  await pressButton(page, 'Save')
  await expect(page.getByText('Reminder saved')).toBeVisible()
}

const openReminder = page => pressButton(page, /Every day at 08:00/)

test.beforeEach(async ({ page, device }) => {
  await device.seedDatabase({ items: [{ name: 'Dolvira', strength: '200 mg' }] })
  await pressButton(page, /^Dolvira/)
  await pressButton(page, 'Add reminder')
  await page.getByText('Twice a day').click()
  await getCalendarSwitch(page).click()
})

test('a reminder at 08:00 and 20:00 gives two events and notifications that survive a reload', async ({
  page,
  device,
}) => {
  await saveReminder(page)
  await openReminder(page)
  await expect(page.getByText('Doseshelf · on this phone only')).toBeVisible()
  await expect(page.getByText('Alerts scheduled through 10 Feb')).toBeVisible()
  const events = await device.listCalendarEvents()
  const notifications = await device.listPendingNotifications()

  const expectedStarts = ['2027-01-11T07:00:00.000Z', '2027-01-11T19:00:00.000Z']
  expect(events).toMatchObject(
    expectedStarts.map(start => ({ start, title: 'Dolvira 200 mg: 1 tablet' })),
  )
  expect(notifications.slice(0, 2).map(({ fireAt }) => fireAt)).toEqual(expectedStarts)

  await page.reload()
  expect(await device.listCalendarEvents()).toEqual(events)
  expect(await device.listPendingNotifications()).toEqual(notifications)
  expect(await device.getQueryCount()).toBeLessThanOrEqual(30)
})

test('events move to the calendar that is chosen in Settings', async ({ page, device }) => {
  await saveReminder(page)
  await pressButton(page, 'Back')
  await openSetting(page, 'Calendar')
  await page.getByRole('radio', { name: /^Personal, Syncs to Cloud account/ }).click()
  expect(await listCalendarIds(device)).toEqual(Array(2).fill(CALENDAR_IDS.synced))
})

test('the reminder offers the fix for a deleted event and for a deleted calendar', async ({
  page,
  device,
}) => {
  await saveReminder(page)
  const [event] = await device.listCalendarEvents()

  await device.deleteCalendarEvent(event.id)
  await pressButton(page, 'Back')
  await openRemindersSegment(page, 'Medicines')
  await page.getByText('No longer in your calendar').click()
  await pressButton(page, 'Add again')
  expect(await device.listCalendarEvents()).toHaveLength(2)

  await device.deleteCalendar(event.calendarId)
  expect(await device.listCalendarEvents()).toEqual([])
  await pressButton(page, 'Choose')
  await page.getByRole('radio', { name: 'Phone, On this phone only' }).click()
  await expect(page.getByText('Phone · on this phone only')).toBeVisible()
  expect(await listCalendarIds(device)).toEqual(Array(2).fill(CALENDAR_IDS.local))
})

test('events that cannot be removed are reported until access returns', async ({
  page,
  device,
}) => {
  await saveReminder(page)
  await device.setPermission('calendar', false)
  await page.getByRole('switch', { name: /Dolvira/ }).click()
  await pressButton(page, 'Back')

  await pressButton(page, 'Remove old events')
  await pressButton(page, 'Allow access')
  await expect.poll(() => device.listOpenedSettingsPages()).toEqual(['app'])

  await device.setPermission('calendar', true)
  await expect(page.getByText('Old events remain in your calendar')).toBeHidden()
  expect(await device.listCalendarEvents()).toEqual([])
})

test.describe('with calendar access denied', () => {
  test.use({ deviceOptions: { permissions: { calendar: 'denied' } } })

  test('saving says that only notifications are used, and the notification fires', async ({
    page,
    device,
  }) => {
    await saveReminder(page)
    await expect(
      page.getByText('Calendar access off — reminders will use notifications only', {
        exact: true,
      }),
    ).toBeVisible()

    await device.setNow('2027-01-11T08:00')
    expect(await device.listDisplayedNotifications()).toMatchObject([
      { title: 'Medicine at 08:00' },
    ])
    expect(await device.listCalendarEvents()).toEqual([])
  })
})

test.describe('on ios', () => {
  test.use({ deviceOptions: { platform: 'ios' } })

  test('the option stays off until a calendar is chosen, and a synced one is labelled', async ({
    page,
    device,
  }) => {
    await expect(
      page.getByRole('radio', { name: /^Personal, Syncs to Cloud account/ }),
    ).toBeVisible()
    await expect(page.getByRole('radio', { name: /Holidays/ })).toBeHidden()
    await pressButton(page, 'Close')
    await expect(getCalendarSwitch(page)).not.toBeChecked()

    await getCalendarSwitch(page).click()
    await page.getByRole('radio', { name: 'Phone, On this phone only' }).click()
    await saveReminder(page)
    expect(await listCalendarIds(device)).toEqual(Array(2).fill(CALENDAR_IDS.local))
  })
})
