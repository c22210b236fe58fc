import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url'

// By default the library fetches its .wasm file from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } })

/** Returns the raw payload, group separators included, or null when `image` shows no code. */
export async function decodeBarcode(image: Blob | ImageData): Promise<string | null> {
  const [result] = await readBarcodes(image, {
    formats: ['EAN13', 'UPCA', 'DataMatrix', 'QRCode'],
    textMode: 'Plain',
    maxNumberOfSymbols: 1,
  })
  return result?.isValid ? result.text : null
}
