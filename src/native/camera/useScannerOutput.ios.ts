import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera'
import type { ScannerOutputOptions } from './useScannerOutput'

/** The library rebuilds the output when the identity of this array changes. */
const OBJECT_TYPES: ScannedObjectType[] = ['ean-13', 'data-matrix', 'qr']

export function useScannerOutput({ onPayloadsScanned }: ScannerOutputOptions): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects =>
      onPayloadsScanned(objects.filter(isScannedCode).map(({ value }) => value)),
  })
}
