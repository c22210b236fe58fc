export * from './ProductDetailScreen'
