import { setImmediate as flushMicrotasks } from 'node:timers/promises'
import { act, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { getAdapters, IMPLEMENTATIONS } from './implementations'
import { showCodes } from './nativeModules/camera'
import { phone, setAppState } from './nativeModules/phone'

const PAYLOAD = '010590999029602610AB12\u001d17270500'

async function runAndSettle(operation) {
  await act(async () => operation())
  await act(() => flushMicrotasks())
}

async function renderCamera({ camera: { CameraView } }, overrides) {
  const callbacks = { onCodeScanned: jest.fn(), onError: jest.fn() }
  const props = { mode: 'scan', isActive: true, isTorchOn: false, ...callbacks, ...overrides }
  render(<CameraView {...props} />)
  await act(() => flushMicrotasks())
  return {
    ...callbacks,
    setProps: changes => runAndSettle(() => screen.update(<CameraView {...props} {...changes} />)),
  }
}

describe.each(IMPLEMENTATIONS)('CameraView $name', ({ getPorts, isFake }) => {
  const scanCode = format =>
    runAndSettle(() =>
      isFake ? phone.device.camera.scanCode(PAYLOAD) : showCodes({ [format]: PAYLOAD }),
    )

  test.each(['ean-13', 'data-matrix', 'qr-code'])('passes on a raw %s payload', async format => {
    const { onCodeScanned, onError } = await renderCamera(getPorts())
    await scanCode(format)

    expect(onCodeScanned.mock.calls).toEqual([[PAYLOAD]])
    expect(onError).not.toHaveBeenCalled()
  })

  test.each([{ isActive: false }, { mode: 'photo' }])('scans nothing with %j', async props => {
    const { onCodeScanned } = await renderCamera(getPorts(), props)
    await scanCode('ean-13')

    expect(onCodeScanned).not.toHaveBeenCalled()
  })
})

describe('the CameraView adapter', () => {
  test('reports the decoded code of a frame that holds the most data', async () => {
    const { onCodeScanned } = await renderCamera(getAdapters())
    showCodes({ 'qr-code': 'Leaflet', 'ean-13': '5909990296026', 'data-matrix': PAYLOAD })
    showCodes({ 'qr-code': 'Leaflet', 'ean-13': '5909990296026', 'data-matrix': undefined })
    showCodes({})

    expect(onCodeScanned.mock.calls).toEqual([[PAYLOAD], ['5909990296026']])
  })

  test('stops in the background and restores the torch on return', async () => {
    const { setProps } = await renderCamera(getAdapters(), { isTorchOn: true })
    await runAndSettle(() => setAppState('background'))
    expect(phone.cameraSession.isRunning).toBe(false)

    await runAndSettle(() => setAppState('active'))
    expect(phone.cameraSession).toMatchObject({ isRunning: true, torchMode: 'on' })

    await setProps({ isTorchOn: false })
    expect(phone.cameraSession.torchMode).toBe('off')
  })

  test.each([
    ['scan', 2],
    ['photo', 1],
  ])('starts the %s mode at zoom %d', async (mode, expectedZoom) => {
    await renderCamera(getAdapters(), { mode })

    expect(phone.cameraSession.zoom).toBe(expectedZoom)
  })

  test('keeps scanning on a phone without a torch', async () => {
    phone.hasTorch = false
    const { onError } = await renderCamera(getAdapters(), { isTorchOn: true })

    expect(phone.cameraSession.isRunning).toBe(true)
    expect(onError).not.toHaveBeenCalled()
  })

  test('reports a missing camera', async () => {
    phone.hasCamera = false
    const { onError } = await renderCamera(getAdapters())

    expect(onError).toHaveBeenCalledWith(new Error('No back camera'))
  })

  test('captures a JPEG that cropToSquare accepts', async () => {
    const ref = createRef()
    await renderCamera(getAdapters(), { ref, mode: 'photo' })
    const uri = await ref.current.capturePhoto()

    expect(uri).toMatch(/^file:\/\/\/.+\.jpeg$/)
    expect(await getAdapters().photoPicker.cropToSquare(uri, 'photos/1.jpg')).toBe(true)
  })
})
