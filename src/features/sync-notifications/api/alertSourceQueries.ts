import { listRelatedCabinetItems } from '@/entities/cabinet-item'
import { listDoseRecords, listDoseSnoozes, listHistoryCutoffs } from '@/entities/dose-record'
import { listReminders } from '@/entities/dose-reminder'
import { getSettings, type ExpiryRule } from '@/entities/settings'
import type { IsoDate } from '@/shared/lib/date'
import { MAX_PENDING_NOTIFICATIONS, type SqlExecutor } from '@/shared/ports'
import type { AlertSources, ExpiryNotice } from '../model/alert'
import { MAX_NAMED_ITEM_COUNT } from '../model/notificationContent'

/** More than can be pending, with a margin for the past dates that can still be displayed. */
const MAX_DATE_COUNT_PER_RULE = MAX_PENDING_NOTIFICATIONS + 16

export async function loadAlertSources(
  executor: SqlExecutor,
  fromDate: IsoDate,
): Promise<AlertSources> {
  const { notifyTime, expiryRules } = await getSettings(executor)
  const reminders = await listReminders(executor)
  const itemIds = reminders.map(({ itemId }) => itemId)
  return {
    fromDate,
    notifyTime,
    reminders,
    items: await listRelatedCabinetItems(executor, itemIds),
    records: await listDoseRecords(executor, { fromDate }),
    snoozes: await listDoseSnoozes(executor),
    cutoffs: await listHistoryCutoffs(executor),
    expiryNotices: await listExpiryNotices(executor, expiryRules, fromDate),
  }
}

/** Aggregates in SQL, so that the size of the result does not depend on the number of items. */
async function listExpiryNotices(
  executor: SqlExecutor,
  rules: readonly ExpiryRule[],
  fromDate: IsoDate,
): Promise<ExpiryNotice[]> {
  const dayCounts = rules.filter(rule => rule.enabled).map(rule => rule.daysBefore)
  const rows = await executor.execute<Omit<ExpiryNotice, 'items'> & { items: string }>(
    `SELECT rule.value AS daysBefore, item.effectiveExpiryDate AS expiryDate, count(*) AS itemCount,
       (SELECT json_group_array(json_object('id', id, 'name', name, 'strength', strength)) FROM (
         SELECT id, name, strength FROM cabinetItems
         WHERE packCount > 0 AND effectiveExpiryDate = item.effectiveExpiryDate
         ORDER BY name, rowid LIMIT ?
       )) AS items
     FROM json_each(?) AS rule CROSS JOIN cabinetItems AS item
     WHERE item.packCount > 0 AND item.effectiveExpiryDate IN (
       SELECT DISTINCT effectiveExpiryDate FROM cabinetItems
       WHERE packCount > 0 AND effectiveExpiryDate >= date(?, rule.value || ' days')
       ORDER BY effectiveExpiryDate LIMIT ?
     )
     GROUP BY rule.value, item.effectiveExpiryDate
     ORDER BY rule.value, item.effectiveExpiryDate`,
    [MAX_NAMED_ITEM_COUNT, JSON.stringify(dayCounts), fromDate, MAX_DATE_COUNT_PER_RULE],
  )
  return rows.map(row => ({ ...row, items: JSON.parse(row.items) }))
}
