import moment from 'moment-timezone'
import type { Clock } from '@/shared/ports'
import {
  MINUTE_MS,
  toIsoDateTime,
  toMinuteOfDay,
  type IsoDate,
  type TimeOfDay,
  type WallClockTime,
} from './date'

/** An instant together with its wall-clock reading in one zone. */
export interface ZonedTime extends WallClockTime {
  timestamp: number
  timeZone: string
}

// The zone is always a parameter: a JavaScript engine may cache the local zone for the life of the
// process. The engine's offset is used only for a name outside the IANA database (`GMT+01:00`).

export function toZonedTime(timestamp: number, timeZone: string): ZonedTime {
  const offsetMinutes =
    moment.tz.zone(timeZone)?.utcOffset(timestamp) ?? new Date(timestamp).getTimezoneOffset()
  const wallClock = toIsoDateTime(timestamp - offsetMinutes * MINUTE_MS)
  return { timestamp, date: wallClock.slice(0, 10), time: wallClock.slice(11, 16), timeZone }
}

/** A time that DST skips moves forward by the gap; a repeated time gives its first instant. */
export function toTimestamp(date: IsoDate, time: TimeOfDay, timeZone: string): number {
  const wallClock = Date.parse(date) + toMinuteOfDay(time) * MINUTE_MS
  const zone = moment.tz.zone(timeZone)
  return zone ? wallClock + zone.parse(wallClock) * MINUTE_MS : Date.parse(`${date}T${time}:00`)
}

export function getCurrentTime(clock: Clock): ZonedTime {
  return toZonedTime(clock.getTimestamp(), clock.getTimeZone())
}
