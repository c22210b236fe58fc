export * from './appServices'
export * from './queries'
export * from './storeHooks'
