import { compact, isEqual, upperFirst } from 'es-toolkit'
import { Fragment, memo } from 'react'
import { useTranslation } from 'react-i18next'
import { DoseStatusBadge, type DoseGroupCardProps } from '@/entities/dose-record'
import { useFormatter } from '@/shared/i18n'
import { useToday } from '@/shared/services'
import { createStyles } from '@/shared/theme'
import { Badge, Button, Card, Divider, Row, Text } from '@/shared/ui'
import { AnswerableDoseRow } from './AnswerableDoseRow'
import { useAnswerDoses } from './useAnswerDoses'

/** Each commit derives all groups again, so props are compared by value. */
export const DoseGroupCard = memo(
  ({ group, listDate, forecasts, isHighlighted }: DoseGroupCardProps) => {
    const { t } = useTranslation()
    const { formatRelativeDate } = useFormatter()
    const styles = useStyles()
    const today = useToday()
    const answerDoses = useAnswerDoses()
    const { date, time, personName, entries } = group
    const openEntries = date > today ? [] : entries.filter(({ record }) => record === null)
    const statusEntry =
      openEntries.find(({ status }) => status === 'due') ??
      openEntries.find(({ status }) => status === 'unconfirmed')
    const timeText =
      date === listDate ? time : `${upperFirst(formatRelativeDate(date, today))}, ${time}`
    const groupLabel = compact([timeText, personName]).join(', ')

    return (
      <Card
        role="group"
        aria-label={groupLabel}
        style={[styles.card, isHighlighted && styles.highlighted]}
      >
        <Row gap="xs" justify="flex-end" isWrapping style={styles.header}>
          <Row isWrapping style={styles.title}>
            <Badge label={timeText} isLarge isFilled={statusEntry?.status === 'due'} />
            {personName !== null && <Text variant="bodyStrong">{personName}</Text>}
          </Row>
          {statusEntry && <DoseStatusBadge entry={statusEntry} />}
          {openEntries.length > 1 && (
            <Button
              variant="text"
              label={t('doses.takeAll')}
              aria-label={`${t('doses.takeAll')}: ${groupLabel}`}
              onPress={() => answerDoses(openEntries, 'taken')}
            />
          )}
        </Row>
        {entries.map(entry => (
          <Fragment key={entry.key}>
            <Divider />
            <AnswerableDoseRow
              entry={entry}
              forecast={forecasts.get(entry.medicineKey)}
              hasControls={openEntries.includes(entry)}
            />
          </Fragment>
        ))}
      </Card>
    )
  },
  isEqual,
)

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { paddingVertical: spacing.none },
  highlighted: { borderWidth: 2, borderColor: colors.primary },
  header: { alignContent: 'center', minHeight: 52, paddingVertical: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
}))
