import { randomUUID } from 'node:crypto'

import { onlineManager } from '@tanstack/react-query'
import fc from 'fast-check'

import { createRecordWrite, toRecordTarget } from '../attendance/attendanceWrites'
import { selectAttendanceBySubjectId } from '../attendance/subjectAttendance'
import { selectUnmarkedOccurrences } from '../attendance/unmarkedOccurrences'
import { createMemorySyncServer } from '../testing/createMemorySyncServer'
import { buildHoliday, buildSlot, buildStudentData, buildSubject, buildTimetable, MONDAY } from '../testing/factories'
import { createMemoryKeyValueStore } from '../testing/memoryStores'
import { openTestSyncEngine } from '../testing/openTestSyncEngine'
import { addDays, countDaysBetween } from '../time/calendar'
import { getDaySchedule } from '../timetable/occurrences'
import { findMatchingSubject, matchSlots } from '../timetable/rescanMatching'
import { createSchedule } from '../timetable/schedule'
import { buildTimetableEdit } from '../timetable/timetableDraft'
import { applyTimetableEdit } from './applyPendingWrites'

const DAY_COUNT = 16 * 7
const RESCAN_DAY_INDEX = 8 * 7 + 2
const SUBJECT_NAMES = ['Maths', 'Physics', 'Lab']

// Rows are [weekday, start, subject, weeks]. The rescan shifts a class, moves one to another day and drops one.
const FIRST_SHEET = [
  [1, '09:00', 'Maths'],
  [1, '10:00', 'Physics'],
  [3, '09:00', 'Maths'],
  [4, '14:00', 'Lab', 'odd'],
  [5, '11:00', 'Physics'],
]
const SECOND_SHEET = [
  [1, '11:00', 'Maths'],
  [2, '10:00', 'Physics'],
  [3, '09:00', 'Maths'],
  [4, '14:00', 'Lab', 'odd'],
]

const dayArbitrary = fc.record({
  event: fc.constantFrom('none', 'none', 'none', 'holiday', 'cancelFirstClass', 'followMonday', 'extraMaths'),
  /** A late holiday or cancellation is announced after the student has marked the day. */
  isAnnouncedLate: fc.boolean(),
  isOffline: fc.boolean(),
  statusBySubject: fc.record(
    Object.fromEntries(
      SUBJECT_NAMES.map((name) => [name, fc.constantFrom('present', 'present', 'absent', 'cancelled')]),
    ),
  ),
})

/** Counts from the printed sheets alone, with none of the app's code. */
function countIndependently(days) {
  const totals = Object.fromEntries(SUBJECT_NAMES.map((name) => [name, { present: 0, absent: 0, cancelled: 0 }]))
  days.forEach(({ event, statusBySubject }, dayIndex) => {
    if (event === 'holiday') return
    const weekday = event === 'followMonday' ? 1 : (dayIndex % 7) + 1
    const isOddWeek = Math.floor(dayIndex / 7) % 2 === 0
    const sheet = dayIndex < RESCAN_DAY_INDEX ? FIRST_SHEET : SECOND_SHEET
    const names = sheet.filter((row) => row[0] === weekday && (!row[3] || isOddWeek)).map((row) => row[2])
    if (event === 'cancelFirstClass') names.shift()
    if (event === 'extraMaths') names.push('Maths')
    for (const name of names) totals[name][statusBySubject[name]] += 1
  })
  return SUBJECT_NAMES.map((name) => {
    const { present, absent } = totals[name]
    return [present, present + absent, Math.round((1000 * present) / (present + absent)) / 10]
  })
}

function scanSheet(timetable, sheet, date) {
  const scannedSlots = sheet.map(([weekday, start, name, weekParity = 'every']) => {
    const subjectId = findMatchingSubject(timetable, { name: name.toUpperCase(), code: null }).id
    return buildSlot({ weekday, start, end: start.replace(':00', ':50'), subjectId, weekParity })
  })
  const draft = { subjects: timetable.subjects, slots: matchSlots(timetable, scannedSlots, date) }
  return applyTimetableEdit(timetable, buildTimetableEdit(timetable, draft, date, randomUUID))
}

