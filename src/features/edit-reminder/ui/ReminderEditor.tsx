import { Controller, FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ReminderEditorParams } from '@/shared/navigation'
import { Button, ListCard, ScrollContent, StackLayout, SwitchRow } from '@/shared/ui'
import { DayFields } from './DayFields'
import { DoseFields } from './DoseFields'
import { DurationFields } from './DurationFields'
import { PlanSummary } from './PlanSummary'
import { TimeFields } from './TimeFields'
import { useReminderEditor } from './useReminderEditor'

interface ReminderEditorProps {
  target: ReminderEditorParams
}

export function ReminderEditor({ target }: ReminderEditorProps) {
  const { t } = useTranslation()
  const { form, plan, isStep, save, isSaving } = useReminderEditor(target)
  return (
    <StackLayout
      title={t(`reminders.editor.titles.${target.mode}`)}
      actions={<Button label={t('common.actions.save')} onPress={save} isLoading={isSaving} />}
    >
      <FormProvider {...form}>
        <ScrollContent gap="card">
          <DoseFields isMedicineFixed={target.mode === 'edit'} plan={plan} />
          <TimeFields />
          <DayFields />
          <DurationFields isStep={isStep} />
          <ListCard>
            <Controller
              control={form.control}
              name="useCalendar"
              render={({ field }) => (
                <SwitchRow
                  label={t('reminders.editor.useCalendar')}
                  icon="calendar-plus"
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </ListCard>
          {plan && <PlanSummary plan={plan} />}
        </ScrollContent>
      </FormProvider>
    </StackLayout>
  )
}
