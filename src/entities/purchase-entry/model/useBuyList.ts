import { useMemo } from 'react'
import { useCabinet } from '@/entities/cabinet-item'
import { useStockForecasts } from '@/entities/dose-record'
import { useStoreState, useToday } from '@/shared/services'
import { listBuyLines, type BuyLine } from './buyList'
import { purchaseEntryStore } from './purchaseEntryStore'
import { SHORTAGE_HORIZON_DAYS } from './shortage'

/** With `medicineKey`, the shortages of other medicines are not computed. */
export function useBuyList(medicineKey?: string): BuyLine[] {
  const entries = useStoreState(purchaseEntryStore)
  const { itemsByMedicineKey } = useCabinet()
  const forecasts = useStockForecasts({ medicineKey, horizonDays: SHORTAGE_HORIZON_DAYS })
  const today = useToday()
  return useMemo(() => {
    if (medicineKey === undefined) {
      return listBuyLines(entries, { itemsByMedicineKey, forecasts, today })
    }
    const items = itemsByMedicineKey.get(medicineKey)
    const selection = new Map(items && [[medicineKey, items]])
    return listBuyLines(entries, { itemsByMedicineKey: selection, forecasts, today })
  }, [entries, itemsByMedicineKey, forecasts, today, medicineKey])
}

export function useIsOnBuyList(medicineKey: string): boolean {
  return useBuyList(medicineKey).some(line => line.medicineKey === medicineKey)
}
