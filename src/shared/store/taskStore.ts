import type { StoreApi } from 'zustand/vanilla'

/** A long operation that outlives the screen that started it. Null while it is not running. */
export type TaskState<Progress> = { progress: Progress; cancel(): Promise<void> } | null

/** Resolves null when the task is cancelled, or is already running. */
export async function runTask<Progress, Result>(
  store: StoreApi<TaskState<Progress>>,
  initialProgress: Progress,
  operation: (signal: AbortSignal, setProgress: (progress: Progress) => void) => Promise<Result>,
): Promise<Result | null> {
  if (store.getState()) return null
  const controller = new AbortController()
  const setProgress = (progress: Progress) => store.setState({ progress, cancel }, true)

  async function cancel() {
    controller.abort()
    await Promise.allSettled([completion])
  }

  setProgress(initialProgress)
  const completion = operation(controller.signal, setProgress)
  try {
    return await completion
  } catch (error) {
    if (controller.signal.aborted) return null
    throw error
  } finally {
    store.setState(null, true)
  }
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal was aborted')
}
