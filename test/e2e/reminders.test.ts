import AxeBuilder from '@axe-core/playwright'
import { expect, test } from './fixtures'
import {
  chooseOption,
  getButton,
  getTextField,
  openRemindersSegment,
  pressButton,
  selectTab,
} from './steps'

const ITEM = { id: 'item', name: 'Febrinol' }

async function openReminder({ page, device }, fields = {}) {
  await device.seedDatabase({ items: [ITEM], reminders: [{ itemId: ITEM.id, ...fields }] })
  await openRemindersSegment(page, 'Medicines')
  await pressButton(page, /Every day/)
}

async function openNewReminder({ page, device }, reminders = []) {
  await device.seedDatabase({ items: [ITEM], reminders })
  await openRemindersSegment(page, 'Medicines')
  await pressButton(page, 'Add reminder')
  await chooseOption(page, 'Medicine', ITEM.name)
}

test('adds a reminder for twice a day from Item Detail in three taps', async ({ page, device }) => {
  await device.seedDatabase({ items: [ITEM] })
  await page.getByText(ITEM.name).click()
  await pressButton(page, 'Add reminder')
  await pressButton(page, 'Twice a day')
  await pressButton(page, 'Save')

  await expect(getButton(page, /Every day at 08:00 and 20:00/)).toBeVisible()
  await expect(page.getByText('Lasts through 25 Jan')).toBeVisible()
})

test('saves a course with an amount per time once after a double tap', async ({ page, device }) => {
  await openNewReminder({ page, device })
  await pressButton(page, 'Twice a day')
  await getTextField(page, 'Amount (tablets)').last().fill('1/2')
  await getTextField(page, 'Dose').press('End')
  await getTextField(page, 'Dose').pressSequentially(' 2 h after food')
  await chooseOption(page, 'Ends', 'After a number of doses')
  await getTextField(page, 'Number of doses').fill('5')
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
  await chooseOption(page, 'Days', 'Chosen weekdays')
  await pressButton(page, 'Save')
  await expect(page.getByText('Choose at least one day')).toBeVisible()

  await page.getByRole('checkbox', { name: 'Friday' }).click()
  await pressButton(page, 'Save')
  await expect(getButton(page, /On Fridays at 08:00/)).toContainText('Next dose 15 Jan at 08:00')
})

test('asks before saving a weekly dose for every day', async ({ page, device }) => {
  await openNewReminder({ page, device })
  await getTextField(page, 'Dose').fill('6 tablets once a week')
  await pressButton(page, 'Save')
  await expect(page.getByText('this reminder is set for every day')).toBeVisible()
  await pressButton(page, 'Change the days')

  await chooseOption(page, 'Days', 'Chosen weekdays')
  await page.getByRole('checkbox', { name: 'Friday' }).click()
  await pressButton(page, 'Save')
  await expect(getButton(page, /^6 tablets/)).toContainText('On Fridays at 08:00')
})

test('edits a time, refusing a repeated one and guarding the change', async ({ page, device }) => {
  async function selectSecondHour(hour) {
    await chooseOption(page, 'Time 2', `Hour ${hour}`)
    await pressButton(page, 'Done')
  }
  await openReminder({ page, device }, { times: ['08:00', '20:00'] })
  await pressButton(page, 'Edit')
  await selectSecondHour('08')
  await pressButton(page, 'Save')
  await expect(page.getByText('Each time can be used only once')).toBeVisible()

  await selectSecondHour('21')
  await expect(page.getByText('Each time can be used only once')).toBeHidden()
  await pressButton(page, 'Back')
  await pressButton(page, 'Keep editing')
  await pressButton(page, 'Save')
  await expect(page.getByText('Every day at 08:00 and 21:00, since 1 Jan')).toBeVisible()
})

test('pauses a reminder and resumes it with its switch', async ({ page, device }) => {
  await openReminder({ page, device }, { times: ['08:00', '20:00'] })
  await pressButton(page, 'Pause')
  await expect(page.getByText('No alerts until you resume it')).toBeVisible()

  await pressButton(page, 'Back')
  await device.setNow('2027-01-15T12:00')
  await page.getByRole('switch', { name: ITEM.name, checked: false }).click()
  await expect(getButton(page, /Every day/)).toContainText('Next dose today at 20:00')
})

