import { useTranslation } from 'react-i18next'
import type { Tone } from '@/shared/theme'
import { Badge } from '@/shared/ui'
import type { ItemStatus } from '../model/expiry'

export const STATUS_TONES: Record<ItemStatus, Tone> = {
  ok: 'primary',
  soon: 'warning',
  expired: 'danger',
  outOfStock: 'secondary',
}

export function StatusBadge({ status }: { status: ItemStatus }) {
  const { t } = useTranslation()
  return <Badge label={t(`cabinet.status.${status}`)} tone={STATUS_TONES[status]} />
}
