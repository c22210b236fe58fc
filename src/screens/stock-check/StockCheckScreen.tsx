import { useTranslation } from 'react-i18next'
import { StockCheckView, useStockCheck } from '@/features/check-stock'
import { CatalogDownloadCard } from '@/features/download-catalog'
import { AddToBuyListButton } from '@/features/edit-buy-list'
import type { StackScreenProps } from '@/shared/navigation'
import { Button, StackLayout } from '@/shared/ui'

export function StockCheckScreen({ navigation }: StackScreenProps<'StockCheck'>) {
  const { t } = useTranslation()
  const check = useStockCheck()
  const { code } = check.selection
  const subject = check.verdict?.subject
  const canAdd =
    !check.isTyping && (!!subject || (!!code && check.identification?.kind === 'notFound'))

  function addToCabinet() {
    navigation.navigate('AddMedicine', {
      step: 'details',
      productId: subject?.catalogProductId ?? undefined,
      itemId: subject?.itemId ?? undefined,
      gtin: subject?.gtin ?? code?.gtin,
      expiryDate: code?.expiryDate ?? undefined,
      batch: code?.batch ?? undefined,
    })
  }

  return (
    <StackLayout
      title={t('stock.check.title')}
      actions={
        canAdd && (
          <>
            {subject && (
              <AddToBuyListButton
                medicine={subject}
                onOpenList={() => navigation.navigate('BuyList')}
              />
            )}
            <Button
              variant="outline"
              label={t('stock.check.addToCabinet')}
              onPress={addToCabinet}
            />
          </>
        )
      }
    >
      <StockCheckView
        check={check}
        footer={<CatalogDownloadCard />}
        onOpenItem={itemId => navigation.navigate('ItemDetail', { itemId })}
      />
    </StackLayout>
  )
}
