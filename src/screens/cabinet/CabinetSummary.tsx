import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useCabinet } from '@/entities/cabinet-item'
import { useBuyList } from '@/entities/purchase-entry'
import { AlertCards, type AlertCardsProps } from '@/features/browse-cabinet'
import { LeftoverEventsBanner } from '@/features/sync-calendar'
import { AlertBanner } from '@/features/sync-notifications'
import { StockCheckButton } from './StockCheckButton'

/** The part of the list's header that does not depend on the search query. */
export const CabinetSummary = memo((props: Pick<AlertCardsProps, 'onToggleStatus'>) => {
  const navigation = useNavigation()
  const hasItems = useCabinet().items.length > 0
  const buyListLength = useBuyList().length
  return (
    <>
      <AlertBanner />
      <LeftoverEventsBanner />
      <StockCheckButton onPress={() => navigation.navigate('StockCheck')} />
      {(hasItems || buyListLength > 0) && (
        <AlertCards
          {...props}
          buyListLength={buyListLength}
          onOpenBuyList={() => navigation.navigate('BuyList')}
        />
      )}
    </>
  )
})
