import * as v from 'valibot'
import type { IsoDateTime, TimeOfDay } from '@/shared/lib/date'

export const MAX_DAYS_BEFORE = 365

export const DaysBeforeSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_DAYS_BEFORE),
)

export interface ExpiryRule {
  id: string
  daysBefore: number
  enabled: boolean
}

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
