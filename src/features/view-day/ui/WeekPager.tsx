import { upperFirst } from 'es-toolkit'
import { useTranslation } from 'react-i18next'
import { useFormatter } from '@/shared/i18n'
import { addDays, WEEKDAYS, type IsoDate } from '@/shared/lib/date'
import { useToday } from '@/shared/services'
import { MAX_BAR_FONT_SCALE, useTheme } from '@/shared/theme'
import { Button, Column, IconButton, Row, Text } from '@/shared/ui'

interface WeekPagerProps {
  selectedDate: IsoDate
  onSelect: (date: IsoDate) => void
}

export function WeekPager({ selectedDate, onSelect }: WeekPagerProps) {
  const { t } = useTranslation()
  const { formatFullDate } = useFormatter()
  const { hasLargeText } = useTheme()
  const today = useToday()
  const todayAction = { label: t('doses.today.goToToday'), onPress: () => onSelect(today) }
  return (
    <Row gap="none">
      <Column isFlexible>
        <Text
          role="heading"
          variant="detailStrong"
          aria-live="polite"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {upperFirst(formatFullDate(selectedDate, today))}
        </Text>
      </Column>
      {selectedDate !== today &&
        (hasLargeText ? (
          <IconButton {...todayAction} icon="calendar-today" color="primary" />
        ) : (
          <Button {...todayAction} variant="text" />
        ))}
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t('doses.today.previousWeek')}
        onPress={() => onSelect(addDays(selectedDate, -WEEKDAYS.length))}
      />
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t('doses.today.nextWeek')}
        onPress={() => onSelect(addDays(selectedDate, WEEKDAYS.length))}
      />
    </Row>
  )
}
