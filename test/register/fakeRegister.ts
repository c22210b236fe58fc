import { once } from 'node:events'
import { readFileSync } from 'node:fs'
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http'
import type { AddressInfo } from 'node:net'
import { createDocument } from './documents'
import {
  createDetailsBody,
  createSearchBody,
  DEFAULT_BEHAVIOR,
  type RegisterBehavior,
} from './jsonApi'
import { loadRegisterData, type RegisterProduct } from './registerData'
import { sendResponse, type RegisterFault, type RegisterResponse } from './responses'

const BASE_PATH = '/api/rpl/medicinal-products'
const ENDPOINTS = ['search', 'details', 'report', 'document'] as const

type Endpoint = (typeof ENDPOINTS)[number]

const ENDPOINT_PATTERNS: Record<Endpoint, RegExp> = {
  search: /^\/search\/public$/,
  details: /^\/search\/public\/details\/(\d+)$/,
  report: /^\/public-pl-report\/get-csv$/,
  document: /^\/(\d+)\/(.+)$/,
}

interface LoggedRequest {
  endpoint: Endpoint | undefined
  /** Path and query. */
  url: string
  headers: IncomingHttpHeaders
}

interface FakeRegisterOptions {
  /** A CSV in the format of the register's report. The default holds 40 invented products. */
  reportPath?: string
}

export type FakeRegisterServer = Awaited<ReturnType<typeof createFakeRegisterServer>>

function createEmptyResponse(status: number): RegisterResponse {
  return { status, headers: {}, body: Buffer.alloc(0) }
}

function createFileResponse(body: Buffer, headers: Record<string, string>): RegisterResponse {
  return { status: 200, headers: { ...headers, 'Content-Length': String(body.length) }, body }
}

export function createFakeRegister({ reportPath }: FakeRegisterOptions = {}) {
  const { report, reportDate, productsById } = loadRegisterData(reportPath)
  const behavior = { ...DEFAULT_BEHAVIOR }
  const faults = new Map<Endpoint, RegisterFault>()
  const documentFilePaths = new Map<number, string>()
  const pendingDelays = new Map<Endpoint, (sendDelayedResponse: () => void) => void>()
  const requests: LoggedRequest[] = []

  function createJsonResponse(body: object): RegisterResponse {
    const json = JSON.stringify(body, (_key, value) =>
      value === '' ? behavior.missingValue : value,
    )
    return { status: 200, headers: { 'Content-Type': 'application/json' }, body: Buffer.from(json) }
  }

  function createResponse(endpoint: Endpoint, route: string, parameters: URLSearchParams) {
    const [, productId, documentPath = ''] = ENDPOINT_PATTERNS[endpoint].exec(route) ?? []
    const product = productsById.get(Number(productId))
    if (endpoint === 'search') {
      return createJsonResponse(createSearchBody([...productsById.values()], parameters, behavior))
    }
    if (endpoint === 'report') {
      const dateSuffix = reportDate ? `_stan_na_dzien_${reportDate.replaceAll('-', '')}` : ''
      return createFileResponse(report, {
        'Content-Type': 'text/csv',
        'Content-Disposition': `attachment; filename="Rejestr_Produktow_Leczniczych${dateSuffix}.csv"`,
      })
    }
    if (!product) return createEmptyResponse(500)
    if (endpoint === 'details') return createJsonResponse(createDetailsBody(product, behavior))
    if (!product.documentPaths.includes(documentPath)) return createEmptyResponse(404)
    const filePath = documentFilePaths.get(Number(productId))
    const document = filePath ? readFileSync(filePath) : createDocument(product, documentPath)
    return createFileResponse(document, { 'Content-Type': 'application/pdf' })
  }

  return {
    requests,

    /** A Node request listener. As Connect middleware, it passes other paths to `next`. */
    handleRequest(request: IncomingMessage, response: ServerResponse, next?: () => void): void {
      const { url = '', headers } = request
      if (!url.startsWith(BASE_PATH)) {
        return next ? next() : sendResponse(response, createEmptyResponse(404), undefined)
      }
      const { pathname, searchParams } = new URL(url, 'http://localhost')
      const route = pathname.slice(BASE_PATH.length)
      const endpoint = ENDPOINTS.find(name => ENDPOINT_PATTERNS[name].test(route))
      requests.push({ endpoint, url, headers })
      if (!endpoint) return sendResponse(response, createEmptyResponse(403), undefined)

      const sendEndpointResponse = () =>
        sendResponse(response, createResponse(endpoint, route, searchParams), faults.get(endpoint))
      const delayResponse = pendingDelays.get(endpoint)
      pendingDelays.delete(endpoint)
      if (delayResponse) delayResponse(sendEndpointResponse)
      else sendEndpointResponse()
    },

    /** Applies `fault` to `endpoint`, or to all endpoints, until `clearFaults`. */
    setFault(fault: RegisterFault, endpoint?: Endpoint): void {
      for (const name of endpoint ? [endpoint] : ENDPOINTS) faults.set(name, fault)
    },

    clearFaults: () => faults.clear(),

    /** Resolves when the next request to `endpoint` arrives, with the function that answers it. */
    delayNextResponse(endpoint: Endpoint): Promise<() => void> {
      return new Promise(resolve => pendingDelays.set(endpoint, resolve))
    },

    setBehavior(changes: Partial<RegisterBehavior>): void {
      Object.assign(behavior, changes)
    },

    /** Serves the file at `filePath` as each document that the product has. */
    setDocumentFile(productId: string, filePath: string): void {
      documentFilePaths.set(Number(productId), filePath)
    },

    /** Affects the JSON API and the documents, not the report. */
    updateProduct(productId: string, changes: Partial<RegisterProduct['searchItem']>): void {
      Object.assign(productsById.get(Number(productId))!.searchItem, changes)
    },

    /** Affects the JSON API and the documents, not the report. */
    removeProduct(productId: string): void {
      productsById.delete(Number(productId))
    },
  }
}

/** Starts a fake register on a free loopback port. */
export async function createFakeRegisterServer(options?: FakeRegisterOptions) {
  const register = createFakeRegister(options)
  const server = createServer(register.handleRequest).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    ...register,
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      const closing = once(server.close(), 'close')
      server.closeAllConnections()
      await closing
    },
  }
}
