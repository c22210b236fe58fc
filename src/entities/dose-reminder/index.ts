export * from './model/occurrence'
