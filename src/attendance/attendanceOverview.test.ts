import {
  buildSlot,
  buildStudentData,
  buildSubject,
  buildSubjectPreference,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
  MONDAY,
} from '../testing/factories'
import { selectAttendanceOverview } from './attendanceOverview'

const listNames = (subjects) => subjects.map(({ subject }) => subject.name)

function buildOverview(statusesByName, { hiddenName } = {}) {
  const subjects = Object.keys(statusesByName).map((name) => buildSubject({ name }))
  const slots = subjects.map(({ id }) => buildSlot({ subjectId: id }))
  const data = buildStudentData({
    timetable: buildTimetable({ subjects, slots }),
    records: slots.flatMap((slot, index) => buildWeeklyRecords(slot, statusesByName[subjects[index].name])),
    subjectPreferences: subjects.map(({ id, name }) =>
      buildSubjectPreference({ subjectId: id, isHidden: name === hiddenName }),
    ),
  })
  return selectAttendanceOverview(data)
}

test('the subjects most at risk come first, and those with no records last', () => {
  const { subjects } = buildOverview({
    Algebra: [],
    Biology: ['present', 'present', 'present'],
    Chemistry: ['present'],
    Drawing: ['absent', 'present'],
    Economics: ['absent'],
  })

  expect(listNames(subjects)).toEqual(['Economics', 'Drawing', 'Chemistry', 'Biology', 'Algebra'])
})

test('the overall figure pools the classes and does not average the percentages', () => {
  const { overall } = buildOverview({ Algebra: ['absent'], Biology: ['present', 'present', 'present'] })

  expect(overall).toEqual({ presentCount: 3, heldCount: 4, attendancePercent: 75, belowGoalSubjectCount: 1 })
})

test('a hidden elective is listed apart and left out of the overall figure', () => {
  const overview = buildOverview({ Algebra: ['present'], Drawing: ['absent'] }, { hiddenName: 'Drawing' })

  expect([listNames(overview.hiddenSubjects), overview.overall.attendancePercent]).toEqual([['Drawing'], 100])
})

test.each([
  [['present'], [DEFAULT_SUBJECT.name]],
  [[], []],
])('after its last slot is deleted, a subject with the records %j is listed as %j', (statuses, expectedNames) => {
  const slot = buildSlot({ validUntil: MONDAY })
  const data = buildStudentData({
    timetable: buildTimetable({ slots: [slot] }),
    records: buildWeeklyRecords(slot, statuses),
  })

  expect(listNames(selectAttendanceOverview(data).subjects)).toEqual(expectedNames)
})

test('a subject that only another group has is not listed', () => {
  const lab = buildSubject({ name: 'Robotics Lab' })
  const slots = [buildSlot({ group: 'B2' }), buildSlot({ subjectId: lab.id, group: 'B1' })]
  const timetable = buildTimetable({ subjects: [DEFAULT_SUBJECT, lab], slots })

  const { subjects } = selectAttendanceOverview(buildStudentData({ timetable, groups: ['B2'] }))

  expect(listNames(subjects)).toEqual(['Operating Systems'])
})
