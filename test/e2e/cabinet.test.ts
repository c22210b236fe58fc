import { expect, test } from './fixtures'
import {
  chooseOption,
  fillManualItem,
  getButton,
  getItemRows,
  getTextField,
  pressButton,
} from './steps'

const ITEMS = [
  {
    id: 'syrup',
    name: 'Tussirol',
    form: 'Syrop',
    manufacturer: 'Acme Pharma',
    expiryDate: '2026-12-31',
  },
  { id: 'soon', name: 'Dolvira', manufacturer: 'Zakłady Łąkowe', expiryDate: '2027-01-31' },
  { id: 'ok', name: 'Alerzyna', manufacturer: 'Nordmed', expiryDate: '2027-05-31', packCount: 2 },
]

async function swipeRow(page, name) {
  const row = getItemRows(page, name)
  await row.dragTo(row, {
    sourcePosition: { x: 300, y: 30 },
    targetPosition: { x: 60, y: 30 },
    steps: 10,
    force: true,
  })
}

test('a fresh install shows the empty state', async ({ page }) => {
  await expect(page.getByText('Your cabinet is empty')).toBeVisible()
  for (const name of ['Scan', 'Add manually', 'Do I have it?']) {
    await expect(getButton(page, name)).toBeVisible()
  }
})

test('an item that expires in 20 days is soon and gets only the 7-day notice', async ({
  page,
  device,
}) => {
  await pressButton(page, 'Add manually')
  await pressButton(page, 'Skip')
  await fillManualItem(page, 'Dolvira', '01/2027')
  await pressButton(page, 'Save')
  await expect(getItemRows(page)).toHaveText([/31 Jan 2027Soon/])
  expect(await device.listPendingNotifications()).toMatchObject([
    { fireAt: '2027-01-24T08:00:00.000Z' },
  ])
})

test('a search updates the rows below the screen and closes a reused row', async ({
  page,
  device,
}) => {
  const items = ['Alerzyna', 'Dolvira'].flatMap(name =>
    Array.from({ length: 30 }, (_, index) => ({ name: `${name} ${index + 10}` })),
  )
  await device.seedDatabase({ items })
  await swipeRow(page, 'Alerzyna 10')
  await expect(getButton(page, 'Delete')).toBeVisible()

  await getTextField(page, 'Search your cabinet').fill('dolvira')

  await expect(getItemRows(page, 'Dolvira 20')).toHaveCount(1)
  await expect(getItemRows(page, 'Alerzyna')).toHaveCount(0)
  await expect(getButton(page, 'Delete')).toBeHidden()
  const listOffsets = () =>
    getItemRows(page).evaluateAll(rows => rows.map(row => row.getBoundingClientRect().left))
  await expect.poll(async () => new Set(await listOffsets()).size).toBe(1)
})

