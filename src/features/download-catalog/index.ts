export {
  cancelCatalogDownload,
  deleteInterruptedImport,
  downloadCatalog,
} from './model/downloadCatalog'
export * from './ui/CatalogDownloadCard'
export * from './ui/CatalogDownloadRow'
