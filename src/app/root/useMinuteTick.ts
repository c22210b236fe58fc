import { useEffect } from 'react'
import { MINUTE_MS } from '@/shared/lib/date'
import type { RootServices } from '../services'

/** Publishes the current time at the start of each minute of the clock. */
export function useMinuteTick({ clock, lifecycle, refreshCurrentTime }: RootServices) {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>

    function scheduleTick() {
      clearTimeout(timer)
      timer = setTimeout(
        () => {
          refreshCurrentTime()
          scheduleTick()
        },
        MINUTE_MS - (clock.getTimestamp() % MINUTE_MS),
      )
    }

    scheduleTick()
    // Timers are suspended in the background, so the pending one is no longer aligned.
    const unsubscribe = lifecycle.subscribeToForeground(async () => scheduleTick())
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [clock, lifecycle, refreshCurrentTime])
}
