import { FIXTURE_GTINS } from '../register/fixtureGtins'
import { expect, test } from './fixtures'
import { getButton, getItemRows, getTextField, pressButton, scanPack } from './steps'

const getNextAlert = async device => (await device.listPendingNotifications())[0].body

test.beforeEach(async ({ page, device }) => {
  await device.seedDatabase({
    items: [{ id: 'item', name: 'Paracetamol', strength: null, form: 'tablet', packCount: 0 }],
    reminders: [{ itemId: 'item' }],
  })
  await scanPack(page, device, `010${FIXTURE_GTINS.paracetamol}17270500`)
  await pressButton(page, 'Save')
})

test('a scanned refill continues the treatment of a manual item', async ({ page, device }) => {
  await pressButton(page, 'Cancel')
  await pressButton(page, 'Save')
  await pressButton(page, 'Yes, same as Paracetamol, tablets')

  await expect(getButton(page, '0 To buy')).toBeVisible()
  await expect.poll(() => getNextAlert(device)).toBe('Paracetamol: 1 tablet')

  await page.getByText('Paracetamol', { exact: true }).click()
  await pressButton(page, 'Delete')
  await pressButton(page, 'Remove, keep reminders')
  await expect(getItemRows(page)).toHaveText([/Paracetamol X/])
  await expect.poll(() => getNextAlert(device)).toBe('Paracetamol X 500 mg: 1 tablet')
})

test('a different medicine stays apart until an edit makes it the same', async ({
  page,
  device,
}) => {
  await pressButton(page, 'No, it is a different medicine')
  await scanPack(page, device, `010${FIXTURE_GTINS.paracetamol}17280500`)
  await pressButton(page, 'Save')

  await expect(getButton(page, '1 To buy')).toBeVisible()
  expect(await getNextAlert(device)).toContain('no usable stock')

  await page.getByText('Paracetamol', { exact: true }).click()
  await pressButton(page, 'Edit')
  await getTextField(page, 'Name').fill('Paracetamol X')
  await getTextField(page, 'Strength').fill('500mg')
  await pressButton(page, 'Save')
  await pressButton(page, 'Yes, same as Paracetamol X 500 mg, tabletki')
  await expect.poll(() => getNextAlert(device)).toBe('Paracetamol X 500mg: 1 tablet')
})
