import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list'
import { useCallback, useDeferredValue, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useCabinet, type CabinetItem } from '@/entities/cabinet-item'
import {
  FilterChips,
  SwipeableItemRow,
  useCabinetView,
  type ItemActions,
} from '@/features/browse-cabinet'
import { useItemRemoval } from '@/features/remove-item'
import type { TabScreenProps } from '@/shared/navigation'
import { Button, Column, EmptyState, ListContent, SearchField, TabLayout } from '@/shared/ui'
import { CabinetSummary } from './CabinetSummary'

const getItemId = (item: CabinetItem) => item.id

export function CabinetScreen({ navigation }: TabScreenProps<'Cabinet'>) {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<CabinetItem>>(null)
  const view = useCabinetView()
  const hasItems = useCabinet().items.length > 0
  const { confirmRemoval } = useItemRemoval()

  const actions = useMemo<ItemActions>(
    () => ({
      onOpen: item => navigation.navigate('ItemDetail', { itemId: item.id }),
      onEdit: item => navigation.navigate('ItemEditor', { itemId: item.id }),
      onRemove: item => confirmRemoval([item]),
    }),
    [navigation, confirmRemoval],
  )
  // A keystroke is painted with the rows on screen; those below follow in a background render.
  const isQueryChanging = useDeferredValue(view.query) !== view.query
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<CabinetItem>) => (
      <SwipeableItemRow
        item={item}
        actions={actions}
        isUpdateDeferred={
          isQueryChanging && index > listRef.current!.computeVisibleIndices().endIndex + 1
        }
      />
    ),
    [actions, isQueryChanging],
  )

  function startAdding(step: 'scan' | 'manual') {
    // A filter could hide the new item.
    view.resetFilters()
    navigation.navigate('AddMedicine', { step })
  }

  const header = (
    <Column>
      <CabinetSummary onToggleStatus={view.toggleStatus} />
      {hasItems && (
        <Column gap="xs">
          <SearchField
            label={t('cabinet.search.label')}
            placeholder={t('cabinet.search.placeholder')}
            value={view.query}
            onChangeText={view.setQuery}
          />
          <FilterChips options={view.options} onChange={view.changeOptions} />
        </Column>
      )}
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
        ref={listRef}
        data={view.items}
        keyExtractor={getItemId}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </TabLayout>
  )
}
