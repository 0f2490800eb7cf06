/**
 * Returns a function that runs `task` with no overlap. Calls made during a run share one further run, so the
 * promise of every call covers a run that started after that call.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve()
  let hasWaitingRun = false

  function startWaitingRun(): Promise<void> {
    hasWaitingRun = false
    return task()
  }

  return () => {
    if (!hasWaitingRun) {
      hasWaitingRun = true
      latestRun = latestRun.then(startWaitingRun, startWaitingRun)
    }
    return latestRun
  }
}
