export * from './ProductDocumentScreen'
