import { createRoot } from 'react-dom/client'
import { App, createAppServices } from '@/app'
import { browserBackupFiles } from './browser/browserBackupFiles'
import { createBrowserFileBackend } from './browser/browserFileBackend'
import { createBrowserPhotoPicker } from './browser/browserPhotoPicker'
import { emulateFontScale } from './browser/emulateFontScale'
import { followBrowser } from './browser/followBrowser'
import { holdLock } from './browser/holdLock'
import { PdfView } from './browser/PdfView'
import { loadDeviceStore, persistDeviceStore } from './browser/persistedDeviceStore'
import { rejectStalledTransactions } from './browser/rejectStalledTransactions'
import { Viewfinder } from './browser/Viewfinder'
import { createWorkerSqliteEngine } from './browser/workerSqliteEngine'
import { FakeDatabase } from './fakes/fakeDatabase'
import { createFakeDevice } from './fakes/fakeDevice'
import { DevicePanel } from './panel/DevicePanel'
import { createPreviewDevice } from './previewDevice'

/** After a reload, the previous page can hold the lock for a moment. */
const TAB_NOTICE_DELAY_MS = 1000

const files = createBrowserFileBackend()
const database = new FakeDatabase(createWorkerSqliteEngine())
const device = createFakeDevice({
  store: loadDeviceStore(),
  files,
  Viewfinder,
  reachableOrigin: location.origin,
})
const services = createAppServices({
  ...device.ports,
  registerOrigin: location.origin,
  database: rejectStalledTransactions(database),
  backupFiles: browserBackupFiles,
  photoPicker: createBrowserPhotoPicker(files),
  PdfView,
  logError: console.error,
})
window.previewDevice = createPreviewDevice(device, database, services)

async function mountPreview() {
  const appRoot = createRoot(document.getElementById('root')!)
  const noticeTimer = setTimeout(() => {
    appRoot.render(
      <p className="tab-notice" role="alert">
        Doseshelf is open in another tab. Close that tab to continue here.
      </p>,
    )
  }, TAB_NOTICE_DELAY_MS)
  await holdLock('preview-tab')
  clearTimeout(noticeTimer)

  // Another tab may have changed the device while this one waited.
  device.store.setState(loadDeviceStore().getState())
  persistDeviceStore(device.store)
  // A phone has its fonts and SQLite installed. The app itself reports a failure to open.
  await Promise.allSettled([database.open(), ...[...document.fonts].map(font => font.load())])
  await files.loadFiles()
  followBrowser(device)
  emulateFontScale(device.store.getState().fontScale)
  performance.mark('mount')
  appRoot.render(<App services={services} />)
  createRoot(document.getElementById('panel')!).render(<DevicePanel device={device} />)
}

mountPreview()
