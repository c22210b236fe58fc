import { FIXTURE_GTINS } from '../register/fixtureGtins'
import { expect, test } from './fixtures'
import {
  chooseFile,
  fillManualItem,
  getButton,
  getItemRows,
  getTextField,
  pressButton,
  scanPack,
} from './steps'

const DATA_MATRIX = `010${FIXTURE_GTINS.paracetamol}1727050010AB12`
const STORED_ITEM = {
  name: 'Paracetamol X',
  gtin: FIXTURE_GTINS.paracetamol,
  expiryDate: '2027-05-31',
}

async function pickPhoto(page) {
  const buffer = await page.screenshot()
  await chooseFile(page, 'Choose from gallery', { name: 'box.png', mimeType: 'image/png', buffer })
  await expect(page.getByLabel('Photo of the pack')).toBeVisible()
}

test('a scanned pack is saved once with its catalog data and survives a reload', async ({
  page,
  device,
}) => {
  await scanPack(page, device, FIXTURE_GTINS.paracetamol)
  await getTextField(page, 'Expiry date').fill('05/2027')
  await pressButton(page, 'Increase: Pack count')
  await getButton(page, 'Save').dblclick()

  await expect(page.getByText('Added to your cabinet')).toBeVisible()
  await page.reload()
  await expect(getItemRows(page)).toHaveText([
    /Paracetamol X500 mg · Tabletki2 packs · 31 May 2027/,
  ])
})

test('a DataMatrix prefills the expiry and batch, and a double tap on Skip does not save', async ({
  page,
  device,
}) => {
  await pressButton(page, 'Scan')
  await device.scanCode(DATA_MATRIX)
  await getButton(page, 'Skip').dblclick({ position: { x: 320, y: 20 } })
  await device.waitUntilIdle()

  await expect(getTextField(page, 'Expiry date')).toHaveValue('05/2027')
  await expect(getTextField(page, 'Batch')).toHaveValue('AB12')
  await expect(getTextField(page, 'Units per pack')).toHaveValue('20')
})

test('offline, a scan falls back to the manual form and keeps its fields', async ({
  page,
  device,
}) => {
  await device.setOnline(false)
  await pressButton(page, 'Scan')
  await device.scanCode(`010${FIXTURE_GTINS.paracetamol}1727051510AB12`)
  await expect(page.getByText('Not found in catalog')).toBeVisible()
  await pressButton(page, 'Skip')
  await fillManualItem(page, 'Painkiller', '05/2027')
  await pressButton(page, 'Save')

  await getItemRows(page, '15 May 2027').click()
  await expect(page.getByText('AB12')).toBeVisible()
  await expect(page.getByText(FIXTURE_GTINS.paracetamol)).toBeVisible()
})

test('an unreadable code is reported and the camera keeps scanning', async ({ page, device }) => {
  await pressButton(page, 'Scan')
  await device.scanCode('5901234123450')
  await expect(page.getByText('Code not recognised')).toBeVisible()
  await device.scanCode(FIXTURE_GTINS.paracetamol)
  await expect(page.getByText('Paracetamol X')).toBeVisible()
})

test('manual entry during a slow lookup aborts the request and keeps the scanned fields', async ({
  page,
  device,
  register,
}) => {
  register.setFault({ kind: 'timeout' })
  await pressButton(page, 'Scan')
  await Promise.all([page.waitForRequest(/eanGtin/), device.scanCode(DATA_MATRIX)])
  await Promise.all([page.waitForEvent('requestfailed'), pressButton(page, 'Enter manually')])
  await pressButton(page, 'Skip')

  await expect(getTextField(page, 'Name')).toHaveValue('')
  await expect(getTextField(page, 'Batch')).toHaveValue('AB12')
})

test('the user chooses between two medicines that share a code', async ({ page, device }) => {
  await pressButton(page, 'Scan')
  await device.scanCode(`010${FIXTURE_GTINS.sharedByTwoProducts}17270500`)
  await pressButton(page, /Okulatan/)
  await pressButton(page, 'Skip')
  await pressButton(page, 'Save')
  await expect(getItemRows(page)).toHaveText([/Okulatan/])
})

test('without camera access, the manual form validates', async ({ page, device }) => {
  await device.setPermission('camera', false)
  await pressButton(page, 'Scan')
  await expect(page.getByText('Camera access is off')).toBeVisible()
  await pressButton(page, 'Enter manually')
  await pressButton(page, 'Skip')
  await getTextField(page, 'Expiry date').fill('01/2038')
  await pressButton(page, 'Save')
  await expect(page.getByRole('alert')).toHaveText([
    "Enter the medicine's name",
    'The year must be from 2022 to 2037',
  ])
})

