import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { describeAmountLeft, getItemTitle, useCabinet } from '@/entities/cabinet-item'
import type { BuyLine } from '@/entities/purchase-entry'
import { useFormatter } from '@/shared/i18n'
import { useToday } from '@/shared/services'
import { Text } from '@/shared/ui'
import { findMatchAtHome } from '../model/findMatchAtHome'

export function AtHomeNotice({ line }: { line: BuyLine }) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const cabinet = useCabinet()
  const today = useToday()
  const item = useMemo(() => findMatchAtHome(cabinet, line, today)?.item, [cabinet, line, today])
  if (!item) return null
  return (
    <Text variant="detailStrong" color="primary">
      {t(line.shortage ? 'stock.buyList.substanceAtHome' : 'stock.buyList.atHome', {
        name: getItemTitle(item),
        amount:
          describeAmountLeft(item, formatter) ?? t('cabinet.packCount', { count: item.packCount }),
      })}
    </Text>
  )
}
