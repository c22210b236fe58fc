import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native/pure'
import { Text } from '@/shared/ui'
import { createTestApp } from '../../../test/helpers'
import { AppProviders } from './AppProviders'
import { ErrorBoundary } from './ErrorBoundary'

// The first render transforms the modules that it imports, which can exceed the default of 1 s.
configure({ asyncUtilTimeout: 50_000 })

afterEach(() => {
  cleanup()
  jest.restoreAllMocks()
})

test('a render error is logged and shows an error screen until a retry succeeds', async () => {
  // React also reports each caught error to the console.
  jest.spyOn(console, 'error').mockImplementation()
  const app = await createTestApp()
  const renderError = new Error('render failed')
  let shouldThrow = true
  function FailingScreen() {
    if (shouldThrow) throw renderError
    return <Text>First screen</Text>
  }
  const pressRetry = () => fireEvent.press(screen.getByRole('button', { name: 'Try again' }))

  render(
    <AppProviders services={app.services}>
      <ErrorBoundary onError={app.services.logError}>
        <FailingScreen />
      </ErrorBoundary>
    </AppProviders>,
  )
  pressRetry()

  expect(screen.getByText('Something went wrong')).toBeTruthy()
  expect(app.takeLoggedErrors()).toEqual([renderError, renderError])

  shouldThrow = false
  pressRetry()

  expect(await screen.findByText('First screen')).toBeTruthy()
})
