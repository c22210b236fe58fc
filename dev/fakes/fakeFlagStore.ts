import type { FlagStore } from '@/shared/ports'
import type { FakeDeviceStore } from './deviceState'

export function createFakeFlagStore(store: FakeDeviceStore): FlagStore {
  return {
    getFlag: async key => store.getState().flags[key] ?? null,
    setFlag: async (key, value) =>
      store.setState(({ flags }) => ({ flags: { ...flags, [key]: value } })),
    clearFlags: async () => store.setState({ flags: {} }),
  }
}
