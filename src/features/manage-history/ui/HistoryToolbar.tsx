import { compact } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import type { DoseFilter } from '@/entities/dose-record'
import { useServices } from '@/shared/services'
import {
  FixedContent,
  IconButton,
  Row,
  SelectChip,
  useAction,
  useDialog,
  useToast,
} from '@/shared/ui'
import { deleteHistory } from '../model/deleteHistory'
import { useFilterOptions } from '../model/useFilterOptions'

const FILTER_FIELDS = ['medicineKey', 'personName'] as const

interface HistoryToolbarProps {
  filter: DoseFilter
  canDelete: boolean
  onFilterChange: (filter: DoseFilter) => void
}

export function HistoryToolbar({ filter, canDelete, onFilterChange }: HistoryToolbarProps) {
  const { t } = useTranslation()
  const services = useServices()
  const options = useFilterOptions()
  const { confirmAction } = useDialog()
  const showToast = useToast()

  const [confirmDeletion] = useAction(async () => {
    const labels = FILTER_FIELDS.map(
      field => options[field].find(({ value }) => value === filter[field])?.label,
    )
    const scope = compact(labels).join(' · ')
    const isConfirmed = await confirmAction({
      title: scope
        ? t('doses.history.deleteScopeTitle', { scope })
        : t('doses.history.deleteTitle'),
      message: t('doses.history.deleteMessage'),
      confirmLabel: t('doses.history.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await deleteHistory(services, filter)
    onFilterChange({})
    showToast({ title: t('doses.history.deleted') })
  })

  if (options.medicineKey.length === 0) return null
  return (
    <FixedContent>
      <Row align="flex-start">
        <Row isWrapping isFlexible>
          {FILTER_FIELDS.filter(field => filter[field] || options[field].length > 0).map(field => (
            <SelectChip<string | null>
              key={field}
              label={t(`doses.history.filters.${field}.label`)}
              options={[
                { value: null, label: t(`doses.history.filters.${field}.all`) },
                ...options[field],
              ]}
              value={filter[field] ?? null}
              onChange={value => onFilterChange({ ...filter, [field]: value ?? undefined })}
            />
          ))}
        </Row>
        <IconButton
          icon="delete-outline"
          color="secondary"
          label={t('doses.history.delete')}
          isDisabled={!canDelete}
          onPress={confirmDeletion}
        />
      </Row>
    </FixedContent>
  )
}
