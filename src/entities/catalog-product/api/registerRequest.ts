import * as v from 'valibot'
import type { AppDependencies } from '@/shared/ports'

export const REQUEST_TIMEOUT_MS = 10_000

const MAX_RESPONSE_LENGTH = 1_000_000

/** The register gave no usable answer. */
export class RegisterError extends Error {
  override readonly name = 'RegisterError'
}

function assertResponseLength(length: number): void {
  if (length > MAX_RESPONSE_LENGTH) {
    throw new Error(`response length must be at most ${MAX_RESPONSE_LENGTH}, received ${length}`)
  }
}

/** Passes `operation` a signal that aborts with `parentSignal` or after `REQUEST_TIMEOUT_MS`. */
export async function runWithTimeout<Result>(
  parentSignal: AbortSignal | undefined,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController()
  const abort = () => controller.abort()
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS)
  if (parentSignal?.aborted) abort()
  parentSignal?.addEventListener('abort', abort)
  try {
    return await operation(controller.signal)
  } catch (error) {
    // Ends the requests that `operation` left open.
    abort()
    throw error
  } finally {
    clearTimeout(timer)
    parentSignal?.removeEventListener('abort', abort)
  }
}

/** Rejects with `RegisterError` for every failure, including an abort. */
export async function requestJson<Output>(
  fetch: AppDependencies['fetch'],
  url: string,
  schema: v.GenericSchema<unknown, Output>,
  signal: AbortSignal,
): Promise<Output> {
  try {
    const headers = { Accept: 'application/json' }
    const response = await fetch(url, { headers, credentials: 'omit', signal })
    if (!response.ok) throw new Error(`status must be 2xx, received ${response.status}`)
    assertResponseLength(Number(response.headers.get('Content-Length')))
    // React Native cannot stream a body, so one of unknown length is measured once it is read.
    const text = await response.text()
    assertResponseLength(text.length)
    return v.parse(schema, JSON.parse(text))
  } catch (cause) {
    throw new RegisterError(`register request failed: ${String(cause)}`)
  }
}
