import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native/pure'
import { BackHandler, Platform } from 'react-native'
import { AppProviders } from '@/app/root/AppProviders'
import { OverlayHost } from '@/shared/ui'
import { createDoseFixture } from '../../../../test/helpers/doseFixture'
import { UnscheduledDoseCard } from './UnscheduledDoseCard'

afterEach(() => {
  cleanup()
  jest.restoreAllMocks()
})

const pressButton = name =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', { name }))
  })

/** Returns a function that presses the Android back button. */
async function openDialog() {
  const { services, getItem } = await createDoseFixture()
  render(
    <AppProviders services={services}>
      <OverlayHost>
        <UnscheduledDoseCard item={await getItem()} />
      </OverlayHost>
    </AppProviders>,
  )
  jest.replaceProperty(Platform, 'OS', 'android')
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
  await pressButton('Record a dose')
  return () => act(async () => addEventListener.mock.lastCall[1]())
}

test('back closes an untouched dialog', async () => {
  const pressBack = await openDialog()
  await pressBack()
  expect(screen.getByRole('button', { name: 'Record a dose' })).toBeTruthy()
})

test('back asks before it discards typed text', async () => {
  const pressBack = await openDialog()
  await act(async () => fireEvent.changeText(screen.getByLabelText('Dose'), '2 tablets'))

  await pressBack()
  await pressButton('Keep editing')
  expect(screen.getByDisplayValue('2 tablets')).toBeTruthy()

  await pressBack()
  await pressButton('Discard')
  expect(screen.getByRole('button', { name: 'Record a dose' })).toBeTruthy()
})
