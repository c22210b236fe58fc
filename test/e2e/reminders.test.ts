import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './fixtures'

const ITEM = { id: 'item', name: 'Febrinol' }

const getButton = (page, name) => page.getByRole('button', { name, exact: true })
const getField = (page, name) => page.getByRole('textbox', { name, exact: true })

async function openMedicines(page) {
  await page.getByRole('tab', { name: 'Reminders' }).click()
  await page.getByRole('tab', { name: 'Medicines' }).click()
}

async function openReminder({ page, device }, fields = {}) {
  await device.seedDatabase({ items: [ITEM], reminders: [{ itemId: ITEM.id, ...fields }] })
  await openMedicines(page)
  await getButton(page, /Every day/).click()
}

async function openNewReminder({ page, device }, reminders = []) {
  await device.seedDatabase({ items: [ITEM], reminders })
  await openMedicines(page)
  await getButton(page, 'Add reminder').click()
  await selectOption(page, 'Medicine', ITEM.name)
}

async function selectOption(page, fieldName, optionName) {
  await getButton(page, fieldName).click()
  await page.getByRole('radio', { name: optionName }).click()
}

test('adds a reminder for twice a day from Item Detail in three taps', async ({ page, device }) => {
  await device.seedDatabase({ items: [ITEM] })
  await page.getByText(ITEM.name).click()
  await getButton(page, 'Add reminder').click()
  await getButton(page, 'Twice a day').click()
  await getButton(page, 'Save').click()

  await expect(getButton(page, /Every day at 08:00 and 20:00/)).toBeVisible()
  await expect(page.getByText('Lasts through 25 Jan')).toBeVisible()
})

