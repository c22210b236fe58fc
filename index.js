import { AppRegistry } from 'react-native'
import { App, createAppServices } from '@/app'
import { createNativeDependencies } from '@/native'
import { name as appName, registerOrigin } from './app.json'

// Created outside React, because Android delivers notification events without mounting the app.
const services = createAppServices(createNativeDependencies(registerOrigin))

function Root() {
  return <App services={services} />
}

AppRegistry.registerComponent(appName, () => Root)
