import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { normalizeText } from '@/shared/lib/text'
import { Chip, Column, FormTextField, Row } from '@/shared/ui'
import { listPersonNames } from '../model/personNames'
import { useReminders } from '../model/reminderStore'

const MAX_SUGGESTION_COUNT = 6

interface PersonFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, string>
}

/** An optional name, with the people of earlier reminders as suggestions. */
export function PersonField<Values extends FieldValues, Output>(
  binding: PersonFieldProps<Values, Output>,
) {
  const { t } = useTranslation()
  const { field } = useController(binding)
  const query = normalizeText(field.value)
  const suggestions = listPersonNames(useReminders())
    .filter(name => name !== field.value && normalizeText(name).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)

  return (
    <Column gap="xs">
      <FormTextField
        {...binding}
        label={t('reminders.editor.person')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <Row isWrapping>
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              icon="account-outline"
              onPress={() => field.onChange(name)}
            />
          ))}
        </Row>
      )}
    </Column>
  )
}
