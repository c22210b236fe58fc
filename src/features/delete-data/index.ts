export * from './model/wipeData'
