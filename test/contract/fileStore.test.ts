import { EventEmitter, once } from 'node:events'
import { readFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { setImmediate as flushMicrotasks } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'
import { createTestDevice } from '../helpers'
import { getAdapters, IMPLEMENTATIONS } from './implementations'
import { DIRECTORIES, listSandboxFiles, writeSandboxFile } from './nativeModules/fileSystem'
import { isAndroid, phone } from './nativeModules/phone'

const server = createServer((request, response) => handleRequest(response, request))
let handleRequest
let origin
let fileStore

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening')
  origin = `http://127.0.0.1:${server.address().port}`
})

afterEach(() => {
  jest.useRealTimers()
})

afterAll(() => {
  server.close()
  server.closeAllConnections()
})

function downloadFile(path, requestHandler, overrides) {
  handleRequest = requestHandler
  const limits = { maxBytes: 2_000_000, idleTimeoutMs: 30_000 }
  return fileStore.downloadFile({ url: origin, path, headers: {}, ...limits, ...overrides })
}

function writeFile(path, content) {
  return downloadFile(path, response => response.end(content))
}

async function readText(path, offset = 0, length = 100) {
  return Buffer.from(await fileStore.readBytes(path, offset, length)).toString()
}

describe.each(IMPLEMENTATIONS)('FileStore $name', ({ isFake }) => {
  beforeEach(() => {
    fileStore = (isFake ? createTestDevice({ registerOrigin: origin }) : getAdapters()).fileStore
  })

  test('downloadFile replaces the file and reports its size, headers and progress', async () => {
    const onProgress = jest.fn()
    await writeFile('leaflets/1.pdf', 'previous content')
    const result = await downloadFile(
      'leaflets/1.pdf',
      (response, request) =>
        response.setHeader('Content-Type', request.headers.accept).end('%PDF-'),
      { headers: { Accept: 'application/pdf' }, maxBytes: 5, onProgress },
    )

    expect(result).toMatchObject({ sizeBytes: 5, headers: { 'content-type': 'application/pdf' } })
    expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: 5, totalBytes: 5 })
    expect(readFileSync(fileURLToPath(fileStore.getUri('leaflets/1.pdf')), 'utf8')).toBe('%PDF-')
  })

  const sendPartialBody = (response, onSent) =>
    response.writeHead(200, { 'Content-Length': 100 }).write('partial', onSent)

  test.each([
    ['status 500', 'http-status', response => response.writeHead(500).end('error'), {}],
    [
      'a large Content-Length',
      'too-large',
      response => sendPartialBody(response),
      { maxBytes: 99 },
    ],
    ['a large chunked body', 'too-large', response => response.write('123456'), { maxBytes: 5 }],
    ['no response', 'timeout', () => {}, { idleTimeoutMs: 200 }],
    ['a stalled body', 'timeout', response => sendPartialBody(response), { idleTimeoutMs: 200 }],
    ['a reset', 'network', response => sendPartialBody(response, () => response.destroy()), {}],
  ])(
    'downloadFile rejects %s as %s and leaves no file',
    async (_title, reason, handler, limits) => {
      await expect(downloadFile('report.csv', handler, limits)).rejects.toMatchObject({ reason })

      expect(await fileStore.getFileSize('report.csv')).toBeNull()
      expect(listSandboxFiles()).toEqual([])
    },
  )

  test('downloadFile reports a redirect without following it and keeps the file', async () => {
    const sendRedirect = jest.fn(response =>
      response.writeHead(302, { Location: '/moved' }).end('moved'),
    )
    await writeFile('report.csv', 'previous')

    await expect(downloadFile('report.csv', sendRedirect)).rejects.toMatchObject({
      reason: 'http-status',
      location: '/moved',
    })
    expect(sendRedirect).toHaveBeenCalledTimes(1)
    expect(await readText('report.csv')).toBe('previous')
  })

  test('downloadFile counts idleTimeoutMs from the last chunk, then disconnects', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] })
    const events = new EventEmitter()
    const onFailure = jest.fn()
    const result = downloadFile('report.csv', response => events.emit('request', response), {
      idleTimeoutMs: 150_000,
      onProgress: ({ receivedBytes }) => events.emit(`received ${receivedBytes}`),
    }).catch(onFailure)
    const [response] = await once(events, 'request')
    const connectionClosing = once(response, 'close')

    for (const byteCount of [1, 2]) {
      response.write('x')
      await once(events, `received ${byteCount}`)
      await jest.advanceTimersByTimeAsync(90_000)
    }
    expect(onFailure).not.toHaveBeenCalled()

    await jest.advanceTimersByTimeAsync(61_000)
    await Promise.all([result, connectionClosing])
    expect(onFailure.mock.lastCall).toMatchObject([{ reason: 'timeout' }])
  })

  test('downloadFile closes the connection when signal is aborted', async () => {
    const controller = new AbortController()
    let connectionClosing
    const result = downloadFile(
      'report.csv',
      response => {
        connectionClosing = once(response, 'close')
        sendPartialBody(response, () => controller.abort())
      },
      { signal: controller.signal },
    )

    await expect(result).rejects.toMatchObject({ reason: 'cancelled' })
    await connectionClosing
    expect(await fileStore.getFileSize('report.csv')).toBeNull()
  })

  test.each([
    [0, 4, '0123'],
    [8, 4, '89'],
    [20, 4, ''],
    [0, 0, ''],
  ])('readBytes at offset %d with length %d returns "%s"', async (offset, length, expected) => {
    await writeFile('digits.txt', '0123456789')

    expect(await readText('digits.txt', offset, length)).toBe(expected)
  })

  test('readTextChunks splits no character and waits for each chunk', async () => {
    const content = `\uFEFF${'ż€💊'.repeat(70_000)}`
    const chunks = []
    const offsets = []
    await writeFile('report.csv', content)

    await fileStore.readTextChunks('report.csv', async (text, readBytes) => {
      expect(offsets).toHaveLength(chunks.length)
      chunks.push(text)
      await flushMicrotasks()
      offsets.push(readBytes)
    })

    expect(chunks.length).toBeGreaterThan(2)
    expect(chunks.join('') === content).toBe(true)
    expect(offsets.at(-1)).toBe(Buffer.byteLength(content))
  })

  test('sliceFile copies from startOffset and keeps the source', async () => {
    await writeFile('download', 'xmp%PDF-')
    await fileStore.sliceFile('download', 'leaflets/1.pdf', 3)

    expect(await readText('leaflets/1.pdf')).toBe('%PDF-')
    expect(await fileStore.getFileSize('download')).toBe(8)
  })

  test('moveFile replaces the destination, unless the source is absent', async () => {
    await writeFile('download', 'new')
    await writeFile('leaflets/1.pdf', 'old')
    await fileStore.moveFile('download', 'leaflets/1.pdf')

    await expect(fileStore.moveFile('download', 'leaflets/1.pdf')).rejects.toThrow()
    expect(await readText('leaflets/1.pdf')).toBe('new')
  })

  test('listFiles returns only the files directly in the directory', async () => {
    await writeFile('photos/1.jpg', 'photo')
    await writeFile('photos/drafts/2.jpg', 'photo')

    expect(await fileStore.listFiles('photos')).toEqual(['photos/1.jpg'])
    expect(await fileStore.listFiles('leaflets')).toEqual([])
  })

  test('deletePath removes a directory with its content and accepts an absent one', async () => {
    await writeFile('photos/drafts/1.jpg', 'photo')
    await writeFile('photos.csv', 'row')
    await fileStore.deletePath('photos')
    await fileStore.deletePath('photos')

    expect(await fileStore.getFileSize('photos/drafts/1.jpg')).toBeNull()
    expect(await fileStore.getFileSize('photos.csv')).toBe(3)
  })
})

