import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import {
  describeDosage,
  getSchedule,
  listSteps,
  useReminders,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { ListCard, ListRow } from '@/shared/ui'
import { describeDisplayStatus, getDisplayStatus, useStatusContext } from '../model/displayStatus'
import { STATUS_APPEARANCES } from './statusAppearances'

/** The steps of the taper that `reminder` belongs to, if any. */
export function StepList({ reminder }: { reminder: DoseReminder }) {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const navigation = useNavigation()
  const context = useStatusContext()
  const steps = listSteps(useReminders(), reminder)
  if (steps.length === 1) return null

  return (
    <ListCard>
      {steps.map((step, index) => {
        const isShown = step === reminder
        const dosage = describeDosage({ ...getSchedule(step), personName: null }, formatter)
        const openStep = () => navigation.navigate('ReminderDetail', { reminderId: step.id })
        return (
          <ListRow
            key={step.id}
            {...STATUS_APPEARANCES[getDisplayStatus(step, context)]}
            title={t('reminders.detail.step', { number: index + 1, dosage })}
            detail={
              isShown
                ? t('reminders.detail.currentStep')
                : describeDisplayStatus(step, context, i18n)
            }
            onPress={isShown ? undefined : openStep}
          />
        )
      })}
    </ListCard>
  )
}
