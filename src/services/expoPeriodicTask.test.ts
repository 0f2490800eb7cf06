import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import { expoPeriodicTask } from './expoPeriodicTask'

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}))

test('the task is defined before start yields', () => {
  void expoPeriodicTask.start(async () => undefined)

  expect(defineTask).toHaveBeenCalledWith('periodic-sync', expect.any(Function))
})

test('the task is registered at the shortest interval', async () => {
  await expoPeriodicTask.start(async () => undefined)

  expect(registerTaskAsync).toHaveBeenCalledWith('periodic-sync', { minimumInterval: 15 })
})

test('the task reports success only after its work has finished', async () => {
  let isFinished = false
  await expoPeriodicTask.start(async () => {
    await new Promise(setImmediate)
    isFinished = true
  })

  const result = await defineTask.mock.lastCall[1]({})

  expect([isFinished, result]).toEqual([true, BackgroundTaskResult.Success])
})
