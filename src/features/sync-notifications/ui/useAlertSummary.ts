import { useTranslation } from 'react-i18next'
import { findLastOccurrence, type DoseReminder } from '@/entities/dose-reminder'
import { useCurrentTime, useStoreState } from '@/shared/services'
import { alertStatusStore } from '../model/alertStatus'
import { describeAlertStatus } from '../model/alertSummary'

/** One line about the alerts of `reminder`, or about all alerts. */
export function useAlertSummary(reminder?: DoseReminder): string {
  const { i18n } = useTranslation()
  const status = useStoreState(alertStatusStore)
  const now = useCurrentTime()
  const lastDoseDate = reminder && findLastOccurrence(reminder)?.date
  return describeAlertStatus(status, { now, lastDoseDate }, i18n)
}
