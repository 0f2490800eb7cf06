import { buildSlot, buildTimetable } from '../testing/factories'
import { buildScanDraft } from '../testing/scanFactories'
import { createManualDraft, deleteRow, findNextDoubtfulRow, putRow, rebaseDraft, sortRows } from './reviewDraft'

test('rows without a time come last in their day, by period', () => {
  const untimed = { start: null, end: null }
  const { rows } = buildScanDraft([
    { weekday: 2, period: 1 },
    { ...untimed, period: 10 },
    { ...untimed, period: 9 },
    { period: 2 },
  ])

  expect(sortRows(rows).map(({ period }) => period)).toEqual([2, 9, 10, 1])
})

test('the search for the next doubtful row wraps round the week', () => {
  const draft = buildScanDraft([{ weekday: 1, needsReview: true }, { weekday: 2 }, { weekday: 3, needsReview: true }])

  expect(findNextDoubtfulRow(draft, draft.rows[2].id).weekday).toBe(1)
})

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
