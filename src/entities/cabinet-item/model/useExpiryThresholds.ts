import { useMemo } from 'react'
import { getWarningDayCount, useSettings } from '@/entities/settings'
import { useToday } from '@/shared/services'
import { getExpiryThresholds, type ExpiryThresholds } from './expiry'

export function useExpiryThresholds(): ExpiryThresholds {
  const today = useToday()
  const warningDayCount = getWarningDayCount(useSettings())
  return useMemo(() => getExpiryThresholds(today, warningDayCount), [today, warningDayCount])
}
