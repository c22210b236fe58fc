import { expect, test } from './fixtures'
import { chooseOption, getButton, getTextField, openRemindersSegment, pressButton } from './steps'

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
  await openRemindersSegment(page, 'History')
  await expect(page.getByText('Unconfirmed')).toHaveCount(2)
  await expect(page.getByText('Tuesday, 5 March 2024')).toBeVisible()

  await chooseOption(page, 'Person', 'Child')
  await expect(getButton(page, /^Dolvira/)).toBeVisible()
  await expect(getButton(page, /^Glikoren/)).toHaveCount(0)

  await chooseOption(page, 'Medicine', 'Glikoren')
  await pressButton(page, 'Clear filters')
  await expect(getButton(page, /^Glikoren/)).toHaveCount(2)
})

test('a dose can be retimed, but not into the future', async ({ page }) => {
  async function saveTime(hour, minute) {
    await chooseOption(page, 'Time taken', `Hour ${hour}`)
    await page.getByRole('radio', { name: `Minute ${minute}` }).click()
    await pressButton(page, 'Done')
    await pressButton(page, 'Save')
  }

  await openRemindersSegment(page, 'History')
  await getButton(page, /^Glikoren/)
    .first()
    .click()
  await pressButton(page, 'Taken at another time')
  await saveTime('13', '30')
  await expect(page.getByText('That time is still to come')).toBeVisible()
  await saveTime('09', '30')
  await expect(getButton(page, /^Glikoren.*Taken 09:30/)).toBeVisible()
})

test('deleting the history leaves only today', async ({ page }) => {
  await openRemindersSegment(page, 'History')
  await pressButton(page, 'Delete history')
  await pressButton(page.getByRole('dialog'), 'Delete history')
  await expect(page.getByText('History deleted')).toBeVisible()
  await expect(page.getByRole('heading', { name: /January|March/ })).toHaveText([
    'Monday, 11 January',
  ])
})

test('a day is corrected from the month grid, and the forecast follows', async ({ page }) => {
  await openRemindersSegment(page, 'Medicines')
  await pressButton(page, /Every day at 08:00/)
  await expect(page.getByText('May be less: 2 doses are unconfirmed')).toBeVisible()

  await pressButton(page, 'Sunday, 10 January: has unconfirmed doses')
  await pressButton(page, /^Taken on time/)
  await expect(getButton(page, 'Sunday, 10 January: all doses taken')).toBeVisible()
  await expect(page.getByText('1 of 2 doses taken')).toBeVisible()
  await expect(page.getByText('29 tablets left')).toBeVisible()
  await expect(page.getByText('Lasts through 9 Feb')).toContainText('1 dose is unconfirmed')
})

test('an unscheduled dose is recorded from Item Detail', async ({ page }) => {
  await pressButton(page, /^Dolvira/)
  await expect(page.getByText('Last taken 5 Mar 2024 at 08:00')).toBeVisible()
  await pressButton(page, 'Record a dose')
  const doseField = getTextField(page, 'Dose')
  await doseField.fill('0')
  await pressButton(page, 'Save')
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible()

  await doseField.fill('1/2')
  await getButton(page, 'Save').dblclick()
  await expect(page.getByText('Last taken today at 12:00')).toBeVisible()
  await expect(page.getByText('29.5 tablets').first()).toBeVisible()
})

test('recording a dose from Item Detail offers the open scheduled one', async ({ page }) => {
  await pressButton(page, /^Glikoren/)
  await pressButton(page, 'Record a dose')
  await pressButton(page, 'Mark the planned dose')
  await pressButton(page, 'Taken just now')
  await pressButton(page, 'Back')
  await openRemindersSegment(page, 'Today')
  await expect(getButton(page, /^Glikoren/)).toHaveAccessibleName(/08:00.*Taken 12:00/)
})
