import { useTranslation } from 'react-i18next'
import { useResetNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { useAction, useDialog, useOverlay, useToast } from '@/shared/ui'
import type { Backup } from '../model/backupData'
import { BackupError } from '../model/backupError'
import { readBackupFile } from '../model/readBackupFile'
import { previewRestore, restoreBackup } from '../model/restoreBackup'
import { describeBackupError } from './describeBackupError'
import { RestoreConfirmation } from './RestoreConfirmation'

/** Picks a file, shows what it would replace, and restores it once the user confirms. */
export function useRestore() {
  const { t } = useTranslation()
  const services = useServices()
  const showOverlay = useOverlay()
  const showToast = useToast()
  const { showDialog } = useDialog()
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
      await showDialog({
        title: t('settings.backup.restore.refused'),
        message: `${describeBackupError(backup, t)}\n\n${t('common.loadFailed.message')}`,
        choices: [],
      })
      return
    }
    const plan = await previewRestore(services, backup)
    const isConfirmed = await showOverlay<boolean>({
      kind: 'dialog',
      title: t('settings.backup.restore.confirmTitle'),
      render: close => <RestoreConfirmation backup={backup} plan={plan} onClose={close} />,
    })
    if (isConfirmed) await applyBackup(backup)
  }, t('settings.backup.restore.readFailed'))
}
