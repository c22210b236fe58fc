import { useTranslation } from 'react-i18next'
import { useFormatter } from '@/shared/i18n'
import type { IsoDate } from '@/shared/lib/date'
import { Text } from '@/shared/ui'

/** The register's licence requires the source and the date beside its data. */
export function SourceNote({ date }: { date: IsoDate }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  return (
    <Text variant="caption" color="secondary" isCentered>
      {t('catalog.source', { date: formatDate(date) })}
    </Text>
  )
}
