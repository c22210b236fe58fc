import { useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow, type ButtonVariant } from '../controls/Button'
import { Column } from '../primitives/Flex'
import { Text } from '../primitives/Text'
import { useOverlay } from './overlayStore'

interface DialogRequest {
  title: string
  message?: string
  /** Follows the message. */
  content?: ReactNode
  cancelLabel?: string
}

interface DialogChoice<Value> {
  value: Value
  label: string
  /** Defaults to `primary` for the first choice and to `outline` for the others. */
  variant?: ButtonVariant
}

interface ConfirmationRequest extends DialogRequest {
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
      content,
      choices,
      cancelLabel = t('common.actions.cancel'),
    }: DialogRequest & { choices: readonly DialogChoice<Value>[] }) {
      return showOverlay<Value>({
        kind: 'dialog',
        title,
        render: close => (
          <>
            {!!message && <Text color="secondary">{message}</Text>}
            {content}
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
                <Button label={cancelLabel} variant="text" onPress={close} />
              </ButtonRow>
            </Column>
          </>
        ),
      })
    }

    async function confirmAction({ confirmLabel, isDestructive, ...request }: ConfirmationRequest) {
      const variant = isDestructive ? 'danger' : 'primary'
      const choices = [{ value: true, label: confirmLabel, variant }] as const
      return (await showDialog({ ...request, choices })) ?? false
    }

    async function showNotice(request: DialogRequest) {
      await showDialog({ cancelLabel: t('common.actions.close'), ...request, choices: [] })
    }

    return { showDialog, confirmAction, showNotice }
  }, [showOverlay, t])
}
