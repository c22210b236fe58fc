import * as v from 'valibot'
import type { IsoDateTime, TimeOfDay } from '@/shared/lib/date'
import { createIntegerSchema, IdSchema } from '@/shared/lib/schemas'

export const MAX_DAYS_BEFORE = 365

export const DaysBeforeSchema = createIntegerSchema(
  0,
  MAX_DAYS_BEFORE,
  'settings.expiry.invalidDays',
)

export const ExpiryRuleSchema = v.object({
  id: IdSchema,
  daysBefore: DaysBeforeSchema,
  enabled: v.boolean(),
})

export type ExpiryRule = v.InferOutput<typeof ExpiryRuleSchema>

export interface Settings {
  notifyTime: TimeOfDay
  calendarId: string | null
  lastCatalogRefresh: IsoDateTime | null
  /** Largest `daysBefore` first. */
  expiryRules: readonly ExpiryRule[]
}

export const DEFAULT_SETTINGS: Settings = {
  notifyTime: '09:00',
  calendarId: null,
  lastCatalogRefresh: null,
  expiryRules: [
    { id: '00000000-0000-4000-8000-000000000030', daysBefore: 30, enabled: true },
    { id: '00000000-0000-4000-8000-000000000007', daysBefore: 7, enabled: true },
  ],
}

/** Items with at most this many days left expire soon. Null when no rule is enabled. */
export function getWarningDayCount({ expiryRules }: Settings): number | null {
  return expiryRules.find(rule => rule.enabled)?.daysBefore ?? null
}
