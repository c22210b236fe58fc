export * from './appServices'
export * from './notificationPermission'
export * from './queries'
export * from './storeHooks'
