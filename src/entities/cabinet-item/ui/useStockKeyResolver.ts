import { useTranslation } from 'react-i18next'
import { useServices } from '@/shared/services'
import { useDialog } from '@/shared/ui'
import type { CabinetItem } from '../model/cabinetItem'
import { cabinetStore } from '../model/cabinetStore'
import { describeMedicine } from '../model/itemText'
import { findRefillMatches, type RefillFields } from '../model/refillMatches'

/**
 * Returns `resolveStockKey`, which gives the key of the medicine that `refill` is stock of, and asks
 * the user when that is uncertain. It resolves null when the user cancels.
 */
export function useStockKeyResolver() {
  const { t } = useTranslation()
  const { stores } = useServices()
  const { showDialog } = useDialog()

  return async (
    refill: RefillFields & Pick<CabinetItem, 'strength' | 'form'>,
    previousKey: string | undefined,
  ): Promise<string | null> => {
    const cabinet = stores.getStore(cabinetStore).getState()
    const { matches, isCertain } = findRefillMatches(cabinet, refill, previousKey)
    if (matches.length === 0 || isCertain) return (matches[0] ?? refill).medicineKey
    const choices = [
      ...matches.map(item => ({
        value: item.medicineKey,
        label: t('cabinet.refill.same', { name: describeMedicine(item, t) }),
      })),
      { value: refill.medicineKey, label: t('cabinet.refill.different') },
    ]
    return showDialog({
      title: t('cabinet.refill.title'),
      message: t('cabinet.refill.message', { name: describeMedicine(refill, t) }),
      // No answer is a safe default.
      choices: choices.map(choice => ({ ...choice, variant: 'outline' })),
    })
  }
}
