import { upperFirst } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DoseRow, type DoseEntry } from '@/entities/dose-record'
import { useFormatter } from '@/shared/i18n'
import { useToday } from '@/shared/services'
import { createStyles } from '@/shared/theme'
import { Card, Divider, Row, Text } from '@/shared/ui'
import { countTakenDoses } from '../model/takenCount'

interface HistoryRowProps {
  entry: DoseEntry
  /** All listed doses of the entry's day. */
  dayEntries: readonly DoseEntry[]
  onPress: (entry: DoseEntry) => void
}

/** One slice of a day's card, so that the list recycles single doses and not whole days. */
export function HistoryRow({ entry, dayEntries, onPress }: HistoryRowProps) {
  const { t } = useTranslation()
  const { formatFullDate } = useFormatter()
  const styles = useStyles()
  const today = useToday()
  const isFirst = entry === dayEntries[0]
  const isLast = entry === dayEntries.at(-1)

  return (
    <View style={isLast && styles.dayEnd}>
      {isFirst && (
        <Row gap="xs" justify="space-between" isWrapping style={styles.header}>
          <Text role="heading" variant="detailStrong">
            {upperFirst(formatFullDate(entry.date, today))}
          </Text>
          <Text variant="detail" color="secondary">
            {t('doses.takenCount', countTakenDoses(dayEntries))}
          </Text>
        </Row>
      )}
      <Card style={[styles.slice, !isFirst && styles.openTop, !isLast && styles.openBottom]}>
        {!isFirst && <Divider />}
        <DoseRow entry={entry} onPress={onPress} />
      </Card>
    </View>
  )
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingBottom: spacing.sm },
  dayEnd: { paddingBottom: spacing.md },
  slice: { paddingVertical: spacing.none },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}))
