import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildTimetable,
  buildWeeklyRecords,
  MONDAY,
} from '../testing/factories'
import { forecastAttendance } from './forecast'

const slot = buildSlot()
const now = { date: MONDAY, time: '08:00' }
const threeOfFour = buildWeeklyRecords(slot, ['present', 'present', 'present', 'absent'])

function forecastPercents(missedDates, { attendsOtherClasses = false, holidays = [], records = threeOfFour } = {}) {
  const data = buildStudentData({ timetable: buildTimetable({ slots: [slot], holidays }), records })
  const missedClasses = missedDates.map((date) => ({ slotId: slot.id, date }))
  return forecastAttendance(data, now, { missedClasses, attendsOtherClasses }).map(
    ({ result }) => result.attendancePercent,
  )
}

test('each missed class counts as an absence', () => {
  expect(forecastPercents([MONDAY, '2027-01-25'])).toEqual([50])
})

test('the classes before a missed one can count as attended', () => {
  expect(forecastPercents(['2027-01-25'], { attendsOtherClasses: true })).toEqual([71.4])
})

test('a class that a holiday has since cleared is not missed', () => {
  expect(forecastPercents([MONDAY], { holidays: [buildHoliday()] })).toEqual([])
})

test('a class that has since been marked is not counted twice', () => {
  expect(forecastPercents([MONDAY], { records: [buildRecord(slot, { status: 'absent' })] })).toEqual([])
})

test('a class that was marked under a slot since replaced is not counted twice', () => {
  expect(forecastPercents([MONDAY], { records: [buildRecord(buildSlot(), { status: 'absent' })] })).toEqual([])
})
