import type { PeriodicTask } from '../../src/services/periodicTask'

export type FakePeriodicTask = PeriodicTask & {
  /** Runs the task once, as the system would. */
  trigger(): Promise<void>
}

export function createFakePeriodicTask(): FakePeriodicTask {
  let task: (() => Promise<void>) | null = null

  return {
    async start(runTask) {
      task = runTask
    },
    trigger() {
      if (!task) throw new Error('The periodic task was triggered before start')
      return task()
    },
  }
}
