import { useTranslation } from 'react-i18next'
import { getItemTitle, type CabinetItem } from '@/entities/cabinet-item'
import { useServices, useToday } from '@/shared/services'
import { useAction, useDialog, useToast } from '@/shared/ui'
import { describeTransfers } from '../model/removalText'
import {
  planReminderTransfers,
  removeItems,
  restoreItem,
  type ReminderHandling,
  type ReminderTransfer,
} from '../model/removeItems'

export function useItemRemoval() {
  const { t, i18n } = useTranslation()
  const services = useServices()
  const today = useToday()
  const { showDialog } = useDialog()
  const showToast = useToast()
  const [undoRemoval] = useAction((item: CabinetItem) => restoreItem(services, item))

  function askForHandling(items: readonly CabinetItem[], transfers: readonly ReminderTransfer[]) {
    const title = t('cabinet.remove.title', { count: items.length, name: getItemTitle(items[0]!) })
    if (transfers.length === 0) {
      return showDialog<ReminderHandling>({
        title,
        message: t('cabinet.remove.message'),
        choices: [{ value: 'keep', label: t('common.actions.delete'), variant: 'danger' }],
      })
    }
    return showDialog<ReminderHandling>({
      title,
      message: describeTransfers(transfers, i18n),
      choices: [
        { value: 'keep', label: t('cabinet.remove.keepReminders') },
        { value: 'delete', label: t('cabinet.remove.deleteReminders'), variant: 'dangerOutline' },
      ],
    })
  }

  const [confirmRemoval] = useAction(async (items: readonly CabinetItem[]) => {
    const transfers = await planReminderTransfers(services.database, items, today)
    const handling = await askForHandling(items, transfers)
    if (!handling) return
    await removeItems(
      services,
      items.map(item => item.id),
      handling,
    )
    const hasKeptReminders = handling === 'keep' && transfers.length > 0
    showToast({
      title: t(hasKeptReminders ? 'cabinet.remove.doneKeepingReminders' : 'cabinet.remove.done'),
    })
  })

  /** Removes the item at once when Undo can restore all of it, and otherwise asks first. */
  const [discardItem] = useAction(async (item: CabinetItem) => {
    const transfers = await planReminderTransfers(services.database, [item], today)
    if (transfers.length > 0 || item.photoPath) return confirmRemoval([item])
    await removeItems(services, [item.id], 'keep')
    showToast({
      title: t('cabinet.remove.done'),
      action: { label: t('common.actions.undo'), onPress: () => undoRemoval(item) },
    })
  })

  return { confirmRemoval, discardItem }
}
