import { cleanup, renderHook } from '@testing-library/react-native/pure'
import { noop } from 'es-toolkit'
import { useMinuteTick } from './useMinuteTick'

afterEach(cleanup)

test('useMinuteTick refreshes the time at each minute boundary until it unmounts', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T07:59:45Z') })
  const tickTimes = []
  const services = {
    clock: { getTimestamp: () => Date.now() },
    lifecycle: { subscribeToForeground: () => noop },
    refreshCurrentTime: () => tickTimes.push(new Date().toISOString().slice(11, 19)),
  }
  const { unmount } = renderHook(() => useMinuteTick(services))

  jest.advanceTimersByTime(90_000)
  unmount()
  jest.advanceTimersByTime(90_000)

  expect(tickTimes).toEqual(['08:00:00', '08:01:00'])
})
