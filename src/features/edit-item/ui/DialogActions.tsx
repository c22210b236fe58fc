import { useTranslation } from 'react-i18next'
import { Button, ButtonRow, useAction } from '@/shared/ui'

interface DialogActionsProps {
  onSubmit: () => Promise<void>
  onCancel: () => void
}

export function DialogActions({ onSubmit, onCancel }: DialogActionsProps) {
  const { t } = useTranslation()
  const [submitForm, isSaving] = useAction(onSubmit)
  return (
    <ButtonRow>
      <Button label={t('common.actions.cancel')} variant="outline" onPress={onCancel} />
      <Button label={t('common.actions.save')} isLoading={isSaving} onPress={submitForm} />
    </ButtonRow>
  )
}
