import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useCabinet, type CabinetItem } from '@/entities/cabinet-item'
import { useBuyList } from '@/entities/purchase-entry'
import {
  AlertCards,
  FilterBar,
  SwipeableItemRow,
  useCabinetView,
  type ItemActions,
} from '@/features/browse-cabinet'
import { useItemRemoval } from '@/features/remove-item'
import { LeftoverEventsBanner } from '@/features/sync-calendar'
import { AlertBanner } from '@/features/sync-notifications'
import type { TabScreenProps } from '@/shared/navigation'
import { Button, Column, EmptyState, ListContent, TabLayout } from '@/shared/ui'
import { StockCheckButton } from './StockCheckButton'

const getItemId = (item: CabinetItem) => item.id

export function CabinetScreen({ navigation }: TabScreenProps<'Cabinet'>) {
  const { t } = useTranslation()
  const view = useCabinetView()
  const hasItems = useCabinet().items.length > 0
  const buyListLength = useBuyList().length
  const { confirmRemoval } = useItemRemoval()

  const actions = useMemo<ItemActions>(
    () => ({
      onOpen: item => navigation.navigate('ItemDetail', { itemId: item.id }),
      onEdit: item => navigation.navigate('ItemEditor', { itemId: item.id }),
      onRemove: item => confirmRemoval([item]),
    }),
    [navigation, confirmRemoval],
  )
  const renderItem = useCallback(
    ({ item }: { item: CabinetItem }) => <SwipeableItemRow item={item} actions={actions} />,
    [actions],
  )

  function startAdding(step: 'scan' | 'manual') {
    // A filter could hide the new item.
    view.resetFilters()
    navigation.navigate('AddMedicine', { step })
  }

  const header = (
    <Column>
      <AlertBanner />
      <LeftoverEventsBanner />
      <StockCheckButton onPress={() => navigation.navigate('StockCheck')} />
      {(hasItems || buyListLength > 0) && (
        <AlertCards
          view={view}
          buyListLength={buyListLength}
          onOpenBuyList={() => navigation.navigate('BuyList')}
        />
      )}
      {hasItems && <FilterBar view={view} />}
      {view.options.status === 'expired' && view.items.length > 0 && (
        <Button
          label={t('cabinet.remove.expired', { count: view.items.length })}
          icon="trash-can-outline"
          variant="dangerOutline"
          onPress={() => confirmRemoval(view.items)}
        />
      )}
    </Column>
  )

  const emptyState = hasItems ? (
    <EmptyState
      icon="magnify"
      title={t('cabinet.noResults.title')}
      message={t('cabinet.noResults.message')}
    >
      <Button label={t('cabinet.noResults.reset')} variant="outline" onPress={view.resetFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="medical-bag"
      title={t('cabinet.empty.title')}
      message={t('cabinet.empty.message')}
    >
      <Button
        label={t('cabinet.empty.scan')}
        icon="barcode-scan"
        onPress={() => startAdding('scan')}
      />
      <Button
        label={t('cabinet.empty.addManually')}
        variant="outline"
        onPress={() => startAdding('manual')}
      />
    </EmptyState>
  )

  return (
    <TabLayout
      title={t('common.tabs.cabinet')}
      addAction={{ label: t('cabinet.add.title'), onPress: () => startAdding('scan') }}
    >
      <ListContent
        data={view.items}
        keyExtractor={getItemId}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </TabLayout>
  )
}
