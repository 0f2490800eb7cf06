import { buildSlot, buildStudentData, buildSubject, buildSubjectPreference, buildTimetable } from '../testing/factories'
import { hasOpenChoices, selectClassChoices, summarizeChoices, toggleGroup } from './classChoices'

const [biology, music] = [buildSubject({ name: 'Biology' }), buildSubject({ name: 'Music' })]

function buildChoices(biologySlot, musicSlot, options = {}) {
  const slots = [buildSlot({ subjectId: biology.id, ...biologySlot }), buildSlot({ subjectId: music.id, ...musicSlot })]
  return selectClassChoices(
    buildStudentData({ timetable: buildTimetable({ subjects: [biology, music], slots }), ...options }),
  )
}

const buildLabChoices = (options) => buildChoices({ group: 'B1' }, { group: 'B2' }, options)
const listElectiveNames = ({ subjects }) =>
  subjects.filter(({ isElective }) => isElective).map(({ subject }) => subject.name)
const hideMusic = { subjectPreferences: [buildSubjectPreference({ subjectId: music.id, isHidden: true })] }

test('subjects that run at the same time are electives', () => {
  expect(listElectiveNames(buildChoices({}, {}))).toEqual(['Biology', 'Music'])
})

test('parallel labs of different groups are not electives', () => {
  expect(listElectiveNames(buildLabChoices())).toEqual([])
})

test.each([
  ['no groups or electives', buildChoices({}, { weekday: 2 }), false],
  ['groups not chosen', buildLabChoices(), true],
  ['a group chosen', buildLabChoices({ groups: ['B2'] }), false],
  ['every elective shown', buildChoices({}, {}), true],
  ['an elective hidden', buildChoices({}, {}, hideMusic), false],
])('hasOpenChoices with %s', (_description, choices, expected) => {
  expect(hasOpenChoices(choices)).toBe(expected)
})

test('a second group adds to the first', () => {
  expect(toggleGroup(buildLabChoices({ groups: ['b2'] }).groups, 'B1')).toEqual(['B1', 'B2'])
})

test('the summary names the group and counts hidden subjects', () => {
  expect(summarizeChoices(buildLabChoices({ groups: ['B2'], ...hideMusic }))).toBe('Group B2 · 1 subject hidden')
})
