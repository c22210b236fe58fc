import { DeviceEventEmitter } from 'react-native'

/**
 * The state behind the native module stand-ins, which are written from the libraries' Java, Kotlin,
 * Objective-C and Swift sources. It is reset before each test.
 */
export const phone = {}

export function resetPhone(device) {
  Object.assign(phone, {
    device,
    triggers: new Map(),
    displayedNotifications: new Map(),
    initialNotification: null,
    channels: [],
    blockedChannelIds: [],
    categories: [],
    calendarEvents: new Map(),
    cameraSession: null,
    hasCamera: true,
    hasTorch: true,
    pickedDocument: null,
    sharedFiles: [],
    backupExclusions: [],
    isDiskFull: false,
  })
  setAppState('active')
}

export function getSystemSettings() {
  return phone.device.store.getState()
}

export function setAppState(appState) {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: appState })
}

export const eventEmitterMethods = { addListener() {}, removeListeners() {} }
