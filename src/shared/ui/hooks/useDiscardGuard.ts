import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { use, useCallback, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { DismissalGuardContext } from '../overlays/overlayStore'
import { useDialog } from '../overlays/useDialog'

/** The `formState` of react-hook-form satisfies it. */
interface InputState {
  isDirty: boolean
  /** Back is ignored meanwhile, because the result of the save decides whether input is unsaved. */
  isSubmitting: boolean
}

/** Where Back leads in a screen that has several steps. */
interface PreviousStep {
  open: () => void
  keepsInput?: boolean
}

/**
 * Asks before the screen is left with unsaved input. Returns `allowLeaving`; call it after a
 * successful save, before navigating.
 */
export function useDiscardGuard(
  { isDirty, isSubmitting }: InputState,
  previousStep?: PreviousStep,
): () => void {
  const navigation = useNavigation()
  const confirmDiscard = useDiscardConfirmation()
  const isLeavingAllowedRef = useRef(false)

  usePreventRemove(isDirty || !!previousStep, async ({ data }) => {
    const isBackAction = ['GO_BACK', 'POP'].includes(data.action.type)
    const step = isBackAction ? previousStep : undefined
    if (!isLeavingAllowedRef.current) {
      if (isBackAction && isSubmitting) return
      if (isDirty && !step?.keepsInput && !(await confirmDiscard())) return
    }
    if (step) step.open()
    else navigation.dispatch(data.action)
  })

  return useCallback(() => {
    isLeavingAllowedRef.current = true
  }, [])
}

/** Asks before the system's back action closes the enclosing dialog with unsaved input. */
export function useDialogDiscardGuard({ isDirty, isSubmitting }: InputState): void {
  const guardRef = use(DismissalGuardContext)
  const confirmDiscard = useDiscardConfirmation()
  useEffect(() => {
    guardRef.current = isDirty ? async () => !isSubmitting && confirmDiscard() : null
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
