import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { applyItemDetails, ItemFormFields, useItemForm } from '@/entities/cabinet-item'
import { Button, useAction, useDiscardGuard } from '@/shared/ui'
import type { ItemDraft } from '../model/itemDraft'
import { DraftSummary } from './DraftSummary'
import { StepLayout } from './StepLayout'
import { useSaveNewItem } from './useSaveNewItem'

interface DetailsStepProps {
  draft: ItemDraft
  onFinish: () => void
  onScanNext: () => void
}

export function DetailsStep({ draft, onFinish, onScanNext }: DetailsStepProps) {
  const { t } = useTranslation()
  const form = useItemForm(draft)
  const saveNewItem = useSaveNewItem()
  const allowLeaving = useDiscardGuard(form.formState.isDirty || !!draft.photoPath)
  // The buttons still respond during the transition that follows a save.
  const isSavedRef = useRef(false)

  const [submitForm, isSaving] = useAction((onSaved: () => void) =>
    form.handleSubmit(async details => {
      if (isSavedRef.current) return
      if (!(await saveNewItem(applyItemDetails(draft, details)))) return
      isSavedRef.current = true
      allowLeaving()
      onSaved()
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
