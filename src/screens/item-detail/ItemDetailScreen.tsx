import { useIsFocused } from '@react-navigation/native'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import {
  getItemStatus,
  getItemTitle,
  ItemPhoto,
  MedicineCard,
  useCabinetItem,
  useExpiryThresholds,
} from '@/entities/cabinet-item'
import { AmountLeftRow, OpeningRow, PackCountStepper } from '@/features/edit-item'
import { ItemReminders } from '@/features/manage-reminder'
import { ProductDocumentButtons } from '@/features/open-leaflet'
import { useItemRemoval } from '@/features/remove-item'
import type { StackScreenProps } from '@/shared/navigation'
import { Banner, Button, ListCard, ListRow, ScrollContent, StackLayout } from '@/shared/ui'
import { DoseSection } from './DoseSection'
import { ExpiryRow } from './ExpiryRow'
import { ItemProperties } from './ItemProperties'

export function ItemDetailScreen({ navigation, route }: StackScreenProps<'ItemDetail'>) {
  const { t } = useTranslation()
  const { itemId } = route.params
  const item = useCabinetItem(itemId)
  const thresholds = useExpiryThresholds()
  const isFocused = useIsFocused()
  const { confirmRemoval, discardItem } = useItemRemoval()

  useEffect(() => {
    if (!item && isFocused) navigation.goBack()
  }, [item, isFocused, navigation])
  if (!item) return null

  const status = getItemStatus(item, thresholds)
  const openEditor = () => navigation.navigate('ItemEditor', { itemId })

  return (
    <StackLayout
      title={getItemTitle(item)}
      headerActions={[
        {
          label: t('common.actions.delete'),
          icon: 'trash-can-outline',
          onPress: () => confirmRemoval([item]),
        },
      ]}
      actions={
        <>
          <Button label={t('common.actions.edit')} variant="outline" onPress={openEditor} />
          <Button
            label={t('cabinet.detail.addReminder')}
            onPress={() => navigation.navigate('ReminderEditor', { mode: 'create', itemId })}
          />
        </>
      }
    >
      <ScrollContent>
        {status === 'expired' && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={t('cabinet.expiredBanner.title')}
            message={t('cabinet.expiredBanner.message')}
            action={{ label: t('cabinet.expiredBanner.remove'), onPress: () => discardItem(item) }}
          />
        )}
        {status === 'outOfStock' && (
          <Banner
            icon="package-variant-remove"
            title={t('cabinet.status.outOfStock')}
            message={t('cabinet.outOfStock.message')}
            action={{
              label: t('cabinet.outOfStock.remove'),
              onPress: () => confirmRemoval([item]),
            }}
          />
        )}
        <MedicineCard item={item} />
        <ListCard>
          {item.packCount > 0 && <ExpiryRow item={item} status={status} />}
          <PackCountStepper item={item} />
          <AmountLeftRow item={item} onSetPackSize={openEditor} />
          {item.packCount > 0 && <OpeningRow item={item} />}
          <ListRow
            icon="package-variant-closed-plus"
            title={t('cabinet.detail.addPack')}
            detail={t('cabinet.detail.addPackDetail')}
            onPress={() => navigation.navigate('AddMedicine', { step: 'details', itemId })}
          />
        </ListCard>
        <ItemProperties item={item} />
        {!!item.catalogProductId && (
          <ProductDocumentButtons productId={item.catalogProductId} gtin={item.gtin} />
        )}
        <ItemReminders item={item} />
        <DoseSection item={item} />
        {!!item.photoPath && <ItemPhoto path={item.photoPath} />}
      </ScrollContent>
    </StackLayout>
  )
}
