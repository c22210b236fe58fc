import { uniq } from 'es-toolkit'
import fc from 'fast-check'
import moment from 'moment-timezone'
import { getCabinetItem } from '@/entities/cabinet-item'
import { getDoseKey, listDoseSnoozes } from '@/entities/dose-record'
import {
  getCurrentRevision,
  getOccurrenceKey,
  listOccurrences,
  listReminders,
} from '@/entities/dose-reminder'
import { ReminderPlanError } from '@/features/edit-reminder'
import {
  deleteReminder,
  finishReminder,
  pauseReminder,
  resumeReminder,
} from '@/features/manage-reminder'
import { recordDose } from '@/features/record-dose'
import { chooseCalendar } from '@/features/sync-calendar/model/calendarChoice'
import { listAlertKeys } from '@/features/sync-notifications/model/alert'
import { DAY_MS, MINUTE_MS, toIsoDateTime } from '@/shared/lib/date'
import { CALENDAR_IDS } from '../../../test/helpers'
import { createSyncFixture } from '../../../test/helpers/syncFixture'

const SEED = 20270328
const RUN_COUNT = 12
const COMPARED_PERIOD_MS = 21 * DAY_MS
const DOSE_TEXTS = { 50: '½ tablet', 100: '1 tablet', 200: '2 tablets' }

/** Each start is shortly before a DST transition of its zone. */
const STARTS = [
  ['Europe/Warsaw', '2027-03-26T12:00', 'android'],
  ['Europe/Warsaw', '2027-10-29T12:00', 'ios'],
  ['America/New_York', '2027-03-12T12:00', 'ios'],
  ['America/Santiago', '2027-09-03T12:00', 'android'],
  ['Australia/Lord_Howe', '2027-04-02T12:00', 'android'],
]

const scheduleArbitrary = fc
  .tuple(
    fc.record({
      times: fc.subarray(['00:00', '02:30', '08:00', '14:00', '23:55'], { minLength: 1 }),
      quantity: fc.constantFrom(100, 50, 200),
      personName: fc.constantFrom(null, 'Mum'),
      doseCount: fc.constantFrom(null, null, 3, 21),
    }),
    fc.constantFrom(
      { scheduleKind: 'daily', weekdays: [], intervalDays: 1 },
      { scheduleKind: 'interval', weekdays: [], intervalDays: 2 },
      { scheduleKind: 'weekdays', weekdays: [1, 4, 7], intervalDays: 1 },
    ),
  )
  .map(([fields, recurrence]) => ({ ...fields, ...recurrence }))

const createStateAction = changeState => [
  fc.constant(null),
  ({ app }, _value, id) => id && changeState(app.services, id),
]

/** Each action has an arbitrary for its value, and a function that also gets a reminder's id. */
const ACTIONS = {
  add: [
    scheduleArbitrary,
    (fixture, schedule) => fixture.addReminder({ ...schedule, useCalendar: true }),
  ],
  edit: [scheduleArbitrary, (fixture, schedule, id) => id && fixture.editReminder(id, schedule)],
  pause: createStateAction(pauseReminder),
  resume: createStateAction(resumeReminder),
  finish: createStateAction(finishReminder),
  delete: createStateAction(deleteReminder),
  rename: [fc.constantFrom('Alfa', 'Gamma'), (fixture, name) => fixture.editItem('a', { name })],
  pressAction: [
    fc.constantFrom('take', 'skip', 'snooze'),
    async (fixture, actionId) =>
      (await fixture.listDisplayed()).length > 0 && fixture.pressAction(actionId),
  ],
  takeDoseEarly: [
    fc.nat(3),
    async ({ app }, index) => {
      const occurrences = (await listExpectedDoses(app)).splice(index, 1)
      await recordDose(app.services, { occurrences, status: 'taken' })
    },
  ],
  clearLatestAnswer: [
    fc.constant(null),
    async ({ app, listRecords }) => {
      const recordIds = (await listRecords()).slice(-1).map(({ id }) => id)
      await recordDose(app.services, { recordIds, status: 'cleared' })
    },
  ],
  dismissAll: [
    fc.constant(null),
    ({ app }) => app.device.store.setState({ displayedNotifications: [] }),
  ],
  chooseCalendar: [
    fc.constantFrom(CALENDAR_IDS.local, CALENDAR_IDS.synced),
    ({ app }, calendarId) => chooseCalendar(app.services, calendarId),
  ],
  setTimeZone: [
    fc.constantFrom('Europe/London', ...STARTS.map(([timeZone]) => timeZone)),
    ({ app }, timeZone) => app.device.setTimeZone(timeZone),
  ],
  restart: [fc.constant(null), ({ app }) => app.restart()],
}

