import { createSerialRunner } from './createSerialRunner'

test('calls made during a run share one run that starts after it', async () => {
  const events = []
  const run = createSerialRunner(async () => {
    events.push('start')
    await new Promise((resolve) => setTimeout(resolve))
    events.push('end')
  })

  const firstRun = run()
  await Promise.resolve()
  await Promise.all([firstRun, run(), run()])

  expect(events).toEqual(['start', 'end', 'start', 'end'])
})

test('a failed run does not fail the next', async () => {
  const run = createSerialRunner(jest.fn().mockRejectedValueOnce(new Error('failure')))
  await run().catch(() => undefined)

  await expect(run()).resolves.toBeUndefined()
})
