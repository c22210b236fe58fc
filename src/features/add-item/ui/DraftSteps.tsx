import { useItemForm, usePhotoDraft } from '@/entities/cabinet-item'
import { useDiscardGuard } from '@/shared/ui'
import type { ItemDraft } from '../model/itemDraft'
import { DetailsStep } from './DetailsStep'
import { PhotoStep } from './PhotoStep'

export type DraftStep = 'photo' | 'details'

interface DraftStepsProps {
  draft: ItemDraft
  step: DraftStep
  hasPhotoStep: boolean
  onStepChange: (step: DraftStep) => void
  /** Undefined when no Scan step came before. */
  onReturnToScan: (() => void) | undefined
  onSaved: () => void
  onFinish: () => void
  onScanNext: () => void
}

/** Holds the photo and the form of one box, so that moving between the two steps loses neither. */
export function DraftSteps({
  draft,
  step,
  hasPhotoStep,
  onStepChange,
  onReturnToScan,
  onSaved,
  onFinish,
  onScanNext,
}: DraftStepsProps) {
  const [photoPath, setPhotoPath] = usePhotoDraft(null)
  const form = useItemForm(draft)
  const { isDirty, isSubmitting } = form.formState
  const allowLeaving = useDiscardGuard(
    { isDirty: isDirty || photoPath !== null, isSubmitting },
    step === 'details' && hasPhotoStep
      ? { open: () => onStepChange('photo'), keepsInput: true }
      : onReturnToScan && { open: onReturnToScan },
  )

  return step === 'photo' ? (
    <PhotoStep
      draft={draft}
      photoPath={photoPath}
      onChange={setPhotoPath}
      onDone={() => onStepChange('details')}
    />
  ) : (
    <DetailsStep
      draft={{ ...draft, photoPath }}
      form={form}
      onSaved={() => {
        allowLeaving()
        onSaved()
      }}
      onFinish={onFinish}
      onScanNext={onScanNext}
    />
  )
}
