export { deletePartialDocuments } from './model/downloadDocument'
export { waitForDocuments } from './model/openDocument'
export * from './ui/DocumentViewer'
export * from './ui/ProductDocumentButtons'
