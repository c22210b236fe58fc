import { useEffect, useImperativeHandle, useRef, useState, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { Camera, usePhotoOutput, type CameraRef } from 'react-native-vision-camera'
import type { CameraViewProps } from '@/shared/ports'
import { toFileUri } from '../files/fileSystem'
import { logError } from '../logError'
import { useScannerOutput } from './useScannerOutput'

/** Many phones focus no closer than 15 to 20 cm, where an unzoomed DataMatrix is too small. */
const SCAN_ZOOM = 2

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener)
  return () => subscription.remove()
}

export function CameraView({
  ref,
  style,
  mode,
  isActive,
  isTorchOn,
  onCodeScanned,
  onError,
}: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null)
  const [isRunning, setIsRunning] = useState(false)
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState)
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' })
  const scannerOutput = useScannerOutput(onCodeScanned)

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {})
        return toFileUri(filePath)
      },
    }),
    [photoOutput],
  )

  // The `torchMode` prop would report a missing torch or a stopped session as a camera failure.
  useEffect(() => {
    const controller = cameraRef.current?.controller
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(logError)
    }
  }, [isRunning, isTorchOn])

  // The `zoom` prop cannot be combined with the zoom gesture.
  useEffect(() => {
    const controller = cameraRef.current?.controller
    if (isRunning && mode === 'scan') {
      controller?.setZoom(Math.min(SCAN_ZOOM, controller.maxZoom)).catch(logError)
    }
  }, [isRunning, mode])

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[mode === 'scan' ? scannerOutput : photoOutput]}
      isActive={isActive && appState === 'active'}
      // The orientation sensor is unreliable while the phone points down at a pack.
      orientationSource="interface"
      // Android's default surface ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  )
}
