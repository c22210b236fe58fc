import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ITEM_STATUSES, useCabinet } from '@/entities/cabinet-item'
import { FORM_GROUPS, getFormGroup, getFormOption } from '@/entities/catalog-product'
import { Row, SelectChip } from '@/shared/ui'
import { SORT_ORDERS, type ViewOptions } from '../model/useCabinetView'

interface FilterChipsProps {
  options: ViewOptions
  onChange: (changes: Partial<ViewOptions>) => void
}

export const FilterChips = memo(({ options, onChange }: FilterChipsProps) => {
  const { t } = useTranslation()
  const { items } = useCabinet()
  const formOptions = useMemo(() => {
    const ownedGroups = new Set(items.map(item => getFormGroup(item.form)))
    return FORM_GROUPS.filter(group => ownedGroups.has(group) || group === options.formGroup).map(
      group => getFormOption(group, t),
    )
  }, [items, options.formGroup, t])

  return (
    <Row isWrapping>
      <SelectChip
        label={t('cabinet.fields.form')}
        options={[
          { value: null, label: t('cabinet.filters.allForms'), icon: 'view-grid-outline' },
          ...formOptions,
        ]}
        value={options.formGroup}
        onChange={formGroup => onChange({ formGroup })}
      />
      <SelectChip
        label={t('cabinet.filters.status')}
        options={[null, ...ITEM_STATUSES].map(status => ({
          value: status,
          label: t(`cabinet.filters.statuses.${status ?? 'all'}`),
        }))}
        value={options.status}
        onChange={status => onChange({ status })}
      />
      <SelectChip
        label={t('cabinet.filters.sort')}
        icon="sort"
        options={SORT_ORDERS.map(order => ({
          value: order,
          label: t(`cabinet.filters.sortOrders.${order}`),
        }))}
        value={options.sortOrder}
        onChange={sortOrder => onChange({ sortOrder })}
      />
    </Row>
  )
})
