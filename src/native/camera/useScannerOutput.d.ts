import type { CameraOutput } from 'react-native-vision-camera'

export interface ScannerOutputOptions {
  /** Called for each frame. A code that was detected but not decoded has no payload. */
  onPayloadsScanned: (payloads: (string | undefined)[]) => void
}

/** Metro selects the implementation by platform, which keeps ML Kit out of the iOS app. */
export function useScannerOutput(options: ScannerOutputOptions): CameraOutput
