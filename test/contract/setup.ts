import { NativeModules, Platform } from 'react-native'
import { ReactNativeBlobUtil, resetSandbox, RNFSManager } from './nativeModules/fileSystem'
import { RNCalendarEvents } from './nativeModules/calendar'
import { BarcodeScannerFactory, CameraFactory } from './nativeModules/camera'
import * as deviceModules from './nativeModules/device'
import { blobUtilNetwork } from './nativeModules/network'
import { NotifeeApiModule } from './nativeModules/notifee'
import { isAndroid, resetPhone } from './nativeModules/phone'
import * as pickerModules from './nativeModules/pickers'
import { NitroSQLite, NitroSQLiteOnLoad } from './nativeModules/sqlite'

// Only native modules are replaced. Each library's JavaScript runs as it is published.

jest.unmock('react-native/Libraries/AppState/AppState')

Object.assign(NativeModules, deviceModules, pickerModules, {
  NotifeeApiModule,
  ReactNativeBlobUtil: { ...ReactNativeBlobUtil, ...blobUtilNetwork },
  RNCalendarEvents,
  RNFSManager,
})

const hybridObjects = {
  CameraFactory,
  FrameConverter: {},
  NitroSQLite,
  ...(isAndroid && { BarcodeScannerFactory, NitroSQLiteOnLoad }),
}

globalThis.NitroModulesProxy = {
  version: require('react-native-nitro-modules/package.json').version,
  box: value => ({ unbox: () => value }),
  createHybridObject(name) {
    if (!hybridObjects[name]) throw new Error(`${name} is not linked on ${Platform.OS}`)
    return hybridObjects[name]
  },
}

// An import is evaluated on first use, and the helpers cannot register their hooks inside a hook.
const { createTestDevice } = require('../helpers')

beforeEach(() => {
  resetSandbox()
  resetPhone(createTestDevice({ platform: Platform.OS, now: Date.now() }))
})
