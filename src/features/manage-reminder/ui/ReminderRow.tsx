import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import {
  describeDosage,
  describeSchedule,
  getReminderStatus,
  getSchedule,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { createStyles } from '@/shared/theme'
import { Button, Row, Switch, Text, Touchable } from '@/shared/ui'
import { describeDisplayStatus, getDisplayStatus, type StatusContext } from '../model/displayStatus'
import { STATUS_APPEARANCES } from './statusAppearances'
import { useReminderActions } from './useReminderActions'

interface ReminderRowProps {
  reminder: DoseReminder
  medicineTitle: string
  context: StatusContext
  warning?: ReactNode
}

export function ReminderRow({ reminder, medicineTitle, context, warning }: ReminderRowProps) {
  const { t, i18n } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const { setEnabled, openEditor } = useReminderActions(reminder)
  const schedule = getSchedule(reminder)
  const status = getReminderStatus(reminder, context.now)
  const displayStatus = getDisplayStatus(reminder, context)
  const dosage = describeDosage(schedule, useFormatter())
  const name = `${medicineTitle}, ${dosage}`

  return (
    <Row justify="flex-end" isWrapping style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ReminderDetail', { reminderId: reminder.id })}
        style={styles.summary}
      >
        <Text>{dosage}</Text>
        <Text variant="detail" color="secondary">
          {describeSchedule(schedule, i18n)}
        </Text>
        <Text variant="detailStrong" color={STATUS_APPEARANCES[displayStatus].tone}>
          {describeDisplayStatus(reminder, context, i18n)}
        </Text>
        {warning}
      </Touchable>
      {displayStatus === 'finished' && (
        <Button
          label={t('reminders.actions.restart')}
          aria-label={t('reminders.actions.restartNamed', { name })}
          variant="text"
          onPress={() => openEditor('restart')}
        />
      )}
      {status !== 'finished' && (
        <Switch
          label={t('reminders.actions.toggle', { name })}
          value={status !== 'paused'}
          onChange={setEnabled}
        />
      )}
    </Row>
  )
}

const useStyles = createStyles(({ spacing, fontScale }) => ({
  row: { rowGap: spacing.none },
  // A control that leaves less than `flexBasis` moves to its own line.
  summary: { flexGrow: 1, flexBasis: 130 * fontScale, paddingVertical: spacing.sm },
}))
