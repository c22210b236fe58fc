import { RedirectError } from '@/shared/ports'
import { createCatalogApi } from './catalogApi'

const ORIGIN = 'https://register.invalid'
const ALTERNATE_ORIGIN = 'https://rejestrymedyczne.ezdrowie.gov.pl'

/** The mocked `FileStore` answers with a redirect to each of `locations`, then with a file. */
function createRedirectedApi(locations) {
  const downloadFile = jest.fn().mockResolvedValue({ sizeBytes: 5, headers: {} })
  locations.forEach(location => downloadFile.mockRejectedValueOnce(new RedirectError(location)))
  const api = createCatalogApi({ registerOrigin: ORIGIN, fileStore: { downloadFile } })
  return { api, downloadFile }
}

test("a download follows redirects between the register's hosts with the same limits", async () => {
  const { api, downloadFile } = createRedirectedApi(['/2', `${ALTERNATE_ORIGIN}/3`, '/4'])

  const result = await api.downloadLeaflet(`${ORIGIN}/1`, { path: 'leaflet.pdf' })

  expect(result.sizeBytes).toBe(5)
  expect(downloadFile.mock.calls.flat()).toMatchObject(
    [`${ORIGIN}/1`, `${ORIGIN}/2`, `${ALTERNATE_ORIGIN}/3`, `${ALTERNATE_ORIGIN}/4`].map(url => ({
      url,
      maxBytes: 20 * 1024 * 1024,
      idleTimeoutMs: 10_000,
    })),
  )
})

test.each([
  'https://other.invalid/report.csv',
  '//other.invalid/report.csv',
  'http://register.invalid/report.csv',
  `${ORIGIN}.other.invalid/report.csv`,
  `${ORIGIN}@other.invalid/report.csv`,
  `${ORIGIN}:8443/report.csv`,
])('a download refuses a redirect to %s', async location => {
  const { api, downloadFile } = createRedirectedApi([location])

  await expect(api.downloadReport({ path: 'report.csv' })).rejects.toThrow(RedirectError)
  expect(downloadFile).toHaveBeenCalledTimes(1)
})

test('a download fails at the fourth redirect', async () => {
  const { api, downloadFile } = createRedirectedApi(Array(4).fill('/report.csv'))

  await expect(api.downloadReport({ path: 'report.csv' })).rejects.toThrow(RedirectError)
  expect(downloadFile).toHaveBeenCalledTimes(4)
})
