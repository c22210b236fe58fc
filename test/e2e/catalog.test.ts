import { FIXTURE_GTINS } from '../register'
import { expect, test } from './fixtures'
import { getButton, getTextField, pressButton, searchCatalog, selectTab } from './steps'

async function openProduct(page, name) {
  await searchCatalog(page, name)
  await page.getByRole('button', { name }).first().click()
}

test('a leaflet that was opened online reopens offline from the local file', async ({
  page,
  device,
  register,
}) => {
  await openProduct(page, 'Paracetamol X')
  await pressButton(page, 'Leaflet')
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible()

  await device.setOnline(false)
  await page.reload()
  await openProduct(page, 'Paracetamol X')
  await pressButton(page, 'Leaflet')

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible()
  expect(register.requests.filter(request => request.endpoint === 'document')).toHaveLength(1)
})

test('a product shows its packs, description and characteristics with an XMP prefix', async ({
  page,
}) => {
  await openProduct(page, 'Febrinol')
  await expect(page.getByText(`GTIN ${FIXTURE_GTINS.paracetamolOtherBrand}`)).toBeVisible()

  await pressButton(page, 'Description')
  await expect(page.getByText('Nervous system (N02BE01)')).toBeVisible()
  await pressButton(page, 'Product characteristics')

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible()
})

test('a product without a leaflet says so and offers no retry', async ({ page }) => {
  await openProduct(page, 'Semavora')
  await pressButton(page, 'Leaflet')

  await expect(page.getByText('The register has no leaflet for this medicine')).toBeVisible()
  await expect(getButton(page, 'Try again')).toBeHidden()
})

test('an error page and a damaged PDF are refused, and a retry opens the leaflet', async ({
  page,
  register,
}) => {
  register.setFault({ kind: 'html' }, 'document')
  await openProduct(page, 'Kardisal')
  await pressButton(page, 'Leaflet')
  await expect(page.getByText('Leaflet unavailable, try again')).toBeVisible()

  register.setFault({ kind: 'body', body: '%PDF-1.4 damaged' }, 'document')
  await pressButton(page, 'Try again')
  await expect(page.getByText('The file is damaged')).toBeVisible()

  register.clearFaults()
  await pressButton(page, 'Try again')
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible()
})

test('a search by substance marks the results that are in the cabinet', async ({
  page,
  device,
}) => {
  await device.seedDatabase({ items: [{ name: 'Glikoren 500', catalogProductId: '100132' }] })

  await searchCatalog(page, 'metformina')

  await expect(getButton(page, /^Glikoren XR/)).not.toContainText('In your cabinet')
  await expect(getButton(page, /^Glikoren 500/)).toContainText('In your cabinet')
})

test('a slow answer to an earlier query does not replace the results of a later one', async ({
  page,
  device,
  register,
}) => {
  const requestArrival = register.delayNextResponse('search')
  await searchCatalog(page, 'febrinol')
  const sendResponse = await requestArrival
  await searchCatalog(page, 'kardisal')
  await expect(getButton(page, /^Kardisal/)).toBeVisible()

  sendResponse()
  await device.waitUntilIdle()

  await expect(getButton(page, /Kardisal|Febrinol/)).toHaveText([/Kardisal/])
})

test('offline, only cached products are found, and a banner says so', async ({ page, device }) => {
  await searchCatalog(page, 'Febrinol')
  await expect(page.getByText('Febrinol Junior')).toBeVisible()

  await device.setOnline(false)
  await searchCatalog(page, 'Kardisal')
  await expect(page.getByText('No medicines found')).toBeVisible()
  await searchCatalog(page, 'paracetamol')

  await expect(page.getByText('Febrinol Junior')).toBeVisible()
  await expect(page.getByText('Only medicines saved on this phone')).toBeVisible()
})

test('a download can be cancelled, survives leaving the screen and enables offline search', async ({
  page,
  device,
  register,
}) => {
  register.setFault({ kind: 'partial', ending: 'stall' })
  await selectTab(page, 'Catalog')
  await expect(page.getByText('about 17 MB')).toBeVisible()
  await pressButton(page, 'Download catalog')
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '25')
  await pressButton(page, 'Cancel')

  register.clearFaults()
  const requestArrival = register.delayNextResponse('report')
  await pressButton(page, 'Download catalog')
  const sendResponse = await requestArrival
  await selectTab(page, 'Cabinet')
  sendResponse()
  await expect(page.getByText('Catalog ready')).toBeVisible()

  await device.setOnline(false)
  await searchCatalog(page, 'zoladkowe')
  await expect(page.getByText('Krople żołądkowe Łąkowe')).toBeVisible()
})

test('"Add to cabinet" opens the details step prefilled', async ({ page }) => {
  await openProduct(page, 'Paracetamol X')
  await pressButton(page, 'Add to cabinet')
  await getTextField(page, 'Expiry date').fill('05/2027')
  await pressButton(page, 'Save')

  await expect(getButton(page, /Paracetamol X.*31 May 2027/)).toBeVisible()
})

test('"Add to cabinet" asks for the pack when the pack sets the dose', async ({ page }) => {
  await openProduct(page, 'Metodelm')
  await pressButton(page, 'Add to cabinet')
  await page.getByRole('radio', { name: '0,6 ml' }).click()

  await expect(getTextField(page, /per pack/)).toHaveValue('4')
})

test('an item whose product is not cached opens its description and leaflet', async ({
  page,
  device,
}) => {
  await device.seedDatabase({
    items: [{ name: 'Glikoren 500', catalogProductId: '100132', gtin: FIXTURE_GTINS.metformin }],
  })
  await page.getByText('Glikoren 500').click()

  await pressButton(page, 'Description')
  await expect(page.getByText('Prescription only')).toBeVisible()
  await pressButton(page, 'Back')
  await pressButton(page, 'Leaflet')

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible()
})

test('the catalog shows its source and date, and offers an update after 30 days', async ({
  page,
  device,
}) => {
  await selectTab(page, 'Catalog')
  await pressButton(page, 'Download catalog')
  await expect(page.getByText(/Rejestr Produktów Leczniczych.* as of 11 Jan 2027/)).toBeVisible()
  await expect(getButton(page, 'Update catalog')).toBeHidden()

  await device.setNow('2027-02-11T07:00')

  await expect(getButton(page, 'Update catalog')).toBeVisible()
})

test('a refresh links an item that was added offline, and is disabled offline', async ({
  page,
  device,
}) => {
  await device.seedDatabase({ items: [{ name: 'Glikoren 500', gtin: FIXTURE_GTINS.metformin }] })
  await device.setOnline(false)
  await selectTab(page, 'Settings')
  await expect(getButton(page, 'Refresh catalog data')).toBeDisabled()

  await device.setOnline(true)
  await pressButton(page, 'Refresh catalog data')

  await expect(page.getByText('Now linked to the catalog: Glikoren 500')).toBeVisible()
})
