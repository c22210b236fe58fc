import { TextDecoder } from '@exodus/bytes/encoding-lite.js'

/** The library's own declaration refers to the DOM types, which the app does not load. */
interface Utf8Decoder {
  decode(bytes: Uint8Array, options?: { stream: boolean }): string
}

/** The decoded text keeps a byte order mark. */
export function createUtf8Decoder(): Utf8Decoder {
  return new TextDecoder('utf-8', { ignoreBOM: true })
}