describe('the FileStore adapter', () => {
  beforeEach(() => {
    fileStore = getAdapters().fileStore
  })

  test('clearCache deletes temporary files and keeps stored ones', async () => {
    await writeFile('photos/1.jpg', 'photo')
    writeSandboxFile(`${DIRECTORIES.temporary}/backup.csv`, 'row')
    writeSandboxFile(`${DIRECTORIES.documents}/data/staging/interrupted`, 'partial')
    if (isAndroid) writeSandboxFile(`${DIRECTORIES.pictures}/crop.jpg`, 'crop')
    await fileStore.clearCache()

    expect(listSandboxFiles()).toEqual(['documents/data/files/photos/1.jpg'])
  })

  test('reading rejects on a full disk instead of returning less data', async () => {
    await writeFile('report.csv', 'row')
    phone.isDiskFull = true

    await expect(fileStore.readTextChunks('report.csv', async () => {})).rejects.toThrow()
  })

  test('downloads and requests send a constant User-Agent and no cookies', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch')
    await downloadFile('agent', (response, request) => response.end(request.headers['user-agent']))
    const response = await getAdapters().fetch(origin, { headers: { 'user-agent': 'Other' } })

    expect([await readText('agent'), await response.text()]).toEqual(['Doseshelf', 'Doseshelf'])
    expect(fetchSpy.mock.lastCall[1].credentials).toBe('omit')
  })
})
