export { deletePartialDocuments, waitForDocuments } from './model/openDocument'
export * from './ui/DocumentViewer'
export * from './ui/ProductDocumentButtons'
