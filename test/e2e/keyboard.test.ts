import { expect, test } from './fixtures'
import { getButton, getItemRows } from './steps'

test('a dialog takes the keyboard focus and keeps it from the screen below', async ({
  page,
  device,
}) => {
  await device.seedDatabase({ items: [{ name: 'Dolvira' }] })
  await getItemRows(page).press('Enter')
  await getButton(page, 'Delete').press('Enter')
  const dialog = page.getByRole('dialog')
  await expect(dialog).toBeFocused()

  await page.keyboard.press('Tab')
  await expect(getButton(dialog, 'Delete')).toBeFocused()
  await page.keyboard.press('Shift+Tab')
  await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0)

  await getButton(dialog, 'Cancel').press('Enter')
  await expect(dialog).toBeHidden()
})
