import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  applyItemDetails,
  ItemFormFields,
  PhotoField,
  useItemForm,
  usePhotoDraft,
  useStockKeyResolver,
  type CabinetItem,
} from '@/entities/cabinet-item'
import { useServices } from '@/shared/services'
import {
  Button,
  ScrollContent,
  SectionHeader,
  StackLayout,
  useAction,
  useDiscardGuard,
  useToast,
} from '@/shared/ui'
import { editItem } from '../model/editItem'

export function ItemEditor({ item, onSaved }: { item: CabinetItem; onSaved: () => void }) {
  const { t } = useTranslation()
  const services = useServices()
  const showToast = useToast()
  const resolveStockKey = useStockKeyResolver()
  const [initialItem] = useState(item)
  const [isSaved, setIsSaved] = useState(false)
  const form = useItemForm(initialItem)
  const [photoPath, setPhotoPath] = usePhotoDraft(initialItem.photoPath)
  const allowLeaving = useDiscardGuard({
    isDirty: form.formState.isDirty || photoPath !== initialItem.photoPath,
    isSubmitting: form.formState.isSubmitting,
  })

  const [submitForm, isSaving] = useAction(
    form.handleSubmit(async details => {
      const stockKey = await resolveStockKey(applyItemDetails(item, details), item.medicineKey)
      if (stockKey === null) return
      await editItem(services, initialItem, { ...details, photoPath }, stockKey)
      setIsSaved(true)
      showToast({ title: t('cabinet.editor.saved') })
      allowLeaving()
      onSaved()
    }),
  )

  return (
    <StackLayout
      title={t('cabinet.editor.title')}
      actions={
        <Button
          label={t('common.actions.save')}
          isLoading={isSaving || isSaved}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent gap="card">
        <ItemFormFields form={form} initialFields={initialItem} />
        <SectionHeader title={t('cabinet.add.steps.photo')} />
        <PhotoField value={photoPath} onChange={setPhotoPath} />
      </ScrollContent>
    </StackLayout>
  )
}
