import { omitBy } from 'es-toolkit'
import {
  createFakeDeviceStore,
  type FakeDeviceOptions,
  type FakeDeviceStore,
} from '../fakes/deviceState'

/** The `localStorage` entry that holds `FakeDeviceOptions` as JSON. */
export const DEVICE_STORAGE_KEY = 'previewDevice'

function getBrowserSettings(): FakeDeviceOptions {
  return {
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    languageCode: navigator.language.slice(0, 2),
  }
}

export function loadDeviceStore(): FakeDeviceStore {
  const storedOptions: FakeDeviceOptions = JSON.parse(
    localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}',
  )
  return createFakeDeviceStore({ ...getBrowserSettings(), ...storedOptions })
}

/** A zone or language equal to the browser's is not stored, so that it keeps following it. */
export function persistDeviceStore(store: FakeDeviceStore): void {
  const browserSettings = getBrowserSettings()
  store.subscribe(state => {
    const options = omitBy(state, (value, key) => value === browserSettings[key])
    localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(options))
  })
}
