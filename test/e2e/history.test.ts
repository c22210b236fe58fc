import { expect, test } from './fixtures'

const getButton = (page, name) => page.getByRole('button', { name })

async function openSegment(page, name) {
  await page.getByRole('tab', { name: 'Reminders' }).click()
  await page.getByRole('tab', { name }).click()
}

test.use({ now: '2027-01-11T12:00' })

test.beforeEach(({ device }) =>
  device.seedDatabase({
    items: [
      { id: 'glikoren', name: 'Glikoren', strength: null },
      { id: 'dolvira', name: 'Dolvira', strength: null },
    ],
    reminders: [{ itemId: 'glikoren', personName: 'Mum', startDate: '2027-01-10' }],
    doseRecords: [{ itemId: 'dolvira', personName: 'Child', date: '2024-03-05' }],
  }),
)

test('History lists unconfirmed and old doses, and filters them', async ({ page }) => {
  await openSegment(page, 'History')
  await expect(page.getByText('Unconfirmed')).toHaveCount(2)
  await expect(page.getByText('Tuesday, 5 March 2024')).toBeVisible()

  await getButton(page, 'Person').click()
  await page.getByRole('radio', { name: 'Child' }).click()
  await expect(getButton(page, /^Dolvira/)).toBeVisible()
  await expect(getButton(page, /^Glikoren/)).toHaveCount(0)

  await getButton(page, 'Medicine').click()
  await page.getByRole('radio', { name: 'Glikoren' }).click()
  await getButton(page, 'Clear filters').click()
  await expect(getButton(page, /^Glikoren/)).toHaveCount(2)
})

test('a dose can be retimed, but not into the future', async ({ page }) => {
  async function saveTime(hour, minute) {
    await getButton(page, 'Time taken').click()
    await page.getByRole('radiogroup', { name: 'Hour' }).getByRole('radio', { name: hour }).click()
    await page
      .getByRole('radiogroup', { name: 'Minute' })
      .getByRole('radio', { name: minute })
      .click()
    await getButton(page, 'Done').click()
    await getButton(page, 'Save').click()
  }

  await openSegment(page, 'History')
  await getButton(page, /^Glikoren/)
    .first()
    .click()
  await getButton(page, 'Taken at another time').click()
  await saveTime('13', '30')
  await expect(page.getByText('That time is still to come')).toBeVisible()
  await saveTime('09', '30')
  await expect(getButton(page, /^Glikoren.*Taken 09:30/)).toBeVisible()
})

test('deleting the history leaves only today', async ({ page }) => {
  await openSegment(page, 'History')
  await getButton(page, 'Delete history').click()
  await getButton(page.getByRole('dialog'), 'Delete history').click()
  await expect(page.getByText('History deleted')).toBeVisible()
  await expect(page.getByRole('heading', { name: /January|March/ })).toHaveText([
    'Monday, 11 January',
  ])
})

test('a day is corrected from the month grid, and the forecast follows', async ({ page }) => {
  await openSegment(page, 'Medicines')
  await getButton(page, /Every day at 08:00/).click()
  await expect(page.getByText('May be less: 2 doses are unconfirmed')).toBeVisible()

  await getButton(page, '10 January: has unconfirmed doses').click()
  await getButton(page, 'Taken on time').click()
  await expect(getButton(page, '10 January: all doses taken')).toBeVisible()
  await expect(page.getByText('1 of 2 doses taken')).toBeVisible()
  await expect(page.getByText('29 tablets left')).toBeVisible()
  await expect(page.getByText('Lasts through 9 Feb')).toContainText('1 dose is unconfirmed')
})

test('an unscheduled dose is recorded from Item Detail', async ({ page }) => {
  await getButton(page, /^Dolvira/).click()
  await expect(page.getByText('Last taken 5 Mar 2024 at 08:00')).toBeVisible()
  await getButton(page, 'Record a dose').click()
  const doseField = page.getByRole('textbox', { name: 'Dose' })
  await doseField.fill('0')
  await getButton(page, 'Save').click()
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible()

  await doseField.fill('1/2')
  await getButton(page, 'Save').dblclick()
  await expect(page.getByText('Last taken today at 12:00')).toBeVisible()
  await expect(page.getByText('29.5 tablets').first()).toBeVisible()
})

test('recording a dose from Item Detail offers the open scheduled one', async ({ page }) => {
  await getButton(page, /^Glikoren/).click()
  await getButton(page, 'Record a dose').click()
  await getButton(page, 'Mark the planned dose').click()
  await getButton(page, 'Taken just now').click()
  await getButton(page, 'Back').click()
  await openSegment(page, 'Today')
  await expect(getButton(page, /^Glikoren/)).toHaveAccessibleName(/08:00.*Taken 12:00/)
})
