import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCallback, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { useDialog } from '../overlays/useDialog'

/** Where Back leads in a screen that has several steps. */
interface PreviousStep {
  open: () => void
  keepsInput?: boolean
}

/**
 * Asks before the screen is left with unsaved input. Returns `allowLeaving`; call it after a
 * successful save, before navigating.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, previousStep?: PreviousStep): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { confirmAction } = useDialog()
  const isLeavingAllowedRef = useRef(false)

  usePreventRemove(hasUnsavedInput || !!previousStep, async ({ data }) => {
    const step = ['GO_BACK', 'POP'].includes(data.action.type) ? previousStep : undefined
    const canLeave =
      !hasUnsavedInput ||
      step?.keepsInput ||
      isLeavingAllowedRef.current ||
      (await confirmAction({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }))
    if (!canLeave) return
    if (step) step.open()
    else navigation.dispatch(data.action)
  })

  return useCallback(() => {
    isLeavingAllowedRef.current = true
  }, [])
}
