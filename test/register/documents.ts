import { deburr } from 'es-toolkit'
import type { RegisterProduct } from './registerData'

/** Puts the PDF header past byte 1,024, where viewers stop looking for it. */
const XMP_PREFIX = `${'<?xpacket begin="" id="W5M0MpCehiHzreSzNTczkc9d"?><x:xmpmeta xmlns:x="adobe:ns:meta/"/>'.padEnd(1100)}<?xpacket end="w"?>`

/** Products whose id is a multiple of this number have documents with `XMP_PREFIX`. */
const XMP_PRODUCT_ID_INTERVAL = 4

function createPdf([title = '', ...lines]: string[]): string {
  const encodeText = (text: string) => `<${Buffer.from(deburr(text), 'latin1').toString('hex')}>`
  const content = [
    `BT /F1 22 Tf 36 540 Td 26 TL ${encodeText(title)} Tj /F1 13 Tf`,
    ...lines.map(line => `${encodeText(line)} '`),
    'ET',
  ].join('\n')
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 420 595] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ]

  let body = '%PDF-1.4\n'
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`
  return `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF\n`
}

export function createDocument({ searchItem }: RegisterProduct, documentPath: string): Buffer {
  const pdf = createPdf([
    searchItem.medicinalProductName,
    `${searchItem.medicinalProductPower}, ${searchItem.pharmaceuticalFormName}`,
    searchItem.commonName,
    documentPath === 'characteristic' ? 'Summary of product characteristics' : 'Patient leaflet',
    'Sample document. It holds no medical information.',
  ])
  return Buffer.from(searchItem.id % XMP_PRODUCT_ID_INTERVAL === 0 ? XMP_PREFIX + pdf : pdf)
}
