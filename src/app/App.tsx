import { RootNavigator } from './navigation/RootNavigator'
import { AppProviders } from './root/AppProviders'
import { ErrorBoundary } from './root/ErrorBoundary'
import { StartupGate } from './root/StartupGate'
import { useMinuteTick } from './root/useMinuteTick'
import type { RootServices } from './services'

export function App({ services }: { services: RootServices }) {
  useMinuteTick(services)
  return (
    <AppProviders services={services}>
      <StartupGate services={services}>
        <ErrorBoundary onError={services.logError}>
          <RootNavigator />
        </ErrorBoundary>
      </StartupGate>
    </AppProviders>
  )
}
