import moment from 'moment-timezone'
import type { Clock } from '@/shared/ports'
import type { FakeDeviceStore } from './deviceState'

/** A timestamp, or ISO 8601 text. Text without an offset is a wall-clock time on the device. */
export type TimeInput = string | number

export function parseTime(time: TimeInput, timeZone: string): number {
  const timestamp =
    typeof time === 'number' ? time : moment.tz(time, moment.ISO_8601, timeZone).valueOf()
  if (Number.isNaN(timestamp)) throw new Error(`time must be in ISO 8601 format, received ${time}`)
  return timestamp
}

export class FakeClock implements Clock {
  private readonly store: FakeDeviceStore

  constructor(store: FakeDeviceStore) {
    this.store = store
  }

  getTimestamp() {
    return this.store.getState().fixedTimestamp ?? Date.now()
  }

  getTimeZone() {
    return this.store.getState().timeZone
  }

  /** Stops the clock at `time`. No notification is delivered. */
  setTime(time: TimeInput): void {
    this.store.setState({ fixedTimestamp: parseTime(time, this.getTimeZone()) })
  }

  setTimeZone(timeZone: string): void {
    this.store.setState({ timeZone })
  }
}
