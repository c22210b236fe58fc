import { useTranslation } from 'react-i18next'
import { useDayContext } from '@/entities/dose-record'
import { describeDosage, getSchedule } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { Banner } from '@/shared/ui'
import { describePlan } from '../model/planText'
import type { ReminderPlan } from '../model/reminderPlan'

export function PlanSummary({ plan }: { plan: ReminderPlan }) {
  const { t, i18n } = useTranslation()
  const context = useDayContext()
  return (
    <Banner
      tone={plan.issue ? 'danger' : 'primary'}
      icon={plan.issue ? 'alert-circle-outline' : 'bell-outline'}
      title={describeDosage(getSchedule(plan.reminder), useFormatter())}
      message={plan.issue ? t(`reminders.issues.${plan.issue}`) : describePlan(plan, context, i18n)}
    />
  )
}
