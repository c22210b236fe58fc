import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native/pure'
import { AppProviders } from '@/app/root/AppProviders'
import { listCabinetItems } from '@/entities/cabinet-item'
import { overlayStore } from '@/shared/ui/overlays/overlayStore'
import { createTestApp } from '../../../../test/helpers'
import { DraftSteps } from './DraftSteps'

afterEach(cleanup)

const Stack = createNativeStackNavigator()

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }))
}

async function renderDetailsStep() {
  const app = await createTestApp()
  const onFinish = jest.fn()
  render(
    <AppProviders services={app.services}>
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'AddMedicine' }] }}>
        <Stack.Navigator>
          <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
          <Stack.Screen name="AddMedicine">
            {() => (
              <DraftSteps
                step="details"
                draft={{ form: 'tablet', expiryDate: '2027-05-31' }}
                onSaved={jest.fn()}
                onFinish={onFinish}
              />
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  )
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Magnesium'))
  const pressSave = () =>
    act(async () => {
      pressButton('Save')
      await app.waitUntilIdle()
    })
  return { app, onFinish, pressSave }
}

test('a failed write shows an error and keeps the form for another attempt', async () => {
  const { app, onFinish, pressSave } = await renderDetailsStep()
  app.process.injectFault({ effect: 'fail', pattern: /INSERT INTO cabinetItems/ })

  await pressSave()

  expect(screen.getByText("Couldn't save the change")).toBeTruthy()
  expect(screen.getByDisplayValue('Magnesium')).toBeTruthy()
  expect(onFinish).not.toHaveBeenCalled()
  expect(app.takeLoggedErrors()).toHaveLength(1)

  await pressSave()

  expect(await listCabinetItems(app.services.database)).toMatchObject([{ name: 'Magnesium' }])
})

test('pressing Save again while the screen closes adds no second item', async () => {
  const { app, onFinish, pressSave } = await renderDetailsStep()

  await pressSave()
  await pressSave()

  expect(onFinish).toHaveBeenCalledTimes(1)
  expect(await listCabinetItems(app.services.database)).toHaveLength(1)
})

test('Back during a save does not ask to discard the input', async () => {
  const { app, onFinish } = await renderDetailsStep()
  let releaseDatabase
  app.services.database.runTransaction(() => new Promise(resolve => (releaseDatabase = resolve)))

  await act(async () => pressButton('Save'))
  await act(async () => pressButton('Back'))
  expect(onFinish).not.toHaveBeenCalled()
  await act(async () => {
    releaseDatabase()
    await app.waitUntilIdle()
  })

  expect(app.getState(overlayStore).overlays).toEqual([])
  expect(onFinish).toHaveBeenCalledTimes(1)
})

test('Back after a failed save asks to discard the input', async () => {
  const { app, pressSave } = await renderDetailsStep()
  app.process.injectFault({ effect: 'fail', pattern: /INSERT INTO cabinetItems/ })
  await pressSave()
  expect(app.takeLoggedErrors()).toHaveLength(1)

  await act(async () => pressButton('Back'))

  expect(app.getState(overlayStore).overlays).toMatchObject([{ title: 'Discard changes?' }])
})
