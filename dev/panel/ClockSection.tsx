import { useStore } from 'zustand'
import { DAY_MS, HOUR_MS, MINUTE_MS, toIsoDateTime } from '@/shared/lib/date'
import { SelectField } from './fields'
import { Section, type DeviceProps } from './Section'
import { useDeviceTime } from './useDeviceTime'

const STEPS_MS = { '+15 min': 15 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS }

const TIME_ZONE_LABELS = Object.fromEntries(
  Intl.supportedValuesOf('timeZone').map(name => [name, name]),
)

export function ClockSection({ device }: DeviceProps) {
  const { fixedTimestamp, timeZone } = useStore(device.store)
  const wallClock = useDeviceTime(device).format('YYYY-MM-DDTHH:mm')
  const { setNow, setTimeZone } = window.previewDevice

  function followHostClock() {
    device.store.setState({ fixedTimestamp: null })
    device.lifecycle.enterForeground()
  }

  return (
    <Section title={fixedTimestamp === null ? 'Clock' : 'Clock (stopped)'}>
      <form className="row" action={form => setNow(String(form.get('time')))}>
        <input
          key={wallClock}
          name="time"
          type="datetime-local"
          aria-label="Clock reading"
          defaultValue={wallClock}
          required
        />
        <button>Set</button>
      </form>
      <div className="row">
        {Object.entries(STEPS_MS).map(([label, stepMs]) => (
          <button
            key={label}
            onClick={() => setNow(toIsoDateTime(device.clock.getTimestamp() + stepMs))}
          >
            {label}
          </button>
        ))}
        <button disabled={fixedTimestamp === null} onClick={followHostClock}>
          Real time
        </button>
      </div>
      <SelectField
        label="Zone"
        value={timeZone}
        optionLabels={TIME_ZONE_LABELS}
        onChange={setTimeZone}
      />
    </Section>
  )
}
