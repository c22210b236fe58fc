import { uniqBy } from 'es-toolkit'
import { normalizeText } from '@/shared/lib/text'
import { getCurrentRevision, type DoseReminder } from './doseReminder'

/** Each person once, from the newest reminder to the oldest. */
export function listPersonNames(reminders: readonly DoseReminder[]): string[] {
  const names = reminders.flatMap(reminder => getCurrentRevision(reminder).personName ?? [])
  return uniqBy(names.reverse(), normalizeText)
}

export function isSamePerson(name: string | null, otherName: string | null): boolean {
  return normalizeText(name ?? '') === normalizeText(otherName ?? '')
}

/** Returns the spelling that is already in use, so that `mum` and `Mum` stay one person. */
export function resolvePersonName(reminders: readonly DoseReminder[], name: string | null) {
  if (!name) return null
  return listPersonNames(reminders).find(knownName => isSamePerson(knownName, name)) ?? name
}
