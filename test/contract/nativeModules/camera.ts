import { EventEmitter } from 'node:events'
import { DIRECTORIES, writeSandboxFile } from './fileSystem'
import { getSystemSettings, isAndroid, phone } from './phone'

function createSession() {
  const events = new EventEmitter()
  const createSubscriber = name => listener => {
    events.on(name, listener)
    return { remove: () => events.off(name, listener) }
  }
  const controller = {
    device: { hasTorch: phone.hasTorch },
    maxZoom: 8,
    setZoom: async zoom => (session.zoom = zoom),
    configure: async () => {},
    dispose() {},
    async setTorchMode(torchMode) {
      if (!phone.hasTorch || !session.isRunning) throw new Error('The torch is unavailable')
      session.torchMode = torchMode
    },
  }
  const session = {
    isRunning: false,
    torchMode: 'off',
    zoom: 1,
    outputs: [],
    addOnStartedListener: createSubscriber('started'),
    addOnStoppedListener: createSubscriber('stopped'),
    addOnErrorListener: createSubscriber('failed'),
    dispose() {},
    async configure(connections) {
      if (connections.length > 0 && !phone.hasCamera) throw new Error('No back camera')
      session.outputs = connections.flatMap(({ outputs }) => outputs.map(({ output }) => output))
      return [controller]
    },
    async start() {
      session.isRunning = true
      events.emit('started')
    },
    async stop() {
      Object.assign(session, { isRunning: false, torchMode: 'off' })
      events.emit('stopped')
    },
  }
  return session
}

/** Delivers one frame. Formats are named as on Android. */
export function showCodes(payloadsByFormat) {
  const { isRunning, outputs } = phone.cameraSession
  if (isRunning) outputs.forEach(output => output.processFrame?.(Object.entries(payloadsByFormat)))
}

export const CameraFactory = {
  get cameraPermissionStatus() {
    const { camera } = getSystemSettings().permissions
    return { granted: 'authorized', undetermined: 'not-determined', denied: 'denied' }[camera]
  },
  requestCameraPermission: async () =>
    (await phone.device.camera.requestPermission()) === 'granted',
  createDeviceFactory: async () => ({ cameraDevices: [], addOnCameraDevicesChangedListener() {} }),
  createCameraSession: async () => (phone.cameraSession = createSession()),
  createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
  createPhotoOutput: ({ containerFormat }) => ({
    async capturePhotoToFile() {
      if (!phone.cameraSession.outputs.includes(this)) throw new Error('The output is detached')
      const filePath = `${DIRECTORIES.temporary}/capture.${containerFormat}`
      return { filePath: writeSandboxFile(filePath, 'photo') }
    },
  }),
  createObjectOutput({ enabledObjectTypes }) {
    if (isAndroid) throw new Error('CameraObjectOutput is not available on Android')
    let onObjectsScanned
    return {
      setOnObjectsScannedCallback: callback => (onObjectsScanned = callback),
      processFrame(codes) {
        const objects = codes.map(([format, value]) => ({
          type: format.replace('-code', ''),
          value,
        }))
        onObjectsScanned(objects.filter(({ type }) => enabledObjectTypes.includes(type)))
      },
    }
  },
}

export const BarcodeScannerFactory = {
  createBarcodeScannerOutput: ({ barcodeFormats, onBarcodeScanned }) => ({
    processFrame(codes) {
      const barcodes = codes.map(([format, rawValue]) => ({ format, rawValue }))
      onBarcodeScanned(barcodes.filter(({ format }) => barcodeFormats.includes(format)))
    },
  }),
}
