import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow, type ButtonVariant } from '../controls/Button'
import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'
import { useOverlay } from './overlayStore'

interface DialogTexts {
  title: string
  message?: string
  /** Defaults to "Cancel", or to "Close" when there are no choices. */
  cancelLabel?: string
}

export interface DialogChoice<Value> {
  value: Value
  label: string
  /** Defaults to `primary` for the first choice and to `outline` for the others. */
  variant?: ButtonVariant
}

interface ConfirmationRequest extends DialogTexts {
  confirmLabel: string
  isDestructive?: boolean
}

export function useDialog() {
  const { t } = useTranslation()
  const showOverlay = useOverlay()

  return useMemo(() => {
    /** Resolves with the chosen value, or null when the user cancels. */
    function showDialog<const Value>({
      title,
      message,
      choices,
      cancelLabel,
    }: DialogTexts & { choices: readonly DialogChoice<Value>[] }) {
      return showOverlay<Value>({
        kind: 'dialog',
        title,
        render: close => (
          <>
            {!!message && <Text color="secondary">{message}</Text>}
            <Column>
              {choices.map(({ value, label, variant }, index) => (
                <Button
                  key={label}
                  label={label}
                  variant={variant ?? (index === 0 ? 'primary' : 'outline')}
                  onPress={() => close(value)}
                />
              ))}
              <ButtonRow>
                <Button
                  label={
                    cancelLabel ??
                    t(choices.length > 0 ? 'common.actions.cancel' : 'common.actions.close')
                  }
                  variant="text"
                  onPress={close}
                />
              </ButtonRow>
            </Column>
          </>
        ),
      })
    }

    async function confirmAction({ confirmLabel, isDestructive, ...texts }: ConfirmationRequest) {
      const variant = isDestructive ? 'danger' : 'primary'
      const choices = [{ value: true, label: confirmLabel, variant }] as const
      return (await showDialog({ ...texts, choices })) ?? false
    }

    return { showDialog, confirmAction }
  }, [showOverlay, t])
}
