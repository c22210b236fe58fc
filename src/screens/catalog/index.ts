export * from './CatalogScreen'
