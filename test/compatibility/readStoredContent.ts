import { listCabinetItems } from '@/entities/cabinet-item'
import {
  findLeafletFile,
  getOfflineCatalog,
  listProductVersions,
  lookUpGtinLocally,
} from '@/entities/catalog-product'
import { listDoseSnoozes } from '@/entities/dose-record'
import { getSettings } from '@/entities/settings'
import { loadBackupData } from '@/features/backup/api/backupRepository'
import { listLinks } from '@/features/sync-calendar/api/calendarEventLinkRepository'
import { listAlertLog } from '@/features/sync-notifications/api/alertLogRepository'
import type { SqlExecutor } from '@/shared/ports'
import { FIXTURE_GTINS } from '../register'

const PRODUCT_ID = '100123'

/** Reads a fixture database through the repositories, so that a migration may change its tables. */
export async function readStoredContent(executor: SqlExecutor, timestamp: number) {
  const { calendarId, lastCatalogRefresh } = await getSettings(executor)
  const items = await listCabinetItems(executor)
  return {
    backupData: await loadBackupData(executor),
    photoPaths: Object.fromEntries(items.map(item => [item.id, item.photoPath])),
    calendarId,
    lastCatalogRefresh,
    snoozes: await listDoseSnoozes(executor),
    calendarEventLinks: await listLinks(executor),
    alertLog: await listAlertLog(executor, timestamp),
    offlineCatalog: await getOfflineCatalog(executor),
    productLookup: await lookUpGtinLocally(executor, FIXTURE_GTINS.paracetamol),
    productVersions: await listProductVersions(executor, [PRODUCT_ID]),
    leafletFile: await findLeafletFile(executor, PRODUCT_ID, 'leaflet'),
  }
}
