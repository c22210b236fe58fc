import type { Page } from '@playwright/test'
import type { DeviceDriver } from './fixtures'

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click()
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true })
}

export function getItemRows(page: Page, text = '') {
  return page.getByRole('button', { name: /\d packs? / }).filter({ hasText: text })
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) }).click()
  await page.getByRole('radio', { name: option }).click()
}

/** From the Cabinet to the Details step. */
export async function scanPack(page: Page, device: DeviceDriver, payload: string): Promise<void> {
  await pressButton(page, 'Add medicine')
  await device.scanCode(payload)
  await pressButton(page, 'Skip')
}

export async function fillManualItem(page: Page, name: string, expiry: string): Promise<void> {
  await getTextField(page, 'Name').fill(name)
  await chooseOption(page, 'Form', 'Tablet')
  await getTextField(page, 'Expiry date').fill(expiry)
}
