import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildSubject,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
} from '../testing/factories'
import { listRecentEntries, selectSubjectHistory } from './subjectHistory'

const slot = buildSlot()

function buildHistory(records, timetableFields = {}) {
  const data = buildStudentData({ timetable: buildTimetable(timetableFields), records })
  return selectSubjectHistory(data, DEFAULT_SUBJECT.id)
}

test('records are grouped by month, the latest first', () => {
  const months = buildHistory(buildWeeklyRecords(slot, ['present', 'absent', 'present']))

  expect(months.map(({ month, entries }) => [month, entries.map(({ date }) => date)])).toEqual([
    ['2027-01', ['2027-01-04']],
    ['2026-12', ['2026-12-28', '2026-12-21']],
  ])
})

test('a deleted record is not listed', () => {
  expect(buildHistory([buildRecord(slot, { status: null })])).toEqual([])
})

test('the records of a merged subject are listed under its successor', () => {
  const merged = buildSubject({ name: 'OS', mergedIntoId: DEFAULT_SUBJECT.id })

  const months = buildHistory([buildRecord(slot, { subjectId: merged.id })], { subjects: [DEFAULT_SUBJECT, merged] })

  expect(months[0].entries).toHaveLength(1)
})

test('the recent entries are the latest that are not excluded, the oldest first', () => {
  const records = buildWeeklyRecords(slot, ['present', 'absent', 'cancelled', 'present'])
  const months = buildHistory(records, { holidays: [buildHoliday({ startDate: '2027-01-04' })] })

  expect(listRecentEntries(months, 2).map(({ status }) => status)).toEqual(['absent', 'cancelled'])
})
