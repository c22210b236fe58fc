import { debounce } from 'es-toolkit'
import { useEffect, useMemo, useRef } from 'react'

const REPEAT_TIMEOUT_MS = 1500

/**
 * The camera reports a code in every frame. The returned listener passes a payload on again only
 * after another payload, or after it has been out of view for `REPEAT_TIMEOUT_MS`.
 */
export function useDistinctScans(onCodeScanned: (payload: string) => void) {
  const lastPayloadRef = useRef<string | null>(null)
  const scheduleReset = useMemo(
    () => debounce(() => (lastPayloadRef.current = null), REPEAT_TIMEOUT_MS),
    [],
  )
  useEffect(() => scheduleReset.cancel, [scheduleReset])

  return (payload: string) => {
    scheduleReset()
    if (payload === lastPayloadRef.current) return
    lastPayloadRef.current = payload
    onCodeScanned(payload)
  }
}
