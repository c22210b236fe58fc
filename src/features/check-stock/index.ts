export { useStockCheck } from './model/useStockCheck'
export * from './ui/AtHomeNotice'
export * from './ui/StockCheckView'