const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [value]]) =>
    fc.record({
      name: fc.constant(name),
      value,
      reminderIndex: fc.nat(5),
      minutesBefore: fc.constantFrom(0, 10, 120, 425, 1440),
    }),
  ),
)

/** The occurrences of the compared period, at the instants that moment-timezone gives them. */
async function listExpectedDoses({ services: { database, clock } }) {
  const timestamp = clock.getTimestamp()
  const getDate = offsetMs => toIsoDateTime(timestamp + offsetMs).slice(0, 10)
  const { name } = await getCabinetItem(database, 'a')
  return (await listReminders(database))
    .filter(reminder => getCurrentRevision(reminder).state === 'enabled')
    .flatMap(reminder =>
      listOccurrences(reminder, getDate(-DAY_MS), getDate(COMPARED_PERIOD_MS + DAY_MS)),
    )
    .map(dose => ({
      ...dose,
      start: moment.tz(`${dose.date}T${dose.time}`, clock.getTimeZone()).toISOString(),
      text: `${name} 5 mg: ${DOSE_TEXTS[dose.quantity]}`,
    }))
    .filter(({ start }) => start > toIsoDateTime(timestamp))
    .filter(({ start }) => start <= toIsoDateTime(timestamp + COMPARED_PERIOD_MS))
}

async function assertDeviceMatches({ app, calendar, notifier, listRecords }) {
  const timestamp = app.device.clock.getTimestamp()
  const periodEnd = toIsoDateTime(timestamp + COMPARED_PERIOD_MS)
  const doses = await listExpectedDoses(app)

  const events = calendar.listOccurrences(toIsoDateTime(timestamp + 1), periodEnd)
  expect(events.map(({ start, title }) => `${start} ${title}`).sort()).toEqual(
    doses
      .map(({ start, text, personName }) => `${start} ${text}${personName ? ' · Mum' : ''}`)
      .sort(),
  )

  const pending = await notifier.listPendingNotifications()
  const finalNotice = pending.findLast(({ kind }) => kind === 'status')
  const [comparedEnd] = [finalNotice?.fireAt, periodEnd].sort()
  const alertedKeys = notifier.alerts.flatMap(listAlertKeys)
  const handledKeys = [
    ...(await listRecords()).map(getDoseKey),
    ...(await listDoseSnoozes(app.services.database)).map(getOccurrenceKey),
  ]
  const getAlertKey = dose => `${getOccurrenceKey(dose)}/${dose.time}`
  const pendingLines = pending
    .filter(({ id, fireAt }) => id.startsWith('dose/') && fireAt < comparedEnd)
    .flatMap(notification =>
      listAlertKeys(notification).map(
        (key, index) => `${notification.fireAt} ${key} ${notification.body.split('\n')[index]}`,
      ),
    )
  const expectedLines = doses
    .filter(dose => dose.start < comparedEnd && !handledKeys.includes(getOccurrenceKey(dose)))
    .filter(dose => !alertedKeys.includes(getAlertKey(dose)))
    .map(dose => `${dose.start} ${getAlertKey(dose)} ${dose.text}`)
  expect(pendingLines.sort()).toEqual(expectedLines.sort())
  expect(alertedKeys).toEqual(uniq(alertedKeys))
}

async function runStep(fixture, { name, value, reminderIndex, minutesBefore }) {
  const { app } = fixture
  app.device.lifecycle.enterBackground()
  await app.advanceBy(minutesBefore * MINUTE_MS)
  const reminders = await listReminders(app.services.database)
  const [, runAction] = ACTIONS[name]
  try {
    await runAction(fixture, value, reminders[reminderIndex % reminders.length]?.id)
  } catch (error) {
    if (!(error instanceof ReminderPlanError)) throw error
  }
  await app.waitUntilIdle()
}

test.each(STARTS.map((start, index) => [...start, SEED + index]))(
  'in %s from %s on %s, notifications and events match the doses after any actions',
  async (timeZone, now, platform, seed) => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' })
    const property = fc.asyncProperty(
      scheduleArbitrary,
      scheduleArbitrary,
      stepsArbitrary,
      async (firstSchedule, secondSchedule, steps) => {
        const fixture = await createSyncFixture({ timeZone, now, platform })
        await fixture.editItem('a', { packCount: 99 })
        await fixture.addCalendarReminder(firstSchedule)
        await fixture.addCalendarReminder(secondSchedule)
        for (const step of steps) {
          await runStep(fixture, step)
          await assertDeviceMatches(fixture)
        }
      },
    )
    await fc.assert(property, { seed, numRuns: RUN_COUNT })
  },
)
