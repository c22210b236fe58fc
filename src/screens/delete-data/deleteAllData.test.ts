import { cabinetStore } from '@/entities/cabinet-item'
import { DEFAULT_SETTINGS, settingsStore } from '@/entities/settings'
import { downloadCatalog } from '@/features/download-catalog/model/downloadCatalog'
import { openDocument } from '@/features/open-leaflet/model/openDocument'
import { refreshCatalog } from '@/features/refresh-catalog/model/refreshCatalog'
import { seedDatabase } from '../../../dev/seedDatabase'
import { createConnectedApp, createTestApp } from '../../../test/helpers'
import { seedHousehold } from '../../../test/helpers/householdFixture'
import { FIXTURE_GTINS } from '../../../test/register'
import { deleteAllData } from './deleteAllData'

const LEAFLET = { productId: '100123', gtin: FIXTURE_GTINS.paracetamol, kind: 'leaflet' }

const EMPTY_STATE = {
  tables: [],
  files: [],
  flags: {},
  pendingCount: 0,
  displayedCount: 0,
  eventCount: 0,
}

async function readStoredState({ database, device }) {
  const tables = []
  for (const { name } of await database.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  )) {
    if ((await database.execute(`SELECT 1 FROM ${name} LIMIT 1`)).length > 0) tables.push(name)
  }
  return {
    tables,
    files: device.files.listPaths(),
    flags: device.store.getState().flags,
    pendingCount: (await device.notifier.listPendingNotifications()).length,
    displayedCount: (await device.notifier.listDisplayedNotifications()).length,
    eventCount: device.calendar.listSeries().length,
  }
}

async function createAppWithOneCourse() {
  const app = await createTestApp()
  await seedDatabase(app.services, {
    items: [{ id: 'item', name: 'Dolvira', photoPath: 'photos/item.jpg' }],
    reminders: [{ itemId: 'item', useCalendar: true, endDate: '2027-01-12' }],
  })
  await app.device.files.writeFile('photos/item.jpg', new Uint8Array([1]))
  await app.device.files.writeFile('leaflets/1-leaflet.pdf', new Uint8Array([1]))
  await app.services.flagStore.setFlag('key', 'value')
  await app.advanceTo('2027-01-11T08:01')
  return app
}

test('deleteAllData leaves no row, file, notification, event or readable text', async () => {
  const { app } = await createConnectedApp()
  const { services } = app
  await seedHousehold(app)
  await downloadCatalog(services)
  await openDocument(services, LEAFLET)
  await app.advanceTo('2027-01-11T08:01')
  await app.database.execute("CREATE TABLE futureTable AS SELECT 'Future text' AS value")
  services.queryClient.setQueryData(['search'], 'Żółcień')
  const texts = [
    'Żółcień',
    'zolcien',
    'Teściowa',
    'then rest',
    'Plastry',
    'Paracetamol',
    'Future text',
  ]
  const listReadableTexts = () => texts.filter(text => app.exportDatabaseBytes().includes(text))
  expect(listReadableTexts()).toEqual(texts)
  expect(await readStoredState(app)).toMatchObject({ displayedCount: 1, eventCount: 2 })
  app.process.portCalls.length = 0

  expect(await deleteAllData(services)).toEqual({ isComplete: true, hasRemainingEvents: false })

  expect(await readStoredState(app)).toEqual(EMPTY_STATE)
  expect(listReadableTexts()).toEqual([])
  expect(app.process.portCalls).toContain('fileStore.clearCache')
  expect(services.queryClient.getQueryCache().getAll()).toEqual([])
  expect(app.getState(cabinetStore).items).toEqual([])
  expect(app.getState(settingsStore)).toEqual(DEFAULT_SETTINGS)
})

test('without calendar permission, the remaining events are reported and removed later', async () => {
  const app = await createAppWithOneCourse()
  await app.device.setPermission('calendar', false)

  expect(await deleteAllData(app.services)).toEqual({ isComplete: true, hasRemainingEvents: true })

  expect(await readStoredState(app)).toEqual({
    ...EMPTY_STATE,
    tables: ['calendarEventLinks'],
    eventCount: 1,
  })
  expect(app.exportDatabaseBytes().includes('Dolvira')).toBe(false)
  await app.device.setPermission('calendar', true)
  expect(await readStoredState(app)).toEqual(EMPTY_STATE)
})

test('a running import, refresh and leaflet download are cancelled', async () => {
  const { app, register } = await createConnectedApp()
  const { services } = app
  await seedHousehold(app)
  const tasks = [downloadCatalog(services)]
  const downloadLeaflet = jest.fn(({ signal }) => openDocument(services, LEAFLET, { signal }))
  services.queryClient.prefetchQuery({ queryKey: ['document'], queryFn: downloadLeaflet })
  await Promise.all(['report', 'document'].map(register.delayNextResponse))
  tasks.push(refreshCatalog(services), downloadLeaflet.mock.results[0].value)
  await register.delayNextResponse('details')

  await deleteAllData(services)

  expect(await Promise.all(tasks)).toMatchObject([null, null, { status: 'failed' }])
  expect(await readStoredState(app)).toEqual(EMPTY_STATE)
})

test('a leaflet that is being moved into place is awaited and deleted', async () => {
  const { app } = await createConnectedApp()
  const { services } = app
  let wipe
  const fileStore = Object.create(services.fileStore, {
    moveFile: {
      async value(sourcePath, targetPath) {
        wipe = deleteAllData(services)
        await app.waitUntilIdle()
        await app.device.files.writeFile(targetPath, new Uint8Array([1]))
      },
    },
  })

  await openDocument({ ...services, fileStore }, LEAFLET)

  expect(await wipe).toMatchObject({ isComplete: true })
  expect(await readStoredState(app)).toEqual(EMPTY_STATE)
})

test('a failed step is reported, and its retry at start keeps data entered since', async () => {
  const app = await createAppWithOneCourse()
  app.process.injectFault({ effect: 'fail-always', pattern: /deletePath/ })

  expect(await deleteAllData(app.services)).toMatchObject({ isComplete: false })
  await seedDatabase(app.services, { items: [{ photoPath: 'photos/new.jpg' }] })
  await app.device.files.writeFile('photos/new.jpg', new Uint8Array([1]))
  await app.restart()

  expect(app.getState(cabinetStore).items).toHaveLength(1)
  expect(await readStoredState(app)).toMatchObject({ files: ['photos/new.jpg'], pendingCount: 2 })
})
