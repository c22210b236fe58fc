import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDialog } from '../overlays/useDialog'

/**
 * Asks before the screen is left with unsaved input. Returns `allowLeaving`; call it after a
 * successful save, before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirmAction } = useDialog()
  const isLeavingAllowedRef = useRef(false)

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isLeavingAllowedRef.current ||
      (await confirmAction({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }))
    if (canLeave) navigation.dispatch(data.action)
  })

  return useCallback(() => {
    isLeavingAllowedRef.current = true
  }, [])
}
