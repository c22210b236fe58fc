import { range } from 'es-toolkit'
import { expect, test } from './fixtures'

test('the last row of a list scrolls clear of a toast, and stays in position when it closes', async ({
  page,
  device,
}) => {
  await device.seedDatabase({
    items: range(10, 25).map(number => ({ name: `Medicine ${number}`, packCount: 0 })),
  })
  await page.getByRole('button', { name: /To buy/ }).click()
  await page.getByRole('button', { name: 'Dismiss Medicine 10' }).click()
  const toast = page.getByRole('status').filter({ hasText: 'Undo' })
  const toastBox = await toast.boundingBox()
  const lastButton = page.getByRole('button', { name: 'Dismiss Medicine 24' })

  await expect(async () => {
    await page.mouse.wheel(0, 5000)
    const { y, height } = await lastButton.boundingBox({ timeout: 500 })
    expect(y + height).toBeLessThanOrEqual(toastBox.y)
  }).toPass({ timeout: 15_000 })

  await toast.getByText('Removed from your buy list').click()
  await expect(toast).toBeHidden()
  const { y, height } = await lastButton.boundingBox()
  expect(y + height).toBeLessThanOrEqual(toastBox.y)
})
