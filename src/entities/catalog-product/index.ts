export { createCatalogApi } from './api/catalogApi'
export * from './api/leafletFileRepository'
export { getProduct, listProductsByIds, saveProducts } from './api/productRepository'
export * from './api/productVersionRepository'
export { RegisterError } from './api/registerRequest'
export * from './api/reportParser'
export { getOfflineCatalog, insertRefusedReport, listRefusedReports } from './api/reportRepository'
export * from './api/stagingRepository'
export * from './model/catalogProduct'
export * from './model/catalogQueries'
export * from './model/formGroup'
export * from './model/gtin'
export * from './model/medicineComparison'
export * from './model/medicineKey'
export { getBaseName, isSameBaseName, isSimilarName } from './model/medicineName'
export * from './model/packAmount'
export * from './model/packCode'
export {
  isDeviceOnline,
  loadProduct,
  lookUpGtin,
  lookUpGtinInRegister,
  lookUpGtinLocally,
  type GtinLookup,
  type NotFoundReason,
  type ProductReference,
} from './model/productLookup'
export { foldSpelling, getSearchStem } from './model/spelling'
export * from './model/substanceKey'
export * from './ui/MissingProductState'
export * from './ui/ProductChooser'
export * from './ui/ProductContent'
export * from './ui/ProductRow'
export * from './ui/SourceNote'
export * from './ui/useProductSearch'
