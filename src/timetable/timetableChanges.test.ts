import { buildSlot, buildSubject, DEFAULT_SUBJECT } from '../testing/factories'
import { getTimeFormat } from '../time/format'
import { describeChange, listTimetableChanges, summarizeChanges } from './timetableChanges'

const slot = buildSlot({ room: 'LH-204' })
const before = { subjects: [DEFAULT_SUBJECT], slots: [slot] }
const describeChanges = (fields) =>
  listTimetableChanges(before, { ...before, ...fields }).map((change) => [
    change.kind,
    describeChange(change, getTimeFormat(true)).detail,
  ])

test('a changed class shows the old and the new value', () => {
  expect(describeChanges({ slots: [{ ...slot, room: 'LH-110' }] })).toEqual([
    ['changed', 'Mon 10:00–11:00 · LH-204 → LH-110'],
  ])
})

test('a class moved to another weekday is one change', () => {
  expect(describeChanges({ slots: [{ ...slot, id: 'new', weekday: 2 }] })).toEqual([
    ['changed', 'Mon 10:00–11:00 → Tue 10:00–11:00'],
  ])
})

test('a rename is one change and changes no class', () => {
  expect(describeChanges({ subjects: [{ ...DEFAULT_SUBJECT, name: 'OS' }] })).toEqual([
    ['renamed', 'Was Operating Systems'],
  ])
})

test('a new colour is not a change', () => {
  expect(describeChanges({ subjects: [{ ...DEFAULT_SUBJECT, colour: 'red' }] })).toEqual([])
})

test('the summary counts each kind of change', () => {
  const subject = buildSubject({ name: 'Physics' })
  const slots = [2, 3].map((weekday) => buildSlot({ subjectId: subject.id, weekday }))

  expect(summarizeChanges(listTimetableChanges(before, { subjects: [subject], slots }))).toBe('2 added · 1 removed')
})
