import { act, configure, fireEvent, render, screen } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'
import { name as appName } from '../../app.json'
import { createNodeSqliteEngine } from '../helpers/nodeSqliteEngine'
import { phone } from './nativeModules/phone'
import { sqliteFile } from './nativeModules/sqlite'

// The first render transforms the modules that it imports, which can exceed the default of 1 s.
configure({ asyncUtilTimeout: 50_000 })

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name })
  await act(async () => {
    fireEvent.press(control)
  })
}

test('index.js starts the app on the adapters, and a medicine can be added', async () => {
  sqliteFile.engine = await createNodeSqliteEngine()
  // The bottom sheet warns on each render, because the test renderer has no native views.
  jest.spyOn(console, 'warn').mockImplementation()
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')
  require('../../index')
  const [[componentName, getComponent]] = registerComponent.mock.calls
  const Root = getComponent()
  const expiryYear = new Date().getFullYear() + 2
  render(<Root />)

  await pressControl('button', 'Add manually')
  await pressControl('button', 'Skip')
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Węgiel leczniczy')
  await pressControl('button', /^Form/)
  await pressControl('radio', /^Tablet/)
  fireEvent.changeText(screen.getByLabelText('Expiry date'), `05/${expiryYear}`)
  await pressControl('button', 'Save')

  await screen.findByRole('button', { name: 'Węgiel leczniczy' })
  await act(() => Root().props.services.reconcileDevice())
  const { rows } = await sqliteFile.engine.execute('SELECT name, expiryDate FROM cabinetItems', [])
  expect(rows).toEqual([['Węgiel leczniczy', `${expiryYear}-05-31`]])
  // One expiry notice for each default rule.
  expect(phone.triggers.size).toBe(2)
  expect(componentName).toBe(appName)
  expect(phone.device.systemUi.store.getState().isSplashScreenVisible).toBe(false)
})
