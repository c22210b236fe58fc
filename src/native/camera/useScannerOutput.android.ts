import type { CameraOutput } from 'react-native-vision-camera'
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner'
import { logError } from '../logError'

/** In order of preference. The library rebuilds the output when the array's identity changes. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['data-matrix', 'ean-13', 'upc-a', 'qr-code']

export function useScannerOutput(onCodeScanned?: (payload: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // A pack's DataMatrix is about 1 cm wide.
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      const [payload] = BARCODE_FORMATS.flatMap(
        format => barcodes.find(barcode => barcode.format === format)?.rawValue ?? [],
      )
      if (payload) onCodeScanned?.(payload)
    },
    // The error concerns one frame, and scanning continues with the next.
    onError: logError,
  })
}
