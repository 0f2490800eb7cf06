import { randomUUID } from 'node:crypto'

import { selectAttendanceBySubjectId } from '../attendance/subjectAttendance'
import { selectUnmarkedOccurrences } from '../attendance/unmarkedOccurrences'
import { applyTimetableEdit } from '../sync/applyPendingWrites'
import {
  buildSlot,
  buildStudentData,
  buildSubject,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
  MONDAY,
} from '../testing/factories'
import { buildTimetableEdit, createDraft } from './timetableDraft'

const slot = buildSlot()
const timetable = buildTimetable({ slots: [slot] })

const buildEdit = (base, changes) => buildTimetableEdit(base, { ...createDraft(base), ...changes }, MONDAY, randomUUID)

test('an unchanged draft stores nothing', () => {
  expect(buildEdit(timetable, {})).toEqual({ subjects: [], slots: [] })
})

test('the first version applies to all past dates', () => {
  expect(buildEdit(buildTimetable(), { slots: [slot] }).slots).toMatchObject([{ validFrom: null }])
})

test('a slot added later starts on the date of the edit', () => {
  expect(buildEdit(timetable, { slots: [slot, buildSlot()] }).slots).toMatchObject([{ validFrom: MONDAY }])
})

test('a slot keeps its id when its time and room change', () => {
  const edit = buildEdit(timetable, { slots: [{ ...slot, start: '14:00', end: '15:00', room: 'Hall' }] })

  expect(edit.slots).toEqual([{ ...slot, start: '14:00', end: '15:00', room: 'Hall' }])
})

test('a deleted slot ends on the date of the edit', () => {
  expect(buildEdit(timetable, { slots: [] }).slots).toEqual([{ ...slot, validUntil: MONDAY }])
})

test('a slot deleted earlier the same day comes back under its id', () => {
  const withDeletion = buildTimetable({ slots: [{ ...slot, validUntil: MONDAY }] })

  expect(buildEdit(withDeletion, { slots: [slot] }).slots).toEqual([slot])
})

test('a class deleted and added again on the same day keeps its id', () => {
  const withDeletion = buildTimetable({ slots: [{ ...slot, validUntil: MONDAY }] })

  expect(buildEdit(withDeletion, { slots: [buildSlot()] }).slots).toEqual([slot])
})

test('a class moved to another weekday and back on the same day keeps its id', () => {
  const movedTimetable = applyTimetableEdit(timetable, buildEdit(timetable, { slots: [{ ...slot, weekday: 2 }] }))
  const [movedSlot] = createDraft(movedTimetable).slots

  const edit = buildEdit(movedTimetable, { slots: [{ ...movedSlot, weekday: 1 }] })

  expect(edit.slots[0]).toEqual(slot)
})

test('another subject at the time of a deleted class is a new slot', () => {
  const withDeletion = buildTimetable({ slots: [{ ...slot, validUntil: MONDAY }] })

  const edit = buildEdit(withDeletion, { slots: [buildSlot({ id: 'new', subjectId: 'physics' })] })

  expect(edit.slots).toMatchObject([{ id: 'new', validFrom: MONDAY }])
})

test('a new subject that no slot uses is not stored', () => {
  expect(buildEdit(timetable, { subjects: [DEFAULT_SUBJECT, buildSubject()] }).subjects).toEqual([])
})

describe('moving a Monday slot with 4 records to Tuesday', () => {
  const data = buildStudentData({
    timetable: applyTimetableEdit(timetable, buildEdit(timetable, { slots: [{ ...slot, weekday: 2 }] })),
    records: buildWeeklyRecords(slot, ['present', 'present', 'absent', 'present']),
    followedFrom: '2026-12-14',
  })

  test('leaves 4 records', () => {
    expect(selectAttendanceBySubjectId(data).get(DEFAULT_SUBJECT.id).heldCount).toBe(4)
  })

  test('leaves no unmarked past Tuesdays', () => {
    expect(selectUnmarkedOccurrences(data, { date: MONDAY, time: '18:00' })).toEqual([])
  })
})
