import { useEffect, type ComponentType } from 'react'
import { createStore, useStore, type StoreApi } from 'zustand'
import type { Camera, CameraViewProps } from '@/shared/ports'
import type { FakeDeviceStore } from './deviceState'
import { FakePermissionGate } from './fakePermissionGate'

type CodeStore = StoreApi<{ payload: string | null }>

function createCameraView(codeStore: CodeStore, Viewfinder: ComponentType<CameraViewProps>) {
  return function CameraView(props: CameraViewProps) {
    const { mode, isActive, onCodeScanned } = props
    const { payload } = useStore(codeStore)

    useEffect(() => {
      if (payload === null || mode !== 'scan' || !isActive || !onCodeScanned) return
      codeStore.setState({ payload: null })
      onCodeScanned(payload)
    }, [payload, mode, isActive, onCodeScanned])

    return <Viewfinder {...props} />
  }
}

export class FakeCamera extends FakePermissionGate implements Camera {
  readonly CameraView: ComponentType<CameraViewProps>
  /** Holds the code that is in front of the lens until a scanning view reads it. */
  readonly codeStore: CodeStore = createStore<{ payload: string | null }>(() => ({ payload: null }))

  constructor(store: FakeDeviceStore, Viewfinder: ComponentType<CameraViewProps>) {
    super(store, 'camera')
    this.CameraView = createCameraView(this.codeStore, Viewfinder)
  }

  /** Delivers `payload` once, as soon as an active view is scanning. */
  scanCode(payload: string): void {
    this.codeStore.setState({ payload })
  }
}
