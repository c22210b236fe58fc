import { upperFirst } from 'es-toolkit'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import {
  getDayStatuses,
  useDoseEntries,
  type DayStatus,
  type DoseEntry,
} from '@/entities/dose-record'
import {
  findFirstOccurrence,
  findLastOccurrence,
  type DoseReminder,
} from '@/entities/dose-reminder'
import { useFormatter } from '@/shared/i18n'
import {
  getLastDayOfMonth,
  getMonth,
  WEEKDAYS,
  type IsoDate,
  type IsoMonth,
} from '@/shared/lib/date'
import { useToday } from '@/shared/services'
import { MIN_TOUCH_SIZE, SPACING, type Tone } from '@/shared/theme'
import {
  Card,
  Column,
  ErrorState,
  GridCell,
  Icon,
  MonthGrid,
  MonthPager,
  Row,
  Text,
  useOverlay,
  type IconName,
} from '@/shared/ui'
import { countTakenDoses } from '../model/takenCount'
import { DayDoseList } from './DayDoseList'

const STATUS_MARKS: Record<DayStatus, { icon: IconName; tone?: Tone }> = {
  taken: { icon: 'check', tone: 'primary' },
  skipped: { icon: 'close', tone: 'warning' },
  unconfirmed: { icon: 'help', tone: 'secondary' },
  partial: { icon: 'circle-half-full', tone: 'primary' },
  planned: { icon: 'circle-medium' },
}

const LEGEND_STATUSES = ['taken', 'skipped', 'unconfirmed', 'planned'] as const

interface DoseMonthGridProps {
  reminder: DoseReminder
  onSelectDose: (entry: DoseEntry) => void
}

export function DoseMonthGrid({ reminder, onSelectDose }: DoseMonthGridProps) {
  const { t } = useTranslation()
  const { formatFullDate } = useFormatter()
  const today = useToday()
  const showOverlay = useOverlay()
  const [selectedMonth, setSelectedMonth] = useState<IsoMonth>()
  const monthRange = getMonthRange(reminder, selectedMonth ?? getMonth(today))
  const { month } = monthRange
  const query = {
    reminderId: reminder.id,
    fromDate: `${month}-01`,
    toDate: getLastDayOfMonth(month),
  }
  const { entries = [], isError, refetch } = useDoseEntries(query)
  const statuses = getDayStatuses(entries)
  const counts = countTakenDoses(entries)

  function openDay(date: IsoDate) {
    const dayEntries = entries.filter(entry => entry.date === date)
    if (dayEntries.length === 1) return onSelectDose(dayEntries[0]!)
    showOverlay({
      kind: 'sheet',
      title: upperFirst(formatFullDate(date, today)),
      render: () => <DayDoseList query={query} date={date} onSelectDose={onSelectDose} />,
    })
  }

  function renderDay(date: IsoDate, dayText: string) {
    const status = statuses[date]
    return (
      <GridCell
        {...(status && STATUS_MARKS[status])}
        text={dayText}
        label={`${formatFullDate(date, today)}: ${t(`doses.dayStatus.${status ?? 'none'}`)}`}
        isSelected={date === today}
        onPress={status && (() => openDay(date))}
      />
    )
  }

  if (isError) return <ErrorState onRetry={refetch} />
  return (
    <Card style={styles.card}>
      <Column>
        <MonthPager {...monthRange} onChange={setSelectedMonth} />
        {counts.count > 0 && (
          <Text variant="detail" color="secondary" isCentered>
            {t('doses.takenCount', counts)}
          </Text>
        )}
        <MonthGrid month={month} renderDay={renderDay} />
        <Row aria-hidden isWrapping>
          {LEGEND_STATUSES.map(status => (
            <Row key={status} gap="xs">
              <Icon name={STATUS_MARKS[status].icon} size={14} color="secondary" />
              <Text variant="caption" color="secondary">
                {t(`doses.month.legend.${status}`)}
              </Text>
            </Row>
          ))}
        </Row>
        <Text variant="detail" color="secondary">
          {t('doses.month.hint')}
        </Text>
      </Column>
    </Card>
  )
}

/** The months that have doses, and the one among them that is nearest to `preferredMonth`. */
function getMonthRange(reminder: DoseReminder, preferredMonth: IsoMonth) {
  const firstDose = findFirstOccurrence(reminder)
  const lastDose = findLastOccurrence(reminder)
  const minMonth = firstDose ? getMonth(firstDose.date) : preferredMonth
  const maxMonth = lastDose ? getMonth(lastDose.date) : undefined
  const month = maxMonth && preferredMonth > maxMonth ? maxMonth : preferredMonth
  return { minMonth, maxMonth, month: month < minMonth ? minMonth : month }
}

const styles = StyleSheet.create({
  // On the narrowest phones the card widens with its grid.
  card: {
    width: '100%',
    minWidth: WEEKDAYS.length * MIN_TOUCH_SIZE + SPACING.xs,
    alignSelf: 'center',
  },
})
