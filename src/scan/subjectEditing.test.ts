import { randomUUID } from 'node:crypto'

import { applyTimetableEdit } from '../sync/applyPendingWrites'
import { buildSlot, buildSubject, buildTimetable, MONDAY } from '../testing/factories'
import { buildScanDraft } from '../testing/scanFactories'
import { buildTimetableEdit } from '../timetable/timetableDraft'
import { buildDraftToSave } from './draftToSave'
import { applySubjectEdit, listReviewSubjects, undoMerge } from './subjectEditing'
import { NEW_SUBJECT_MATCH, toSubjectEdit } from './subjectFormValues'

const databases = buildSubject({ name: 'Database Systems', code: 'CS301' })
const physics = buildSubject({ name: 'Physics' })
const timetable = buildTimetable({ subjects: [databases, physics], slots: [buildSlot({ subjectId: databases.id })] })

function editSubject(draft, name, values) {
  const subjects = listReviewSubjects(timetable, draft)
  const source = subjects.find(({ subject }) => subject.name === name)
  const formValues = {
    name,
    colour: source.subject.colour,
    matchId: source.subject.id,
    movesAttendance: false,
    ...values,
  }
  const otherSubjects = subjects.filter((subject) => subject !== source)
  return applySubjectEdit(draft, source, toSubjectEdit(source, otherSubjects, formValues, randomUUID))
}

const countRowsByName = (draft) =>
  Object.fromEntries(listReviewSubjects(timetable, draft).map(({ subject, rows }) => [subject.name, rows.length]))
const buildEdit = (draft) =>
  buildTimetableEdit(timetable, buildDraftToSave(timetable, draft, 'replace', MONDAY), MONDAY, randomUUID)

test('one rename changes the subject on every day', () => {
  const draft = buildScanDraft([{ subject: 'Maths' }, { subject: 'Maths', weekday: 2 }], timetable)

  expect(countRowsByName(editSubject(draft, 'Maths', { name: 'Calculus' })).Calculus).toBe(2)
})

test("typing another subject's name merges into it", () => {
  const draft = buildScanDraft([{ subject: 'Phvsics' }, { subject: 'Physics', weekday: 2 }], timetable)

  expect(countRowsByName(editSubject(draft, 'Phvsics', { name: 'physics' }))).toEqual({
    'Database Systems': 0,
    Physics: 2,
  })
})

test('matching DBMS to Database Systems stores only an alias', () => {
  const draft = editSubject(buildScanDraft([{ subject: 'DBMS' }], timetable), 'DBMS', { matchId: databases.id })

  expect(buildEdit(draft)).toMatchObject({ subjects: [{ name: 'DBMS', mergedIntoId: databases.id }], slots: [] })
})

describe('a scanned subject that was wrongly matched by its code', () => {
  const draft = buildScanDraft([{ subject: 'Compilers', code: 'CS301' }], timetable)

  test('becomes a new subject without renaming the stored one', () => {
    const edited = editSubject(draft, 'Database Systems', { matchId: NEW_SUBJECT_MATCH, name: 'Compilers' })

    expect(countRowsByName(edited)).toEqual({ Compilers: 1, 'Database Systems': 0, Physics: 0 })
  })

  test('moves to another subject without the attendance', () => {
    const edited = editSubject(draft, 'Database Systems', { matchId: physics.id })

    expect(buildEdit(edited)).toMatchObject({ subjects: [], slots: [{ subjectId: physics.id }] })
  })
})

test('a merge that moves attendance is saved on the source subject', () => {
  const draft = buildScanDraft([{ subject: 'Database Systems' }], timetable)

  const edited = editSubject(draft, 'Database Systems', { matchId: physics.id, movesAttendance: true })

  expect(buildEdit(edited).subjects).toMatchObject([{ id: databases.id, mergedIntoId: physics.id }])
})

test('undoing a merge gives the subject its classes back', () => {
  const draft = buildScanDraft([{ subject: 'Optics' }], timetable)
  const source = listReviewSubjects(timetable, draft).find(({ subject }) => subject.name === 'Optics')

  const restored = undoMerge(editSubject(draft, 'Optics', { matchId: physics.id }), source)

  expect(countRowsByName(restored)).toEqual({ 'Database Systems': 0, Optics: 1, Physics: 0 })
})

test('a corrected match is remembered by the next scan', () => {
  const edited = editSubject(buildScanDraft([{ subject: 'DBMS' }], timetable), 'DBMS', { matchId: databases.id })
  const savedTimetable = applyTimetableEdit(timetable, buildEdit(edited))

  expect(buildScanDraft([{ subject: 'DBMS' }], savedTimetable).rows).toMatchObject([{ subjectId: databases.id }])
})
