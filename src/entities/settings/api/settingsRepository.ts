import { orderBy } from 'es-toolkit'
import { insertRows, upsertRows, type Table, type Transaction } from '@/shared/database'
import type { SqlExecutor } from '@/shared/ports'
import { DEFAULT_SETTINGS, type ExpiryRule, type Settings } from '../model/settings'

type SettingsRow = Omit<Settings, 'expiryRules'>
type ExpiryRuleRow = Omit<ExpiryRule, 'enabled'> & { enabled: number }

const SETTINGS_TABLE: Table<SettingsRow & { id: 1 }> = {
  name: 'settings',
  columns: ['id', 'notifyTime', 'calendarId', 'lastCatalogRefresh'],
}

const EXPIRY_RULES_TABLE: Table<ExpiryRuleRow> = {
  name: 'expiryRules',
  columns: ['id', 'daysBefore', 'enabled'],
}

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const [row] = await executor.execute<SettingsRow & { expiryRules: string }>(
    `SELECT notifyTime, calendarId, lastCatalogRefresh, (
       SELECT json_group_array(json_object('id', id, 'daysBefore', daysBefore, 'enabled', enabled))
       FROM expiryRules
     ) AS expiryRules FROM settings`,
  )
  if (!row) return DEFAULT_SETTINGS
  const ruleRows = orderBy<ExpiryRuleRow>(JSON.parse(row.expiryRules), ['daysBefore'], ['desc'])
  return { ...row, expiryRules: ruleRows.map(rule => ({ ...rule, enabled: rule.enabled === 1 })) }
}

export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const { expiryRules, ...row } = { ...(await getSettings(transaction)), ...changes }
  await upsertRows(transaction, SETTINGS_TABLE, [{ ...row, id: 1 }])
  await transaction.execute('DELETE FROM expiryRules')
  await insertRows(
    transaction,
    EXPIRY_RULES_TABLE,
    expiryRules.map(rule => ({ ...rule, enabled: Number(rule.enabled) })),
  )
  transaction.markChanged('settings')
}
