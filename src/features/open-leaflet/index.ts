export { deletePartialDocuments } from './model/openDocument'
export * from './ui/DocumentViewer'
export * from './ui/ProductDocumentButtons'
