export * from './ProductDescriptionScreen'
