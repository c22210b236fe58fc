import { readFile } from 'node:fs/promises'
import { expect, test } from './fixtures'
import {
  chooseFile,
  deleteAllData,
  exportBackup,
  getButton,
  getItemRows,
  getTextField,
  openSetting,
  pressButton,
  searchCatalog,
  selectTab,
} from './steps'

test.use({ deviceOptions: { permissions: { notifications: 'granted', calendar: 'granted' } } })

function chooseBackup(page, content) {
  const file = { name: 'backup.csv', mimeType: 'text/csv', buffer: Buffer.from(content) }
  return chooseFile(page, 'Choose a backup file', file)
}

test.beforeEach(async ({ device }) => {
  await device.seedDatabase({
    items: [
      { id: 'dolvira', name: 'Dolvira', expiryDate: '2027-02-28' },
      { name: 'Maść żywokostowa', expiryDate: '2029-05-31', packCount: 0 },
    ],
    reminders: [{ itemId: 'dolvira', useCalendar: true, endDate: '2027-01-12' }],
  })
})

test('edits the expiry rules and the notification time', async ({ page, device }) => {
  await openSetting(page, 'Expiry rules')
  await getTextField(page, 'Days before expiry').fill('366')
  await pressButton(page, 'Add rule')
  await expect(page.getByText('Enter a whole number from 0 to 365')).toBeVisible()

  await getTextField(page, 'Days before expiry').fill('14')
  await pressButton(page, 'Add rule')
  await expect(page.getByRole('switch', { name: '14 days before' })).toBeChecked()
  await page.getByRole('switch', { name: '30 days before' }).click()
  await pressButton(page, 'Remove: 7 days before')
  await pressButton(page, 'Notification time: 09:00')
  await page.getByRole('radio', { name: 'Hour 17' }).click()
  await pressButton(page, 'Done')
  await pressButton(page, 'Back')

  await expect(page.getByText('14 days before, at 17:00')).toBeVisible()
  const fireTimes = (await device.listPendingNotifications()).map(({ fireAt }) => fireAt)
  expect(fireTimes.filter(fireAt => fireAt > '2027-01-13')).toEqual(['2027-02-14T16:00:00.000Z'])
})

test('shows the version, the data credit and the privacy note', async ({ page }) => {
  await selectTab(page, 'Settings')
  await expect(page.getByText(/^Doseshelf \d+\.\d+\.\d+$/)).toBeVisible()
  await expect(page.getByText('Rejestr Produktów Leczniczych')).toBeVisible()

  await pressButton(page, 'Privacy')

  await expect(page.getByText('Your data stays on this device')).toBeVisible()
  await expect(page.getByText('If that calendar syncs to an account')).toBeVisible()
})

test('deletes all data only after DELETE is typed', async ({ page, device }) => {
  expect(await device.listCalendarEvents()).toHaveLength(1)
  expect(await device.listPendingNotifications()).not.toEqual([])
  await searchCatalog(page, 'do')
  await openSetting(page, 'Delete all data')
  await getTextField(page, 'Type DELETE to confirm').fill('DELET')
  await expect(getButton(page, 'Delete everything')).toBeDisabled()

  await getTextField(page, 'Type DELETE to confirm').fill('DELETE')
  await pressButton(page, 'Delete everything')

  await expect(page.getByText('All data deleted')).toBeVisible()
  await expect(getButton(page, 'Add manually')).toBeVisible()
  expect(await device.listPendingNotifications()).toEqual([])
  expect(await device.listCalendarEvents()).toEqual([])
  await selectTab(page, 'Catalog')
  await expect(getTextField(page, 'Name or active substance')).toHaveValue('')
})

test('says that calendar events remain after a wipe without permission', async ({
  page,
  device,
}) => {
  await device.setPermission('calendar', false)

  await deleteAllData(page)

  await expect(page.getByRole('heading', { name: 'Calendar events remain' })).toBeVisible()
  expect(await device.listPendingNotifications()).toEqual([])
  expect(await device.listCalendarEvents()).toHaveLength(1)
})

test('restores an exported backup after a wipe', async ({ page, device }) => {
  const content = await readFile(await exportBackup(page), 'utf8')
  await pressButton(page, 'Back')
  await deleteAllData(page)
  await expect(page.getByText('All data deleted')).toBeVisible()

  await openSetting(page, 'Backup')
  await chooseBackup(page, content)
  await expect(page.getByText('0 now, 2 after restoring')).toBeVisible()
  await expect(page.getByText("Later doses aren't in the backup")).toBeVisible()
  await pressButton(page, 'Replace and restore')

  await expect(page.getByText('Backup restored')).toBeVisible()
  await expect(getItemRows(page, 'Maść żywokostowa')).toBeVisible()
  expect(await device.listCalendarEvents()).toHaveLength(1)
})

test('changes nothing when a backup is malformed or the restore is cancelled', async ({
  page,
  device,
}) => {
  const content = await readFile(await exportBackup(page), 'utf8')
  await device.seedDatabase({
    items: [{ id: 'febrinol', name: 'Febrinol' }],
    reminders: [{ itemId: 'febrinol' }],
  })

  await chooseBackup(page, content.replace('2029-05-31', '01/02/2029'))
  await expect(page.getByText('Row 4, column expiryDate: The date “01/02/2029”')).toBeVisible()
  await pressButton(page, 'Close')
  await chooseBackup(page, content)
  await expect(page.getByText('3 now, 2 after restoring')).toBeVisible()
  await expect(page.getByText('Febrinol 500 mg: the reminders go back')).toBeVisible()
  await pressButton(page, 'Cancel')

  await pressButton(page, 'Back')
  await selectTab(page, 'Cabinet')
  await expect(getItemRows(page)).toHaveCount(3)
})
