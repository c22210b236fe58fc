import { fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { getAdapters } from './implementations'

async function renderPdf() {
  const { PdfView, fileStore } = getAdapters()
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() }
  render(<PdfView uri={fileStore.getUri('leaflets/1.pdf')} {...callbacks} />)
  const nativeView = await waitFor(() => screen.UNSAFE_getByType('RNPDFPdfView'))
  const emitMessage = message => fireEvent(nativeView, 'change', { nativeEvent: { message } })
  return { ...callbacks, nativeView, emitMessage }
}

test('the PdfView adapter opens a stored file and reports its page count', async () => {
  const { nativeView, emitMessage, onLoad } = await renderPdf()
  emitMessage('loadComplete|6|595|842')

  expect(nativeView.props.path).toMatch(/^\/.+\/documents\/data\/files\/leaflets\/1\.pdf$/)
  expect(nativeView.props.trustAllCerts).toBe(false)
  expect(onLoad.mock.calls).toEqual([[6]])
})

test('the PdfView adapter reports a damaged file', async () => {
  const { emitMessage, onError } = await renderPdf()
  emitMessage('error|Load pdf failed')

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'))
})
