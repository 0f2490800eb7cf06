import { deleteHoliday } from '../src/api/generated'
import {
  addClasses,
  createUser,
  expect,
  fetchRecords,
  getDate,
  getWeekdayAfter,
  joinSection,
  setUpSection,
  test,
} from './support'
import { announceHoliday } from './support/holidays'
import { createHeadlessPhone, formatFireTime } from './support/reminders'

// These tests run on the real clock, so their classes are days away from both ends of the reminder window.
const HOLIDAY_DATE = getDate(2)
const NEXT_DATE = getDate(3)

/** A member's phone that has synced once and has since been closed. */
async function setUpClosedPhone() {
  const [maintainer, member] = await Promise.all([createUser(), createUser()])
  await joinSection(member, await setUpSection(maintainer))
  const slots = await addClasses(maintainer, [
    { subject: 'Physics', time: '09:00-10:00', weekday: getWeekdayAfter(2) },
    { subject: 'Chemistry', time: '09:00-10:00', weekday: getWeekdayAfter(3) },
  ])
  const phone = await createHeadlessPhone(member)
  await phone.startRuntime().reminders.synchronizeAndReschedule()
  const listPendingTimes = () => phone.pushGateway.listScheduled().map(formatFireTime)
  expect(listPendingTimes()).toEqual([`${HOLIDAY_DATE} 08:50`, `${NEXT_DATE} 08:50`])
  return { maintainer, member, slots, phone, listPendingTimes, runtime: phone.startRuntime() }
}

test('the periodic task silences a holiday with no React tree mounted', async () => {
  const { maintainer, phone, listPendingTimes } = await setUpClosedPhone()
  await announceHoliday(maintainer, { startDate: HOLIDAY_DATE })

  await phone.periodicTask.trigger()

  expect(listPendingTimes()).toEqual([`${NEXT_DATE} 08:50`])
  expect(phone.reportedErrors).toEqual([])
})

test('the silent update silences a holiday with no React tree mounted', async () => {
  const { maintainer, phone, listPendingTimes } = await setUpClosedPhone()
  await announceHoliday(maintainer, { startDate: HOLIDAY_DATE })

  await phone.pushGateway.emitSilentUpdate()

  expect(listPendingTimes()).toEqual([`${NEXT_DATE} 08:50`])
  expect(phone.reportedErrors).toEqual([])
})

test('the silent update restores the reminders of a deleted holiday', async () => {
  const { maintainer, phone, listPendingTimes } = await setUpClosedPhone()
  const holiday = await announceHoliday(maintainer, { startDate: HOLIDAY_DATE })
  await phone.pushGateway.emitSilentUpdate()
  await deleteHoliday({ client: maintainer.client, path: { holidayId: holiday.id } })

  await phone.pushGateway.emitSilentUpdate()

  expect(listPendingTimes()).toEqual([`${HOLIDAY_DATE} 08:50`, `${NEXT_DATE} 08:50`])
})

test('the Present button of a prompt reaches the server with no React tree mounted', async () => {
  const { member, slots, phone } = await setUpClosedPhone()
  const date = getDate(2 - 7)

  await phone.pushGateway.respond(`classEnd/${date}/${slots[0].id}/0`, 'present')

  expect(await fetchRecords(member)).toMatchObject([{ slotId: slots[0].id, date, status: 'present' }])
})

// Jest cannot change the time zone of a running test, and Node can.
test('a change of time zone keeps each reminder at its wall-clock time', async () => {
  const { phone, runtime } = await setUpClosedPhone()
  await phone.periodicTask.trigger()

  try {
    process.env.TZ = 'Asia/Kolkata'
    runtime.clock.refresh()

    await expect
      .poll(() => phone.pushGateway.listScheduled().map(({ fireAt }) => new Date(fireAt).toISOString()))
      .toEqual([`${HOLIDAY_DATE}T03:20:00.000Z`, `${NEXT_DATE}T03:20:00.000Z`])
  } finally {
    process.env.TZ = 'UTC'
  }
})
