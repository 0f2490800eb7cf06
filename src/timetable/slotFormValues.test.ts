import { randomUUID } from 'node:crypto'

import { buildSlot, DEFAULT_SUBJECT } from '../testing/factories'
import {
  applySlotChanges,
  applySlotForm,
  getNewSlotFormValues,
  getSlotFormValues,
  listSuggestions,
  moveTimeRange,
  slotFormSchema,
} from './slotFormValues'

const slot = buildSlot({ id: 'stored', room: 'LH-204' })
const buildDraft = (...slots) => ({ subjects: [DEFAULT_SUBJECT], slots })
const buildValues = (fields) => ({ ...getSlotFormValues(buildDraft(slot), slot), ...fields })
const listErrorPaths = (fields) =>
  slotFormSchema.safeParse(buildValues(fields)).error?.issues.map(({ path }) => path[0])

test.each([
  ['a blank subject', { subjectName: '  ' }, 'subjectName'],
  ['a 61-character subject', { subjectName: 'a'.repeat(61) }, 'subjectName'],
  ['an end equal to the start', { end: '10:00' }, 'end'],
  ['no weekday', { weekdays: [] }, 'weekdays'],
])('%s is invalid', (_title, fields, expectedPath) => {
  expect(listErrorPaths(fields)).toEqual([expectedPath])
})

test('a class is added once on each chosen weekday', () => {
  const draft = applySlotForm(buildDraft(), buildValues({ weekdays: [1, 3, 5] }), null, randomUUID)

  expect(draft.slots.map(({ weekday }) => weekday)).toEqual([1, 3, 5])
})

test('another spelling of an existing subject creates no subject', () => {
  const draft = applySlotForm(buildDraft(), buildValues({ subjectName: ' operating  systems' }), null, randomUUID)

  expect(draft.subjects).toEqual([DEFAULT_SUBJECT])
})

test('a new subject gets a colour that no other has', () => {
  const firstDraft = applySlotForm(buildDraft(), buildValues({ subjectName: 'Physics' }), null, randomUUID)

  const draft = applySlotForm(firstDraft, buildValues({ subjectName: 'Biology' }), null, randomUUID)

  expect(draft.subjects.map(({ colour }) => colour)).toEqual(['blue', 'green', 'orange'])
})

test('an edited slot keeps its id, and a blank room becomes null', () => {
  const draft = applySlotForm(buildDraft(slot), buildValues({ room: ' ' }), 'stored', randomUUID)

  expect(draft.slots).toMatchObject([{ id: 'stored', room: null }])
})

test("an edit keeps another maintainer's change to a different field", () => {
  const edit = { initialValues: buildValues({}), values: buildValues({ room: 'LH-110' }) }

  const draft = applySlotChanges(buildDraft({ ...slot, end: '11:30' }), 'stored', edit, randomUUID)

  expect(draft.slots).toMatchObject([{ room: 'LH-110', end: '11:30' }])
})

test('an edited end is saved with the start that the form shows', () => {
  const edit = { initialValues: buildValues({}), values: buildValues({ end: '10:30' }) }

  const draft = applySlotChanges(buildDraft({ ...slot, start: '14:00', end: '15:00' }), 'stored', edit, randomUUID)

  expect(draft.slots).toMatchObject([{ start: '10:00', end: '10:30' }])
})

test("a new class follows the day's last class", () => {
  expect(getNewSlotFormValues(buildDraft(slot), 1)).toMatchObject({ start: '11:00', end: '12:00' })
})

test('a new class takes the next period that another day uses', () => {
  const draft = buildDraft(slot, buildSlot({ weekday: 2, start: '11:15', end: '12:05' }))

  expect(getNewSlotFormValues(draft, 1)).toMatchObject({ start: '11:15', end: '12:05' })
})

test('a moved class ends before midnight', () => {
  expect(moveTimeRange({ start: '10:00', end: '12:00' }, '23:00')).toEqual({ start: '23:00', end: '23:59' })
})

test('suggestions contain the typed text', () => {
  expect(listSuggestions(['Database Lab', 'Physics', 'Networks Lab'], 'lab')).toEqual(['Database Lab', 'Networks Lab'])
})
