import { getItemRows } from './cabinetSteps'
import { expect, test } from './fixtures'

test('a dialog takes the keyboard focus and keeps it from the screen below', async ({
  page,
  device,
}) => {
  await device.seedDatabase({ items: [{ name: 'Dolvira' }] })
  await getItemRows(page).press('Enter')
  await page.getByRole('button', { name: 'Delete' }).press('Enter')
  const dialog = page.getByRole('dialog')
  await expect(dialog).toBeFocused()

  await page.keyboard.press('Tab')
  await expect(dialog.getByRole('button', { name: 'Delete' })).toBeFocused()
  await page.keyboard.press('Shift+Tab')
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0)

  await dialog.getByRole('button', { name: 'Cancel' }).press('Enter')
  await expect(dialog).toBeHidden()
})
