import { useState } from 'react'
import type { AddMedicineParams } from '@/shared/navigation'
import type { DraftSource, ItemDraft } from '../model/itemDraft'
import { DraftSteps, type DraftStep } from './DraftSteps'
import { LookupStep } from './LookupStep'
import { ScanStep } from './ScanStep'

type FlowState =
  { step: 'scan' } | { step: 'lookup'; source: DraftSource } | { step: DraftStep; draft: ItemDraft }

interface AddItemFlowProps {
  params: AddMedicineParams
  onSaved: () => void
  onFinish: () => void
}

function getInitialState(params: AddMedicineParams): FlowState {
  if (params.step === 'details') return { step: 'lookup', source: params }
  return params.step === 'manual' ? { step: 'photo', draft: {} } : params
}

export function AddItemFlow({ params, onSaved, onFinish }: AddItemFlowProps) {
  const [state, setState] = useState(() => getInitialState(params))
  const [lastPack, setLastPack] = useState<DraftSource>(params.step === 'details' ? params : {})
  const [savedPack, setSavedPack] = useState<DraftSource | null>(null)
  const hasPhotoStep = params.step !== 'details' && !savedPack
  const returnToScan =
    params.step === 'scan' || savedPack ? () => setState({ step: 'scan' }) : undefined

  function startLookup(pack: DraftSource) {
    setLastPack(pack)
    setState({ step: 'lookup', source: pack })
  }

  function openDraft(draft: ItemDraft) {
    setState({ step: hasPhotoStep ? 'photo' : 'details', draft })
  }

  function scanNextPack() {
    setSavedPack(lastPack)
    setState({ step: 'scan' })
  }

  switch (state.step) {
    case 'scan':
      return (
        <ScanStep
          previousPack={lastPack}
          isPreviousPackSaved={lastPack === savedPack}
          onScanned={startLookup}
          onEnterManually={() => openDraft({})}
        />
      )
    case 'lookup':
      return <LookupStep source={state.source} onReturnToScan={returnToScan} onDone={openDraft} />
    default:
      return (
        <DraftSteps
          {...state}
          hasPhotoStep={hasPhotoStep}
          onStepChange={step => setState({ ...state, step })}
          onReturnToScan={returnToScan}
          onSaved={onSaved}
          onFinish={onFinish}
          onScanNext={scanNextPack}
        />
      )
  }
}