function announceEvent(timetable, event, date) {
  if (event === 'holiday') return { ...timetable, holidays: [...timetable.holidays, buildHoliday({ startDate: date })] }
  if (event === 'followMonday') return { ...timetable, dayOverrides: [...timetable.dayOverrides, { date, weekday: 1 }] }
  if (event === 'extraMaths') {
    const validity = { isExtra: true, validFrom: date, validUntil: addDays(date, 1) }
    const extra = buildSlot({ subjectId: timetable.subjects[0].id, start: '17:00', end: '18:00', ...validity })
    return { ...timetable, slots: [...timetable.slots, extra] }
  }
  const [first] = getDaySchedule(createSchedule(timetable), date).occurrences
  if (event === 'none' || !first) return timetable
  const override = { slotId: first.slotId, date, isCancelled: true, start: null, end: null, room: null }
  return { ...timetable, slotOverrides: [...timetable.slotOverrides, override] }
}

async function simulateSemester(days) {
  const subjects = SUBJECT_NAMES.map((name) => buildSubject({ name }))
  let timetable = scanSheet(buildTimetable({ subjects, termStart: MONDAY }), FIRST_SHEET, MONDAY)
  const server = createMemorySyncServer(buildStudentData({ timetable }))
  const keyValueStore = createMemoryKeyValueStore()
  let phone = await openTestSyncEngine(server, keyValueStore)
  await phone.synchronize()

  function publish(nextTimetable) {
    timetable = nextTimetable
    server.publishTimetables([timetable])
  }

  async function markUnmarkedClasses(date) {
    const data = phone.requireData()
    const writes = selectUnmarkedOccurrences(data, { date, time: '23:00' }).map((occurrence) => {
      const status = days[countDaysBetween(MONDAY, occurrence.date)].statusBySubject[occurrence.subject.name]
      return createRecordWrite(data.records, toRecordTarget(occurrence), status, Date.parse(date))
    })
    await phone.enqueueWrites(writes)
  }

  for (const [dayIndex, { event, isAnnouncedLate, isOffline }] of days.entries()) {
    const date = addDays(MONDAY, dayIndex)
    // The student marks what the phone shows, so it must know of a change that replaces classes with others.
    const replacesClasses = dayIndex === RESCAN_DAY_INDEX || event === 'followMonday'
    const isLate = isAnnouncedLate && !replacesClasses
    if (dayIndex === RESCAN_DAY_INDEX) publish(scanSheet(timetable, SECOND_SHEET, date))
    if (!isLate) publish(announceEvent(timetable, event, date))
    if (!isOffline || replacesClasses) await phone.synchronize()
    await markUnmarkedClasses(date)
    if (isLate) publish(announceEvent(timetable, event, date))
    if (dayIndex % 7 === 6) phone = await openTestSyncEngine(server, keyValueStore)
  }
  await phone.synchronize()
  await markUnmarkedClasses(addDays(MONDAY, DAY_COUNT - 1))
  await phone.synchronize()

  const secondPhone = await openTestSyncEngine(server, createMemoryKeyValueStore())
  await secondPhone.synchronize()
  const attendanceBySubjectId = selectAttendanceBySubjectId(secondPhone.requireData())
  return subjects
    .map(({ id }) => attendanceBySubjectId.get(id))
    .map(({ presentCount, heldCount, attendancePercent }) => [presentCount, heldCount, attendancePercent])
}

beforeAll(() => onlineManager.setOnline(false))

test('16 weeks with a rescan, holidays, one-off changes and offline spells end with the independent count', async () => {
  const semesterArbitrary = fc.array(dayArbitrary, { minLength: DAY_COUNT, maxLength: DAY_COUNT })
  const property = fc.asyncProperty(semesterArbitrary, async (days) => {
    expect(await simulateSemester(days)).toEqual(countIndependently(days))
  })
  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true })
})
