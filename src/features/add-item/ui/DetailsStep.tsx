import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { applyItemDetails, ItemFormFields, type ItemForm } from '@/entities/cabinet-item'
import { Button, useAction } from '@/shared/ui'
import type { ItemDraft } from '../model/itemDraft'
import { DraftSummary } from './DraftSummary'
import { StepLayout } from './StepLayout'
import { useSaveNewItem } from './useSaveNewItem'

interface DetailsStepProps {
  draft: ItemDraft
  form: ItemForm
  /** Precedes `onFinish` or `onScanNext`. */
  onSaved: () => void
  onFinish: () => void
  onScanNext: () => void
}

export function DetailsStep({ draft, form, onSaved, onFinish, onScanNext }: DetailsStepProps) {
  const { t } = useTranslation()
  const saveNewItem = useSaveNewItem(draft)
  // The buttons still respond during the transition that follows a save.
  const isSavedRef = useRef(false)

  const [submitForm, isSaving] = useAction((leaveStep: () => void) =>
    form.handleSubmit(async details => {
      if (isSavedRef.current) return
      if (!(await saveNewItem(applyItemDetails(draft, details)))) return
      isSavedRef.current = true
      onSaved()
      leaveStep()
    })(),
  )

  return (
    <StepLayout
      step="details"
      actions={
        <>
          <Button
            label={t('cabinet.add.saveAndScanNext')}
            variant="outline"
            onPress={() => submitForm(onScanNext)}
          />
          <Button
            label={t('common.actions.save')}
            isLoading={isSaving}
            onPress={() => submitForm(onFinish)}
          />
        </>
      }
    >
      <DraftSummary draft={draft} />
      <ItemFormFields form={form} initialFields={draft} />
    </StepLayout>
  )
}
