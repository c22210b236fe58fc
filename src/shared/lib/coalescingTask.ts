/**
 * Wraps `task` so that runs never overlap and calls made during a run share one following run.
 * The promise of a call settles with a run that started after that call.
 */
export function createCoalescingTask(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve()
  let isRunQueued = false

  function startRun() {
    isRunQueued = false
    return task()
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true
      latestRun = latestRun.then(startRun, startRun)
    }
    return latestRun
  }
}
