import type { FlashListRef } from '@shopify/flash-list'
import { useDeferredValue, useEffect, useMemo, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet } from 'react-native'
import { ItemRow, useCabinetSearch } from '@/entities/cabinet-item'
import { describeDoseVariant, ProductRow, useProductSearch } from '@/entities/catalog-product'
import { SPACING } from '@/shared/theme'
import { CameraPanel, Column, ListContent, SearchField, SectionHeader } from '@/shared/ui'
import { createItemSubject } from '../model/stockSubject'
import type { StockCheck } from '../model/useStockCheck'
import { getMatchNote } from '../model/verdictText'
import { SearchStatus } from './SearchStatus'
import { StockAnswer } from './StockAnswer'
import { listMatchRows, listSearchRows, type StockRow } from './stockRows'

interface StockCheckViewProps {
  check: StockCheck
  footer: ReactNode
  onOpenItem: (itemId: string) => void
}

/** One list holds the camera too, so that it scrolls away on a small screen without remounting. */
export function StockCheckView({ check, footer, onOpenItem }: StockCheckViewProps) {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<StockRow>>(null)
  const { selection, query, isTyping, verdict, setQuery, checkPayload, checkSubject } = check
  const items = useCabinetSearch(query)
  const search = useProductSearch(query)
  // The card is painted before its rows, so that it takes no longer in a large cabinet.
  const listedVerdict = useDeferredValue(verdict) === verdict ? verdict : null
  const rows = useMemo(() => {
    if (isTyping) return listSearchRows(items, search.products, t)
    return listedVerdict ? listMatchRows(listedVerdict, t) : []
  }, [isTyping, items, search.products, listedVerdict, t])

  useEffect(() => {
    Keyboard.dismiss()
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [selection])

  function renderRow({ item: row }: { item: StockRow }) {
    switch (row.type) {
      case 'header':
        return <SectionHeader title={row.title} />
      case 'match':
        return (
          <ItemRow
            item={row.match.item}
            note={getMatchNote(row.match, row.subject, t)}
            isAmountInUnits
            onPress={() => onOpenItem(row.match.item.id)}
          />
        )
      case 'item':
        return (
          <ItemRow
            item={row.item}
            isAmountInUnits
            onPress={() => checkSubject(createItemSubject(row.item))}
          />
        )
      case 'product': {
        const doseVariant = describeDoseVariant(row.subject.medicineKey)
        return (
          <ProductRow
            product={row.product}
            badge={doseVariant ? { label: doseVariant, tone: 'secondary' } : undefined}
            onPress={() => checkSubject(row.subject)}
          />
        )
      }
    }
  }

  return (
    <ListContent
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={
        <Column>
          <CameraPanel mode="scan" isCompact={isTyping} onCodeScanned={checkPayload} />
          <SearchField label={t('stock.check.searchLabel')} value={query} onChangeText={setQuery} />
          {!isTyping && <StockAnswer check={check} />}
        </Column>
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          {isTyping && <SearchStatus search={search} hasCabinetMatch={items.length > 0} />}
          {footer}
        </Column>
      }
      onEndReached={search.loadNextPage}
    />
  )
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.sm } })
