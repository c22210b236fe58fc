import { FlashList } from '@shopify/flash-list'
import { uniqBy } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { getFormIcon } from '@/entities/catalog-product'
import { useFormatter } from '@/shared/i18n'
import { useToday } from '@/shared/services'
import { Button, PickerField, RadioRow, SearchField, Text, useOverlay } from '@/shared/ui'
import type { CabinetItem } from '../model/cabinetItem'
import { useCabinet } from '../model/cabinetStore'
import { isUsableItem } from '../model/expiry'
import { describeStrengthAndForm } from '../model/itemText'
import { getItemTitle } from '../model/itemTitle'
import { useCabinetSearch } from '../model/searchHooks'

/** With more medicines than this, the picker has a search field and a virtualized list. */
const MAX_SHEET_OPTION_COUNT = 8

interface ItemPickerFieldProps {
  label: string
  /** The id of the selected item. */
  value: string | null
  error?: string
  onChange: (item: CabinetItem) => void
}

interface MedicineListProps {
  selectedKey?: string
  onClose: (item?: CabinetItem) => void
}

/** Offers each medicine once, represented by the item that is used first. */
export function ItemPickerField({ value, onChange, ...fieldProps }: ItemPickerFieldProps) {
  const showOverlay = useOverlay()
  const { itemsById, itemsByMedicineKey } = useCabinet()
  const selectedItem = value ? itemsById.get(value) : undefined

  async function openPicker() {
    const isSearchable = itemsByMedicineKey.size > MAX_SHEET_OPTION_COUNT
    const List = isSearchable ? SearchableMedicineList : MedicineList
    const item = await showOverlay<CabinetItem>({
      kind: isSearchable ? 'dialog' : 'sheet',
      title: fieldProps.label,
      render: close => <List selectedKey={selectedItem?.medicineKey} onClose={close} />,
    })
    if (item) onChange(item)
  }

  return (
    <PickerField
      {...fieldProps}
      valueText={selectedItem && getItemTitle(selectedItem)}
      onPress={openPicker}
    />
  )
}

function useMedicines(query: string): CabinetItem[] {
  const items = useCabinetSearch(query)
  const today = useToday()
  const { compareNames } = useFormatter()
  return useMemo(
    () =>
      uniqBy(
        [...items.filter(item => isUsableItem(item, today)), ...items],
        item => item.medicineKey,
      ).sort((first, second) => compareNames(first.name, second.name)),
    [items, today, compareNames],
  )
}

function MedicineList(props: MedicineListProps) {
  const { t } = useTranslation()
  const medicines = useMedicines('')
  if (medicines.length === 0) return <Text color="secondary">{t('cabinet.empty.title')}</Text>
  return (
    <View role="radiogroup">
      {medicines.map(item => (
        <MedicineOption key={item.id} item={item} {...props} />
      ))}
    </View>
  )
}

function SearchableMedicineList(props: MedicineListProps) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  return (
    <>
      <SearchField label={t('cabinet.search.label')} value={query} onChangeText={setQuery} />
      <View role="radiogroup" style={styles.list}>
        <FlashList
          key={query}
          data={useMedicines(query)}
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
          renderItem={({ item }) => <MedicineOption item={item} {...props} />}
          ListEmptyComponent={<Text color="secondary">{t('cabinet.noResults.title')}</Text>}
        />
      </View>
      <Button label={t('common.actions.cancel')} variant="text" onPress={props.onClose} />
    </>
  )
}

function MedicineOption({ item, selectedKey, onClose }: MedicineListProps & { item: CabinetItem }) {
  const { t } = useTranslation()
  return (
    <RadioRow
      label={item.name}
      detail={describeStrengthAndForm(item, t)}
      icon={getFormIcon(item.form)}
      isSelected={item.medicineKey === selectedKey}
      onPress={() => onClose(item)}
    />
  )
}

const styles = StyleSheet.create({ list: { height: 300 } })
