import { FIXTURE_GTINS } from '../register/fixtureGtins'
import { expect, test } from './fixtures'
import { getButton, getTextField, pressButton } from './steps'

test.beforeEach(async ({ page, device }) => {
  await device.seedDatabase({
    items: [
      { id: 'glikoren', name: 'Glikoren 500', form: 'Tabletki', unitsPerPack: 1400 },
      { name: 'Dolvira', strength: '200 mg', form: 'tablet', packCount: 0 },
      { name: 'Febrinol', activeSubstances: ['Paracetamolum'] },
    ],
    reminders: [{ itemId: 'glikoren', times: ['08:00', '20:00'] }],
  })
  await pressButton(page, /To buy/)
})

test('shares derived and typed lines, and says what is already at home', async ({
  page,
  device,
}) => {
  await expect(page.getByText('Lasts through 17 Jan')).toBeVisible()
  await pressButton(page, 'Add to buy list')
  await expect(page.getByText('Type the name of a medicine')).toBeVisible()

  await page.getByLabel('Medicine to buy').fill('paracetamol')
  await pressButton(page, 'Add to buy list')
  await expect(page.getByText('Already at home: Febrinol 500 mg (30 tablets)')).toBeVisible()
  await expect(page.getByLabel('Medicine to buy')).toHaveValue('')

  await pressButton(page, 'Share list')
  expect(await device.listSharedTexts()).toEqual([
    'To buy:\n- paracetamol\n- Glikoren 500, tabletki\n- Dolvira 200 mg, tablets',
  ])
})

test('dismisses a line and undoes the dismissal', async ({ page }) => {
  await pressButton(page, 'Dismiss Glikoren 500')
  await expect(page.getByText('Glikoren 500')).toBeHidden()
  await pressButton(page, 'Undo')
  await expect(page.getByText('Glikoren 500')).toBeVisible()
})

test('clears a line when its medicine is added to the cabinet', async ({ page }) => {
  await pressButton(page, /^Bought Dolvira/)
  await getTextField(page, 'Expiry date').fill('05/2029')
  await pressButton(page, /^Save$/)

  await pressButton(page, /To buy/)
  await expect(getButton(page, /^Dismiss/)).toHaveAccessibleName('Dismiss Glikoren 500')
})

test('clears a line that is marked as bought once a box of any name is saved', async ({
  page,
  device,
}) => {
  await page.getByLabel('Medicine to buy').fill('something for a fever')
  await pressButton(page, 'Add to buy list')
  await pressButton(page, /^Bought something/)
  await pressButton(page, 'Back')
  await pressButton(page, /^Bought something/)
  await device.scanCode(`010${FIXTURE_GTINS.paracetamol}17270500`)
  await pressButton(page, 'Skip')
  await pressButton(page, /^Save$/)

  await expect(getButton(page, '2 To buy')).toBeVisible()
})
