import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useCallback, useContext, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { DismissalGuardContext } from '../overlays/overlayStore'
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
  const navigation = useNavigation()
  const confirmDiscard = useDiscardConfirmation()
  const isLeavingAllowedRef = useRef(false)

  usePreventRemove(hasUnsavedInput || !!previousStep, async ({ data }) => {
    const step = ['GO_BACK', 'POP'].includes(data.action.type) ? previousStep : undefined
    const canLeave =
      !hasUnsavedInput ||
      step?.keepsInput ||
      isLeavingAllowedRef.current ||
      (await confirmDiscard())
    if (!canLeave) return
    if (step) step.open()
    else navigation.dispatch(data.action)
  })

  return useCallback(() => {
    isLeavingAllowedRef.current = true
  }, [])
}

/** Asks before the system's back action closes the enclosing dialog with unsaved input. */
export function useDialogDiscardGuard(hasUnsavedInput: boolean): void {
  const guardRef = useContext(DismissalGuardContext)
  const confirmDiscard = useDiscardConfirmation()
  useEffect(() => {
    guardRef.current = hasUnsavedInput ? confirmDiscard : null
  })
}

function useDiscardConfirmation() {
  const { t } = useTranslation()
  const { confirmAction } = useDialog()
  return () =>
    confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    })
}
