import { useState } from 'react'
import { usePhotoDraft } from '@/entities/cabinet-item'
import type { AddMedicineParams } from '@/shared/navigation'
import type { DraftSource, ItemDraft } from '../model/itemDraft'
import { DetailsStep } from './DetailsStep'
import { LookupStep } from './LookupStep'
import { PhotoStep } from './PhotoStep'
import { ScanStep } from './ScanStep'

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
