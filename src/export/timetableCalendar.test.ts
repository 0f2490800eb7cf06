import { expandCalendar } from '../testing/expandCalendar'
import { buildHoliday, buildSlot, buildSubject, buildTimetable, DEFAULT_SUBJECT, MONDAY } from '../testing/factories'
import { listOccurrences } from '../timetable/occurrences'
import { createSchedule } from '../timetable/schedule'
import { createTimetableCalendar, getCalendarRange } from './timetableCalendar'

const listTermOccurrences = (timetable) =>
  listOccurrences(createSchedule(timetable), ...getCalendarRange(timetable, MONDAY))
const exportAndExpand = (timetable) =>
  expandCalendar(createTimetableCalendar(listTermOccurrences(timetable), new Date()))

test("an independent parser expands a term to exactly the app's occurrences", () => {
  const lab = buildSubject({ name: 'Database Lab' })
  const lecture = buildSlot()
  const change = { slotId: lecture.id, isCancelled: false, start: null, end: null, room: null }
  const timetable = buildTimetable({
    termStart: '2027-02-15',
    termEnd: '2027-03-31',
    subjects: [DEFAULT_SUBJECT, lab],
    slots: [lecture, buildSlot({ subjectId: lab.id, weekday: 3, start: '14:00', end: '16:00', weekParity: 'even' })],
    holidays: [buildHoliday({ startDate: '2027-02-22' })],
    slotOverrides: [
      { ...change, date: '2027-03-15', isCancelled: true },
      { ...change, date: '2027-03-08', start: '12:00', end: '13:00' },
    ],
    dayOverrides: [{ date: '2027-03-20', weekday: 1 }],
  })
  const expected = [
    '2027-02-15 10:00-11:00 Operating Systems',
    '2027-02-24 14:00-16:00 Database Lab',
    '2027-03-01 10:00-11:00 Operating Systems',
    '2027-03-08 12:00-13:00 Operating Systems',
    '2027-03-10 14:00-16:00 Database Lab',
    '2027-03-20 10:00-11:00 Operating Systems',
    '2027-03-22 10:00-11:00 Operating Systems',
    '2027-03-24 14:00-16:00 Database Lab',
    '2027-03-29 10:00-11:00 Operating Systems',
  ]

  expect(
    listTermOccurrences(timetable).map(({ date, start, end, subject }) => `${date} ${start}-${end} ${subject.name}`),
  ).toEqual(expected)
  expect(exportAndExpand(timetable)).toEqual(expected)
})

test('times have no zone, so that they keep their wall-clock time across daylight saving', () => {
  const occurrences = listTermOccurrences(buildTimetable({ slots: [buildSlot()] }))

  expect(createTimetableCalendar(occurrences, new Date())).toContain('\r\nDTSTART:20270111T100000\r\n')
})

test('a timetable with no term dates exports 16 weeks', () => {
  expect(exportAndExpand(buildTimetable({ slots: [buildSlot()] }))).toHaveLength(16)
})

test.each([
  ['=1+1', '=1+1'],
  ['Law, "Ethics"; Society', 'Law, "Ethics"; Society'],
  ['Maths\r\nEND:VEVENT', 'Maths\nEND:VEVENT'],
  ['गणित 📐'.repeat(10), 'गणित 📐'.repeat(10)],
])('a subject named %j stays text', (name, expected) => {
  const timetable = buildTimetable({ subjects: [{ ...DEFAULT_SUBJECT, name }], slots: [buildSlot()], termEnd: MONDAY })

  expect(exportAndExpand(timetable)).toEqual([`2027-01-11 10:00-11:00 ${expected}`])
})