test('saves a course with an amount per time once after a double tap', async ({ page, device }) => {
  await openNewReminder({ page, device })
  await getButton(page, 'Twice a day').click()
  await getField(page, 'Amount (tablets)').last().fill('1/2')
  await getField(page, 'Dose').press('End')
  await getField(page, 'Dose').pressSequentially(' 2 h after food')
  await selectOption(page, /^Ends/, 'After a number of doses')
  await getField(page, 'Number of doses').fill('5')
  await expect(
    page.getByText('First dose today at 08:00. Last dose 13 Jan at 08:00.'),
  ).toBeVisible()
  expect(
    (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([])

  await getButton(page, 'Save').evaluate(button => [button.click(), button.click()])
  await expect(page.getByText('Reminder saved')).toBeVisible()
  await expect(getButton(page, /Every day/)).toHaveText([
    /^1 tablet 2 h after food \(08:00\); ½ tablet 2 h after food \(20:00\)/,
  ])
})

test('refuses chosen weekdays until a day is ticked', async ({ page, device }) => {
  await openNewReminder({ page, device })
  await selectOption(page, /^Days/, 'Chosen weekdays')
  await getButton(page, 'Save').click()
  await expect(page.getByText('Choose at least one day')).toBeVisible()

  await page.getByRole('checkbox', { name: 'Friday' }).click()
  await getButton(page, 'Save').click()
  await expect(getButton(page, /On Fridays at 08:00/)).toContainText('Next dose 15 Jan at 08:00')
})

test('asks before saving a weekly dose for every day', async ({ page, device }) => {
  await openNewReminder({ page, device })
  await getField(page, 'Dose').fill('6 tablets once a week')
  await getButton(page, 'Save').click()
  await expect(page.getByText('this reminder is set for every day')).toBeVisible()
  await getButton(page, 'Change the days').click()

  await selectOption(page, /^Days/, 'Chosen weekdays')
  await page.getByRole('checkbox', { name: 'Friday' }).click()
  await getButton(page, 'Save').click()
  await expect(getButton(page, /^6 tablets/)).toContainText('On Fridays at 08:00')
})

test('edits a time, refusing a repeated one and guarding the change', async ({ page, device }) => {
  async function selectSecondHour(hour) {
    await selectOption(page, /^Time 2/, `Hour ${hour}`)
    await getButton(page, 'Done').click()
  }
  await openReminder({ page, device }, { times: ['08:00', '20:00'] })
  await getButton(page, 'Edit').click()
  await selectSecondHour('08')
  await getButton(page, 'Save').click()
  await expect(page.getByText('Each time can be used only once')).toBeVisible()

  await selectSecondHour('21')
  await expect(page.getByText('Each time can be used only once')).toBeHidden()
  await getButton(page, 'Back').click()
  await getButton(page, 'Keep editing').click()
  await getButton(page, 'Save').click()
  await expect(page.getByText('Every day at 08:00 and 21:00, since 1 Jan')).toBeVisible()
})

test('pauses a reminder and resumes it with its switch', async ({ page, device }) => {
  await openReminder({ page, device }, { times: ['08:00', '20:00'] })
  await getButton(page, 'Pause').click()
  await expect(page.getByText('No alerts until you resume it')).toBeVisible()

  await getButton(page, 'Back').click()
  await device.setNow('2027-01-15T12:00')
  await page.getByRole('switch', { name: ITEM.name, checked: false }).click()
  await expect(getButton(page, /Every day/)).toContainText('Next dose today at 20:00')
})

test('says that a dose is due until it is answered', async ({ page, device }) => {
  await device.setNow('2027-01-11T14:05')
  await openReminder({ page, device }, { times: ['14:00', '22:00'] })
  await expect(page.getByText('The 14:00 dose is due')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getButton(page, /Every day/)).toContainText('The 14:00 dose is due')

  await page.getByRole('tab', { name: 'Today' }).click()
  await getButton(page, /^Take: .*14:00/).click()
  await page.getByRole('tab', { name: 'Medicines' }).click()
  await expect(getButton(page, /Every day/)).toContainText('Next dose today at 22:00')
})

test('applies a changed dose to the one that is due', async ({ page, device }) => {
  await device.setNow('2027-01-11T08:05')
  await openReminder({ page, device })
  await getButton(page, 'Edit').click()
  await getField(page, 'Dose').fill('2 tablets')
  await getButton(page, 'Save').click()
  await expect(page.getByRole('status')).toHaveText('Reminder saved')
  await getButton(page, 'Back').click()
  await page.getByRole('tab', { name: 'Today' }).click()
  await expect(getButton(page, /08:00, 2 tablets.*Due now/)).toBeVisible()
})

test('lists a course as finished only when its last dose is no longer due', async ({
  page,
  device,
}) => {
  await device.setNow('2027-01-12T00:10')
  await openReminder({ page, device }, { times: ['23:55'], endDate: '2027-01-11' })
  await getButton(page, 'Back').click()
  await expect(getButton(page, /Every day/)).toContainText('The 23:55 dose is due')
  await expect(page.getByRole('heading', { name: 'Finished courses' })).toBeHidden()

  await device.setNow('2027-01-12T02:00')
  await expect(page.getByRole('heading', { name: 'Finished courses' })).toBeVisible()
})

test('finishes a course and starts it again with its length', async ({ page, device }) => {
  await openReminder({ page, device }, { personName: 'Child', endDate: '2027-01-14' })
  await getButton(page, 'Finish').click()
  await getButton(page, 'Finish course').click()
  await getButton(page, 'Back').click()
  await expect(page.getByRole('heading', { name: 'Finished courses' })).toBeVisible()

  await getButton(page, /^Start again/).click()
  await expect(getField(page, 'Person (optional)')).toHaveValue('Child')
  await expect(page.getByText('Last dose 24 Jan at 08:00. 14 doses in total.')).toBeVisible()
  await getButton(page, 'Save').click()
  await expect(getButton(page, 'Pause')).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(getButton(page, /Next dose today at 08:00/)).toBeVisible()
  await expect(getButton(page, /Finished yesterday/)).toBeVisible()
})

test('adds a next step that starts the day after the course', async ({ page, device }) => {
  await openReminder({ page, device }, { doseText: '40 mg', quantity: 200, endDate: '2027-01-13' })
  await getButton(page, 'More options').click()
  await getButton(page, 'Add next step').click()
  await getField(page, 'Dose').fill('30 mg')
  await expect(getField(page, 'Amount (tablets)')).toHaveValue('')
  await getField(page, 'Number of days').fill('7')
  await expect(
    page.getByText('First dose 14 Jan at 08:00. Last dose 20 Jan at 08:00.'),
  ).toBeVisible()
  await getButton(page, 'Save').click()

  await getButton(page, 'Step 2: 30 mg').click()
  await expect(page.getByText('Every day at 08:00, from 14 Jan to 20 Jan')).toBeVisible()
})

test('deletes a reminder after a confirmation', async ({ page, device }) => {
  await openReminder({ page, device })
  await getButton(page, 'More options').click()
  await getButton(page, 'Delete reminder').click()
  await getButton(page, 'Delete').click()
  await expect(page.getByText('No reminders yet')).toBeVisible()
})

test('asks before saving a second reminder for one person and medicine', async ({
  page,
  device,
}) => {
  await openNewReminder({ page, device }, [{ itemId: ITEM.id, personName: 'Mum' }])
  await getButton(page, 'Mum').click()
  await getButton(page, 'Save').click()
  await expect(page.getByText('There is already a reminder for this medicine')).toBeVisible()
  await getButton(page, 'Cancel').click()

  await getButton(page, 'Save').click()
  await getButton(page, 'Save anyway').click()
  await expect(getButton(page, /^1 tablet · Mum/)).toHaveCount(2)
})
