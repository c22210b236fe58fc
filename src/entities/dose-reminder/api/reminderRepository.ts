import { SQL_LIST, upsertRows, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor, SqlValue } from '@/shared/ports'
import type { DoseReminder } from '../model/doseReminder'

type ReminderRow = Omit<DoseReminder, 'useCalendar' | 'revisions'> & {
  useCalendar: number
  revisions: string
}

const REMINDERS_TABLE: Table<ReminderRow> = {
  name: 'doseReminders',
  columns: ['id', 'itemId', 'previousReminderId', 'useCalendar', 'revisions', 'createdAt'],
}

async function selectReminders(
  executor: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[] = [],
): Promise<DoseReminder[]> {
  const rows = await executor.execute<ReminderRow>(
    `SELECT * FROM doseReminders WHERE ${condition} ORDER BY createdAt, rowid`,
    parameters,
  )
  return rows.map(row => ({
    ...row,
    useCalendar: row.useCalendar === 1,
    revisions: JSON.parse(row.revisions),
  }))
}

export function listReminders(executor: SqlExecutor): Promise<DoseReminder[]> {
  return selectReminders(executor, 'TRUE')
}

export function listRemindersByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<DoseReminder[]> {
  return selectReminders(executor, `id IN ${SQL_LIST}`, [JSON.stringify(ids)])
}

export function listRemindersByItemIds(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<DoseReminder[]> {
  return selectReminders(executor, `itemId IN ${SQL_LIST}`, [JSON.stringify(itemIds)])
}

export async function upsertReminders(
  transaction: Transaction,
  reminders: readonly DoseReminder[],
): Promise<void> {
  if (reminders.length === 0) return
  await upsertRows(
    transaction,
    REMINDERS_TABLE,
    reminders.map(reminder => ({
      ...reminder,
      useCalendar: Number(reminder.useCalendar),
      revisions: JSON.stringify(reminder.revisions),
    })),
  )
  transaction.markChanged(
    'doseReminders',
    reminders.map(reminder => reminder.id),
  )
}

export async function moveReminders(
  transaction: Transaction,
  ids: readonly string[],
  itemId: string,
): Promise<void> {
  await transaction.execute(`UPDATE doseReminders SET itemId = ? WHERE id IN ${SQL_LIST}`, [
    itemId,
    JSON.stringify(ids),
  ])
  transaction.markChanged('doseReminders', ids)
}

/** Call it before deleting the reminders' item: the cascade alone does not update the store. */
export async function deleteReminders(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.execute(`DELETE FROM doseReminders WHERE id IN ${SQL_LIST}`, [
    JSON.stringify(ids),
  ])
  // The foreign key also changes the steps that followed the deleted reminders.
  transaction.markChanged('doseReminders')
}
