import { cleanup, renderHook } from '@testing-library/react-native/pure'
import { useDistinctScans } from './useDistinctScans'

afterEach(cleanup)

jest.useFakeTimers()

function listReportedPayloads(payloads, intervalMs) {
  const reportedPayloads = []
  const { result } = renderHook(() => useDistinctScans(payload => reportedPayloads.push(payload)))
  for (const payload of payloads) {
    result.current(payload)
    jest.advanceTimersByTime(intervalMs)
  }
  return reportedPayloads
}

test('a code that stays in view is reported once', () => {
  expect(listReportedPayloads(Array(100).fill('A'), 100)).toEqual(['A'])
})

test('a code is reported again after another code', () => {
  expect(listReportedPayloads(['A', 'A', 'B', 'A'], 100)).toEqual(['A', 'B', 'A'])
})

test('a code is reported again after it was out of view', () => {
  expect(listReportedPayloads(['A', 'A'], 2000)).toEqual(['A', 'A'])
})
