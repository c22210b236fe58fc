import { useEffect, useState, type PropsWithChildren } from 'react'
import { NewerDatabaseError } from '@/shared/database'
import type { RootServices } from '../services'
import { FailureScreen, type Failure } from './FailureScreen'

/** Renders `children` once the services have started. The splash screen covers the wait. */
export function StartupGate({ services, children }: PropsWithChildren<{ services: RootServices }>) {
  const [status, setStatus] = useState<'starting' | 'started' | Failure>('starting')

  useEffect(() => {
    if (status !== 'starting') {
      services.systemUi.hideSplashScreen().catch(services.logError)
      return
    }
    services.start().then(
      () => setStatus('started'),
      (error: unknown) => {
        services.logError(error)
        setStatus(error instanceof NewerDatabaseError ? 'databaseNewer' : 'databaseFailed')
      },
    )
  }, [services, status])

  if (status === 'starting') return null
  if (status === 'started') return children
  return <FailureScreen failure={status} onRetry={() => setStatus('starting')} />
}
