import { onlineManager } from '@tanstack/react-query'

import { ApiRequestError, NetworkError } from '../api/errors'
import { createMemorySyncServer } from '../testing/createMemorySyncServer'
import { buildHoliday, buildRecord, buildSlot, buildStudentData, buildTimetable } from '../testing/factories'
import { createMemoryKeyValueStore } from '../testing/memoryStores'
import { openTestSyncEngine } from '../testing/openTestSyncEngine'
import { listRecords } from './recordIndex'
import { QueueStorageError } from './writeQueue'

const slot = buildSlot()
const forbidden = new ApiRequestError(403, { code: 'forbidden', message: 'Forbidden' })

const buildWrite = (fields = {}) => ({ kind: 'record', record: buildRecord(slot, fields) })
const listStatuses = (engine) => listRecords(engine.requireData().records).map(({ status }) => status)

async function openSyncedDevice() {
  const storedValues = new Map()
  const keyValueStore = createMemoryKeyValueStore(storedValues)
  const server = createMemorySyncServer(buildStudentData())
  const engine = await openTestSyncEngine(server, keyValueStore)
  await engine.synchronize()
  return { engine, server, keyValueStore, storedValues, restart: () => openTestSyncEngine(server, keyValueStore) }
}

// Offline, a write is uploaded only when a test calls `synchronize`.
beforeAll(() => onlineManager.setOnline(false))

test('a write shows before it has been stored', async () => {
  const { engine } = await openSyncedDevice()

  const storing = engine.enqueueWrites([buildWrite()])

  expect(listStatuses(engine)).toEqual(['present'])
  await storing
})

test('a write that cannot be stored is rolled back', async () => {
  const { engine, keyValueStore } = await openSyncedDevice()
  jest.spyOn(keyValueStore, 'multiSet').mockRejectedValue(new Error('Disk full'))

  await expect(engine.enqueueWrites([buildWrite()])).rejects.toThrow(QueueStorageError)

  expect(listStatuses(engine)).toEqual([])
})

test('a cold start with no network shows the cache and the queue', async () => {
  const { engine, restart } = await openSyncedDevice()
  await engine.enqueueWrites([buildWrite({ date: '2027-01-04' })])
  await engine.synchronize()
  await engine.enqueueWrites([buildWrite({ status: 'absent' })])

  expect(listStatuses(await restart())).toEqual(['present', 'absent'])
})

test('queued writes replay in order after a restart', async () => {
  const { engine, server, restart } = await openSyncedDevice()
  const dates = Array.from({ length: 12 }, (_, index) => `2026-12-${index + 10}`)
  await engine.enqueueWrites(dates.map((date) => buildWrite({ date })))

  await (await restart()).synchronize()

  expect(server.listRecords().map(({ date }) => date)).toEqual(dates)
})

test('a newer record from another device beats a queued older one', async () => {
  const { engine, server } = await openSyncedDevice()
  await engine.enqueueWrites([buildWrite({ status: 'absent', loggedAt: '2027-01-11T10:05:00Z' })])
  await server.uploadWrite(buildWrite({ status: 'present', loggedAt: '2027-01-11T10:30:00Z' }))

  await engine.synchronize()

  expect(listStatuses(engine)).toEqual(['present'])
})

test('a refused write is rolled back and does not block the next', async () => {
  const { engine, server } = await openSyncedDevice()
  jest.spyOn(server, 'uploadWrite').mockRejectedValueOnce(forbidden)
  await engine.enqueueWrites([buildWrite({ status: 'absent', date: '2027-01-04' }), buildWrite()])

  await engine.synchronize()

  expect(listStatuses(engine)).toEqual(['present'])
})

describe('the message for a refused write', () => {
  async function openDeviceAfterRefusal() {
    const device = await openSyncedDevice()
    jest.spyOn(device.server, 'uploadWrite').mockRejectedValueOnce(forbidden)
    await device.engine.enqueueWrites([buildWrite()])
    await device.engine.synchronize()
    return device
  }

  test('survives a restart', async () => {
    const { restart } = await openDeviceAfterRefusal()

    const restarted = await restart()

    expect(restarted.takeRefusalMessages()).toEqual([expect.stringContaining('Your mark for Mon 11 Jan')])
  })

  test('is not repeated after it has been taken', async () => {
    const { engine, restart } = await openDeviceAfterRefusal()

    engine.takeRefusalMessages()

    expect((await restart()).takeRefusalMessages()).toEqual([])
  })
})

test('a holiday arrives while a write keeps failing', async () => {
  const { engine, server } = await openSyncedDevice()
  jest.spyOn(server, 'uploadWrite').mockRejectedValue(new NetworkError())
  await engine.enqueueWrites([buildWrite()])
  server.publishTimetables([buildTimetable({ holidays: [buildHoliday()] })])

  await engine.trySynchronize()

  expect(engine.requireData().timetables[0].holidays).toHaveLength(1)
})

test('an idle poll writes nothing to storage', async () => {
  const { engine, keyValueStore } = await openSyncedDevice()
  const writeSpies = [jest.spyOn(keyValueStore, 'multiSet'), jest.spyOn(keyValueStore, 'multiRemove')]

  await engine.synchronize()

  expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([])
})

test('an idle poll keeps the identity of the data, so that nothing renders', async () => {
  const { engine } = await openSyncedDevice()
  const data = engine.requireData()

  await engine.synchronize()

  expect(engine.requireData()).toBe(data)
})

test('a corrupt cache is fetched again and the queue is kept', async () => {
  const { engine, storedValues, restart } = await openSyncedDevice()
  await engine.enqueueWrites([buildWrite({ date: '2027-01-04' })])
  await engine.synchronize()
  await engine.enqueueWrites([buildWrite({ status: 'absent' })])
  const monthKey = [...storedValues.keys()].find((key) => key.endsWith('records/2027-01'))
  storedValues.set(monthKey, '{"formatVersion":1,"val')

  const restarted = await restart()
  await restarted.synchronize()

  expect(listStatuses(restarted)).toEqual(['present', 'absent'])
})

test('a sync that ends after sign-out stores nothing', async () => {
  const { engine, server, storedValues } = await openSyncedDevice()
  await server.uploadWrite(buildWrite())

  await Promise.all([engine.synchronize(), engine.close()])

  expect([...storedValues.keys()]).toEqual([])
})
