import moment from 'moment-timezone'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { FakeDevice } from '../fakes/fakeDevice'

const REFRESH_INTERVAL_MS = 5000

export function useDeviceTime(device: FakeDevice): moment.Moment {
  const { fixedTimestamp, timeZone } = useStore(device.store)
  const [hostTimestamp, setHostTimestamp] = useState(Date.now)

  useEffect(() => {
    const timer = setInterval(() => setHostTimestamp(Date.now()), REFRESH_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])

  return moment.tz(fixedTimestamp ?? hostTimestamp, timeZone).locale('en')
}
