import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
  MONDAY,
} from '../testing/factories'
import { findRecoveryDate } from './recoveryDate'

const slot = buildSlot()
/** 1 of 2 at a goal of 75% must attend 2. */
const belowGoalRecords = buildWeeklyRecords(slot, ['present', 'absent'])

function findDate({ time = '09:00', records = belowGoalRecords, ...timetableFields } = {}) {
  const data = buildStudentData({ timetable: buildTimetable({ slots: [slot], ...timetableFields }), records })
  return findRecoveryDate(data, DEFAULT_SUBJECT.id, { date: MONDAY, time })
}

test('an ongoing unmarked class counts towards recovery', () => {
  expect(findDate({ time: '10:20' })).toBe('2027-01-18')
})

test('a class that has ended does not count towards recovery', () => {
  expect(findDate({ time: '11:00' })).toBe('2027-01-25')
})

test('an ongoing class that is marked present is not counted twice', () => {
  expect(findDate({ time: '10:20', records: [...belowGoalRecords, buildRecord(slot)] })).toBe('2027-01-18')
})

test('a holiday delays recovery', () => {
  expect(findDate({ holidays: [buildHoliday({ startDate: '2027-01-18' })] })).toBe('2027-01-25')
})

test('there is no recovery date when the term ends first', () => {
  expect(findDate({ termEnd: '2027-01-17' })).toBeNull()
})

test('there is no recovery date at or above the goal', () => {
  expect(findDate({ records: buildWeeklyRecords(slot, ['present']) })).toBeNull()
})

test('a recovery of twelve weekly classes is found', () => {
  const records = buildWeeklyRecords(slot, ['absent', 'absent', 'absent', 'absent'])

  expect(findDate({ records })).toBe('2027-03-29')
})