test('says that a dose is due until it is answered', async ({ page, device }) => {
  await device.setNow('2027-01-11T14:05')
  await openReminder({ page, device }, { times: ['14:00', '22:00'] })
  await expect(page.getByText('The 14:00 dose is due')).toBeVisible()
  await pressButton(page, 'Back')
  await expect(getButton(page, /Every day/)).toContainText('The 14:00 dose is due')

  await selectTab(page, 'Today')
  await pressButton(page, /^Take: .*14:00/)
  await selectTab(page, 'Medicines')
  await expect(getButton(page, /Every day/)).toContainText('Next dose today at 22:00')
})

test('applies a changed dose to the one that is due', async ({ page, device }) => {
  await device.setNow('2027-01-11T08:05')
  await openReminder({ page, device })
  await pressButton(page, 'Edit')
  await getTextField(page, 'Dose').fill('2 tablets')
  await pressButton(page, 'Save')
  await expect(page.getByRole('status')).toHaveText('Reminder saved')
  await pressButton(page, 'Back')
  await selectTab(page, 'Today')
  await expect(getButton(page, /08:00, 2 tablets.*Due now/)).toBeVisible()
})

test('lists a course as finished only when its last dose is no longer due', async ({
  page,
  device,
}) => {
  await device.setNow('2027-01-12T00:10')
  await openReminder({ page, device }, { times: ['23:55'], endDate: '2027-01-11' })
  await pressButton(page, 'Back')
  await expect(getButton(page, /Every day/)).toContainText('The 23:55 dose is due')
  await expect(page.getByRole('heading', { name: 'Finished courses' })).toBeHidden()

  await device.setNow('2027-01-12T02:00')
  await expect(page.getByRole('heading', { name: 'Finished courses' })).toBeVisible()
})

test('finishes a course and starts it again with its length', async ({ page, device }) => {
  await openReminder({ page, device }, { personName: 'Child', endDate: '2027-01-14' })
  await pressButton(page, 'Finish')
  await pressButton(page, 'Finish course')
  await pressButton(page, 'Back')
  await expect(page.getByRole('heading', { name: 'Finished courses' })).toBeVisible()

  await pressButton(page, /^Start again/)
  await expect(getTextField(page, 'Person (optional)')).toHaveValue('Child')
  await expect(page.getByText('Last dose 24 Jan at 08:00. 14 doses in total.')).toBeVisible()
  await pressButton(page, 'Save')
  await expect(getButton(page, 'Pause')).toBeVisible()
  await pressButton(page, 'Back')
  await expect(getButton(page, /Next dose today at 08:00/)).toBeVisible()
  await expect(getButton(page, /Finished yesterday/)).toBeVisible()
})

test('adds a next step that starts the day after the course', async ({ page, device }) => {
  await openReminder({ page, device }, { doseText: '40 mg', quantity: 200, endDate: '2027-01-13' })
  await pressButton(page, 'More options')
  await pressButton(page, 'Add next step')
  await getTextField(page, 'Dose').fill('30 mg')
  await expect(getTextField(page, 'Amount (tablets)')).toHaveValue('')
  await getTextField(page, 'Number of days').fill('7')
  await expect(
    page.getByText('First dose 14 Jan at 08:00. Last dose 20 Jan at 08:00.'),
  ).toBeVisible()
  await pressButton(page, 'Save')

  await pressButton(page, 'Step 2: 30 mg')
  await expect(page.getByText('Every day at 08:00, from 14 Jan to 20 Jan')).toBeVisible()
})

test('deletes a reminder after a confirmation', async ({ page, device }) => {
  await openReminder({ page, device })
  await pressButton(page, 'More options')
  await pressButton(page, 'Delete reminder')
  await pressButton(page, 'Delete')
  await expect(page.getByText('No reminders yet')).toBeVisible()
})

test('asks before saving a second reminder for one person and medicine', async ({
  page,
  device,
}) => {
  await openNewReminder({ page, device }, [{ itemId: ITEM.id, personName: 'Mum' }])
  await pressButton(page, 'Mum')
  await pressButton(page, 'Save')
  await expect(page.getByText('There is already a reminder for this medicine')).toBeVisible()
  await pressButton(page, 'Cancel')

  await pressButton(page, 'Save')
  await pressButton(page, 'Save anyway')
  await expect(getButton(page, /^1 tablet · Mum/)).toHaveCount(2)
})
