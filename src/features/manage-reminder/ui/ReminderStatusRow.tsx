import { useTranslation } from 'react-i18next'
import { useDayContext } from '@/entities/dose-record'
import {
  describeReminderStatus,
  getReminderStatus,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { ListRow } from '@/shared/ui'
import { STATUS_APPEARANCES } from './statusAppearances'

interface ReminderStatusRowProps {
  reminder: DoseReminder
  /** Says how far ahead alerts are scheduled. Shown while the reminder is active. */
  alertText?: string | null
}

export function ReminderStatusRow({ reminder, alertText }: ReminderStatusRowProps) {
  const { t, i18n } = useTranslation()
  const context = useDayContext()
  const status = getReminderStatus(reminder, context.now)
  const details = {
    upcoming: null,
    active: alertText,
    paused: t('reminders.detail.pausedDetail'),
    finished: null,
  }
  return (
    <ListRow
      {...STATUS_APPEARANCES[status]}
      title={describeReminderStatus(reminder, context, i18n)}
      detail={details[status]}
    />
  )
}
