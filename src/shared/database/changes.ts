export const CHANGE_TOPICS = [
  'settings',
  'catalog',
  'cabinetItems',
  'doseReminders',
  'doseRecords',
  'doseSnoozes',
  'purchaseEntries',
] as const

export type ChangeTopic = (typeof CHANGE_TOPICS)[number]

/** The ids of the rows that were inserted, updated or deleted, or `all` when they are unknown. */
type ChangedIds = ReadonlySet<string> | 'all'

export type ChangeSet = ReadonlyMap<ChangeTopic, ChangedIds>

export function hasChangedTopic(changes: ChangeSet, topics: readonly ChangeTopic[]): boolean {
  return topics.some(topic => changes.has(topic))
}
