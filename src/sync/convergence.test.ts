import { onlineManager } from '@tanstack/react-query'
import fc from 'fast-check'

import { NetworkError } from '../api/errors'
import { createRecordWrite } from '../attendance/attendanceWrites'
import { createMemorySyncServer } from '../testing/createMemorySyncServer'
import { buildRecord, buildSlot, buildStudentData } from '../testing/factories'
import { createMemoryKeyValueStore } from '../testing/memoryStores'
import { openTestSyncEngine } from '../testing/openTestSyncEngine'
import { findRecord } from './recordIndex'

const CLOCK_SKEWS_MS = [0, -3_600_250, 90_500]
const slot = buildSlot()
const classes = ['2026-12-28', '2027-01-04', '2027-01-11'].map((date) => buildRecord(slot, { date }))

const deviceIndex = fc.nat(CLOCK_SKEWS_MS.length - 1)
const stepArbitrary = fc.oneof(
  fc.record({
    kind: fc.constant('tap'),
    deviceIndex,
    classIndex: fc.nat(classes.length - 1),
    status: fc.constantFrom('present', 'absent', 'cancelled', null),
  }),
  fc.record({
    kind: fc.constant('sync'),
    deviceIndex,
    fault: fc.constantFrom('none', 'offline', 'lostUploadReply', 'lostSyncReply', 'duplicateDelivery'),
  }),
  fc.record({ kind: fc.constant('restart'), deviceIndex }),
)

async function openDevice(server) {
  const keyValueStore = createMemoryKeyValueStore()
  const device = { fault: 'none', engine: null }
  const failOn = (fault) => {
    if (device.fault === fault) throw new NetworkError(fault)
  }
  const faultyConnection = {
    async fetchChanges(cursor) {
      failOn('offline')
      failOn('lostSyncReply')
      return server.fetchChanges(cursor)
    },
    async uploadWrite(write) {
      failOn('offline')
      await server.uploadWrite(write)
      if (device.fault === 'duplicateDelivery') await server.uploadWrite(write)
      failOn('lostUploadReply')
    },
  }
  device.restart = async () => (device.engine = await openTestSyncEngine(faultyConnection, keyValueStore))
  device.synchronize = (fault = 'none') => {
    device.fault = fault
    return device.engine.trySynchronize()
  }
  await device.restart()
  await device.synchronize()
  return device
}

/** Runs `steps`, lets every device sync twice with no fault, and returns the devices and every tap. */
async function simulate(steps) {
  const server = createMemorySyncServer(buildStudentData())
  const devices = await Promise.all(CLOCK_SKEWS_MS.map(() => openDevice(server)))
  const taps = []
  for (const [stepIndex, step] of steps.entries()) {
    const device = devices[step.deviceIndex]
    if (step.kind === 'restart') await device.restart()
    if (step.kind === 'sync') await device.synchronize(step.fault)
    if (step.kind === 'tap') {
      const nowMs = Date.parse('2027-01-11T12:00Z') + stepIndex * 1000 + CLOCK_SKEWS_MS[step.deviceIndex]
      const write = createRecordWrite(device.engine.requireData().records, classes[step.classIndex], step.status, nowMs)
      await device.engine.enqueueWrites([write])
      taps.push(write.record)
    }
  }
  for (const device of [...devices, ...devices]) await device.synchronize()
  return { devices, taps }
}

beforeAll(() => onlineManager.setOnline(false))

test('three devices converge on the latest write of every class', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20, maxLength: 80 }), async (steps) => {
    const { devices, taps } = await simulate(steps)

    for (const target of classes) {
      const classTaps = taps.filter(({ date }) => date === target.date)
      const latestMs = Math.max(...classTaps.map(({ loggedAt }) => Date.parse(loggedAt)))
      // Two devices whose clocks are behind the same record can log the same instant, and then either may win.
      const latestTaps = classTaps.filter(({ loggedAt }) => Date.parse(loggedAt) === latestMs)
      const [first, ...others] = devices.map(({ engine }) => findRecord(engine.requireData().records, target))
      expect(latestTaps.length > 0 ? latestTaps : [undefined]).toContainEqual(first)
      expect(others).toEqual([first, first])
    }
    expect(devices.map(({ engine }) => engine.store.getState().pendingWriteCount)).toEqual([0, 0, 0])
  })
  await fc.assert(property, { seed: 1, numRuns: 300 })
})
