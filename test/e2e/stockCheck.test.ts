import { FIXTURE_GTINS } from '../register/fixtureGtins'
import { expect, test } from './fixtures'
import { getButton, getTextField, pressButton, searchCatalog, selectTab } from './steps'

const OWNED_ITEM = {
  name: 'Paracetamol X',
  form: 'Tabletki',
  gtin: FIXTURE_GTINS.paracetamol,
  catalogProductId: '100123',
  activeSubstances: ['Paracetamolum'],
  expiryDate: '2027-05-31',
  packCount: 2,
  unitsPerPack: 2000,
  usedUnitCount: 200,
}

const getVerdict = (page, kind) => page.getByTestId(`stock-verdict-${kind}`)
const getSearchField = page => page.getByLabel('Or type a name or substance')

test.beforeEach(async ({ page, device }) => {
  await device.seedDatabase({ items: [OWNED_ITEM] })
  await pressButton(page, 'Do I have it?')
})

test('answers for one box after another in a pharmacy without signal', async ({
  page,
  device,
  register,
}) => {
  await pressButton(page, 'Download catalog')
  await expect(page.getByText('Catalog ready')).toBeVisible()
  await device.setOnline(false)
  const requestCount = register.requests.length

  await device.scanCode(FIXTURE_GTINS.paracetamolOtherBrand)
  await expect(getVerdict(page, 'same-substances')).toContainText(
    'You have the same active substance',
  )
  await expect(getButton(page, /Paracetamol X/)).toContainText('38 tablets · 31 May 2027')

  await device.scanCode(FIXTURE_GTINS.paracetamolLargePack)
  await expect(getVerdict(page, 'in-stock')).toContainText('At home: 38 tablets, until 31 May 2027')

  await device.scanCode(FIXTURE_GTINS.placeholderCommonName)
  await expect(getVerdict(page, 'shared-substance')).toContainText(
    'Shared ingredient: Paracetamolum',
  )

  await device.scanCode(`010${FIXTURE_GTINS.ibuprofen}1729030010AB12`)
  await expect(getVerdict(page, 'not-owned')).toContainText('Not in your cabinet')
  await pressButton(page, 'Add to buy list')
  await expect(getButton(page, 'On your buy list')).toBeVisible()

  await pressButton(page, 'Add to cabinet')
  await expect(getTextField(page, 'Batch')).toHaveValue('AB12')
  await pressButton(page, /^Save$/)
  await expect(getButton(page, /Dolvira/).first()).toContainText('31 Mar 2029')
  await pressButton(page, 'Do I have it?')
  await device.scanCode(FIXTURE_GTINS.ibuprofen)
  await expect(getVerdict(page, 'in-stock')).toBeVisible()
  await expect(getButton(page, 'Add to buy list')).toBeVisible()
  expect(register.requests).toHaveLength(requestCount)
})

test('answers for an owned code while the register never responds', async ({
  page,
  device,
  register,
}) => {
  register.setFault({ kind: 'timeout' })
  await device.scanCode(FIXTURE_GTINS.ibuprofen)
  await expect(page.getByText('Looking up the code…')).toBeVisible()

  await device.scanCode(`010${FIXTURE_GTINS.paracetamol}21SERIAL2`)
  await expect(getVerdict(page, 'in-stock')).toContainText('You already have this')

  await device.setNow('2027-06-01T00:00')
  await expect(getVerdict(page, 'unusable')).toContainText('Yours has expired')
})

test('leaves an unknown code unidentified until the connection returns', async ({
  page,
  device,
}) => {
  await device.scanCode('https://example.com/leaflet')
  await expect(getVerdict(page, 'unidentified')).toContainText('Code not recognised')

  await device.setOnline(false)
  await device.scanCode(FIXTURE_GTINS.paracetamolSuspension)
  await expect(getVerdict(page, 'unidentified')).toContainText('You are offline')

  await device.setOnline(true)
  await expect(getVerdict(page, 'same-substances')).toContainText('in another form')
})

test('keeps the typed name when the unidentified box is scanned again', async ({
  page,
  device,
}) => {
  await device.scanCode(FIXTURE_GTINS.unregistered)
  await expect(getVerdict(page, 'unidentified')).toBeVisible()
  await getSearchField(page).fill('magne')

  await device.scanCode(`010${FIXTURE_GTINS.unregistered}17290300`)
  await expect(getSearchField(page)).toHaveValue('magne')
  await expect(getButton(page, 'Add to cabinet')).toBeHidden()

  await device.scanCode(FIXTURE_GTINS.paracetamol)
  await expect(getVerdict(page, 'in-stock')).toBeVisible()
})

test('lets the user choose between two products with one code', async ({ page, device }) => {
  await device.scanCode(FIXTURE_GTINS.sharedByTwoProducts)
  await expect(getButton(page, /Nosalen/)).toBeVisible()
  await pressButton(page, /Okulatan/)
  await expect(getVerdict(page, 'not-owned')).toContainText('Scanned: Okulatan')
})

test.describe('without camera permission', () => {
  test.use({ deviceOptions: { permissions: { camera: 'denied' } } })

  test('lists cabinet matches before catalog products and checks the chosen one', async ({
    page,
  }) => {
    await getSearchField(page).pressSequentially('paracetamol')
    await expect(page.getByRole('heading', { name: /^In / })).toHaveText([
      'In your cabinet',
      'In the catalog',
    ])

    await getSearchField(page).fill('dolvira duo')
    await pressButton(page, /Dolvira Duo/)
    await expect(getVerdict(page, 'shared-substance')).toContainText('Checked: Dolvira Duo')
  })
})

test('withdraws a cached answer when the register has a second medicine for the code', async ({
  page,
  device,
}) => {
  await pressButton(page, 'Back')
  await searchCatalog(page, 'Nosalen')
  await pressButton(page, /Nosalen/)
  await expect(page.getByText(`GTIN ${FIXTURE_GTINS.sharedByTwoProducts}`)).toBeVisible()
  await pressButton(page, 'Back')
  await selectTab(page, 'Cabinet')
  await pressButton(page, 'Do I have it?')

  await device.setOnline(false)
  await device.scanCode(FIXTURE_GTINS.sharedByTwoProducts)
  await expect(getVerdict(page, 'not-owned')).toContainText('has not confirmed this code')

  await device.setOnline(true)
  await expect(page.getByText('Which medicine is this?')).toBeVisible()
  await pressButton(page, /Okulatan/)
  await expect(getVerdict(page, 'not-owned')).toContainText('Okulatan')
})
