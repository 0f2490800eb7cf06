import { applyPendingWrites } from '../sync/applyPendingWrites'
import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildSubject,
  buildSubjectPreference,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
  MONDAY,
} from '../testing/factories'
import { createBaselineWrites } from './attendanceWrites'
import { selectAttendanceBySubjectId } from './subjectAttendance'

const slot = buildSlot()
const baseline = { attendedCount: 8, heldCount: 12, baselineDate: MONDAY }

function readFraction(data) {
  const { presentCount, heldCount } = selectAttendanceBySubjectId(data).get(DEFAULT_SUBJECT.id)
  return `${presentCount}/${heldCount}`
}

test('cancelled records count in neither part', () => {
  const records = buildWeeklyRecords(slot, ['present', 'present', 'cancelled'])

  expect(readFraction(buildStudentData({ records }))).toBe('2/2')
})

test('a deleted record does not count', () => {
  expect(readFraction(buildStudentData({ records: [buildRecord(slot, { status: null })] }))).toBe('0/0')
})

test('a record on a holiday does not count', () => {
  const timetable = buildTimetable({ holidays: [buildHoliday()] })

  expect(readFraction(buildStudentData({ timetable, records: [buildRecord(slot)] }))).toBe('0/0')
})

test('a record on a holiday from which the section is exempt counts', () => {
  const timetable = buildTimetable({ holidays: [buildHoliday({ isExempt: true })] })

  expect(readFraction(buildStudentData({ timetable, records: [buildRecord(slot)] }))).toBe('1/1')
})

test('a record of a class that a maintainer cancelled does not count', () => {
  const override = { slotId: slot.id, date: MONDAY, isCancelled: true, start: null, end: null, room: null }
  const timetable = buildTimetable({ slotOverrides: [override] })

  expect(readFraction(buildStudentData({ timetable, records: [buildRecord(slot)] }))).toBe('0/0')
})

test('a record of an earlier section ignores the holidays of the current one', () => {
  const timetable = buildTimetable({ subjects: [], holidays: [buildHoliday()] })
  const data = buildStudentData({ timetable, earlierTimetables: [buildTimetable()], records: [buildRecord(slot)] })

  expect(readFraction(data)).toBe('1/1')
})

test('a record on the baseline date adds to the baseline', () => {
  const subjectPreferences = [buildSubjectPreference({ baseline })]

  expect(readFraction(buildStudentData({ subjectPreferences, records: [buildRecord(slot)] }))).toBe('9/13')
})

test('records before the baseline date do not count', () => {
  const subjectPreferences = [buildSubjectPreference({ baseline })]
  const records = buildWeeklyRecords(slot, ['present', 'absent'])

  expect(readFraction(buildStudentData({ subjectPreferences, records }))).toBe('8/12')
})

describe('after a merge', () => {
  const merged = buildSubject({ name: 'OS', mergedIntoId: DEFAULT_SUBJECT.id })
  const data = buildStudentData({
    timetable: buildTimetable({ subjects: [DEFAULT_SUBJECT, merged] }),
    records: [
      ...buildWeeklyRecords(slot, ['present']),
      ...buildWeeklyRecords(buildSlot({ subjectId: merged.id }), ['present', 'absent']),
    ],
  })

  test('the records of both subjects count for the remaining one', () => {
    expect(readFraction(data)).toBe('2/3')
  })

  test('a baseline from before the merge covers the earlier records of both subjects', () => {
    const account = { ...data.account, subjectPreferences: [buildSubjectPreference({ baseline })] }

    expect(readFraction({ ...data, account })).toBe('8/12')
  })

  test('a new baseline replaces the earlier records of both subjects', () => {
    const writes = createBaselineWrites(data, DEFAULT_SUBJECT.id, baseline, 0)

    expect(readFraction(applyPendingWrites(data, writes))).toBe('8/12')
  })
})
