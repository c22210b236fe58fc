import { useTranslation } from 'react-i18next'
import { Button, Card, Column, Text } from '@/shared/ui'
import { useRestore } from './useRestore'

export function RestoreCard() {
  const { t } = useTranslation()
  const [startRestore, isRestoring] = useRestore()
  return (
    <Card>
      <Column gap="card">
        <Text role="heading" variant="heading">
          {t('settings.backup.restore.title')}
        </Text>
        <Text variant="detail" color="secondary">
          {t('settings.backup.restore.message')}
        </Text>
        <Button
          label={t('settings.backup.restore.action')}
          icon="backup-restore"
          variant="outline"
          isLoading={isRestoring}
          onPress={startRestore}
        />
      </Column>
    </Card>
  )
}
