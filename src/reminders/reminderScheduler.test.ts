import { createFakePushGateway } from '../../dev/standIns/createFakePushGateway'
import { buildHoliday, buildRecord, buildSlot, buildStudentData, buildTimetable, MONDAY } from '../testing/factories'
import { toInstant } from '../time/calendar'
import { createReminderScheduler } from './reminderScheduler'

const mondaySlot = buildSlot()
const tuesdaySlot = buildSlot({ weekday: 2 })
const buildData = (slots) => buildStudentData({ timetable: buildTimetable({ slots }) })
const setTime = (time) => jest.spyOn(Date, 'now').mockReturnValue(toInstant({ date: MONDAY, time }).getTime())

/** A scheduler that has scheduled the reminders of Monday and Tuesday. Assign `context.source` to change its data. */
async function setUpScheduler() {
  setTime('08:00')
  const pushGateway = createFakePushGateway()
  const context = { pushGateway, reportError: jest.fn(), source: buildData([mondaySlot, tuesdaySlot]) }
  const scheduler = createReminderScheduler(
    { ...context, device: { uses24HourClock: () => true } },
    () => context.source,
  )
  await scheduler.rebuild()
  jest.spyOn(pushGateway, 'schedule')
  jest.spyOn(pushGateway, 'cancel')
  const listPendingDates = () => pushGateway.listScheduled().map(({ id }) => id.split('/')[1])
  return Object.assign(context, { scheduler, listPendingDates })
}

test('a rebuild with no change schedules and cancels nothing', async () => {
  const { scheduler, pushGateway } = await setUpScheduler()

  await scheduler.rebuild()

  expect([pushGateway.schedule.mock.calls, pushGateway.cancel.mock.calls]).toEqual([[], []])
})

test('a new room replaces the text of that reminder alone', async () => {
  const context = await setUpScheduler()
  context.source = buildData([{ ...mondaySlot, room: 'Lab 3' }, tuesdaySlot])

  await context.scheduler.rebuild()

  expect(context.pushGateway.schedule.mock.calls).toMatchObject([[[{ body: 'Starts at 10:00 · Lab 3' }]]])
})

test('rebuildAll schedules unchanged reminders again', async () => {
  const { scheduler, pushGateway } = await setUpScheduler()

  await scheduler.rebuildAll()

  expect(pushGateway.schedule.mock.calls[0][0]).toHaveLength(2)
})

test('an unknown source leaves the pending reminders alone', async () => {
  const context = await setUpScheduler()
  context.source = 'unknown'

  await context.scheduler.rebuild()

  expect(context.listPendingDates()).toEqual(['2027-01-11', '2027-01-12'])
})

test('a reminder that the system is late to deliver stays pending', async () => {
  const { scheduler, listPendingDates } = await setUpScheduler()
  setTime('09:55')

  await scheduler.rebuild()

  expect(listPendingDates()).toEqual(['2027-01-11', '2027-01-12', '2027-01-18'])
})

test('a reminder that is 15 minutes late is cancelled', async () => {
  const { scheduler, listPendingDates } = await setUpScheduler()
  setTime('10:05')

  await scheduler.rebuild()

  expect(listPendingDates()).toEqual(['2027-01-12', '2027-01-18'])
})

test('a failed cancellation does not keep new reminders from being scheduled', async () => {
  const context = await setUpScheduler()
  context.pushGateway.cancel.mockRejectedValueOnce(new Error('Cancellation failed'))
  context.source = buildData([mondaySlot, buildSlot({ weekday: 3 })])

  await context.scheduler.rebuild()

  expect(context.listPendingDates()).toContain('2027-01-13')
})

test('a reminder that could not be scheduled is not listed as pending', async () => {
  const context = await setUpScheduler()
  context.pushGateway.schedule.mockRejectedValueOnce(new Error('Scheduling failed'))
  context.source = buildData([mondaySlot, buildSlot({ weekday: 3 })])

  await context.scheduler.rebuild()

  expect(context.scheduler.store.getState().pendingReminders).toMatchObject([{ occurrence: { date: '2027-01-11' } }])
})

test('a replacement that failed is retried by the next rebuild', async () => {
  const context = await setUpScheduler()
  context.pushGateway.schedule.mockRejectedValueOnce(new Error('Scheduling failed'))
  context.source = buildData([{ ...mondaySlot, room: 'Lab 3' }])
  await context.scheduler.rebuild()

  await context.scheduler.rebuild()

  expect(context.pushGateway.listScheduled()).toMatchObject([{ body: 'Starts at 10:00 · Lab 3' }])
})

describe('a delivered prompt', () => {
  const promptId = `classEnd/${MONDAY}/${mondaySlot.id}/0`

  async function listDeliveredIdsAfterRebuild({ holidays = [], records = [] }) {
    const context = await setUpScheduler()
    await context.pushGateway.schedule([{ id: promptId, kind: 'classEnd', fireAt: 0 }])
    context.pushGateway.fireDue(0)
    context.source = buildStudentData({ timetable: buildTimetable({ slots: [mondaySlot], holidays }), records })
    await context.scheduler.rebuild()
    return context.pushGateway.listDeliveredIds()
  }

  test('stays while its class is unmarked', async () => {
    expect(await listDeliveredIdsAfterRebuild({})).toEqual([promptId])
  })

  test('is dismissed once its class is marked', async () => {
    expect(await listDeliveredIdsAfterRebuild({ records: [buildRecord(mondaySlot)] })).toEqual([])
  })

  test('is dismissed when a holiday clears its class', async () => {
    expect(await listDeliveredIdsAfterRebuild({ holidays: [buildHoliday()] })).toEqual([])
  })
})
