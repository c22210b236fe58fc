import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera'

/** In order of preference. The library rebuilds the output when the array's identity changes. */
const OBJECT_TYPES: ScannedObjectType[] = ['data-matrix', 'ean-13', 'qr']

export function useScannerOutput(onCodeScanned?: (payload: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const codes = objects.filter(isScannedCode)
      const [payload] = OBJECT_TYPES.flatMap(
        type => codes.find(code => code.type === type)?.value ?? [],
      )
      if (payload) onCodeScanned?.(payload)
    },
  })
}
