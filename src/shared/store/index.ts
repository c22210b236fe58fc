export * from './deviceStore'
export * from './storeRegistry'
