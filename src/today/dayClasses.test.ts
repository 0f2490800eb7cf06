import {
  buildRecord,
  buildSlot,
  buildStudentData,
  buildSubject,
  buildTimetable,
  DEFAULT_SUBJECT,
  MONDAY,
} from '../testing/factories'
import { selectDayClasses } from './dayClasses'

const now = { date: MONDAY, time: '10:20' }

test('only classes that have started and have no record can be marked at once', () => {
  const slots = [
    buildSlot({ start: '08:00', end: '09:00' }),
    buildSlot({ start: '09:00', end: '10:00' }),
    buildSlot({ start: '10:00', end: '11:00' }),
    buildSlot({ start: '11:00', end: '12:00' }),
  ]
  const data = buildStudentData({ timetable: buildTimetable({ slots }), records: [buildRecord(slots[0])] })

  expect(selectDayClasses(data, MONDAY, now).unmarkedOccurrences.map(({ start }) => start)).toEqual(['09:00', '10:00'])
})

test("a past class keeps its record's subject and time after its slot is edited", () => {
  const physics = buildSubject({ name: 'Physics' })
  const slot = buildSlot()
  const editedSlot = { ...slot, subjectId: physics.id, start: '14:00', end: '15:00' }
  const data = buildStudentData({
    timetable: buildTimetable({ subjects: [DEFAULT_SUBJECT, physics], slots: [editedSlot] }),
    records: [buildRecord(slot, { date: '2027-01-04' })],
  })

  expect(selectDayClasses(data, '2027-01-04', now).occurrences).toMatchObject([
    { subject: { name: 'Operating Systems' }, start: '10:00' },
  ])
})

describe("after an edit of today's marked class", () => {
  const physics = buildSubject({ name: 'Physics' })
  const slot = buildSlot()

  function getClassesAfterEdit(changes) {
    const timetable = buildTimetable({ subjects: [DEFAULT_SUBJECT, physics], slots: [{ ...slot, ...changes }] })
    return selectDayClasses(buildStudentData({ timetable, records: [buildRecord(slot)] }), MONDAY, now)
  }

  test('it shows its new time', () => {
    expect(getClassesAfterEdit({ start: '10:15' }).occurrences).toMatchObject([{ start: '10:15' }])
  })

  test('it shows the subject that the mark counts for', () => {
    expect(getClassesAfterEdit({ subjectId: physics.id }).occurrences[0].subject.name).toBe('Operating Systems')
  })

  test('the ongoing card shows that subject too', () => {
    expect(getClassesAfterEdit({ subjectId: physics.id }).ongoing.subject.name).toBe('Operating Systems')
  })
})
