import { VisionCamera } from 'react-native-vision-camera'
import type { Camera } from '@/shared/ports'
import { CameraView } from './CameraView'

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
} as const

export const camera: Camera = {
  CameraView,

  getPermission: async () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],

  async requestPermission() {
    const isGranted = await VisionCamera.requestCameraPermission().catch(() => false)
    return isGranted ? 'granted' : 'denied'
  },
}
