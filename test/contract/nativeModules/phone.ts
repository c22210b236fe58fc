import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native'

export const isAndroid = Platform.OS === 'android'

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

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask')

export async function runHeadlessTask(taskName, data) {
  const [, createTask] = registerHeadlessTask.mock.calls.findLast(([name]) => name === taskName)
  await createTask()(data)
}

export const eventEmitterMethods = { addListener() {}, removeListeners() {} }
