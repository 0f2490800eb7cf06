import { randomUUID } from 'node:crypto'

import { buildSlot, buildTimetable, MONDAY } from '../testing/factories'
import { buildScanDraft } from '../testing/scanFactories'
import { buildTimetableEdit } from '../timetable/timetableDraft'
import { buildDraftToSave } from './draftToSave'
import { createManualDraft } from './reviewDraft'

const slot = buildSlot()
const timetable = buildTimetable({ slots: [slot] })
const listSavedSlots = (draft, mode, base = timetable) => buildDraftToSave(base, draft, mode, MONDAY).slots

test('a rescan of the same timetable changes nothing', () => {
  const saved = buildDraftToSave(timetable, buildScanDraft([{}], timetable), 'replace', MONDAY)

  expect(buildTimetableEdit(timetable, saved, MONDAY, randomUUID)).toEqual({ subjects: [], slots: [] })
})

test('a rescanned class at a new time keeps its id', () => {
  const draft = buildScanDraft([{ start: '14:00', end: '15:00' }], timetable)

  expect(listSavedSlots(draft, 'replace')).toMatchObject([{ id: slot.id, start: '14:00' }])
})

test('replacing drops a class that the photo lacks', () => {
  expect(listSavedSlots(buildScanDraft([{ weekday: 2 }], timetable), 'replace')).toMatchObject([{ weekday: 2 }])
})

test('adding 3 classes to 20 gives 23', () => {
  const slots = [1, 2, 3, 4, 5].flatMap((weekday) =>
    ['09', '10', '11', '12'].map((hour) => buildSlot({ weekday, start: `${hour}:00`, end: `${hour}:50` })),
  )
  const fullTimetable = buildTimetable({ slots })
  const draft = buildScanDraft(
    [1, 2, 3].map((weekday) => ({ weekday, subject: 'Lab' })),
    fullTimetable,
  )

  expect(listSavedSlots(draft, 'add', fullTimetable)).toHaveLength(23)
})

test('adding a class that is already there updates it', () => {
  const draft = buildScanDraft([{ room: 'Lab 2' }], timetable)

  expect(listSavedSlots(draft, 'add')).toMatchObject([{ id: slot.id, room: 'Lab 2' }])
})

test('adding a class that overlaps a stored one of its subject updates it', () => {
  const draft = buildScanDraft([{ start: '10:30', end: '11:30' }], timetable)

  expect(listSavedSlots(draft, 'add')).toMatchObject([{ id: slot.id, start: '10:30' }])
})

test('a class deleted and typed again by hand keeps its id', () => {
  const draft = createManualDraft(timetable)
  const retypedDraft = { ...draft, rows: [{ ...draft.rows[0], id: randomUUID() }] }

  expect(listSavedSlots(retypedDraft, 'replace')).toMatchObject([{ id: slot.id }])
})

test('a class added by hand does not take the id of one that stays', () => {
  const draft = createManualDraft(timetable)
  const extendedDraft = { ...draft, rows: [{ ...draft.rows[0], id: 'new' }, ...draft.rows] }

  expect(listSavedSlots(extendedDraft, 'replace').map(({ id }) => id)).toEqual([slot.id, 'new'])
})
