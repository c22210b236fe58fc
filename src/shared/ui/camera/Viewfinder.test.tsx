import { NavigationContext } from '@react-navigation/native'
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native/pure'
import { EventEmitter } from 'node:events'
import { I18nextProvider } from 'react-i18next'
import { AppServicesContext } from '@/shared/services'
import { createTestApp } from '../../../../test/helpers'
import { Viewfinder } from './Viewfinder'

afterEach(() => {
  cleanup()
  jest.useRealTimers()
})

async function renderViewfinder() {
  const { services } = await createTestApp()
  const CameraView = jest.fn(() => null)
  const events = new EventEmitter()
  const navigation = {
    isFocused: jest.fn(() => true),
    addListener(name, listener) {
      events.on(name, listener)
      return () => events.off(name, listener)
    },
  }
  jest.useFakeTimers()
  render(
    <AppServicesContext value={{ ...services, camera: { CameraView } }}>
      <I18nextProvider i18n={services.i18n}>
        <NavigationContext value={navigation}>
          <Viewfinder mode="scan" hasPermission />
        </NavigationContext>
      </I18nextProvider>
    </AppServicesContext>,
  )
  return {
    getCameraProps: () => CameraView.mock.lastCall[0],
    blurScreen() {
      navigation.isFocused.mockReturnValue(false)
      events.emit('blur')
    },
  }
}

test('the camera and its torch are off while another screen is in front', async () => {
  const { getCameraProps, blurScreen } = await renderViewfinder()
  fireEvent.press(screen.getByRole('button'))
  expect(getCameraProps()).toMatchObject({ isActive: true, isTorchOn: true })

  act(blurScreen)

  expect(getCameraProps()).toMatchObject({ isActive: false, isTorchOn: false })
})

test('the EAN is suggested when no code is read', async () => {
  await renderViewfinder()
  expect(screen.queryByText(/EAN/)).toBeNull()

  act(() => jest.advanceTimersByTime(8000))

  expect(screen.queryByText(/EAN/)).not.toBeNull()
})
