import { act, cleanup, renderHook } from '@testing-library/react-native/pure'
import { AppServicesContext } from '@/shared/services'
import { createTestApp } from '../../../../test/helpers'
import { toastStore } from '../overlays/toastStore'
import { useAction } from './useAction'

afterEach(cleanup)

async function renderAction(action) {
  const app = await createTestApp()
  const { result } = renderHook(() => useAction(action), {
    wrapper: props => <AppServicesContext {...props} value={app.services} />,
  })
  return { app, runAction: result.current[0], getIsPending: () => result.current[1] }
}

test('useAction ignores a second call while the first is in flight', async () => {
  let resolveWrite
  const write = jest.fn(() => new Promise(resolve => (resolveWrite = resolve)))
  const { runAction, getIsPending } = await renderAction(write)

  act(() => {
    runAction('first')
    runAction('second')
  })
  expect(getIsPending()).toBe(true)
  await act(async () => resolveWrite())

  expect(write.mock.calls).toEqual([['first']])
  expect(getIsPending()).toBe(false)
})

test('useAction logs and shows a failure, and accepts a retry', async () => {
  const error = new Error('database or disk is full')
  const write = jest.fn().mockRejectedValueOnce(error)
  const { app, runAction } = await renderAction(write)

  await act(() => runAction())
  expect(app.takeLoggedErrors()).toEqual([error])
  expect(app.getState(toastStore).toast).toMatchObject({
    title: "Couldn't save the change",
    isError: true,
  })

  await act(() => runAction())
  expect(write).toHaveBeenCalledTimes(2)
})
