import { useTranslation } from 'react-i18next'
import { Button } from '@/shared/ui'
import { BackupCard } from './BackupCard'
import { useRestore } from './useRestore'

export function RestoreCard() {
  const { t } = useTranslation()
  const [startRestore, isRestoring] = useRestore()
  return (
    <BackupCard kind="restore">
      <Button
        label={t('settings.backup.restore.action')}
        icon="backup-restore"
        variant="outline"
        isLoading={isRestoring}
        onPress={startRestore}
      />
    </BackupCard>
  )
}
