export * from './BuyListScreen'
