import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  describeDosage,
  describeReminderStatus,
  describeSchedule,
  getReminderStatus,
  getSchedule,
  type DayContext,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { SPACING } from '@/shared/theme'
import { Button, Row, Switch, Text, Touchable } from '@/shared/ui'
import { STATUS_APPEARANCES } from './statusAppearances'
import { useReminderActions } from './useReminderActions'

interface ReminderRowProps {
  reminder: DoseReminder
  medicineTitle: string
  context: DayContext
  warning?: ReactNode
}

export function ReminderRow({ reminder, medicineTitle, context, warning }: ReminderRowProps) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { setEnabled, openEditor } = useReminderActions(reminder)
  const schedule = getSchedule(reminder)
  const status = getReminderStatus(reminder, context.now)
  const dosage = describeDosage(schedule, useFormatter())
  const name = `${medicineTitle}, ${dosage}`

  return (
    <Row>
      <Touchable
        onPress={() => navigation.navigate('ReminderDetail', { reminderId: reminder.id })}
        style={styles.summary}
      >
        <Text>{dosage}</Text>
        <Text variant="detail" color="secondary">
          {describeSchedule(schedule, i18n)}
        </Text>
        <Text variant="detailStrong" color={STATUS_APPEARANCES[status].tone}>
          {describeReminderStatus(reminder, context, i18n)}
        </Text>
        {warning}
      </Touchable>
      {status === 'finished' ? (
        <Button
          label={t('reminders.actions.restart')}
          aria-label={t('reminders.actions.restartNamed', { name })}
          variant="text"
          onPress={() => openEditor('restart')}
          style={styles.restartButton}
        />
      ) : (
        <Switch
          label={t('reminders.actions.toggle', { name })}
          value={status !== 'paused'}
          onChange={setEnabled}
        />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingVertical: SPACING.sm },
  restartButton: { maxWidth: '40%' },
})
