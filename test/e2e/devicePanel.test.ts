import { expect, test } from './fixtures'
import { pressButton, selectTab } from './steps'

test.use({ viewport: { width: 1280, height: 900 }, now: '2027-01-14T13:00' })

test('the panel delivers the next notification and its action reaches the app', async ({
  page,
}) => {
  const notifications = page.getByRole('region', { name: 'Notifications' })
  await pressButton(page, 'Load sample household')

  await pressButton(notifications, 'Jump to the first')
  await selectTab(page, 'Reminders')
  await pressButton(notifications, 'Taken')

  await expect(page.getByText('Taken 14:00')).toBeVisible()
  await expect(notifications).toContainText('Delivered: 0')
})

test('notifications and calendar events survive the reload that a platform change causes', async ({
  page,
  device,
}) => {
  await device.loadSampleHousehold()
  const expectedNotifications = await device.listPendingNotifications()
  const expectedEvents = await device.listCalendarEvents()

  await Promise.all([page.waitForEvent('load'), page.getByLabel('Platform').selectOption('iOS')])

  expect(expectedNotifications).not.toEqual([])
  expect(await device.listPendingNotifications()).toEqual(
    expect.arrayContaining(expectedNotifications),
  )
  expect(await device.listCalendarEvents()).toEqual(expectedEvents)
  await expect(page.getByLabel('Platform')).toHaveValue('ios')
  await expect(page.getByRole('region', { name: 'Calendar app' })).toContainText('Glikoren 500')
})

test("no label in the panel matches one of the app's main fields", async ({ page }) => {
  await page.getByLabel('Platform').waitFor()
  await expect(page.getByLabel(/name|dose|expiry|batch/i)).toHaveCount(0)
})