test.describe('with items', () => {
  test.beforeEach(({ device }) => device.seedDatabase({ items: ITEMS }))

  test('a manufacturer fragment lists only the matching items', async ({ page }) => {
    await getTextField(page, 'Search your cabinet').pressSequentially('lakow')
    await expect(getItemRows(page)).toHaveText([/Dolvira/])
    await page.keyboard.type('x')
    await pressButton(page, 'Show all medicines')
    await expect(getItemRows(page)).toHaveCount(3)
  })

  test('the chips sort and filter the list', async ({ page }) => {
    // Recycled rows keep their position in the DOM.
    const getOffset = async name => (await getItemRows(page, name).boundingBox()).y
    const isSortedByName = async () => (await getOffset('Alerzyna')) < (await getOffset('Tussirol'))
    expect(await isSortedByName()).toBe(false)
    await chooseOption(page, 'Sort', 'Name')
    await expect.poll(isSortedByName).toBe(true)

    await chooseOption(page, 'Form', 'Tablets')
    await expect(getItemRows(page)).toHaveCount(2)
    await chooseOption(page, 'Status', 'Expiring soon')
    await expect(getItemRows(page)).toHaveText([/Dolvira/])
  })

  test('an item expires at midnight while the app is open', async ({ page, device }) => {
    await device.setNow('2027-05-31T23:59:59')
    await expect(getItemRows(page, 'Alerzyna')).toContainText('Soon')
    await device.setNow('2027-06-01T00:00')
    await expect(getItemRows(page, 'Alerzyna')).toContainText('Expired')
  })

  test('"Remove from cabinet" removes an expired item, and Undo restores it', async ({ page }) => {
    await getItemRows(page, 'Tussirol').click()
    await pressButton(page, 'Remove from cabinet')
    await expect(getItemRows(page)).toHaveCount(2)
    await expect(getItemRows(page, 'Tussirol')).toBeHidden()
    await pressButton(page, 'Undo')
    await expect(getItemRows(page, 'Tussirol')).toBeVisible()
  })

  test('the Expired card removes all expired items and keeps a treatment going', async ({
    page,
    device,
  }) => {
    await device.seedDatabase({ reminders: [{ itemId: 'soon', times: ['08:00'] }] })
    await device.setNow('2027-02-01T07:00')
    await pressButton(page, '2 Expired')
    await pressButton(page, 'Remove 2 expired medicines')
    await expect(page.getByRole('dialog')).toContainText('Dolvira 500 mg: Every day at 08:00')
    await pressButton(page, 'Remove, keep reminders')
    await pressButton(page, 'Show all medicines')
    await expect(getItemRows(page, 'Dolvira')).toContainText('Out of stock')

    await pressButton(page, 'Remove? Dolvira')
    await pressButton(page, 'Delete with reminders')
    await expect(getItemRows(page)).toHaveText([/Alerzyna/])
  })

  test('a swipe offers Delete, which asks for confirmation', async ({ page }) => {
    await swipeRow(page, 'Dolvira')
    await pressButton(page, 'Delete')
    await pressButton(page.getByRole('dialog'), 'Delete')
    await expect(getItemRows(page)).toHaveCount(2)
    await expect(getButton(page, 'Delete')).toBeHidden()
  })

  test('a tap on a swiped row closes it, and the next tap opens the item', async ({ page }) => {
    const editButton = getButton(page, 'Edit')
    const tapRow = () => getItemRows(page, 'Alerzyna').click({ position: { x: 300, y: 30 } })
    await swipeRow(page, 'Alerzyna')
    await expect(editButton).toBeVisible()
    await tapRow()
    await expect(editButton).toBeHidden()
    await tapRow()
    await expect(page.getByText('Expires in 140 days')).toBeVisible()
  })

  test('the stepper and a recount change the amount, down to out of stock', async ({ page }) => {
    await getItemRows(page, 'Alerzyna').click()
    await expect(page.getByText('Expires in 140 days')).toBeVisible()
    await getButton(page, 'Increase: Pack count').dblclick()
    await expect(page.getByText('120 tablets left')).toBeVisible()

    await pressButton(page, 'Recount')
    await getTextField(page, 'Amount left (tablets)').fill('7')
    await pressButton(page, 'Save')
    await expect(page.getByText('7 tablets left')).toBeVisible()

    await pressButton(page, 'Decrease: Pack count')
    await pressButton(page, 'Yes, nothing is left')
    await expect(getButton(page, 'Remove?')).toBeVisible()
  })

  test('opening one of two packs lists it separately with a shorter expiry', async ({ page }) => {
    await getItemRows(page, 'Alerzyna').click()
    await pressButton(page, 'Opened on')
    await getTextField(page, 'Use within (days)').fill('28')
    await pressButton(page, 'Save')
    await pressButton(page, 'Back')
    await expect(getItemRows(page, '1 pack · 8 Feb 2027')).toContainText('Alerzyna')
    await expect(getItemRows(page, '1 pack · 31 May 2027')).toContainText('Alerzyna')
  })

  test('an edit shows in the list', async ({ page }) => {
    await getItemRows(page, 'Alerzyna').click()
    await pressButton(page, 'Edit')
    await getTextField(page, 'Name').fill('Alerzyna Forte')
    await getTextField(page, 'Expiry date').fill('0228')
    await pressButton(page, 'Save')
    await expect(page.getByText('Expires in 13 months')).toBeVisible()
    await pressButton(page, 'Back')
    await expect(getItemRows(page, 'Alerzyna Forte')).toContainText('2 packs · 29 Feb 2028')
  })
})
