export * from './model/catalogProduct'
