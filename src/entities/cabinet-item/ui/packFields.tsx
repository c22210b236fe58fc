import { clamp } from 'es-toolkit'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getDefaultUnit } from '@/entities/catalog-product'
import { useFormatter } from '@/shared/i18n'
import type { IsoDate } from '@/shared/lib/date'
import { UNITS } from '@/shared/lib/quantity'
import { useToday } from '@/shared/services'
import { createStyles } from '@/shared/theme'
import {
  Column,
  FormMonthYearField,
  FormTextField,
  IconButton,
  Row,
  SelectField,
  Text,
} from '@/shared/ui'
import { getExpiryYearRange, parseExpiryDate } from '../model/itemForm'
import { MAX_PACK_COUNT } from '../model/itemSchemas'
import type { ItemForm } from '../model/useItemForm'

export function ExpiryField({
  form: { control },
  exactDate,
}: {
  form: ItemForm
  exactDate?: IsoDate
}) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const today = useToday()
  const yearRange = getExpiryYearRange(today)
  const date = parseExpiryDate(useWatch({ control, name: 'expiryDate' }), exactDate)
  return (
    <FormMonthYearField
      {...yearRange}
      control={control}
      name="expiryDate"
      label={t('cabinet.fields.expiryDate')}
      hint={
        date
          ? t(date < today ? 'cabinet.expiry.expiredOn' : 'cabinet.expiry.useBy', {
              date: formatDate(date),
            })
          : t('cabinet.form.expiryHint')
      }
      errorValues={yearRange}
    />
  )
}

export function PackCountField({ form: { control, setValue } }: { form: ItemForm }) {
  const { t } = useTranslation()
  const packCount = Number.parseInt(useWatch({ control, name: 'packCount' }), 10) || 0
  const label = t('cabinet.fields.packCount')

  function changePackCount(step: number) {
    const text = String(clamp(packCount + step, 0, MAX_PACK_COUNT))
    setValue('packCount', text, { shouldDirty: true, shouldValidate: true })
  }

  return (
    <FormTextField
      control={control}
      name="packCount"
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <Row gap="xs">
          <IconButton
            label={t('common.stepper.decrease', { label })}
            icon="minus"
            color="primary"
            isDisabled={packCount <= 0}
            onPress={() => changePackCount(-1)}
          />
          <IconButton
            label={t('common.stepper.increase', { label })}
            icon="plus"
            color="primary"
            isDisabled={packCount >= MAX_PACK_COUNT}
            onPress={() => changePackCount(1)}
          />
        </Row>
      }
    />
  )
}

export function PackSizeFields({ form: { control } }: { form: ItemForm }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { formatUnit } = useFormatter()
  const { field } = useController({ control, name: 'unit' })
  const defaultUnit = getDefaultUnit(useWatch({ control, name: 'form' }))
  return (
    <Column gap="xs">
      <Row isWrapping align="flex-start">
        <FormTextField
          control={control}
          name="unitsPerPack"
          label={t('cabinet.fields.unitsPerPack')}
          inputMode="decimal"
          style={styles.halfField}
        />
        <SelectField
          label={t('cabinet.fields.unit')}
          options={UNITS.map(unit => ({ value: unit, label: formatUnit(unit) }))}
          value={field.value ?? defaultUnit}
          onChange={field.onChange}
          style={styles.halfField}
        />
      </Row>
      <Text variant="detail" color="secondary">
        {t('cabinet.form.unitsHint')}
      </Text>
    </Column>
  )
}

const useStyles = createStyles(({ fontScale }) => ({
  halfField: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * fontScale },
}))
