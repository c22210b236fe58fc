export { formatBuyList } from './model/buyListText'
export * from './ui/AddLineForm'
export * from './ui/AddToBuyListButton'
export * from './ui/BuyLineRow'
