import { useEffect, useEffectEvent, useRef } from 'react'
import { View } from 'react-native'
import type { PdfViewProps } from '@/shared/ports'

export function PdfView({ uri, style, onLoad, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null)
  const reportLoad = useEffectEvent(onLoad)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    const container = containerRef.current!
    let isCurrent = true

    async function showPages() {
      const { renderPdf } = await import('./renderPdf')
      for await (const { canvas, pageNumber, pageCount } of renderPdf(uri)) {
        if (!isCurrent) return
        container.append(canvas)
        if (pageNumber === 1) reportLoad(pageCount)
      }
    }

    showPages().catch((error: Error) => isCurrent && reportError(error))
    return () => {
      isCurrent = false
      container.replaceChildren()
    }
  }, [uri])

  return (
    <View style={style}>
      <div ref={containerRef} className="pdf-pages" role="document" aria-label="PDF" tabIndex={0} />
    </View>
  )
}
