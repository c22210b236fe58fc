import { createI18n } from '@/shared/i18n'
import { WEEKDAYS } from '@/shared/lib/date'
import { buildReminder } from '../../../../test/helpers/buildReminder'
import { parseZonedTime, reviseAt } from '../../../../test/helpers/scheduling'
import { describeFrequencyWarning } from './frequencyWarning'

const NOW = '2027-01-12 13:00'
const i18n = createI18n('en')

function getWarning(reminder, { storedReminder = null, dosageNote = null } = {}) {
  const context = { now: parseZonedTime(NOW), answeredKeys: new Set() }
  return describeFrequencyWarning({ reminder, storedReminder }, dosageNote, context, i18n)
}

test.each([
  '6 tablets once a week',
  'WEEKLY, with food',
  '1x/week',
  'every other day',
  'every 3 days',
  '15 mg per week',
  '6 tablets on Mondays',
  'raz w tygodniu',
  '1x w tyg.',
  '2 razy na tydzień',
  'co drugi dzień',
  'co 2. dzień',
  'co miesiąc',
  '15 mg/tydzień',
  '6 tabletek tygodniowo',
  'raz na 2 tygodnie',
  'w każdą środę',
  'w piątki',
])('"%s" in the dose or the dosage note conflicts with a daily schedule only', text => {
  const reminder = buildReminder({ doseText: text })
  expect(getWarning(reminder)).toContain(text)
  expect(getWarning(buildReminder(), { dosageNote: text })).toContain(text)
  expect(getWarning(reminder, { storedReminder: reminder })).toBeNull()
  expect(
    getWarning(buildReminder({ doseText: text, scheduleKind: 'interval', intervalDays: 7 })),
  ).toBeNull()
})

test.each([
  'twice a day for a week',
  'every 8 hours',
  'every day',
  '2 razy dziennie przez tydzień',
  'co 12 godzin',
  'co dzień',
  'raz na dzień',
  'w środku dnia',
])('"%s" agrees with a daily schedule', doseText => {
  expect(getWarning(buildReminder({ doseText }))).toBeNull()
})

test.each([
  { scheduleKind: 'interval', intervalDays: 1 },
  { scheduleKind: 'weekdays', weekdays: WEEKDAYS },
])('"once a week" conflicts with scheduleKind $scheduleKind on every day', recurrence => {
  const reminder = buildReminder({ doseText: 'once a week', ...recurrence })
  expect(getWarning(reminder)).toContain('once a week')
})

test('moving a weekly dose to the next day names both dates, and moving its time does not', () => {
  const storedReminder = buildReminder({ scheduleKind: 'weekdays', weekdays: [2] })
  const getEditWarning = changes =>
    getWarning(reviseAt(storedReminder, NOW, changes), { storedReminder })
  expect(getEditWarning({ weekdays: [3] })).toMatch(/12 Jan.*13 Jan/)
  expect(getEditWarning({ times: ['20:00'] })).toBeNull()
})
