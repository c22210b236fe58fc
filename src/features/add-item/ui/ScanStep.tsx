import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { parsePackCode } from '@/entities/catalog-product'
import { useToday } from '@/shared/services'
import { Banner, Button, CameraPanel, Text, useAnnouncement } from '@/shared/ui'
import { canBeSameBox, type DraftSource } from '../model/itemDraft'
import { StepLayout } from './StepLayout'

interface ScanStepProps {
  /** The pack that was scanned last. It may still be in front of the camera. */
  previousPack: DraftSource
  /** False when the user went back instead of saving `previousPack`. */
  isPreviousPackSaved: boolean
  onScanned: (pack: DraftSource) => void
  onEnterManually: () => void
}

export function ScanStep({
  previousPack,
  isPreviousPackSaved,
  onScanned,
  onEnterManually,
}: ScanStepProps) {
  const { t } = useTranslation()
  const today = useToday()
  const [isUnrecognised, setIsUnrecognised] = useState(false)
  const [repeatedPack, setRepeatedPack] = useState<DraftSource | null>(null)
  const variant = isPreviousPackSaved ? 'repeated' : 'abandoned'
  useAnnouncement(repeatedPack && t(`cabinet.add.${variant}.title`))
  useAnnouncement(isUnrecognised && t('cabinet.add.unrecognised.title'))

  function handlePayload(payload: string) {
    const code = parsePackCode(payload, today)
    setIsUnrecognised(!code)
    if (!code) return
    const pack = { ...code, payload }
    if (canBeSameBox(previousPack, pack)) setRepeatedPack(pack)
    else onScanned(pack)
  }

  return (
    <StepLayout
      step="scan"
      actions={
        <Button
          label={t('cabinet.add.enterManually')}
          variant="outline"
          onPress={onEnterManually}
        />
      }
    >
      <CameraPanel mode="scan" onCodeScanned={handlePayload} style={styles.camera}>
        {repeatedPack && (
          <Banner
            tone="primary"
            icon="check-circle-outline"
            title={t(`cabinet.add.${variant}.title`)}
            message={t(`cabinet.add.${variant}.message`)}
            action={{
              label: t(`cabinet.add.${variant}.action`),
              onPress: () => onScanned(repeatedPack),
            }}
          />
        )}
        {isUnrecognised && (
          <Banner
            icon="barcode-off"
            title={t('cabinet.add.unrecognised.title')}
            message={t('cabinet.add.unrecognised.message')}
          />
        )}
        {!repeatedPack && !isUnrecognised && (
          <Text variant="detail" color="secondary" isCentered>
            {t('cabinet.add.scanHint')}
          </Text>
        )}
      </CameraPanel>
    </StepLayout>
  )
}

const styles = StyleSheet.create({ camera: { minHeight: 300 } })
