import { buildReminder } from '../../../../test/helpers/buildReminder'
import {
  formatOccurrence,
  listTimesOnDate,
  parseZonedTime,
  reviseAt,
} from '../../../../test/helpers/scheduling'
import { getCurrentRevision } from './doseReminder'
import {
  findLastOccurrence,
  findNextOccurrence,
  getTotalDoseCount,
  listOccurrences,
} from './occurrenceQueries'

const TODAY = '2027-01-11'
const TOMORROW = '2027-01-12'

const listDays = reminder =>
  listOccurrences(reminder, '2026-12-01', '2027-01-31').map(({ date }) => Number(date.slice(8)))

describe('changing the times', () => {
  it.each([
    {
      name: 'moves an upcoming dose',
      times: ['16:00'],
      edits: [['17:50']],
      expected: ['17:50'],
    },
    {
      name: 'keeps the old time today for a dose moved into the past',
      times: ['20:00'],
      edits: [['14:00']],
      expected: ['20:00'],
    },
    {
      name: 'keeps the latest old time after several moves',
      times: ['20:00'],
      edits: [['18:00'], ['14:00'], ['13:00']],
      expected: ['18:00'],
    },
    {
      name: 'does not repeat a due dose that moved to a later time',
      times: ['08:00'],
      edits: [['16:00']],
      expected: ['08:00'],
    },
    {
      name: 'does not repeat a due dose that is removed, then added later',
      times: ['14:00', '22:00'],
      edits: [['22:00'], ['16:00', '22:00']],
      expected: ['14:00', '22:00'],
    },
    {
      name: 'does not repeat a due dose whose new time is added before the old one is removed',
      times: ['14:00'],
      edits: [['14:00', '16:00'], ['16:00'], ['16:00'], ['17:00']],
      expected: ['14:00'],
    },
    {
      name: 'does not repeat a dose that was taken early',
      times: ['20:00'],
      answeredTimes: ['20:00'],
      edits: [['21:00']],
      expected: ['20:00'],
    },
    {
      name: 'restores an upcoming dose that is removed, then added in the past',
      times: ['08:00', '20:00'],
      edits: [['08:00'], ['08:00', '14:00']],
      expected: ['08:00', '20:00'],
    },
    {
      name: 'does not double a kept time that is added again',
      times: ['20:00'],
      edits: [['14:00'], ['14:00', '20:00']],
      expected: ['20:00'],
    },
    {
      name: 'keeps an unchanged upcoming time when a due one is removed',
      times: ['08:00', '20:00'],
      edits: [['20:00']],
      expected: ['08:00', '20:00'],
    },
    {
      name: 'adds only the upcoming ones of additional times',
      times: ['08:00'],
      edits: [['08:00', '12:00', '20:00']],
      expected: ['08:00', '20:00'],
    },
    {
      name: 'moves a dose to just after midnight without doubling it',
      times: ['23:30'],
      edits: [['00:30']],
      expected: [],
    },
    {
      name: 'moves a dose to just before midnight without skipping a night',
      times: ['00:30'],
      edits: [['23:30']],
      expected: ['00:30', '23:30'],
    },
  ])('at 15:00 $name', ({ times, edits, answeredTimes, expected }) => {
    const reminder = edits.reduce(
      (current, newTimes) =>
        reviseAt(current, `${TODAY} 15:00`, { times: newTimes, answeredTimes }),
      buildReminder({ times }),
    )
    expect(listTimesOnDate(reminder, '2027-01-10')).toEqual(times)
    expect(listTimesOnDate(reminder, TODAY)).toEqual(expected)
    expect(listTimesOnDate(reminder, TOMORROW)).toEqual(edits.at(-1))
  })

  it('gives each new time the id of the nearest old time', () => {
    const original = buildReminder({ times: ['08:00', '14:00', '20:00'] })
    const edited = reviseAt(original, `${TODAY} 07:00`, { times: ['09:00', '21:00'] })
    const listIds = reminder => getCurrentRevision(reminder).doseTimes.map(({ id }) => id)
    expect(listIds(edited)).toEqual([listIds(original)[0], listIds(original)[2]])
  })
})

