export * from './createNativeDependencies'
