import type { FileChooser, Locator, Page } from '@playwright/test'
import type { DeviceDriver } from './fixtures'

/** A string must equal the whole accessible name. */
type AccessibleName = string | RegExp

export function getButton(scope: Page | Locator, name: AccessibleName): Locator {
  return scope.getByRole('button', { name, exact: true })
}

export function getTextField(scope: Page | Locator, name: AccessibleName): Locator {
  return scope.getByRole('textbox', { name, exact: true })
}

export function getItemRows(page: Page, text = ''): Locator {
  return getButton(page, /\d packs? /).filter({ hasText: text })
}

export function pressButton(scope: Page | Locator, name: AccessibleName): Promise<void> {
  return getButton(scope, name).click()
}

export function selectTab(page: Page, name: AccessibleName): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click()
}

export async function openRemindersSegment(page: Page, name: string): Promise<void> {
  await selectTab(page, 'Reminders')
  await selectTab(page, name)
}

export async function openSetting(page: Page, name: string): Promise<void> {
  await selectTab(page, 'Settings')
  await pressButton(page, name)
}

export async function chooseOption(page: Page, label: string, option: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}(:|$)`))
  await page.getByRole('radio', { name: option }).click()
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ])
  await fileChooser.setFiles(file)
}

/** Returns the path of the file that the button downloads. */
export async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ])
  return download.path()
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

export async function searchCatalog(page: Page, query: string): Promise<void> {
  await selectTab(page, 'Catalog')
  await getTextField(page, 'Name or active substance').fill(query)
}

/** Returns the path of the backup and stays on the Backup screen. */
export async function exportBackup(page: Page): Promise<string> {
  await openSetting(page, 'Backup')
  return downloadFile(page, 'Export a CSV backup')
}

export async function deleteAllData(page: Page): Promise<void> {
  await openSetting(page, 'Delete all data')
  await getTextField(page, 'Type DELETE to confirm').fill('DELETE')
  await pressButton(page, 'Delete everything')
}
