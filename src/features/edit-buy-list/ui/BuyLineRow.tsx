import { upperFirst } from 'es-toolkit'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { BuyLine, Shortage } from '@/entities/purchase-entry'
import { useFormatter } from '@/shared/i18n'
import { useServices, useToday } from '@/shared/services'
import { createStyles } from '@/shared/theme'
import { Card, Column, IconButton, Row, Text, useAction, useToast } from '@/shared/ui'
import { dismissBuyLine, restoreBuyLine } from '../model/buyListActions'
import { getLineName } from '../model/buyListText'

interface BuyLineRowProps {
  line: BuyLine
  notice: ReactNode
  onAddToCabinet: () => void
}

export function BuyLineRow({ line, notice, onAddToCabinet }: BuyLineRowProps) {
  const { t } = useTranslation()
  const services = useServices()
  const showToast = useToast()
  const [name = '', ...details] = getLineName(line, t).split(', ')
  // The list recycles this row after a dismissal, so the line is passed as an argument.
  const [restoreLine] = useAction((dismissedLine: BuyLine) =>
    restoreBuyLine(services, dismissedLine),
  )
  const [dismissLine] = useAction(async () => {
    await dismissBuyLine(services, line)
    showToast({
      title: t('stock.buyList.dismissed'),
      action: { label: t('common.actions.undo'), onPress: () => restoreLine(line) },
    })
  })

  return (
    <Card>
      <Row gap="xs" justify="flex-end" isWrapping>
        <Column gap="none" style={useStyles().texts}>
          <Text variant="bodyStrong">{name}</Text>
          {details.length > 0 && (
            <Text variant="detail" color="secondary">
              {upperFirst(details.join(', '))}
            </Text>
          )}
          {line.shortage && <ShortageReason reason={line.shortage.reason} />}
          {notice}
        </Column>
        <IconButton
          label={t('stock.buyList.markBought', { name })}
          icon="check"
          variant="outline"
          onPress={onAddToCabinet}
        />
        <IconButton
          label={t('stock.buyList.dismiss', { name })}
          icon="close"
          color="secondary"
          onPress={dismissLine}
        />
      </Row>
    </Card>
  )
}

function ShortageReason({ reason }: Pick<Shortage, 'reason'>) {
  const { t } = useTranslation()
  const { formatDate, formatRelativeDate } = useFormatter()
  const today = useToday()

  function describeReason() {
    if (reason.kind === 'outOfStock') return t('stock.shortage.outOfStock')
    if (reason.kind === 'expired') {
      return t('stock.shortage.expired', { date: formatDate(reason.expiryDate, today) })
    }
    return reason.lastsThroughDate && reason.lastsThroughDate >= today
      ? t('stock.shortage.lastsThrough', {
          date: formatRelativeDate(reason.lastsThroughDate, today),
        })
      : t('stock.shortage.insufficient')
  }

  return (
    <Text variant="detailStrong" color={reason.kind === 'runningLow' ? 'warning' : 'danger'}>
      {describeReason()}
    </Text>
  )
}

const useStyles = createStyles(({ hasLargeText }) => ({
  texts: { flexGrow: 1, flexBasis: hasLargeText ? '100%' : 0 },
}))
