export * from './deviceStore'
export * from './storeRegistry'
export * from './taskStore'
