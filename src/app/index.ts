export { App } from './App'
export { createAppServices, type RootServices } from './services'
