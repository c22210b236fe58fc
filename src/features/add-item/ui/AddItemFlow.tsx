import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { usePhotoDraft } from '@/entities/cabinet-item'
import type { AddMedicineParams } from '@/shared/navigation'
import { Column, useDebouncedValue } from '@/shared/ui'
import type { DraftSource, ItemDraft } from '../model/itemDraft'
import { DetailsStep } from './DetailsStep'
import { LookupStep } from './LookupStep'
import { PhotoStep } from './PhotoStep'
import { ScanStep } from './ScanStep'

const DOUBLE_TAP_INTERVAL_MS = 300

type FlowState =
  | { step: 'scan' }
  | { step: 'lookup'; source: DraftSource }
  | { step: 'photo' | 'details'; draft: ItemDraft }

interface AddItemFlowProps {
  params: AddMedicineParams
  onFinish: () => void
}

function getInitialState(params: AddMedicineParams): FlowState {
  if (params.step === 'details') return { step: 'lookup', source: params }
  return params.step === 'manual' ? { step: 'photo', draft: {} } : params
}

export function AddItemFlow({ params, onFinish }: AddItemFlowProps) {
  const [state, setState] = useState(() => getInitialState(params))
  const [hasPhotoStep, setHasPhotoStep] = useState(params.step !== 'details')
  const [lastPack, setLastPack] = useState<DraftSource>(params.step === 'details' ? params : {})
  const [photoPath, setPhotoPath] = usePhotoDraft(null)
  // Save appears where Skip was, so the second half of a double tap must not reach a new step.
  const isStepNew = useDebouncedValue(state.step, DOUBLE_TAP_INTERVAL_MS) !== state.step

  function startLookup(pack: DraftSource) {
    setLastPack(pack)
    setState({ step: 'lookup', source: pack })
  }

  function openDraft(draft: ItemDraft) {
    setState({ step: hasPhotoStep ? 'photo' : 'details', draft })
  }

  function scanNextPack() {
    setHasPhotoStep(false)
    setPhotoPath(null)
    setState({ step: 'scan' })
  }

  function renderStep() {
    switch (state.step) {
      case 'scan':
        return (
          <ScanStep
            previousPack={lastPack}
            onScanned={startLookup}
            onEnterManually={() => openDraft({})}
          />
        )
      case 'lookup':
        return <LookupStep source={state.source} onDone={openDraft} />
      case 'photo':
        return (
          <PhotoStep
            draft={state.draft}
            photoPath={photoPath}
            onChange={setPhotoPath}
            onDone={() => setState({ ...state, step: 'details' })}
          />
        )
      case 'details':
        return (
          <DetailsStep
            draft={{ ...state.draft, photoPath }}
            onFinish={onFinish}
            onScanNext={scanNextPack}
          />
        )
    }
  }

  return (
    <Column isFlexible style={isStepNew && styles.inert}>
      {renderStep()}
    </Column>
  )
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'box-only' } })