describe('history', () => {
  it('keeps the dose and the person of earlier occurrences', () => {
    const reminder = reviseAt(buildReminder({ personName: 'Mum' }), `${TODAY} 07:00`, {
      doseText: '2 tablets',
      doseTimes: [{ time: '08:00', quantity: 200 }],
      personName: 'Dad',
    })
    expect(listOccurrences(reminder, '2027-01-10', TODAY)).toMatchObject([
      { doseText: '1 tablet', quantity: 100, personName: 'Mum' },
      { doseText: '2 tablets', quantity: 200, personName: 'Dad' },
    ])
  })

  it('leaves the gap when an ended course is extended', () => {
    const course = buildReminder({ endDate: '2027-01-02' })
    expect(listDays(reviseAt(course, `${TODAY} 12:00`, { endDate: '2027-01-13' }))).toEqual([
      1, 2, 12, 13,
    ])
  })

  it('neither adds nor removes past doses when the start or the end moves', () => {
    const course = buildReminder({ startDate: '2027-01-09', endDate: '2027-01-13' })
    const listDaysAfter = changes => listDays(reviseAt(course, `${TODAY} 12:00`, changes))
    expect(listDaysAfter({ startDate: '2027-01-01' })).toEqual([9, 10, 11, 12, 13])
    expect(listDaysAfter({ startDate: '2027-01-13' })).toEqual([9, 10, 11, 13])
    expect(listDaysAfter({ endDate: '2027-01-09' })).toEqual([9, 10, 11])
  })

  it('counts a changed interval from the latest dose', () => {
    const weekly = buildReminder({ scheduleKind: 'interval', intervalDays: 7 })
    expect(listDays(reviseAt(weekly, '2027-01-09 12:00', { intervalDays: 10 }))).toEqual([
      1, 8, 18, 28,
    ])
  })
})

describe('pausing', () => {
  it('has no occurrences from the pause to the resumption', () => {
    const original = buildReminder({ times: ['08:00', '20:00'] })
    const paused = reviseAt(original, '2027-01-05 12:00', { state: 'paused' })
    expect(findNextOccurrence(paused, parseZonedTime('2027-01-05 12:00'))).toBeNull()

    const resumed = reviseAt(paused, '2027-01-10 12:00', { state: 'enabled' })
    expect(listOccurrences(resumed, '2027-01-05', '2027-01-10').map(formatOccurrence)).toEqual([
      '2027-01-05 08:00',
      '2027-01-10 20:00',
    ])
  })

  it('ends a 21-dose course two days later after a pause of two days', () => {
    const course = buildReminder({ times: ['06:00', '14:00', '22:00'], doseCount: 21 })
    const paused = reviseAt(course, '2027-01-03 12:00', { state: 'paused' })
    const resumed = reviseAt(paused, '2027-01-05 12:00', { state: 'enabled' })
    expect(formatOccurrence(findLastOccurrence(course))).toBe('2027-01-07 22:00')
    expect(formatOccurrence(findLastOccurrence(resumed))).toBe('2027-01-09 22:00')
    expect([paused, resumed].map(getTotalDoseCount)).toEqual([21, 21])
  })

  it('counts a dose that was taken early before the pause', () => {
    const course = buildReminder({ doseCount: 3 })
    const changes = { state: 'paused', answeredTimes: ['08:00'] }
    const paused = reviseAt(course, '2027-01-02 07:00', changes)
    expect(listDays(reviseAt(paused, '2027-01-05 07:00', { state: 'enabled' }))).toEqual([1, 2, 5])
  })

  it('keeps a dose that moved into the past during a short pause', () => {
    let reminder = buildReminder({ times: ['20:00'] })
    for (const changes of [{ state: 'paused' }, { times: ['14:00'] }, { state: 'enabled' }]) {
      reminder = reviseAt(reminder, `${TODAY} 15:00`, changes)
    }
    expect(listTimesOnDate(reminder, TODAY)).toEqual(['20:00'])
  })
})

describe('a clock that moves back between revisions', () => {
  it('applies a change at once after an edit that was made a year ahead', () => {
    const edited = reviseAt(buildReminder(), '2028-01-11 07:00', { times: ['09:00'] })
    const paused = reviseAt(edited, `${TODAY} 07:00`, { state: 'paused' })
    expect(findLastOccurrence(paused).date).toBe('2027-01-10')
  })

  it('keeps one dose per day and its id after a zone change across midnight', () => {
    const original = buildReminder({ times: ['21:00'] })
    const inWarsaw = reviseAt(original, `${TOMORROW} 01:00`, { times: ['22:00'] })
    const inNewYork = reviseAt(inWarsaw, `${TODAY} 19:30`, {
      times: ['20:00'],
      answeredTimes: ['21:00'],
      timeZone: 'America/New_York',
    })
    const doseTimeId = getCurrentRevision(original).doseTimes[0].id
    expect(listOccurrences(inNewYork, TODAY, TOMORROW)).toMatchObject([
      { date: TODAY, time: '21:00', doseTimeId },
      { date: TOMORROW, time: '20:00', doseTimeId },
    ])
  })
})
