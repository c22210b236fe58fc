import { cabinetStore } from '@/entities/cabinet-item'
import { reminderStore } from '@/entities/dose-reminder'
import { purchaseEntryStore } from '@/entities/purchase-entry'
import { settingsStore } from '@/entities/settings'
import type { TableStoreDefinition } from '@/shared/store'

/** Loaded before the first screen, so that screens read them synchronously. */
export const TABLE_STORES: readonly TableStoreDefinition<unknown>[] = [
  settingsStore,
  cabinetStore,
  reminderStore,
  purchaseEntryStore,
]
