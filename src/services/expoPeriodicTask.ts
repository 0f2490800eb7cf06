import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import type { PeriodicTask } from './periodicTask'

const TASK_NAME = 'periodic-sync'
/** The shortest interval that the systems accept. The library's default is 12 hours, which could miss a whole night. */
const MINIMUM_INTERVAL_MINUTES = 15

export const expoPeriodicTask: PeriodicTask = {
  async start(runTask) {
    defineTask(TASK_NAME, async () => {
      await runTask()
      return BackgroundTaskResult.Success
    })
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
  },
}
