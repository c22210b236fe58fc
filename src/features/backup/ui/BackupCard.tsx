import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Column, Text } from '@/shared/ui'

export function BackupCard({ kind, children }: PropsWithChildren<{ kind: 'export' | 'restore' }>) {
  const { t } = useTranslation()
  return (
    <Card>
      <Column gap="card">
        <Text role="heading" variant="heading">
          {t(`settings.backup.${kind}.title`)}
        </Text>
        <Text variant="detail" color="secondary">
          {t(`settings.backup.${kind}.message`)}
        </Text>
        {children}
      </Column>
    </Card>
  )
}
