export { cancelCatalogRefresh } from './model/refreshCatalog'
export * from './ui/CatalogRefreshRow'
