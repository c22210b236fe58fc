import type { ComponentType, Ref } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import type { PermissionGate } from './permission'

export interface CameraHandle {
  /** Returns the URI of a temporary image, for `PhotoPicker.cropToSquare`. */
  capturePhoto(): Promise<string>
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>
  style?: StyleProp<ViewStyle>
  mode: 'scan' | 'photo'
  isActive: boolean
  isTorchOn: boolean
  /** Called with the raw payload for every frame that shows a code, so payloads repeat. */
  onCodeScanned?: (payload: string) => void
  /** Called when the camera is missing or fails. */
  onError: (error: Error) => void
}

export interface Camera extends PermissionGate {
  /** The bare viewfinder. Render it only with camera permission. */
  CameraView: ComponentType<CameraViewProps>
}

export interface PhotoPicker {
  /** Returns the URI of a temporary image, or null when the user cancels. */
  pickFromGallery(): Promise<string | null>
  /**
   * Writes a square JPEG without metadata to the `FileStore` path `destinationPath`, and deletes
   * the temporary image in every case. Resolves false when the user cancels.
   */
  cropToSquare(temporaryUri: string, destinationPath: string): Promise<boolean>
}

export interface PdfViewProps {
  /** A local file, from `FileStore.getUri`. */
  uri: string
  style?: StyleProp<ViewStyle>
  onLoad: (pageCount: number) => void
  onError: (error: Error) => void
}
