import type { PropsWithChildren } from 'react'
import type { Tone } from '@/shared/theme'
import {
  Card,
  Column,
  Decoration,
  Icon,
  Row,
  Text,
  useAnnouncement,
  type IconName,
} from '@/shared/ui'
import type { VerdictKind } from '../model/stockVerdict'

const APPEARANCES: Record<VerdictKind | 'unidentified', { tone: Tone; icon: IconName }> = {
  'in-stock': { tone: 'primary', icon: 'check-circle-outline' },
  unusable: { tone: 'danger', icon: 'alert-circle-outline' },
  'same-substances': { tone: 'warning', icon: 'information-outline' },
  'similar-name': { tone: 'warning', icon: 'help-circle-outline' },
  'shared-substance': { tone: 'warning', icon: 'set-center' },
  'not-owned': { tone: 'secondary', icon: 'minus-circle-outline' },
  unidentified: { tone: 'secondary', icon: 'barcode-off' },
}

interface VerdictCardProps extends PropsWithChildren {
  kind: keyof typeof APPEARANCES
  headline: string
  /** Spoken before the headline, so that two boxes with one verdict are both announced. */
  medicineName?: string
}

export function VerdictCard({ kind, headline, medicineName, children }: VerdictCardProps) {
  const { tone, icon } = APPEARANCES[kind]
  useAnnouncement(medicineName ? `${medicineName}. ${headline}` : headline)

  return (
    <Card tone={tone} testID={`stock-verdict-${kind}`}>
      <Column>
        <Row gap="card">
          <Decoration>
            <Icon name={icon} size={32} color={tone} />
          </Decoration>
          <Text role="heading" variant="heading" color={tone === 'secondary' ? 'text' : tone}>
            {headline}
          </Text>
        </Row>
        <Column gap="xs">{children}</Column>
      </Column>
    </Card>
  )
}
