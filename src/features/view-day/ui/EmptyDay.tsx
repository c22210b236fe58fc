import { useNavigation } from '@react-navigation/native'
import { compact, sortBy } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { describeDateTime, findNextOccurrence, useReminders } from '@/entities/dose-reminder'
import type { IsoDate } from '@/shared/lib/date'
import { useCurrentTime } from '@/shared/services'
import { Button, EmptyState } from '@/shared/ui'

export function EmptyDay({ date }: { date: IsoDate }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const now = useCurrentTime()
  const nextDoses = compact(useReminders().map(reminder => findNextOccurrence(reminder, now)))
  const [nextDose] = sortBy(nextDoses, ['date', 'time'])
  const title = t(date === now.date ? 'doses.today.emptyToday' : 'doses.today.emptyDay')

  if (nextDose) {
    const dateTime = describeDateTime(nextDose, now.date, i18n)
    return (
      <EmptyState
        icon="calendar-check-outline"
        title={title}
        message={t('doses.today.nextDose', { dateTime })}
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
