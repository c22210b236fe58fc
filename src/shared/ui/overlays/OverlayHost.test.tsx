import { act, cleanup, fireEvent, renderHook, screen } from '@testing-library/react-native/pure'
import { I18nextProvider } from 'react-i18next'
import { BackHandler, Platform } from 'react-native'
import { AppServicesContext } from '@/shared/services'
import { OverlayHost, Text, useDialog, useToast } from '..'
import { createTestApp } from '../../../../test/helpers'

const CHOICES = [
  { value: 'keep', label: 'Keep reminders' },
  { value: 'delete', label: 'Delete reminders' },
]

afterEach(() => {
  cleanup()
  jest.useRealTimers()
  jest.restoreAllMocks()
})

async function openDialog() {
  const { services } = await createTestApp()
  const { result } = renderHook(() => ({ ...useDialog(), showToast: useToast() }), {
    wrapper: ({ children }) => (
      <AppServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>
          <OverlayHost>
            <Text>Screen content</Text>
            {children}
          </OverlayHost>
        </I18nextProvider>
      </AppServicesContext>
    ),
  })
  jest.useFakeTimers()
  let choice
  act(() => {
    choice = result.current.showDialog({ title: 'Remove Apap?', choices: CHOICES })
  })
  return { choice, showToast: result.current.showToast }
}

test('a dialog hides the screen from screen readers until a choice resolves it', async () => {
  const { choice } = await openDialog()
  expect(screen.queryByText('Screen content')).toBeNull()

  fireEvent.press(screen.getByRole('button', { name: 'Delete reminders' }))

  expect(await choice).toBe('delete')
  expect(screen.getByText('Screen content')).toBeTruthy()
})

test('the Android back button cancels a dialog and does not navigate', async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  const { choice } = await openDialog()
  const [, handleBackPress] = addEventListener.mock.lastCall

  const isHandled = await act(async () => handleBackPress())

  expect(isHandled).toBe(true)
  expect(await choice).toBeNull()
})

test('a toast raised inside a dialog is shown above it until its timeout', async () => {
  const { showToast } = await openDialog()

  act(() => showToast({ title: 'Save failed', isError: true }))
  expect(screen.getByText('Save failed')).toBeTruthy()

  act(() => jest.advanceTimersByTime(8000))
  expect(screen.queryByText('Save failed')).toBeNull()
})
