import type { CameraOutput } from 'react-native-vision-camera'
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner'
import { logError } from '../logError'
import type { ScannerOutputOptions } from './useScannerOutput'

/** The library rebuilds the output when the identity of this array changes. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'upc-a', 'data-matrix', 'qr-code']

export function useScannerOutput({ onPayloadsScanned }: ScannerOutputOptions): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // A pack's DataMatrix is about 1 cm wide.
    outputResolution: 'full',
    onBarcodeScanned: barcodes => onPayloadsScanned(barcodes.map(({ rawValue }) => rawValue)),
    // The error concerns one frame, and scanning continues with the next.
    onError: logError,
  })
}
