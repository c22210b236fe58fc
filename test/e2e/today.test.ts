import { expect, test } from './fixtures'
import { getButton, pressButton, selectTab } from './steps'

const ITEMS = [
  { id: 'glikoren', name: 'Glikoren', strength: null, unitsPerPack: 1400 },
  { id: 'bisovera', name: 'Bisovera', strength: null },
]
const GLIKOREN = { itemId: 'glikoren', times: ['08:00', '20:00'], startDate: '2027-01-11' }
const BISOVERA = { itemId: 'bisovera', startDate: '2027-01-02', doseCount: 21 }

async function openToday({ page, device }, data = {}) {
  await device.seedDatabase({ items: ITEMS, reminders: [GLIKOREN, BISOVERA], ...data })
  await selectTab(page, 'Reminders')
}

test.use({ now: '2027-01-11T08:04' })

test('takes, undoes and skips a dose, and keeps the answer after a reload', async ({
  page,
  device,
}) => {
  await openToday({ page, device })
  await expect(page.getByText('Due now')).toBeVisible()
  await expect(page.getByText('dose 10 of 21')).toBeVisible()
  await expect(page.getByText('Stock: lasts through 17 Jan')).toHaveCount(2)

  await pressButton(page, /^Take: Glikoren, 08:00/)
  await expect(page.getByText('Taken 08:04')).toBeVisible()
  await pressButton(page, 'Undo')
  await pressButton(page, /^Skip: Glikoren, 08:00/)
  await expect(getButton(page, /^Glikoren, 08:00.*Skipped/)).toBeVisible()

  await page.reload()
  await selectTab(page, 'Reminders')
  await expect(getButton(page, /^Glikoren, 08:00.*Skipped/)).toBeVisible()
})

test('"Take all" answers one time of day, and each dose can be cleared', async ({
  page,
  device,
}) => {
  await openToday({ page, device })
  await pressButton(page, /^Take all/)
  await expect(page.getByText('Taken 08:04')).toHaveCount(2)

  await pressButton(page, /^Bisovera/)
  await pressButton(page, 'Clear the answer')
  await expect(getButton(page, /^Take: Bisovera/)).toBeVisible()
  await expect(page.getByText('Taken 08:04')).toHaveCount(1)
})

test('a double tap records one dose and opens nothing', async ({ page, device }) => {
  await openToday({ page, device })
  await getButton(page, /^Take: Glikoren, 08:00/).dblclick()
  await expect(page.getByText('Taken 08:04')).toHaveCount(1)
  await selectTab(page, 'Cabinet')
  await pressButton(page, /^Glikoren/)
  await expect(page.getByText('13 tablets').first()).toBeVisible()
})

test('asks before taking a dose hours early, and offers no tick on later days', async ({
  page,
  device,
}) => {
  await openToday({ page, device })
  await pressButton(page, /^Take: Glikoren, 20:00/)
  await expect(page.getByRole('dialog', { name: 'Not due until 20:00' })).toBeVisible()
  await pressButton(page, 'Cancel')
  await expect(getButton(page, /^Take: Glikoren, 20:00/)).toBeVisible()

  await page.getByRole('radio', { name: '12 January' }).click()
  await expect(page.getByText('Planned')).toHaveCount(3)
  await expect(getButton(page, /^Take/)).toHaveCount(0)
})

test('marks a dose of an earlier week at its own time, and later returns to today', async ({
  page,
  device,
}) => {
  await openToday({ page, device })
  await pressButton(page, 'Previous week')
  await expect(page.getByText('Unconfirmed')).toBeVisible()
  await pressButton(page, /^Take: Bisovera/)
  await expect(page.getByText('Taken 08:00')).toBeVisible()
  await expect(page.getByRole('radio', { name: '4 January: all doses taken' })).toBeChecked()

  await device.setNow('2027-01-11T20:00')
  await expect(page.getByRole('radio', { name: '11 January' })).toBeChecked()
})

test("lists yesterday's late dose after midnight", async ({ page, device }) => {
  await openToday({ page, device }, { reminders: [{ ...GLIKOREN, times: ['23:55'] }] })
  await device.setNow('2027-01-12T00:10')
  const lateGroup = page.getByRole('group', { name: 'Yesterday, 23:55' })
  await pressButton(lateGroup, /^Take: Glikoren/)
  await expect(lateGroup).toContainText('Taken 12 Jan, 00:10')
  await expect(page.getByRole('radio', { name: '11 January: all doses taken' })).toBeVisible()
  await expect(page.getByRole('radio', { name: '12 January: doses planned' })).toBeChecked()
})

test('opens a long day at the dose that is due', async ({ page, device }) => {
  const times = ['06:00', '09:00', '12:00', '15:00', '18:00', '22:00']
  await device.setNow('2027-01-11T22:05')
  await openToday({ page, device }, { reminders: ITEMS.map(({ id }) => ({ itemId: id, times })) })
  await expect(getButton(page, /^Take all: 22:00/)).toBeInViewport()
})

test('says when no usable pack is at home', async ({ page, device }) => {
  const items = [
    { ...ITEMS[0], packCount: 0 },
    { ...ITEMS[1], expiryDate: '2026-12-31' },
  ]
  await openToday({ page, device }, { items })
  await expect(page.getByText('None left at home')).toHaveCount(2)
  await expect(page.getByText('Only expired packs at home')).toBeVisible()
})

test('after a zone change, shows the last doses until dismissed', async ({ page, device }) => {
  await device.setTimeZone('Europe/London')
  await openToday({ page, device }, { doseRecords: [{ itemId: 'glikoren', time: '20:00' }] })
  await expect(page.getByText('Last taken yesterday at 19:00, 12 h 4 min ago')).toBeVisible()
  await pressButton(page, 'Got it')
  await expect(page.getByText('Your time zone changed')).toBeHidden()
})

test('a pressed notification scrolls to its dose, and a snoozed dose says so', async ({
  page,
  device,
}) => {
  const times = ['08:10', '08:15', '08:20', '08:25', '08:30', '08:35']
  await device.setPermission('notifications', true)
  await device.seedDatabase({ items: ITEMS, reminders: [{ ...GLIKOREN, times }] })
  await device.setNow('2027-01-11T08:35')
  const notifications = await device.listDisplayedNotifications()
  const findId = time => notifications.find(({ title, body }) => (title + body).includes(time)).id

  await device.pressNotificationAction(findId('08:30'), 'snooze')
  await device.pressNotification(findId('08:35'))
  await expect(getButton(page, /^Take: Glikoren, 08:35/)).toBeInViewport()
  await expect(page.getByRole('group', { name: '08:30' })).toContainText('snoozed until 08:50')
})
