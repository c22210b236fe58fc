import { useTranslation } from 'react-i18next'
import * as v from 'valibot'
import { DaysBeforeSchema, MAX_DAYS_BEFORE } from '@/entities/settings'
import { IntegerTextSchema } from '@/shared/lib/schemas'
import { useServices } from '@/shared/services'
import { Button, FormTextField, useInlineForm } from '@/shared/ui'
import { saveExpiryRule } from '../model/expiryRuleActions'

const RuleFormSchema = v.object({ daysBefore: v.pipe(IntegerTextSchema, DaysBeforeSchema) })

export function AddRuleForm() {
  const { t } = useTranslation()
  const services = useServices()
  const { control, submitForm } = useInlineForm(
    RuleFormSchema,
    { daysBefore: '' },
    ({ daysBefore }) => saveExpiryRule(services, { daysBefore, enabled: true }),
  )

  return (
    <>
      <FormTextField
        control={control}
        name="daysBefore"
        label={t('settings.expiry.daysLabel')}
        hint={t('settings.expiry.daysHint')}
        errorValues={{ maxDays: MAX_DAYS_BEFORE }}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t('settings.expiry.add')} icon="plus" variant="outline" onPress={submitForm} />
    </>
  )
}
