import Pdf from 'react-native-pdf'
import type { PdfViewProps } from '@/shared/ports'

const FIT_WIDTH_POLICY = 0
/** Many leaflets are one large sheet in small print. */
const MAX_SCALE = 8

export function PdfView({ uri, style, onLoad, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onError={error => onError(error as Error)}
    />
  )
}
