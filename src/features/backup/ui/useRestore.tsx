import { useTranslation } from 'react-i18next'
import { useResetNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { useAction, useDialog, useToast } from '@/shared/ui'
import type { Backup } from '../model/backupData'
import { BackupError } from '../model/backupError'
import { describeBackupError } from '../model/backupErrorText'
import { readBackupFile } from '../model/readBackupFile'
import { previewRestore, restoreBackup } from '../model/restoreBackup'
import { RestoreSummary } from './RestoreSummary'

/** Picks a file, shows what it would replace, and restores it once the user confirms. */
export function useRestore() {
  const { t } = useTranslation()
  const services = useServices()
  const showToast = useToast()
  const { confirmAction, showNotice } = useDialog()
  const resetNavigation = useResetNavigation()

  const [applyBackup] = useAction(async (backup: Backup) => {
    await restoreBackup(services, backup)
    resetNavigation()
    showToast({ title: t('settings.backup.restore.done') })
  }, t('settings.backup.restore.failed'))

  return useAction(async () => {
    const file = await services.backupFiles.pickFile()
    if (!file) return
    const backup = await readBackupFile(file)
    if (backup instanceof BackupError) {
      await showNotice({
        title: t('settings.backup.restore.refused'),
        message: `${describeBackupError(backup, t)}\n\n${t('common.loadFailed.message')}`,
      })
      return
    }
    const plan = await previewRestore(services, backup)
    const isConfirmed = await confirmAction({
      title: t('settings.backup.restore.confirmTitle'),
      content: <RestoreSummary backup={backup} plan={plan} />,
      confirmLabel: t('settings.backup.restore.confirm'),
      isDestructive: plan.hasStoredData,
    })
    if (isConfirmed) await applyBackup(backup)
  }, t('settings.backup.restore.readFailed'))
}
