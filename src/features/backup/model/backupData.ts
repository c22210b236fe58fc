import type { CabinetItem } from '@/entities/cabinet-item'
import type { DoseRecord, HistoryCutoff } from '@/entities/dose-record'
import type { DoseReminder } from '@/entities/dose-reminder'
import type { PurchaseEntry } from '@/entities/purchase-entry'
import type { Settings } from '@/entities/settings'
import type { IsoDateTime } from '@/shared/lib/date'

/** Everything that the user entered, except photos and what belongs to one phone. */
export interface BackupData extends Pick<Settings, 'notifyTime' | 'expiryRules'> {
  items: Omit<CabinetItem, 'photoPath'>[]
  reminders: DoseReminder[]
  doseRecords: DoseRecord[]
  historyCutoffs: HistoryCutoff[]
  purchaseEntries: PurchaseEntry[]
}

export interface RestoredData extends BackupData {
  items: CabinetItem[]
}

export interface Backup {
  createdAt: IsoDateTime
  data: BackupData
}

export const COUNTED_COLLECTIONS = ['items', 'reminders', 'doseRecords'] as const

export type CollectionCounts = Record<(typeof COUNTED_COLLECTIONS)[number], number>
