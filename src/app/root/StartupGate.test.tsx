import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native/pure'
import { Text } from '@/shared/ui'
import { createTestApp } from '../../../test/helpers'
import { AppProviders } from './AppProviders'
import { StartupGate } from './StartupGate'

// The first render transforms the modules that it imports, which can exceed the default of 1 s.
configure({ asyncUtilTimeout: 50_000 })

afterEach(cleanup)

function renderStartupGate({ services }) {
  render(
    <AppProviders services={services}>
      <StartupGate services={services}>
        <Text>First screen</Text>
      </StartupGate>
    </AppProviders>,
  )
}

test('a damaged database shows an error screen and is not replaced', async () => {
  const databaseBytes = Buffer.alloc(4096, 'damaged')
  const app = await createTestApp({ isHeadless: true, databaseBytes })

  renderStartupGate(app)

  expect(await screen.findByText("Can't open your data")).toBeTruthy()
  expect(app.device.systemUi.store.getState().isSplashScreenVisible).toBe(false)
  expect(app.takeLoggedErrors()).toHaveLength(1)
  await expect(app.database.execute('PRAGMA user_version')).rejects.toThrow('not a database')
})

test('a database from a newer version asks for an update and is left unchanged', async () => {
  const app = await createTestApp()
  await app.database.execute('PRAGMA user_version = 999')
  const databaseBytes = app.exportDatabaseBytes()
  await app.restart({ isHeadless: true })

  renderStartupGate(app)

  expect(await screen.findByText('Update Doseshelf')).toBeTruthy()
  expect(app.takeLoggedErrors()).toMatchObject([{ name: 'NewerDatabaseError' }])
  expect(app.exportDatabaseBytes().equals(databaseBytes)).toBe(true)
})

test('"Try again" starts the app after a failed migration', async () => {
  const app = await createTestApp({ isHeadless: true })
  app.process.injectFault({ effect: 'fail', pattern: /CREATE TABLE/, callNumber: 2 })
  renderStartupGate(app)

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }))

  expect(await screen.findByText('First screen')).toBeTruthy()
})
