import { compact, isEqual, lowerFirst } from 'es-toolkit'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useMedicineItems } from '@/entities/cabinet-item'
import {
  describeDoseStatus,
  describeForecast,
  describeUnusableStock,
  DoseRow,
  type DoseEntry,
  type StockForecast,
} from '@/entities/dose-record'
import { getTotalDoseCount, useReminder } from '@/entities/dose-reminder'
import { useCurrentTime } from '@/shared/services'
import { SPACING } from '@/shared/theme'
import { Button, IconButton, Row } from '@/shared/ui'
import { useAnswerDoses } from './useAnswerDoses'
import { useDoseEditor } from './useDoseEditor'

interface AnswerableDoseRowProps {
  entry: DoseEntry
  forecast: StockForecast | undefined
  hasControls: boolean
}

export const AnswerableDoseRow = memo(
  ({ entry, forecast, hasControls }: AnswerableDoseRowProps) => {
    const { t, i18n } = useTranslation()
    const now = useCurrentTime()
    const answerDoses = useAnswerDoses()
    const editDose = useDoseEditor()
    const { occurrence, record } = entry
    const reminder = useReminder(occurrence?.reminderId)
    const items = useMedicineItems(entry.medicineKey)

    const total = reminder && getTotalDoseCount(reminder)
    const needsStock = !record && (entry.date >= now.date || entry.status !== 'unconfirmed')
    const warning = needsStock ? describeUnusableStock(items, now.date, t) : null
    const notes = compact([
      occurrence && total && t('doses.doseNumber', { number: occurrence.doseNumber, total }),
      entry.status === 'snoozed' && lowerFirst(describeDoseStatus(entry, now, i18n)),
    ])
    const stockNote =
      needsStock && !warning && forecast?.kind === 'runsOut'
        ? t('doses.stock.note', { forecast: describeForecast(forecast, now.date, i18n) })
        : null
    const doseLabel = compact([entry.medicineName, entry.time, entry.personName]).join(', ')

    const controls = hasControls && (
      <Row style={styles.controls}>
        <Button
          variant="text"
          label={t('doses.skip')}
          aria-label={`${t('doses.skip')}: ${doseLabel}`}
          onPress={() => answerDoses([entry], 'skipped')}
        />
        <IconButton
          variant="outline"
          icon="check"
          label={`${t('doses.take')}: ${doseLabel}`}
          onPress={() => answerDoses([entry], 'taken')}
        />
      </Row>
    )

    return (
      <DoseRow
        entry={entry}
        isInGroup
        notes={notes}
        stockNote={stockNote}
        warning={warning}
        controls={controls}
        onPress={editDose}
      />
    )
  },
  isEqual,
)

const styles = StyleSheet.create({
  controls: { paddingVertical: SPACING.sm },
})
