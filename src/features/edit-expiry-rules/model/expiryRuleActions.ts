import { getSettings, updateSettings, type ExpiryRule } from '@/entities/settings'
import type { TimeOfDay } from '@/shared/lib/date'
import { createUuid } from '@/shared/lib/uuid'
import type { AppServices } from '@/shared/services'

/** Replaces the rule for `daysBefore`, or adds it. */
export function saveExpiryRule(
  { database }: AppServices,
  { daysBefore, enabled }: Omit<ExpiryRule, 'id'>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const { expiryRules } = await getSettings(transaction)
    const id = expiryRules.find(rule => rule.daysBefore === daysBefore)?.id ?? createUuid()
    await updateSettings(transaction, {
      expiryRules: [...expiryRules.filter(rule => rule.id !== id), { id, daysBefore, enabled }],
    })
  })
}

export function deleteExpiryRule({ database }: AppServices, id: string): Promise<void> {
  return database.runTransaction(async transaction => {
    const { expiryRules } = await getSettings(transaction)
    await updateSettings(transaction, { expiryRules: expiryRules.filter(rule => rule.id !== id) })
  })
}

export function setNotifyTime({ database }: AppServices, notifyTime: TimeOfDay): Promise<void> {
  return database.runTransaction(transaction => updateSettings(transaction, { notifyTime }))
}
