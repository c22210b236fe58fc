export * from './createAppServices'
