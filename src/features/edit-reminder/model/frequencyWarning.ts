import type { i18n as I18n } from 'i18next'
import {
  findNextUnansweredOccurrence,
  findOccurrenceBefore,
  getSchedule,
  isDailyRecurrence,
  type DayContext,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { getFormatter } from '@/shared/i18n'
import { countDaysBetween, WEEKDAYS } from '@/shared/lib/date'
import { normalizeText } from '@/shared/lib/text'
import type { ReminderPlan } from './reminderPlan'

/** Matches normalized text. A duration, as in "for a week" or "przez tydzień", does not match. */
const LESS_THAN_DAILY_PATTERNS = [
  /\b(weekly|fortnightly|monthly|alternate days|(co)?tygodniowo)\b/,
  /(\b(once|twice|times)|\d ?x) ?a (week|month)\b/,
  /(\bper|\/) ?(week|month|tyg|tydz|mies)/,
  /\bevery (week|month|(other|second|third|two|three|[2-9]|\d\d) (day|week|month))/,
  /(\brazy?|\d ?x) ?(w|na) ?(\d+ |dwa |trzy )?(tyg|tydz|mies)/,
  /\bco (tydzien|miesiac|(drugi|trzeci|dwa|trzy|[2-9]|\d\d)\.? (dni|dzien|tyg|tydz|mies))/,
  /\b((every|each) (mon|tues|wednes|thurs|fri|satur|sun)day|(mon|tues|wednes|thurs|fri|satur|sun)days)\b/,
  /\b(co|w kazd[ay]) (poniedzialek|wtorek|srode|czwartek|piatek|sobote|niedziele)\b/,
  /\bwe? (poniedzialki|wtorki|srody|czwartki|piatki|soboty|niedziele)\b/,
]

/**
 * Describes how saving `plan` would ask for doses too often, unless the stored reminder already
 * does. A weekly medicine such as methotrexate can be fatal when it is taken daily.
 */
export function describeFrequencyWarning(
  { reminder, storedReminder }: ReminderPlan,
  dosageNote: string | null,
  context: DayContext,
  i18n: I18n,
): string | null {
  const describeWarning = (version: DoseReminder) =>
    describeTextConflict(version, dosageNote, i18n) ?? describeShortInterval(version, context, i18n)
  const warning = describeWarning(reminder)
  return storedReminder && describeWarning(storedReminder) === warning ? null : warning
}

function describeTextConflict(reminder: DoseReminder, dosageNote: string | null, i18n: I18n) {
  const schedule = getSchedule(reminder)
  if (!isDailyRecurrence(schedule)) return null
  const text = [schedule.doseText, dosageNote ?? ''].find(candidate =>
    LESS_THAN_DAILY_PATTERNS.some(pattern => pattern.test(normalizeText(candidate))),
  )
  return text ? i18n.t('reminders.frequency.textConflict', { text }) : null
}

/** Moving the day of a weekly dose can put two doses into one week. */
function describeShortInterval(reminder: DoseReminder, context: DayContext, i18n: I18n) {
  const { weekdays, intervalDays } = getSchedule(reminder)
  const next = findNextUnansweredOccurrence(reminder, context)
  const previous = next && findOccurrenceBefore(reminder, next.date)
  const regularDayCount = weekdays.length === 1 ? WEEKDAYS.length : intervalDays
  if (!previous || countDaysBetween(previous.date, next.date) >= regularDayCount) return null
  const { formatDate } = getFormatter(i18n)
  return i18n.t('reminders.frequency.shortInterval', {
    previousDate: formatDate(previous.date, context.now.date),
    nextDate: formatDate(next.date, context.now.date),
  })
}
