import { buildSlot, buildSubject, buildTimetable } from '../testing/factories'
import { buildScanDraft } from '../testing/scanFactories'
import { rebaseDraft } from './rebaseDraft'
import { createManualDraft, deleteRow, putRow } from './reviewDraft'

describe('a manual draft after someone else saved', () => {
  const [monday, tuesday] = [buildSlot({ weekday: 1 }), buildSlot({ weekday: 2 })]
  const timetable = buildTimetable({ slots: [monday, tuesday] })
  const draft = createManualDraft(timetable)
  const editedDraft = putRow(draft, { ...draft.rows[0], room: 'Mine' })
  const listRooms = (source, slots) => rebaseDraft(source, { ...timetable, slots }).rows.map(({ room }) => room)

  test('keeps both edits of different classes', () => {
    expect(listRooms(editedDraft, [monday, { ...tuesday, room: 'Theirs' }])).toEqual(['Mine', 'Theirs'])
  })

  test('keeps its own edit of the same class', () => {
    expect(listRooms(editedDraft, [{ ...monday, room: 'Theirs' }, tuesday])).toEqual(['Mine', null])
  })

  test('gains the class that they added', () => {
    expect(listRooms(editedDraft, [monday, tuesday, buildSlot({ room: 'New' })])).toEqual(['Mine', null, 'New'])
  })

  test('loses the class that they deleted', () => {
    expect(listRooms(editedDraft, [monday])).toEqual(['Mine'])
  })

  test('keeps its own deletion', () => {
    expect(listRooms(deleteRow(editedDraft, tuesday.id), [monday, tuesday])).toEqual(['Mine'])
  })
})

describe('a scan draft with a new subject', () => {
  const draft = buildScanDraft([{ subject: 'Physics' }])

  test('uses the subject of that name that someone else saved meanwhile', () => {
    const timetable = buildTimetable({ subjects: [buildSubject({ id: 'theirs', name: 'PHYSICS' })] })

    expect(rebaseDraft(draft, timetable)).toMatchObject({ subjects: [], rows: [{ subjectId: 'theirs' }] })
  })

  test('keeps it apart from a subject of that name that was stored before the scan', () => {
    const timetable = buildTimetable({ subjects: [buildSubject({ id: 'stored', name: 'Physics' })] })

    expect(rebaseDraft({ ...draft, baseSubjectIds: ['stored'] }, timetable).subjects).toHaveLength(1)
  })
})
