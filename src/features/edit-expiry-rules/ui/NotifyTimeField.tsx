import { useTranslation } from 'react-i18next'
import { useSettings } from '@/entities/settings'
import type { TimeOfDay } from '@/shared/lib/date'
import { useServices } from '@/shared/services'
import { TimeField, useAction } from '@/shared/ui'
import { setNotifyTime } from '../model/expiryRuleActions'

export function NotifyTimeField() {
  const { t } = useTranslation()
  const services = useServices()
  const { notifyTime } = useSettings()
  const [saveTime] = useAction((time: TimeOfDay) => setNotifyTime(services, time))
  return (
    <TimeField label={t('settings.expiry.notifyTime')} value={notifyTime} onChange={saveTime} />
  )
}
