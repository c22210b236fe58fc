import type { CameraOutput } from 'react-native-vision-camera'

/**
 * Reports one code per frame. A pack can show several, and its DataMatrix is preferred because it
 * also holds the expiry date and batch.
 *
 * Metro selects the implementation by platform, which keeps ML Kit out of the iOS app.
 */
export function useScannerOutput(onCodeScanned?: (payload: string) => void): CameraOutput
