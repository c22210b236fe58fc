import { useTranslation } from 'react-i18next'
import type { DoseReminder } from '@/entities/dose-reminder'
import { ListRow } from '@/shared/ui'
import { describeDisplayStatus, getDisplayStatus, useStatusContext } from '../model/displayStatus'
import { STATUS_APPEARANCES } from './statusAppearances'

interface ReminderStatusRowProps {
  reminder: DoseReminder
  /** Says how far ahead alerts are scheduled. Shown while the reminder is active. */
  alertText?: string | null
}

export function ReminderStatusRow({ reminder, alertText }: ReminderStatusRowProps) {
  const { t, i18n } = useTranslation()
  const context = useStatusContext()
  const status = getDisplayStatus(reminder, context)
  const details = {
    upcoming: null,
    active: alertText,
    due: alertText,
    paused: t('reminders.detail.pausedDetail'),
    finished: null,
  }
  return (
    <ListRow
      {...STATUS_APPEARANCES[status]}
      title={describeDisplayStatus(reminder, context, i18n)}
      detail={details[status]}
    />
  )
}
