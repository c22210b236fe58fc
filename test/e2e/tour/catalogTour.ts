import { LONG_MEDICINE, type Tour } from './tour'

export const visitCatalog: Tour = async ({ app, page, device, register, inspectScreen }) => {
  await device.seedDatabase({ items: [LONG_MEDICINE] })
  await app.selectTab('common.tabs.catalog')
  await inspectScreen('catalog', 'catalog.download.offerTitle')
  await app.fillField('catalog.search.label', LONG_MEDICINE.name)
  await inspectScreen('search results', 'catalog.inCabinet')
  await app.pressRow(LONG_MEDICINE.name)
  await inspectScreen('product detail', 'catalog.categories.Lz')
  await app.pressButton('catalog.description')
  await inspectScreen('product description', 'catalog.fields.procedure')
  await app.goBack()

  register.setFault({ kind: 'html' }, 'document')
  await app.pressButton('catalog.documents.leaflet.title')
  await inspectScreen('leaflet failure', 'catalog.documents.leaflet.failed')
  register.clearFaults()
  await app.pressButton('common.actions.retry')
  await page.getByRole('document', { name: 'PDF' }).getByRole('img').first().waitFor()
  await inspectScreen('leaflet', 'catalog.documents.leaflet.title')
  await app.goBack()
  await app.goBack()

  await device.setOnline(false)
  await app.fillField('catalog.search.label', 'Kardisal')
  await inspectScreen('offline search', 'catalog.search.emptyTitle')
  await device.setOnline(true)
  await app.pressButton('common.clearSearch')
  register.setFault({ kind: 'html' }, 'report')
  const requestArrival = register.delayNextResponse('report')
  await app.pressButton('catalog.download.start')
  const sendResponse = await requestArrival
  await inspectScreen('catalog download', 'catalog.download.downloading')
  sendResponse()
  await inspectScreen('error toast', 'catalog.download.failed')
}
