import { useTranslation } from 'react-i18next'
import {
  countDueOccurrences,
  describeCourse,
  describeDosage,
  getSchedule,
  getTotalDoseCount,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { useCurrentTime } from '@/shared/services'
import { Card, Column, ProgressBar, Text } from '@/shared/ui'

export function CourseCard({ reminder }: { reminder: DoseReminder }) {
  const { t, i18n } = useTranslation()
  const formatter = useFormatter()
  const now = useCurrentTime()
  const total = getTotalDoseCount(reminder)
  const number = countDueOccurrences(reminder, now)

  return (
    <Card>
      <Column>
        <Column gap="none">
          <Text variant="heading">{describeDosage(getSchedule(reminder), formatter)}</Text>
          <Text variant="detail" color="secondary">
            {describeCourse(reminder, now, i18n)}
          </Text>
        </Column>
        {total !== null && number > 0 && (
          <Column gap="xs">
            <ProgressBar label={t('reminders.detail.progressLabel')} fraction={number / total} />
            <Text variant="detail">{t('reminders.detail.progress', { number, total })}</Text>
          </Column>
        )}
      </Column>
    </Card>
  )
}
