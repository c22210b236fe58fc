export * from './StockCheckScreen'
