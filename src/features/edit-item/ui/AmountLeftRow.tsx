import { useTranslation } from 'react-i18next'
import { describeAmountLeft, type CabinetItem } from '@/entities/cabinet-item'
import { useFormatter } from '@/shared/i18n'
import { Button, ListRow, useOverlay } from '@/shared/ui'
import { RecountForm } from './RecountForm'

interface AmountLeftRowProps {
  item: CabinetItem
  onSetPackSize: () => void
}

export function AmountLeftRow({ item, onSetPackSize }: AmountLeftRowProps) {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const showOverlay = useOverlay()

  if (item.unit === null || item.unitsPerPack === null) {
    return (
      <ListRow
        icon="counter"
        title={t('cabinet.recount.setPackSize')}
        detail={t('cabinet.form.unitsHint')}
        onPress={onSetPackSize}
      />
    )
  }
  const title = t('cabinet.recount.title')
  return (
    <ListRow
      icon="counter"
      title={t('cabinet.recount.amountLeft', { amount: describeAmountLeft(item, formatter) })}
      detail={t('cabinet.recount.packSize', {
        amount: formatter.formatQuantity(item.unitsPerPack, item.unit),
      })}
      trailing={
        <Button
          label={title}
          variant="text"
          onPress={() =>
            showOverlay({
              kind: 'dialog',
              title,
              render: close => <RecountForm item={item} onClose={close} />,
            })
          }
        />
      }
    />
  )
}
