import { useTranslation } from 'react-i18next'
import type { CabinetItem } from '@/entities/cabinet-item'
import { useFormatter } from '@/shared/i18n'
import { ListRow, useOverlay } from '@/shared/ui'
import { OpeningForm } from './OpeningForm'

export function OpeningRow({ item }: { item: CabinetItem }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const showOverlay = useOverlay()
  const { openedDate, daysAfterOpening } = item
  return (
    <ListRow
      icon="package-variant"
      title={t('cabinet.opening.date')}
      detail={
        openedDate && daysAfterOpening
          ? t('cabinet.opening.summary', { date: formatDate(openedDate), count: daysAfterOpening })
          : t('cabinet.opening.notSet')
      }
      onPress={() =>
        showOverlay({
          kind: 'dialog',
          title: t('cabinet.opening.title'),
          render: close => <OpeningForm item={item} onClose={close} />,
        })
      }
    />
  )
}
