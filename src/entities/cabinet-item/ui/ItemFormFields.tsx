import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FORM_GROUPS, getFormGroup, getFormOption } from '@/entities/catalog-product'
import { FormTextField, SectionHeader, SelectField } from '@/shared/ui'
import type { CabinetItem } from '../model/cabinetItem'
import type { ItemForm } from '../model/useItemForm'
import { ExpiryField, PackCountField, PackSizeFields } from './packFields'
import { SubstancesField } from './SubstancesField'

interface ItemFormFieldsProps {
  form: ItemForm
  /** The argument of `useItemForm`. */
  initialFields: Partial<CabinetItem>
}

/** The catalog supplies the product fields of a linked item; only a stored one can be renamed. */
export function ItemFormFields({ form, initialFields }: ItemFormFieldsProps) {
  const { t } = useTranslation()
  const { control } = form
  const isManual = !initialFields.catalogProductId
  return (
    <>
      {(isManual || !!initialFields.id) && (
        <FormTextField control={control} name="name" label={t('cabinet.fields.name')} />
      )}
      {isManual && <FormGroupField form={form} />}
      <ExpiryField form={form} exactDate={initialFields.expiryDate} />
      <PackCountField form={form} />

      <SectionHeader title={t('cabinet.form.optional')} />
      {isManual && (
        <>
          <FormTextField
            control={control}
            name="strength"
            label={t('cabinet.fields.strength')}
            placeholder={t('cabinet.form.strengthExample')}
            autoCapitalize="none"
          />
          <SubstancesField form={form} />
        </>
      )}
      <PackSizeFields form={form} />
      <FormTextField
        control={control}
        name="dosageNote"
        label={t('cabinet.fields.dosageNote')}
        multiline
      />
      {isManual && (
        <FormTextField
          control={control}
          name="manufacturer"
          label={t('cabinet.fields.manufacturer')}
        />
      )}
      <FormTextField
        control={control}
        name="batch"
        label={t('cabinet.fields.batch')}
        autoCapitalize="characters"
      />
    </>
  )
}

function FormGroupField({ form: { control } }: { form: ItemForm }) {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'form' })
  return (
    <SelectField
      label={t('cabinet.fields.form')}
      options={FORM_GROUPS.map(group => getFormOption(group, t))}
      value={field.value ? getFormGroup(field.value) : null}
      onChange={field.onChange}
    />
  )
}
