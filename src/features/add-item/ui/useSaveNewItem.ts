import { useTranslation } from 'react-i18next'
import { getItemTitle, MAX_PACK_COUNT, type CabinetItem } from '@/entities/cabinet-item'
import { useFormatter } from '@/shared/i18n'
import { getMonth } from '@/shared/lib/date'
import { requestNotificationPermission, useServices } from '@/shared/services'
import { useDialog, useToast } from '@/shared/ui'
import { addItem, findDuplicateItem, mergeIntoItem, type NewItem } from '../model/addItem'

/** Returns `saveNewItem`, which asks about a duplicate and resolves false if nothing was saved. */
export function useSaveNewItem(): (newItem: NewItem) => Promise<boolean> {
  const { t } = useTranslation()
  const services = useServices()
  const { formatMonthYear } = useFormatter()
  const { showDialog } = useDialog()
  const showToast = useToast()

  function askAboutDuplicate(duplicate: CabinetItem, newItem: NewItem) {
    return showDialog({
      title: t('cabinet.add.duplicate.title'),
      message: t('cabinet.add.duplicate.message', {
        name: getItemTitle(duplicate),
        month: formatMonthYear(getMonth(duplicate.expiryDate)),
        currentCount: duplicate.packCount,
        totalCount: duplicate.packCount + newItem.packCount,
      }),
      choices: [
        { value: 'merge', label: t('cabinet.add.duplicate.merge') },
        { value: 'add', label: t('cabinet.add.duplicate.add') },
      ],
    })
  }

  async function mergeDuplicate(duplicate: CabinetItem, newItem: NewItem) {
    const item = await mergeIntoItem(services, duplicate, newItem)
    if (item) {
      const packs = t('cabinet.packCount', { count: item.packCount })
      showToast({ title: t('cabinet.add.merged', { packs }) })
    } else {
      await showDialog({
        title: t('cabinet.add.limit.title'),
        message: t('cabinet.add.limit.message', { limit: MAX_PACK_COUNT }),
        choices: [],
      })
    }
    return item !== null
  }

  return async newItem => {
    const duplicate = await findDuplicateItem(services, newItem)
    if (duplicate) {
      const choice = await askAboutDuplicate(duplicate, newItem)
      if (choice === null) return false
      if (choice === 'merge') return mergeDuplicate(duplicate, newItem)
    }
    await addItem(services, newItem)
    showToast({ title: t('cabinet.add.added') })
    await requestNotificationPermission(services)
    return true
  }
}