test('a name and a full date from the number pad are enough to save', async ({ page }) => {
  await pressButton(page, 'Add manually')
  await pressButton(page, 'Skip')
  await getTextField(page, 'Name').fill('Magnez')
  await getTextField(page, 'Expiry date').pressSequentially('05062027')
  await expect(getTextField(page, 'Expiry date')).toHaveValue('05/06/2027')
  await pressButton(page, 'Save')
  await expect(getItemRows(page)).toHaveText([/MagnezOther1 pack · 5 Jun 2027/])
})

test('Back returns step by step, and asks before it loses input', async ({ page, device }) => {
  await scanPack(page, device, DATA_MATRIX)
  await getTextField(page, 'Expiry date').fill('07/2028')

  await pressButton(page, 'Back')
  await expect(getButton(page, 'Skip')).toBeVisible()
  await pressButton(page, 'Back')
  await pressButton(page, 'Keep editing')
  await pressButton(page, 'Skip')
  await expect(getTextField(page, 'Expiry date')).toHaveValue('07/2028')

  await pressButton(page, 'Back')
  await pressButton(page, 'Back')
  await pressButton(page, 'Discard')
  await device.scanCode(DATA_MATRIX)
  await expect(page.getByText('You have just scanned this one')).toBeVisible()

  await pressButton(page, 'Back')
  await expect(page.getByText('Your cabinet is empty')).toBeVisible()
})

test('Back during a slow lookup returns to the camera', async ({ page, device, register }) => {
  register.setFault({ kind: 'timeout' })
  await pressButton(page, 'Scan')
  await device.scanCode(DATA_MATRIX)
  await expect.poll(() => register.requests).toHaveLength(1)

  await pressButton(page, 'Back')
  register.clearFaults()
  await device.scanCode(FIXTURE_GTINS.ibuprofen)

  await expect(page.getByText('Dolvira')).toBeVisible()
})

test('accepting the duplicate prompt gives the summed pack count', async ({ page, device }) => {
  await device.seedDatabase({ items: [{ ...STORED_ITEM, packCount: 2 }] })
  await scanPack(page, device, DATA_MATRIX)
  await pressButton(page, 'Save')
  await pressButton(page, 'Increase pack count')
  await expect(getItemRows(page)).toHaveText([/3 packs/])
})

test('a duplicate past 99 packs names the limit and changes nothing', async ({ page, device }) => {
  await device.seedDatabase({ items: [{ ...STORED_ITEM, packCount: 98 }] })
  await scanPack(page, device, DATA_MATRIX)
  await getTextField(page, 'Pack count').fill('2')
  await pressButton(page, 'Save')
  await pressButton(page, 'Increase pack count')
  await expect(page.getByText('up to 99 packs')).toBeVisible()
  await page.reload()
  await expect(getItemRows(page)).toHaveText([/98 packs/])
})

test('"Save and scan next" ignores the box still in view and omits the photo step', async ({
  page,
  device,
}) => {
  await scanPack(page, device, DATA_MATRIX)
  await pressButton(page, 'Save and scan next')
  await device.scanCode(DATA_MATRIX)
  await expect(page.getByText('You have just added this one')).toBeVisible()

  await device.scanCode(FIXTURE_GTINS.unregistered)
  await fillManualItem(page, 'Cold remedy', '06/2028')
  await getTextField(page, 'Active substances').fill('kofeina, parac')
  await pressButton(page, 'Paracetamolum')
  await expect(getTextField(page, 'Active substances')).toHaveValue('kofeina, Paracetamolum')
  await pressButton(page, 'Save and scan next')

  await device.scanCode(FIXTURE_GTINS.unregistered)
  await pressButton(page, 'Add another box of it')
  await getTextField(page, 'Expiry date').fill('07/2028')
  await pressButton(page, 'Save')
  await expect(getItemRows(page)).toHaveText([/Paracetamol X/, /Cold remedy/, /Cold remedy/])
})

test('a photo is kept with a saved item and deleted with an abandoned form', async ({
  page,
  device,
}) => {
  await pressButton(page, 'Add manually')
  await pickPhoto(page)
  await pressButton(page, 'Back')
  await pressButton(page, 'Discard')
  await expect.poll(() => device.listFiles()).toEqual([])

  await pressButton(page, 'Add manually')
  await pickPhoto(page)
  await pressButton(page, 'Next')
  await fillManualItem(page, 'Magnesium', '05/2028')
  await pressButton(page, 'Save')
  await expect(getItemRows(page).locator('img')).toHaveCount(1)
  expect(await device.listFiles()).toHaveLength(1)
})
