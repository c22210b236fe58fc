import { useTranslation } from 'react-i18next'
import { useBuyList, type BuyLine } from '@/entities/purchase-entry'
import { AtHomeNotice } from '@/features/check-stock'
import { AddLineForm, BuyLineRow, formatBuyList } from '@/features/edit-buy-list'
import type { StackScreenProps } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import {
  Button,
  DoubleTapGuard,
  EmptyState,
  FixedContent,
  ListContent,
  ScrollContent,
  StackLayout,
  useAction,
} from '@/shared/ui'

export function BuyListScreen({ navigation }: StackScreenProps<'BuyList'>) {
  const { t } = useTranslation()
  const { systemUi } = useServices()
  const lines = useBuyList()
  const [shareList] = useAction(
    () => systemUi.shareText(formatBuyList(lines, t)),
    t('stock.buyList.shareFailed'),
  )

  function addToCabinet({ id, shortage }: BuyLine) {
    navigation.navigate(
      'AddMedicine',
      shortage
        ? { step: 'details', itemId: shortage.item.id }
        : { step: 'scan', purchaseEntryId: id },
    )
  }

  return (
    <StackLayout
      title={t('stock.buyList.title')}
      actions={
        lines.length > 0 && (
          <Button icon="share-variant" label={t('stock.buyList.share')} onPress={shareList} />
        )
      }
    >
      <FixedContent>
        <AddLineForm />
      </FixedContent>
      {lines.length > 0 ? (
        <ListContent
          data={lines}
          keyExtractor={line => line.id}
          renderItem={({ item: line }) => (
            <BuyLineRow
              line={line}
              notice={<AtHomeNotice line={line} />}
              onAddToCabinet={() => addToCabinet(line)}
            />
          )}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="cart-outline"
            title={t('stock.buyList.emptyTitle')}
            message={t('stock.buyList.emptyMessage')}
          />
        </ScrollContent>
      )}
      <DoubleTapGuard key={lines.length} />
    </StackLayout>
  )
}
