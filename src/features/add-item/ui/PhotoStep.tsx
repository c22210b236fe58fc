import { useTranslation } from 'react-i18next'
import { PhotoField } from '@/entities/cabinet-item'
import { Button, EmptyState } from '@/shared/ui'
import type { ItemDraft } from '../model/itemDraft'
import { DraftSummary } from './DraftSummary'
import { StepLayout } from './StepLayout'

interface PhotoStepProps {
  draft: ItemDraft
  photoPath: string | null
  onChange: (photoPath: string | null) => void
  onDone: () => void
}

export function PhotoStep({ draft, photoPath, onChange, onDone }: PhotoStepProps) {
  const { t } = useTranslation()
  return (
    <StepLayout
      step="photo"
      actions={
        <Button label={t(photoPath ? 'cabinet.add.next' : 'cabinet.add.skip')} onPress={onDone} />
      }
    >
      <DraftSummary draft={draft} />
      <PhotoField
        value={photoPath}
        onChange={onChange}
        placeholder={
          <EmptyState
            icon="camera-plus-outline"
            title={t('cabinet.photo.title')}
            message={t('cabinet.photo.message')}
          />
        }
      />
    </StepLayout>
  )
}
