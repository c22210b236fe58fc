import { EventType } from '@notifee/react-native'
import { toNotifeeNotification } from '@/native/notifications/notificationContent'
import { notifier } from '@/native/notifications/notifier'
import { createDoseFixture } from '../helpers/doseFixture'
import { createNodeSqliteEngine } from '../helpers/nodeSqliteEngine'
import { emitBackgroundEvent } from './nativeModules/notifee'
import { isAndroid, phone, setAppState } from './nativeModules/phone'
import { sqliteFile } from './nativeModules/sqlite'

async function selectRows(sql) {
  return (await sqliteFile.engine.execute(sql, [])).rows
}

test('Taken on a cold start records one dose and schedules the next, with no UI', async () => {
  const { app } = await createDoseFixture({ now: '2027-01-11T07:00' })
  await app.advanceTo('2027-01-11T08:04')
  const { displayedNotifications, notificationLabels } = app.device.store.getState()
  const detail = {
    notification: toNotifeeNotification(displayedNotifications.at(-1), notificationLabels),
    pressAction: { id: 'take' },
  }
  sqliteFile.engine = await createNodeSqliteEngine()
  sqliteFile.engine.importBytes(app.exportDatabaseBytes())
  jest.spyOn(Date, 'now').mockReturnValue(app.device.clock.getTimestamp())
  setAppState('background')
  const handleEvent = jest.fn()
  const { subscribe } = notifier
  notifier.subscribe = listener => subscribe(handleEvent.mockImplementation(listener))

  // Notifee reports the press both as the launch notification and as a background event.
  phone.initialNotification = detail
  require('../../index')
  await emitBackgroundEvent({ type: EventType.ACTION_PRESS, detail })
  // Android may kill the process as soon as the task ends. iOS does not await the handler.
  if (!isAndroid) for (const { value } of handleEvent.mock.results) await value

  expect(handleEvent).toHaveBeenCalledTimes(2)
  expect(await selectRows('SELECT date, status FROM doseRecords')).toEqual([
    ['2027-01-11', 'taken'],
  ])
  expect(await selectRows('SELECT usedUnitCount FROM cabinetItems')).toEqual([[100]])
  expect(Math.min(...[...phone.triggers.values()].map(({ trigger }) => trigger.timestamp))).toBe(
    Date.parse('2027-01-12T07:00Z'),
  )
})
