import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getDayStatuses, type DayStatus, type DoseEntry } from '@/entities/dose-record'
import { useFormatter } from '@/shared/i18n'
import { getWeekday, WEEKDAYS, type IsoDate } from '@/shared/lib/date'
import { useToday } from '@/shared/services'
import { createStyles, type Tone } from '@/shared/theme'
import { Grid, Icon, Text, Touchable, type IconName } from '@/shared/ui'
import { listWeekDates } from '../model/dayGroups'

const ICON_SIZE = 16
/** Seven weekday names have no room for larger text. */
const MAX_FONT_SCALE = 1.4

const STATUS_ICONS: Record<DayStatus, { name: IconName; color: Tone }> = {
  taken: { name: 'check-circle', color: 'primary' },
  skipped: { name: 'close-circle', color: 'warning' },
  unconfirmed: { name: 'help-circle', color: 'secondary' },
  partial: { name: 'circle-half-full', color: 'primary' },
  planned: { name: 'circle-outline', color: 'secondary' },
}

interface WeekStripProps {
  selectedDate: IsoDate
  entries: readonly DoseEntry[]
  onSelect: (date: IsoDate) => void
}

export function WeekStrip({ selectedDate, entries, onSelect }: WeekStripProps) {
  const { t } = useTranslation()
  const { formatFullDate, formatWeekday } = useFormatter()
  const styles = useStyles()
  const today = useToday()
  const statuses = getDayStatuses(entries)

  return (
    <Grid
      role="radiogroup"
      aria-label={t('doses.today.week')}
      columnCount={WEEKDAYS.length}
      cells={listWeekDates(selectedDate).map(date => {
        const status = statuses[date]
        const icon = status && STATUS_ICONS[status]
        const isSelected = date === selectedDate
        const color = isSelected ? 'onPrimary' : date === today ? 'primary' : 'secondary'
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatFullDate(date, today)}: ${t(`doses.dayStatus.${status ?? 'none'}`)}`}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
          >
            <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatWeekday(getWeekday(date), 'short')}
            </Text>
            <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {Number(date.slice(8))}
            </Text>
            <View style={styles.icon}>
              {icon && (
                <Icon name={icon.name} size={ICON_SIZE} color={isSelected ? color : icon.color} />
              )}
            </View>
          </Touchable>
        )
      })}
    />
  )
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  day: {
    alignItems: 'center',
    paddingVertical: spacing.xs + 2,
    borderRadius: radius.card,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { backgroundColor: colors.primary },
  icon: { minHeight: ICON_SIZE },
}))
