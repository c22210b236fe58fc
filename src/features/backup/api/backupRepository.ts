import { listCabinetItems, upsertCabinetItems } from '@/entities/cabinet-item'
import {
  listDoseRecords,
  listHistoryCutoffs,
  upsertDoseRecords,
  upsertHistoryCutoffs,
} from '@/entities/dose-record'
import { listReminders, upsertReminders } from '@/entities/dose-reminder'
import { insertPurchaseEntries, listPurchaseEntries } from '@/entities/purchase-entry'
import { getSettings, updateSettings } from '@/entities/settings'
import { clearTables, type Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import type { BackupData, CollectionCounts, RestoredData } from '../model/backupData'

/** `doseSnoozes` remains: without its row, a snoozed dose would not alert again. */
const REPLACED_TABLES = [
  'historyCutoffs',
  'doseRecords',
  'doseReminders',
  'cabinetItems',
  'purchaseEntries',
]

export async function loadBackupData(executor: SqlExecutor): Promise<BackupData> {
  const { notifyTime, expiryRules } = await getSettings(executor)
  return {
    items: (await listCabinetItems(executor)).map(({ photoPath, ...item }) => item),
    reminders: await listReminders(executor),
    doseRecords: await listDoseRecords(executor),
    historyCutoffs: await listHistoryCutoffs(executor),
    purchaseEntries: await listPurchaseEntries(executor),
    expiryRules,
    notifyTime,
  }
}

export async function countStoredCollections(executor: SqlExecutor): Promise<CollectionCounts> {
  const [counts] = await executor.execute<CollectionCounts>(
    `SELECT (SELECT count(*) FROM cabinetItems) AS items,
       (SELECT count(*) FROM doseReminders) AS reminders,
       (SELECT count(*) FROM doseRecords) AS doseRecords`,
  )
  return counts!
}

export async function replaceStoredData(
  transaction: Transaction,
  data: RestoredData,
): Promise<void> {
  await clearTables(transaction, REPLACED_TABLES)
  await upsertCabinetItems(transaction, data.items)
  await upsertReminders(transaction, data.reminders)
  await upsertDoseRecords(transaction, data.doseRecords)
  await upsertHistoryCutoffs(transaction, data.historyCutoffs)
  await insertPurchaseEntries(transaction, data.purchaseEntries)
  await updateSettings(transaction, { notifyTime: data.notifyTime, expiryRules: data.expiryRules })
}
