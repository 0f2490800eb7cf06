import {
  buildRecord,
  buildSlot,
  buildStudentData,
  buildSubjectPreference,
  buildTimetable,
  MONDAY,
} from '../testing/factories'
import { selectUnmarkedOccurrences } from './unmarkedOccurrences'

const slot = buildSlot()

function listUnmarkedDates(options, time = '12:00') {
  const data = buildStudentData({
    timetable: buildTimetable({ slots: [slot] }),
    followedFrom: '2027-01-01',
    ...options,
  })
  return selectUnmarkedOccurrences(data, { date: MONDAY, time }).map(({ date }) => date)
}

test('classes since the student started following are unmarked', () => {
  expect(listUnmarkedDates({})).toEqual(['2027-01-04', '2027-01-11'])
})

test('a class in progress is not yet unmarked', () => {
  expect(listUnmarkedDates({}, '10:59')).toEqual(['2027-01-04'])
})

test('a class with a record is not unmarked', () => {
  expect(listUnmarkedDates({ records: [buildRecord(slot, { status: 'cancelled' })] })).toEqual(['2027-01-04'])
})

test('a class whose record was deleted is unmarked again', () => {
  expect(listUnmarkedDates({ records: [buildRecord(slot, { status: null })] })).toEqual(['2027-01-04', '2027-01-11'])
})

test('classes before the baseline date are not unmarked', () => {
  const baseline = { attendedCount: 8, heldCount: 12, baselineDate: MONDAY }

  expect(listUnmarkedDates({ subjectPreferences: [buildSubjectPreference({ baseline })] })).toEqual(['2027-01-11'])
})

test('a marked class whose slot was deleted and added again is not unmarked', () => {
  const deletedSlot = buildSlot({ validUntil: MONDAY })
  const timetable = buildTimetable({ slots: [deletedSlot, buildSlot({ validFrom: MONDAY })] })

  expect(listUnmarkedDates({ timetable, records: [buildRecord(deletedSlot)] })).toEqual(['2027-01-04'])
})

test('an extra class is unmarked when the mark of the class that it replaces no longer counts', () => {
  const extraSlot = buildSlot({ isExtra: true, validFrom: MONDAY, validUntil: '2027-01-12' })
  const slotOverrides = [{ slotId: slot.id, date: MONDAY, isCancelled: true, start: null, end: null, room: null }]
  const timetable = buildTimetable({ slots: [slot, extraSlot], slotOverrides })

  expect(listUnmarkedDates({ timetable, records: [buildRecord(slot)] })).toEqual(['2027-01-04', '2027-01-11'])
})
