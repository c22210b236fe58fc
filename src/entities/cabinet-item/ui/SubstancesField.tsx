import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSubstanceSuggestions } from '@/entities/catalog-product'
import { Chip, Column, FormTextField, Row, useDebouncedValue } from '@/shared/ui'
import { splitSubstanceText } from '../model/itemForm'
import type { ItemForm } from '../model/useItemForm'

const SUGGESTION_DEBOUNCE_MS = 200

export function SubstancesField({ form }: { form: ItemForm }) {
  const { t } = useTranslation()
  const { control, formState, setValue } = form
  const text = useWatch({ control, name: 'activeSubstances' })
  const names = splitSubstanceText(text)
  const query = text === formState.defaultValues?.activeSubstances ? '' : names.at(-1)!
  const { data = [] } = useSubstanceSuggestions(useDebouncedValue(query, SUGGESTION_DEBOUNCE_MS))
  const suggestions = data.includes(query) ? [] : data

  function completeLastName(suggestion: string) {
    const name = splitSubstanceText(suggestion).join(' ')
    setValue('activeSubstances', [...names.slice(0, -1), name].join(', '), { shouldDirty: true })
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={control}
        name="activeSubstances"
        label={t('cabinet.fields.activeSubstances')}
        hint={suggestions.length > 0 ? undefined : t('cabinet.form.substancesHint')}
      />
      {suggestions.length > 0 && (
        <Row isWrapping gap="xs">
          {suggestions.map(suggestion => (
            <Chip
              key={suggestion}
              label={suggestion}
              onPress={() => completeLastName(suggestion)}
            />
          ))}
        </Row>
      )}
    </Column>
  )
}
