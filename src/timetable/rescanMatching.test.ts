import { buildSlot, buildSubject, buildTimetable, MONDAY } from '../testing/factories'
import { findMatchingSubject, matchSlots } from './rescanMatching'

describe('findMatchingSubject', () => {
  const databases = buildSubject({ name: 'Database Systems', code: 'CS201' })
  const lab = buildSubject({ name: 'Database Lab', code: 'CS201' })
  const networks = buildSubject({ name: 'Computer Networks' })
  const alias = buildSubject({ name: 'CN', mergedIntoId: networks.id })
  const timetable = buildTimetable({ subjects: [databases, lab, networks, alias] })

  test.each([
    ['the code before the name', { name: 'Computer Networks', code: 'cs-201' }, databases],
    ['the name among subjects with one code', { name: 'Database Lab', code: 'CS201' }, lab],
    ['the normalised name', { name: ' computer  NETWORKS', code: null }, networks],
    ['a code that was read as the name', { name: 'CS 201', code: null }, databases],
    ['the name of a merged subject', { name: 'CN', code: null }, networks],
    ['nothing for a neighbouring code', { name: 'CS202', code: 'CS202' }, null],
  ])('matches %s', (_title, scanned, expected) => {
    expect(findMatchingSubject(timetable, scanned)).toBe(expected)
  })

  test('matches a subject before an alias of the same name', () => {
    const nutrition = buildSubject({ name: 'CN' })
    const subjects = [networks, alias, nutrition]

    expect(findMatchingSubject(buildTimetable({ subjects }), { name: 'CN', code: null })).toBe(nutrition)
  })
})

describe('matchSlots', () => {
  const listMatchedIds = (storedFields, scannedFields) =>
    matchSlots(
      buildTimetable({ slots: storedFields.map(buildSlot) }),
      scannedFields.map((fields) => buildSlot({ id: 'new', ...fields })),
      MONDAY,
    ).map(({ id }) => id)

  test('the same weekday, group and start match although the subject changed', () => {
    expect(listMatchedIds([{ id: 'stored' }], [{ subjectId: 'another' }])).toEqual(['stored'])
  })

  test('parallel electives keep their own slots', () => {
    const stored = [
      { id: 'first', subjectId: 'robotics' },
      { id: 'second', subjectId: 'graphics' },
    ]

    expect(listMatchedIds(stored, [{ subjectId: 'graphics' }, { subjectId: 'robotics' }])).toEqual(['second', 'first'])
  })

  test('a moved class matches the nearest start of its subject', () => {
    const stored = [
      { id: 'morning', start: '09:00' },
      { id: 'afternoon', start: '14:00' },
    ]

    expect(listMatchedIds(stored, [{ start: '13:00' }])).toEqual(['afternoon'])
  })

  test('a class whose group was renamed keeps its slot', () => {
    expect(listMatchedIds([{ id: 'stored', group: 'B1' }], [{ group: 'Batch 1' }])).toEqual(['stored'])
  })

  test('a class on another weekday is new', () => {
    expect(listMatchedIds([{ id: 'stored' }], [{ weekday: 2 }])).toEqual(['new'])
  })

  test('a stored slot is matched once', () => {
    expect(listMatchedIds([{ id: 'stored' }], [{ start: '08:00' }, {}])).toEqual(['new', 'stored'])
  })

  test('a current slot is matched before its duplicate that was deleted today', () => {
    expect(listMatchedIds([{ id: 'deleted', validUntil: MONDAY }, { id: 'current' }], [{}])).toEqual(['current'])
  })

  test('an alternate-week class stays one', () => {
    const timetable = buildTimetable({ slots: [buildSlot({ weekParity: 'odd' })] })

    expect(matchSlots(timetable, [buildSlot()], MONDAY)).toMatchObject([{ weekParity: 'odd' }])
  })
})
