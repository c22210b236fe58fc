import { useTranslation } from 'react-i18next'
import type { CabinetItem } from '@/entities/cabinet-item'
import { StockForecastRow, useStockForecasts } from '@/entities/dose-record'
import { useIsOnBuyList } from '@/entities/purchase-entry'
import { UnscheduledDoseCard } from '@/features/record-dose'
import { ListCard, SectionHeader } from '@/shared/ui'

/** Covers all items of the medicine, not only `item`. */
export function DoseSection({ item }: { item: CabinetItem }) {
  const { t } = useTranslation()
  const { medicineKey } = item
  const hasForecast = useStockForecasts({ medicineKey }).has(medicineKey)
  const isOnBuyList = useIsOnBuyList(medicineKey)
  return (
    <>
      <SectionHeader title={t('cabinet.detail.doses')} />
      <UnscheduledDoseCard item={item} />
      {hasForecast && (
        <>
          <SectionHeader title={t('cabinet.detail.totalStock')} />
          <ListCard>
            <StockForecastRow medicineKey={medicineKey} isOnBuyList={isOnBuyList} />
          </ListCard>
        </>
      )}
    </>
  )
}
