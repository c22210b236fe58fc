import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ReminderEditorParams } from '@/shared/navigation'
import { Button, ScrollContent, StackLayout } from '@/shared/ui'
import { CalendarField, type CalendarOptIn } from './CalendarField'
import { DayFields } from './DayFields'
import { DoseFields } from './DoseFields'
import { DurationFields } from './DurationFields'
import { PlanSummary } from './PlanSummary'
import { TimeFields } from './TimeFields'
import { useReminderEditor } from './useReminderEditor'

interface ReminderEditorProps {
  target: ReminderEditorParams
  calendarOptIn: CalendarOptIn
}

export function ReminderEditor({ target, calendarOptIn }: ReminderEditorProps) {
  const { t } = useTranslation()
  const { form, plan, isStep, save, isSaving } = useReminderEditor(target, calendarOptIn)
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
          <CalendarField optIn={calendarOptIn} />
          {plan && <PlanSummary plan={plan} />}
        </ScrollContent>
      </FormProvider>
    </StackLayout>
  )
}
