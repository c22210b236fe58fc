import { useTranslation } from 'react-i18next'
import { useFormatter } from '@/shared/i18n'
import { addMonths, type IsoMonth } from '@/shared/lib/date'
import type { LabelledAction } from '../controls/Button'
import { IconButton } from '../controls/IconButton'
import { Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'

type PageAction = LabelledAction & { isDisabled: boolean }

interface PagerProps {
  title: string
  previous: PageAction
  next: PageAction
}

export function Pager({ title, previous, next }: PagerProps) {
  return (
    <Row justify="space-between">
      <IconButton {...previous} icon="chevron-left" variant="tinted" />
      <Text variant="heading" isCentered aria-live="polite">
        {title}
      </Text>
      <IconButton {...next} icon="chevron-right" variant="tinted" />
    </Row>
  )
}

interface MonthPagerProps {
  month: IsoMonth
  minMonth?: IsoMonth
  maxMonth?: IsoMonth
  onChange: (month: IsoMonth) => void
}

export function MonthPager({ month, minMonth, maxMonth, onChange }: MonthPagerProps) {
  const { t } = useTranslation()
  return (
    <Pager
      title={useFormatter().formatMonthTitle(month)}
      previous={{
        label: t('common.picker.previousMonth'),
        isDisabled: !!minMonth && month <= minMonth,
        onPress: () => onChange(addMonths(month, -1)),
      }}
      next={{
        label: t('common.picker.nextMonth'),
        isDisabled: !!maxMonth && month >= maxMonth,
        onPress: () => onChange(addMonths(month, 1)),
      }}
    />
  )
}
