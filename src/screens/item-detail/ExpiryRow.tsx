import moment from 'moment'
import { useTranslation } from 'react-i18next'
import {
  getEffectiveExpiryDate,
  STATUS_TONES,
  StatusBadge,
  type CabinetItem,
  type ItemStatus,
} from '@/entities/cabinet-item'
import { useFormatter } from '@/shared/i18n'
import { countDaysBetween } from '@/shared/lib/date'
import { useToday } from '@/shared/services'
import { ListRow } from '@/shared/ui'

/** A longer countdown is given in whole months. */
const MAX_COUNTDOWN_DAYS = 365

export function ExpiryRow({ item, status }: { item: CabinetItem; status: ItemStatus }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const today = useToday()
  const expiryDate = getEffectiveExpiryDate(item)

  function describeCountdown() {
    const dayCount = countDaysBetween(today, expiryDate)
    if (dayCount < 0) return t('cabinet.expiry.daysAgo', { count: -dayCount })
    if (dayCount === 0) return t('cabinet.expiry.today')
    if (dayCount <= MAX_COUNTDOWN_DAYS) return t('cabinet.expiry.inDays', { count: dayCount })
    return t('cabinet.expiry.inMonths', {
      count: moment.utc(expiryDate).diff(moment.utc(today), 'months'),
    })
  }

  return (
    <ListRow
      icon="calendar-clock-outline"
      tone={STATUS_TONES[status]}
      title={describeCountdown()}
      detail={
        expiryDate === item.expiryDate
          ? formatDate(expiryDate)
          : t('cabinet.expiry.shortened', {
              date: formatDate(expiryDate),
              packDate: formatDate(item.expiryDate),
            })
      }
      trailing={<StatusBadge status={status} />}
    />
  )
}
