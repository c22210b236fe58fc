export * from './routes'
export * from './useResetNavigation'
