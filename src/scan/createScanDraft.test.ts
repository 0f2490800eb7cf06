import { buildSubject, buildTimetable, DEFAULT_SUBJECT } from '../testing/factories'
import { buildScanDraft } from '../testing/scanFactories'
import { reviewDraftSchema } from './reviewDraft'

test('spellings that differ in case or punctuation are one subject', () => {
  const draft = buildScanDraft([{ subject: 'DBMS Lab' }, { subject: 'dbms-lab' }])

  expect(draft.subjects.map(({ name }) => name)).toEqual(['DBMS Lab'])
})

test('one name under two codes is two subjects', () => {
  const draft = buildScanDraft([
    { subject: 'Lab', code: 'CS201' },
    { subject: 'Lab', code: 'CS202' },
  ])

  expect(draft.subjects.map(({ code }) => code)).toEqual(['CS201', 'CS202'])
})

test('new subjects get colours that the timetable does not use', () => {
  const draft = buildScanDraft([{ subject: 'Physics' }, { subject: 'Chemistry' }])

  expect(draft.subjects.map(({ colour }) => colour)).toEqual(['green', 'orange'])
})

test('a subject that is in the timetable is reused', () => {
  const draft = buildScanDraft([{ subject: 'OPERATING SYSTEMS' }])

  expect(draft).toMatchObject({ subjects: [], rows: [{ subjectId: DEFAULT_SUBJECT.id }] })
})

test("a new lab that shares its lecture's code does not become the lecture", () => {
  const lecture = buildSubject({ name: 'Physics', code: 'PH101' })

  const draft = buildScanDraft(
    [
      { subject: 'Physics Lab', code: 'PH101' },
      { subject: 'Physics', code: 'PH101' },
    ],
    buildTimetable({ subjects: [lecture] }),
  )

  expect(draft.rows.map(({ subjectId }) => subjectId === lecture.id)).toEqual([false, true])
})

test('a stored lab without a code is not matched to the lecture that has the scanned code', () => {
  const lecture = buildSubject({ id: 'lecture', name: 'Physics', code: 'PH101' })
  const lab = buildSubject({ id: 'lab', name: 'Physics Lab' })

  const draft = buildScanDraft(
    [
      { subject: 'Physics Lab', code: 'PH101' },
      { subject: 'Physics', code: 'PH101' },
    ],
    buildTimetable({ subjects: [lecture, lab] }),
  )

  expect(draft.rows.map(({ subjectId }) => subjectId)).toEqual(['lab', 'lecture'])
})

test.each([
  ['PE-I-BS', 'PE-1-BS', 0],
  ['OS Lab', '0S Iab', 0],
  ['Maths I', 'Maths II', 1],
  ['CS201', 'CS202', 1],
  ['ML', 'MI', 1],
])('with %s stored, scanning %s makes %i new subjects', (name, subject, expectedCount) => {
  const draft = buildScanDraft([{ subject }], buildTimetable({ subjects: [buildSubject({ name })] }))

  expect(draft.subjects).toHaveLength(expectedCount)
})

test('text above 60 characters is truncated and flagged, so that the draft can be stored', () => {
  const draft = reviewDraftSchema.parse(buildScanDraft([{ subject: 'x'.repeat(80) }]))

  expect([draft.subjects[0].name.length, draft.rows[0].needsReview]).toEqual([60, true])
})
