import * as v from 'valibot'
import { describeDosage, getSchedule } from '@/entities/dose-reminder'
import { createI18n, getFormatter } from '@/shared/i18n'
import { buildCabinetItem } from '../../../../test/helpers/buildCabinetItem'
import { buildReminder } from '../../../../test/helpers/buildReminder'
import { parseZonedTime } from '../../../../test/helpers/scheduling'
import { applyDoseText } from './doseTimeValues'
import { getInitialFormValues } from './initialFormValues'
import { describePlan } from './planText'
import { createReminderFormSchema } from './reminderForm'
import { planReminder } from './reminderPlan'

const i18n = createI18n('en')
const now = parseZonedTime('2027-01-11 13:00')

const createDoseTimes = (...times) => times.map(time => ({ time, quantity: '1' }))

function parseForm(changes = {}, source = {}) {
  const values = getInitialFormValues(
    { mode: 'create', item: buildCabinetItem(), today: now.date, ...source },
    i18n,
  )
  return v.safeParse(createReminderFormSchema(now), { ...values, ...changes })
}

describe('the initial values', () => {
  it.each([
    [{}, '1 tablet', 100],
    [{ dosageNote: '2 tablets\nafter meals' }, '2 tablets after meals', 200],
    [{ dosageNote: 'po jedzeniu' }, '1 tablet, po jedzeniu', 100],
    [{ dosageNote: '1-2 tablets' }, '1-2 tablets', null],
    [{ dosageNote: '250 mg' }, '250 mg', null],
    [{ dosageNote: 'With food. '.repeat(10) }, 'As directed', null],
    [{ form: 'Syrop', unit: 'ml' }, 'As directed', null],
    [{ form: 'Syrop', unit: 'ml', dosageNote: '7,5 ml' }, '7,5 ml', 750],
    [{ form: 'capsule', unit: null }, '1 capsule', 100],
  ])('for the item %j give the dose "%s"', (fields, dosage, quantity) => {
    const { success, output } = parseForm({}, { item: buildCabinetItem(fields) })
    expect(success).toBe(true)
    expect(describeDosage(output, getFormatter(i18n))).toBe(dosage)
    expect(output.doseTimes).toEqual([{ time: '08:00', quantity }])
  })

  const reminder = buildReminder({ personName: 'Mum', quantity: 50, endDate: '2027-01-07' })

  it('reproduce the schedule of an edited reminder', () => {
    expect(parseForm({}, { mode: 'edit', reminder }).output).toMatchObject(getSchedule(reminder))
  })

  it('give a restarted course its full length from its first dose', () => {
    expect(parseForm({}, { mode: 'restart', reminder }).output).toMatchObject({
      personName: 'Mum',
      startDate: '2027-01-12',
      endDate: '2027-01-18',
    })
  })

  it('keep the interval between the last dose and a restarted course', () => {
    const weeklyReminder = buildReminder({
      scheduleKind: 'interval',
      intervalDays: 7,
      doseCount: 2,
    })
    const { output } = parseForm({}, { mode: 'restart', reminder: weeklyReminder })
    expect(output.startDate).toBe('2027-01-15')
  })
})

describe('the form schema', () => {
  it.each(['.5', '0,5', '1/2', '½', ' 0.50 '])('reads the quantity "%s"', quantity => {
    const { output } = parseForm({ doseTimes: [{ time: '08:00', quantity }] })
    expect(output.doseTimes).toEqual([{ time: '08:00', quantity: 50 }])
  })

  it('ignores hidden fields', () => {
    const result = parseForm({
      weekdays: [1],
      intervalDays: 'x',
      courseLength: 'x',
      endDate: '2020-01-01',
    })
    expect(result).toMatchObject({
      success: true,
      output: { weekdays: [], intervalDays: 1, endDate: null, doseCount: null },
    })
  })

  it.each([
    [{ itemId: null }, 'itemId', 'medicineRequired'],
    [{ doseText: ' ' }, 'doseText', 'doseRequired'],
    [{ doseText: 'x'.repeat(101) }, 'doseText', 'doseLength'],
    [{ doseText: '2 or 3 tablets' }, 'doseText', 'doseConflict'],
    [{ doseTimes: [{ time: '08:00', quantity: '0' }] }, 'doseTimes.0.quantity', 'quantity'],
    [{ doseTimes: [{ time: '08:00', quantity: '1,000' }] }, 'doseTimes.0.quantity', 'quantity'],
    [{ doseTimes: createDoseTimes('08:00', '09:00', '08:00') }, 'doseTimes', 'timesUnique'],
    [{ scheduleKind: 'weekdays' }, 'weekdays', 'weekdaysRequired'],
    [{ scheduleKind: 'interval', intervalDays: '1.5' }, 'intervalDays', 'intervalDays'],
    [{ endKind: 'endDate' }, 'endDate', 'endDateRequired'],
    [{ endKind: 'endDate', endDate: '2027-01-10' }, 'endDate', 'endBeforeStart'],
    [{ endKind: 'doseCount', courseLength: '0' }, 'courseLength', 'courseLength'],
    [{ endKind: 'dayCount', courseLength: '' }, 'courseLength', 'courseLength'],
  ])('refuses %j', (changes, path, messageKey) => {
    expect(v.flatten(parseForm(changes).issues)).toEqual({
      nested: { [path]: [`reminders.validation.${messageKey}`] },
    })
  })
})

test.each([
  ['1 tablet, with food', 'tablet', ['1', '0.5']],
  ['with food', 'tablet', ['1', '0.5']],
  ['2 tablets', 'tablet', ['2', '2']],
  ['5 ml', 'ml', ['5', '5']],
  ['40 mg', 'tablet', ['', '']],
])('applyDoseText updates the quantities for "%s"', (doseText, unit, expected) => {
  const doseTimes = [...createDoseTimes('08:00'), { time: '20:00', quantity: '0.5' }]
  const values = { doseText: '1 tablet', unit: 'tablet', doseTimes }
  const result = applyDoseText(values, doseText, 'tablet', getFormatter(i18n))
  expect(result).toMatchObject({
    doseText,
    unit,
    doseTimes: expected.map(quantity => ({ quantity })),
  })
})

test.each([
  [
    'en',
    {
      doseTimes: createDoseTimes('22:00', '06:00', '14:00'),
      endKind: 'doseCount',
      courseLength: '21',
    },
    'Every day at 06:00, 14:00 and 22:00. First dose today at 14:00. Last dose 18 Jan at 06:00. 21 doses in total.',
  ],
  [
    'pl',
    { scheduleKind: 'weekdays', weekdays: [5, 2] },
    'We wtorki i w piątki o 08:00. Pierwsza dawka jutro o 08:00. Bez daty zakończenia.',
  ],
])(
  'describePlan states the schedule with its first and last dose in %s',
  (language, changes, expected) => {
    const context = { now, answeredKeys: new Set() }
    const plan = planReminder([], { mode: 'create' }, parseForm(changes).output, context)
    expect(describePlan(plan, context, createI18n(language))).toBe(expected)
  },
)
