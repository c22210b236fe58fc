import { uniq } from 'es-toolkit'
import type { i18n } from 'i18next'
import { getItemTitle } from '@/entities/cabinet-item'
import { describeSchedule, getCurrentRevision } from '@/entities/dose-reminder'
import type { ReminderTransfer } from './removeItems'

/** Names each reminder, then says what keeping and deleting them would do. */
export function describeTransfers(transfers: readonly ReminderTransfer[], instance: i18n): string {
  const reminderLines = transfers.flatMap(({ reminders, targetItem }) =>
    reminders.map(getCurrentRevision).map(revision => {
      const personText = revision.personName ? ` (${revision.personName})` : ''
      return `• ${getItemTitle(targetItem)}${personText}: ${describeSchedule(revision, instance)}`
    }),
  )
  const outcomes = transfers.map(({ targetItem, isTargetEmptied }) =>
    isTargetEmptied
      ? instance.t('cabinet.remove.keptAtZero', { name: getItemTitle(targetItem) })
      : instance.t('cabinet.remove.keptOnOtherPack'),
  )
  return [
    [
      instance.t('cabinet.remove.reminders', { count: reminderLines.length }),
      ...reminderLines,
    ].join('\n'),
    uniq(outcomes).join(' '),
    instance.t('cabinet.remove.deletedReminders'),
  ].join('\n\n')
}
