import { compact } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { describeDose } from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import { useCurrentTime } from '@/shared/services'
import { MIN_TOUCH_SIZE, SPACING, useTheme, type Tone } from '@/shared/theme'
import { Badge, Row, Text, Touchable } from '@/shared/ui'
import type { DoseEntry } from '../model/doseEntry'
import type { DoseStatus } from '../model/doseStatus'
import { describeDoseStatus } from '../model/doseStatusText'

/** With less room than this, the badge or the controls move to their own line. */
const MIN_TEXT_WIDTH = 148

const STATUS_TONES: Record<DoseStatus, Tone> = {
  taken: 'primary',
  skipped: 'warning',
  due: 'warning',
  snoozed: 'warning',
  unconfirmed: 'secondary',
  upcoming: 'secondary',
}

export function DoseStatusBadge({ entry }: { entry: DoseEntry }) {
  const label = describeDoseStatus(entry, useCurrentTime(), useTranslation().i18n)
  return <Badge label={label} tone={STATUS_TONES[entry.status]} />
}

interface DoseRowProps {
  entry: DoseEntry
  /** Leaves out the time and the person, which the header of a group shows. */
  isInGroup?: boolean
  /** Phrases that follow the dose. */
  notes?: readonly string[]
  /** Has a line of its own, so that its date is not read as the end of the course. */
  stockNote?: string | null
  warning?: string | null
  /** Replaces the status badge; the row itself is then not a button. */
  controls?: ReactNode
  onPress: (entry: DoseEntry) => void
}

export function DoseRow({
  entry,
  isInGroup,
  notes = [],
  stockNote,
  warning,
  controls,
  onPress,
}: DoseRowProps) {
  const { t, i18n } = useTranslation()
  const { fontScale } = useTheme()
  const { medicineName, time, personName } = entry
  const doseText = describeDose(entry, useFormatter())
  const allNotes = entry.reminderId === null ? [t('doses.unscheduled.note'), ...notes] : notes
  const details = compact([!isInGroup && time, doseText, !isInGroup && personName, ...allNotes])
  const statusText = describeDoseStatus(entry, useCurrentTime(), i18n)
  const labelParts = [medicineName, time, personName, doseText, ...allNotes, stockNote, warning]
  const textLayout = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }

  return (
    <Row gap="none" justify="flex-end" isWrapping>
      <Touchable
        aria-label={compact([...labelParts, statusText]).join(', ')}
        accessibilityHint={t('doses.editor.hint')}
        onPress={() => onPress(entry)}
        style={[textLayout, styles.button]}
      >
        <View style={textLayout}>
          <Text variant="bodyStrong">{medicineName}</Text>
          <Text variant="detail" color="secondary">
            {compact([details.join(' · '), stockNote]).join('\n')}
          </Text>
          {!!warning && (
            <Text variant="detailStrong" color="danger">
              {warning}
            </Text>
          )}
        </View>
        {!controls && <DoseStatusBadge entry={entry} />}
      </Touchable>
      {controls}
    </Row>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + SPACING.md,
    paddingVertical: SPACING.sm,
  },
})
