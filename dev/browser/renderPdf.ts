import { getDocument, GlobalWorkerOptions, type PDFPageProxy } from 'pdfjs-dist'
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url'

GlobalWorkerOptions.workerSrc = workerUrl

const PAGE_SCALE = 1.5

async function renderPage(page: PDFPageProxy) {
  const viewport = page.getViewport({ scale: PAGE_SCALE })
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
    role: 'img',
    ariaLabel: `Page ${page.pageNumber}`,
  })
  await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise
  return canvas
}

/** Yields one canvas per page, rendering each on demand. */
export async function* renderPdf(url: string) {
  // The content of a document is untrusted, so pdf.js must not compile any of it.
  const loadingTask = getDocument({ url, isEvalSupported: false })
  try {
    const pdf = await loadingTask.promise
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const canvas = await renderPage(await pdf.getPage(pageNumber))
      yield { canvas, pageNumber, pageCount: pdf.numPages }
    }
  } finally {
    await loadingTask.destroy()
  }
}
