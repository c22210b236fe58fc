import { NativeModules } from 'react-native'
import { setPermissionStatus } from '../../dev/fakes/fakePermissionGate'
import { getAdapters, IMPLEMENTATIONS } from './implementations'
import { phone } from './nativeModules/phone'

describe.each(IMPLEMENTATIONS)('PermissionGate $name', ({ getPorts }) => {
  describe.each([
    ['notifier', 'notifications'],
    ['calendar', 'calendar'],
    ['camera', 'camera'],
  ])('of %s', (portName, permissionName) => {
    test.each(['granted', 'denied'])('is undetermined until the prompt is %s', async status => {
      setPermissionStatus(phone.device.store, permissionName, 'undetermined')
      phone.device[portName].promptResult = status
      const gate = getPorts()[portName]

      expect(await gate.getPermission()).toBe('undetermined')
      expect(await gate.requestPermission()).toBe(status)
      expect(await gate.getPermission()).toBe(status)
    })

    test('reports a permission that was revoked in the system settings', async () => {
      const gate = getPorts()[portName]
      await gate.requestPermission()
      setPermissionStatus(phone.device.store, permissionName, 'denied')

      expect(await gate.getPermission()).toBe('denied')
      expect(await gate.requestPermission()).toBe('denied')
    })
  })
})

test('the calendar adapter reports an interrupted prompt as denied', async () => {
  jest
    .spyOn(NativeModules.RNCalendarEvents, 'requestPermissions')
    .mockRejectedValueOnce(new Error('Request was cancelled'))

  expect(await getAdapters().calendar.requestPermission()).toBe('denied')
})
