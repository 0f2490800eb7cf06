import { createFakePushGateway } from '../../dev/standIns/createFakePushGateway'
import { createRuntime } from '../app/createRuntime'
import { listRecords } from '../sync/recordIndex'
import { openUserDocuments } from '../sync/userSession'
import { createTestServices } from '../testing/createTestServices'
import { buildHoliday, buildSlot, buildStudentData, buildTimetable, MONDAY, USER_ID } from '../testing/factories'
import { mockApi, replyWithError } from '../testing/mockApi'
import { storeSignedInUser } from '../testing/renderApp'
import { toInstant } from '../time/calendar'

const slot = buildSlot()
const PROMPT_ID = `classEnd/${MONDAY}/${slot.id}/0`
const replyWithNoContent = () => new Response(null, { status: 204 })
const neverReply = () => new Promise(() => undefined)
const flushPromises = () => jest.advanceTimersByTimeAsync(0)
const listDeviceMethods = (requests) =>
  requests.filter(({ route }) => route.includes('/devices/')).map(({ route }) => route.split(' ')[0])

/** A closed phone with no network, on which an earlier run scheduled the reminder of Monday's class. */
async function setUpPhone(timetableFields = {}) {
  jest.useFakeTimers({ now: toInstant({ date: MONDAY, time: '08:00' }) })
  mockApi()
  const services = createTestServices({ pushGateway: createFakePushGateway({ pushToken: 'device-token' }) })
  await storeSignedInUser(
    services,
    buildStudentData({ timetable: buildTimetable({ slots: [slot], ...timetableFields }) }),
  )
  await createRuntime(services).reminders.synchronizeAndReschedule()
  await flushPromises()
  const { sessions } = createRuntime(services)
  return {
    ...services,
    sessions,
    getUserSession: () => sessions.store.getState().userSession,
    listPendingDates: () => services.pushGateway.listScheduled().map(({ id }) => id.split('/')[1]),
  }
}

describe('in the background', () => {
  test('the window rolls forward when the sync fails', async () => {
    const phone = await setUpPhone()
    jest.setSystemTime(toInstant({ date: '2027-01-12', time: '03:00' }))

    await phone.periodicTask.trigger()

    expect(phone.listPendingDates()).toEqual(['2027-01-18'])
  })

  test('the window rolls forward while the sync hangs', async () => {
    const phone = await setUpPhone()
    mockApi({ 'GET /sync': neverReply })
    jest.setSystemTime(toInstant({ date: '2027-01-12', time: '03:00' }))

    void phone.periodicTask.trigger()
    await flushPromises()

    expect(phone.listPendingDates()).toEqual(['2027-01-18'])
  })

  test('a locked keychain cancels nothing', async () => {
    const phone = await setUpPhone()
    jest.spyOn(phone.secretStore, 'getItem').mockRejectedValue(new Error('Keychain is locked'))

    await phone.periodicTask.trigger()

    expect(phone.listPendingDates()).toEqual(['2027-01-11'])
  })

  test('a missing cache cancels nothing', async () => {
    const phone = await setUpPhone()
    await openUserDocuments(phone, USER_ID, 'snapshot').clear()

    await phone.pushGateway.emitSilentUpdate()

    expect(phone.listPendingDates()).toEqual(['2027-01-11'])
  })

  test('a session that the server refuses cancels everything', async () => {
    const phone = await setUpPhone()
    const refuse = () => replyWithError(401, 'not_authenticated')
    mockApi({ 'GET /sync': refuse, 'POST /auth/refresh': refuse })

    await phone.periodicTask.trigger()

    expect(phone.listPendingDates()).toEqual([])
  })
})

describe('a prompt’s button', () => {
  test('queues the mark while offline', async () => {
    const phone = await setUpPhone()

    await phone.pushGateway.respond(PROMPT_ID, 'absent')

    expect(listRecords(phone.getUserSession().sync.requireData().records)).toMatchObject([
      { date: MONDAY, status: 'absent' },
    ])
  })

  test('queues one write when the press is delivered twice', async () => {
    const phone = await setUpPhone()

    await Promise.all([
      phone.pushGateway.respond(PROMPT_ID, 'present'),
      phone.pushGateway.respond(PROMPT_ID, 'present'),
    ])

    expect(phone.getUserSession().sync.store.getState().pendingWriteCount).toBe(1)
  })

  test('dismisses the prompt', async () => {
    const phone = await setUpPhone()
    await phone.pushGateway.schedule([{ id: PROMPT_ID, kind: 'classEnd', fireAt: 0 }])
    phone.pushGateway.fireDue(0)

    await phone.pushGateway.respond(PROMPT_ID, 'present')

    expect(await phone.pushGateway.listDeliveredIds()).toEqual([])
  })

  test('marks nothing on a date since declared a holiday', async () => {
    const phone = await setUpPhone({ holidays: [buildHoliday()] })

    await phone.pushGateway.respond(PROMPT_ID, 'present')

    expect(phone.getUserSession().sync.store.getState().pendingWriteCount).toBe(0)
  })
})

describe('the push token', () => {
  test('is uploaded once per session', async () => {
    const phone = await setUpPhone()
    const requests = mockApi({ 'PUT /devices': replyWithNoContent })

    await phone.periodicTask.trigger()
    await phone.periodicTask.trigger()
    await flushPromises()

    expect(requests.filter(({ route }) => route.startsWith('PUT')).map(({ body }) => body)).toEqual([
      { pushToken: 'device-token', platform: 'ios' },
    ])
  })

  test('is uploaded again after a failure', async () => {
    const phone = await setUpPhone()
    await phone.periodicTask.trigger()
    await flushPromises()
    const requests = mockApi({ 'PUT /devices': replyWithNoContent })

    await phone.periodicTask.trigger()
    await flushPromises()

    expect(listDeviceMethods(requests)).toEqual(['PUT'])
  })
})

describe('signing out', () => {
  async function signOut(phone) {
    await phone.sessions.restore()
    await phone.sessions.signOut(phone.getUserSession())
    await flushPromises()
  }

  test('cancels everything although the server never answers', async () => {
    const phone = await setUpPhone()
    mockApi({ 'DELETE /devices': neverReply })

    await signOut(phone)

    expect(phone.listPendingDates()).toEqual([])
  })

  test('removes the delivered notifications', async () => {
    const phone = await setUpPhone()
    phone.pushGateway.fireDue(Infinity)

    await signOut(phone)

    expect(await phone.pushGateway.listDeliveredIds()).toEqual([])
  })

  test('unregisters the device with the token of the ended session', async () => {
    const phone = await setUpPhone()
    const requests = mockApi({ 'DELETE /devices': replyWithNoContent })

    await signOut(phone)

    expect(requests.filter(({ route }) => route.startsWith('DELETE /devices/'))).toMatchObject([
      { authorization: 'Bearer access' },
    ])
  })
})
