import { useTranslation } from 'react-i18next'
import {
  getItemTitle,
  MAX_PACK_COUNT,
  useStockKeyResolver,
  type CabinetItem,
} from '@/entities/cabinet-item'
import { useFormatter } from '@/shared/i18n'
import { getMonth } from '@/shared/lib/date'
import { requestNotificationPermission, useServices } from '@/shared/services'
import { useDialog, useToast } from '@/shared/ui'
import { addItem, findDuplicateItem, mergeIntoItem, type NewItem } from '../model/addItem'
import type { ItemDraft } from '../model/itemDraft'

/** Returns `saveNewItem`, which may ask about a stored item and resolves false if it saved nothing. */
export function useSaveNewItem(draft: ItemDraft): (newItem: NewItem) => Promise<boolean> {
  const { t } = useTranslation()
  const services = useServices()
  const { formatMonthYear } = useFormatter()
  const { showDialog, showNotice } = useDialog()
  const showToast = useToast()
  const resolveStockKey = useStockKeyResolver()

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
      await showNotice({
        title: t('cabinet.add.limit.title'),
        message: t('cabinet.add.limit.message', { limit: MAX_PACK_COUNT }),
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
    const stockKey = await resolveStockKey(newItem, draft.medicineKey)
    if (stockKey === null) return false
    await addItem(services, newItem, stockKey)
    showToast({ title: t('cabinet.add.added') })
    await requestNotificationPermission(services)
    return true
  }
}
