import { range } from 'es-toolkit'
import moment from 'moment-timezone'
import { useState } from 'react'
import { useStore } from 'zustand'
import { Section, type DeviceProps } from './Section'
import { useDeviceTime } from './useDeviceTime'

function DayEvents({ device, day }: DeviceProps & { day: moment.Moment }) {
  const { calendars, timeZone } = useStore(device.store)
  const occurrences = device.calendar.listOccurrences(
    day.toISOString(),
    day.clone().endOf('day').toISOString(),
  )

  return occurrences.map(({ id, calendarId, title, start, hasAlarm }) => (
    <details key={id}>
      <summary>
        <strong>{moment.tz(start, timeZone).format('HH:mm')}</strong> {title}
      </summary>
      <small>
        {calendars.find(calendar => calendar.id === calendarId)?.title},{' '}
        {hasAlarm ? 'with an alarm' : 'no alarm'}
      </small>
      <button onClick={() => window.previewDevice.deleteCalendarEvent(id)}>Delete series</button>
    </details>
  ))
}

export function CalendarSection({ device }: DeviceProps) {
  const now = useDeviceTime(device)
  const [weekOffset, setWeekOffset] = useState(0)
  const weekStart = now.clone().startOf('isoWeek').add(weekOffset, 'weeks')
  const days = range(7).map(dayIndex => weekStart.clone().add(dayIndex, 'days'))

  return (
    <Section title="Calendar app">
      <div className="field">
        <h3>{weekStart.format('MMMM YYYY')}</h3>
        <div className="row">
          <button aria-label="One week earlier" onClick={() => setWeekOffset(weekOffset - 1)}>
            ‹
          </button>
          <button disabled={weekOffset === 0} onClick={() => setWeekOffset(0)}>
            This week
          </button>
          <button aria-label="One week later" onClick={() => setWeekOffset(weekOffset + 1)}>
            ›
          </button>
        </div>
      </div>
      <div className="week">
        {days.map(day => (
          <div key={day.valueOf()} aria-current={day.isSame(now, 'day') && 'date'}>
            <h3>{day.format('ddd D')}</h3>
            <DayEvents device={device} day={day} />
          </div>
        ))}
      </div>
    </Section>
  )
}
