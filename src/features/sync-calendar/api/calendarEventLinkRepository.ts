import { insertRows, SQL_LIST, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import type { CalendarEventLink } from '../model/calendarEventLink'

// No store or query mirrors this table, so its writes mark no topic as changed.
const LINKS_TABLE: Table<CalendarEventLink> = {
  name: 'calendarEventLinks',
  columns: [
    'marker',
    'eventId',
    'calendarId',
    'firstStart',
    'lastStart',
    'timeZone',
    'doseTimeId',
    'contentHash',
  ],
}

export function listLinks(executor: SqlExecutor): Promise<CalendarEventLink[]> {
  return executor.execute<CalendarEventLink>('SELECT * FROM calendarEventLinks ORDER BY rowid')
}

/** True while the calendar may hold an event that the app created. */
export async function hasCalendarEvents(executor: SqlExecutor): Promise<boolean> {
  return (await listLinks(executor)).length > 0
}

export function insertLink(transaction: Transaction, link: CalendarEventLink): Promise<void> {
  return insertRows(transaction, LINKS_TABLE, [link])
}

export async function setLinkEventId(
  transaction: Transaction,
  marker: string,
  eventId: string,
): Promise<void> {
  await transaction.execute('UPDATE calendarEventLinks SET eventId = ? WHERE marker = ?', [
    eventId,
    marker,
  ])
}

export async function markLinksObsolete(
  transaction: Transaction,
  markers: readonly string[],
): Promise<void> {
  await transaction.execute(
    `UPDATE calendarEventLinks SET doseTimeId = NULL, contentHash = NULL WHERE marker IN ${SQL_LIST}`,
    [JSON.stringify(markers)],
  )
}

export async function deleteLinks(
  transaction: Transaction,
  markers: readonly string[],
): Promise<void> {
  await transaction.execute(`DELETE FROM calendarEventLinks WHERE marker IN ${SQL_LIST}`, [
    JSON.stringify(markers),
  ])
}
