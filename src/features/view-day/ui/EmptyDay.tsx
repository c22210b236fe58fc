import { useNavigation } from '@react-navigation/native'
import { compact, sortBy } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { findNextOccurrence, useReminders } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import type { IsoDate } from '@/shared/lib/date'
import { useCurrentTime } from '@/shared/services'
import { Button, EmptyState } from '@/shared/ui'

export function EmptyDay({ date }: { date: IsoDate }) {
  const { t } = useTranslation()
  const { formatRelativeDate } = useFormatter()
  const navigation = useNavigation()
  const now = useCurrentTime()
  const nextDoses = compact(useReminders().map(reminder => findNextOccurrence(reminder, now)))
  const [nextDose] = sortBy(nextDoses, ['date', 'time'])
  const title = t(date === now.date ? 'doses.today.emptyToday' : 'doses.today.emptyDay')

  if (nextDose) {
    const values = { date: formatRelativeDate(nextDose.date, now.date), time: nextDose.time }
    return (
      <EmptyState
        icon="calendar-check-outline"
        title={title}
        message={t('doses.today.nextDose', values)}
      />
    )
  }
  return (
    <EmptyState icon="bell-plus-outline" title={title} message={t('doses.today.noReminders')}>
      <Button
        label={t('doses.today.createReminder')}
        onPress={() => navigation.navigate('ReminderEditor', { mode: 'create' })}
      />
    </EmptyState>
  )
}
