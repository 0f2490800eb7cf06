import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
} from '../testing/factories'
import { createRecordsCsv, createTotalsCsv } from './attendanceCsv'

const slot = buildSlot()
const listRows = (csv) => csv.split('\r\n').slice(1).filter(Boolean)

test('a record is a row with its date, subject and status', () => {
  expect(listRows(createRecordsCsv(buildStudentData({ records: [buildRecord(slot)] })))).toEqual([
    '"2027-01-11","10:00","11:00","Operating Systems",,"Present","Yes",,"2025 CSE, A"',
  ])
})

test('a deleted record has no row', () => {
  expect(listRows(createRecordsCsv(buildStudentData({ records: [buildRecord(slot, { status: null })] })))).toEqual([])
})

test('a record on a holiday says why it is not counted', () => {
  const data = buildStudentData({
    timetable: buildTimetable({ holidays: [buildHoliday()] }),
    records: [buildRecord(slot)],
  })

  expect(createRecordsCsv(data)).toContain('"Present","No","Holiday: Founders Day"')
})

test('the totals give each subject its percentage and hint', () => {
  const records = buildWeeklyRecords(slot, ['present', 'present', 'present', 'absent', 'absent'])

  expect(listRows(createTotalsCsv(buildStudentData({ records })))).toEqual([
    '"Operating Systems",,"3","5","60","Must attend 3","2025 CSE, A"',
  ])
})

test.each([
  ['=1+1', `"'=1+1"`],
  ['=1+1\n2', `"'=1+1\n2"`],
  ['@SUM(A1)', `"'@SUM(A1)"`],
  ['Law, "Ethics"\nand Society', '"Law, ""Ethics""\nand Society"'],
])('a subject named %j stays text', (name, expected) => {
  const timetable = buildTimetable({ subjects: [{ ...DEFAULT_SUBJECT, name }] })

  expect(createRecordsCsv(buildStudentData({ timetable, records: [buildRecord(slot)] }))).toContain(`,${expected},`)
})
