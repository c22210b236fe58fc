import { createContext, createElement, createRef, useCallback, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { createUuid } from '@/shared/lib/uuid'
import { useServices, useStoreState } from '@/shared/services'
import type { StoreDefinition } from '@/shared/store'
import { TRANSITION_MS } from '@/shared/theme'

interface OverlayRequest<Result> {
  /** A sheet does not avoid the keyboard, so content with a text field needs a dialog. */
  kind: 'sheet' | 'dialog'
  title: string
  /** Called once, so content that changes must hold its own state or read a store. */
  render: (close: (result?: Result) => void) => ReactNode
}

export interface Overlay extends Pick<OverlayRequest<unknown>, 'kind' | 'title'> {
  id: string
  content: ReactNode
  /** False during the exit transition. */
  isOpen: boolean
  dismiss: () => void
}

/** Resolves with whether the overlay may be dismissed. */
type DismissalGuard = () => Promise<boolean>

/** Holds the guard of the enclosing overlay. */
export const DismissalGuardContext = createContext(createRef<DismissalGuard>())

interface OverlayState {
  overlays: readonly Overlay[]
}

export const overlayStore: StoreDefinition<OverlayState> = { initialState: { overlays: [] } }

export function selectTopOverlay({ overlays }: OverlayState): Overlay | undefined {
  return overlays.filter(overlay => overlay.isOpen).at(-1)
}

export function useTopOverlay(): Overlay | undefined {
  return useStoreState(overlayStore, selectTopOverlay)
}

/** Returns `showOverlay`, which resolves with the argument of `close`, or null on dismissal. */
export function useOverlay() {
  const store = useServices().stores.getStore(overlayStore)
  return useCallback(
    <Result = void>({ render, ...request }: OverlayRequest<Result>) =>
      new Promise<Result | null>(resolve => {
        const id = createUuid()
        const updateOverlays = (update: (overlays: readonly Overlay[]) => Overlay[]) =>
          store.setState(state => ({ overlays: update(state.overlays) }))

        function close(result?: Result) {
          updateOverlays(overlays =>
            overlays.map(overlay => (overlay.id === id ? { ...overlay, isOpen: false } : overlay)),
          )
          setTimeout(
            () => updateOverlays(overlays => overlays.filter(overlay => overlay.id !== id)),
            TRANSITION_MS,
          )
          resolve(result ?? null)
        }

        Keyboard.dismiss()
        const guardRef = createRef<DismissalGuard>()
        const newOverlay = {
          ...request,
          id,
          content: createElement(DismissalGuardContext, { value: guardRef }, render(close)),
          isOpen: true,
          async dismiss() {
            if (!guardRef.current || (await guardRef.current())) close()
          },
        }
        updateOverlays(overlays => [...overlays, newOverlay])
      }),
    [store],
  )
}
