import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { CameraHandle } from '@/shared/ports'
import { useServices } from '@/shared/services'
import { Button, ButtonRow, CameraPanel, Column, useAction } from '@/shared/ui'
import { storePhoto } from '../api/itemPhotos'
import { ItemPhoto } from './ItemPhoto'

interface PhotoFieldProps {
  value: string | null
  onChange: (photoPath: string | null) => void
  /** Shown while there is no photo. */
  placeholder?: ReactNode
}

export function PhotoField({ value, onChange, placeholder }: PhotoFieldProps) {
  const { t } = useTranslation()
  const services = useServices()
  const cameraRef = useRef<CameraHandle>(null)
  const [isCameraOpen, setIsCameraOpen] = useState(false)

  const [addPhoto, isAdding] = useAction(async (source: 'camera' | 'gallery') => {
    const uri = await (source === 'camera'
      ? cameraRef.current?.capturePhoto()
      : services.photoPicker.pickFromGallery())
    const photoPath = uri && (await storePhoto(services, uri))
    if (!photoPath) return
    setIsCameraOpen(false)
    onChange(photoPath)
  }, t('cabinet.photo.failed'))

  if (isCameraOpen) {
    return (
      <Column>
        <CameraPanel ref={cameraRef} mode="photo" />
        <ButtonRow>
          <Button
            label={t('common.actions.cancel')}
            variant="outline"
            onPress={() => setIsCameraOpen(false)}
          />
          <Button
            label={t('cabinet.photo.capture')}
            icon="camera-iris"
            isLoading={isAdding}
            onPress={() => addPhoto('camera')}
          />
        </ButtonRow>
      </Column>
    )
  }
  return (
    <Column>
      {value ? <ItemPhoto path={value} /> : placeholder}
      <ButtonRow>
        <Button
          label={t('cabinet.photo.take')}
          icon="camera-outline"
          variant="outline"
          onPress={() => setIsCameraOpen(true)}
        />
        <Button
          label={t('cabinet.photo.pick')}
          icon="image-outline"
          variant="outline"
          isLoading={isAdding}
          onPress={() => addPhoto('gallery')}
        />
      </ButtonRow>
      {!!value && (
        <Button label={t('cabinet.photo.remove')} variant="text" onPress={() => onChange(null)} />
      )}
    </Column>
  )
}
