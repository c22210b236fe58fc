import type { ServerResponse } from 'node:http'
import { pipeline, Readable } from 'node:stream'
import { noop } from 'es-toolkit'

export interface RegisterResponse {
  status: number
  headers: Record<string, string>
  body: Buffer
}

export type RegisterFault =
  /** Never answers. */
  | { kind: 'timeout' }
  | { kind: 'serverError' }
  /** An error page with status 200. */
  | { kind: 'html' }
  /** `body` with status 200. */
  | { kind: 'body'; body: string | Buffer }
  | { kind: 'oversized'; sizeBytes: number; hasContentLength: boolean }
  /** Sends half of the body, then ends the response, resets the connection or sends no more. */
  | { kind: 'partial'; ending: 'end' | 'reset' | 'stall' }

const ERROR_PAGE =
  '<!DOCTYPE html>\n<html lang="pl"><body><h1>Przerwa techniczna</h1></body></html>\n'

const PADDING_CHUNK = Buffer.alloc(64 * 1024, ' ')

/** Trailing spaces keep a JSON or PDF body valid, so only a size limit can refuse it. */
function* generatePaddedBody(body: Buffer, sizeBytes: number) {
  yield body.subarray(0, sizeBytes)
  for (let offset = body.length; offset < sizeBytes; offset += PADDING_CHUNK.length) {
    yield PADDING_CHUNK.subarray(0, sizeBytes - offset)
  }
}

export function sendResponse(
  response: ServerResponse,
  { status, headers, body }: RegisterResponse,
  fault: RegisterFault | undefined,
): void {
  const { 'Content-Length': _contentLength, ...chunkedHeaders } = headers
  switch (fault?.kind) {
    case undefined:
      response.writeHead(status, headers).end(body)
      break
    case 'timeout':
      break
    case 'serverError':
      response.writeHead(500).end()
      break
    case 'html':
      response.writeHead(200, { 'Content-Type': 'text/html' }).end(ERROR_PAGE)
      break
    case 'body':
      response.writeHead(200, chunkedHeaders).end(fault.body)
      break
    case 'oversized':
      response.writeHead(200, {
        ...chunkedHeaders,
        ...(fault.hasContentLength && { 'Content-Length': fault.sizeBytes }),
      })
      // The client is expected to disconnect, which fails the pipeline.
      pipeline(Readable.from(generatePaddedBody(body, fault.sizeBytes)), response, noop)
      break
    case 'partial':
      response.writeHead(200, fault.ending === 'end' ? chunkedHeaders : headers)
      response.write(body.subarray(0, Math.floor(body.length / 2)), () => {
        if (fault.ending === 'end') response.end()
        if (fault.ending === 'reset') response.destroy()
      })
  }
}
