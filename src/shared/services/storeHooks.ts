import { useStore } from 'zustand'
import type { IsoDate } from '@/shared/lib/date'
import type { ZonedTime } from '@/shared/lib/zonedTime'
import { deviceStore, type StoreDefinition } from '@/shared/store'
import { useServices } from './appServices'

/** `selector` must return a primitive or a reference that is held in the state. */
export function useStoreState<State, Selection = State>(
  definition: StoreDefinition<State>,
  selector: (state: State) => Selection = state => state as unknown as Selection,
): Selection {
  return useStore(useServices().stores.getStore(definition), selector)
}

/** Changes each minute. */
export function useCurrentTime(): ZonedTime {
  return useStoreState(deviceStore, state => state.now)
}

export function useToday(): IsoDate {
  return useStoreState(deviceStore, state => state.now.date)
}

export function useIsOnline(): boolean {
  return useStoreState(deviceStore, state => state.isOnline)
}
