import { Platform } from 'react-native'
import { createNativeDependencies } from '@/native'
import { phone } from './nativeModules/phone'

let adapters

export function getAdapters() {
  return (adapters ??= createNativeDependencies('https://register.invalid'))
}

/** For `describe.each`. Both implementations read the system settings from `phone.device`. */
export const IMPLEMENTATIONS = [
  { name: 'fake', isFake: true, getPorts: () => phone.device },
  { name: 'adapter', isFake: false, getPorts: getAdapters },
]

/** Defines the tests in the Jest project of `platform` only. */
export function describePlatform(platform, title, defineTests) {
  if (Platform.OS === platform) describe(`${title} on ${platform}`, defineTests)
}
