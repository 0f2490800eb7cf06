import { z } from 'zod'
import { shallow } from 'zustand/vanilla/shallow'

import type { Subject, Timetable } from '../api/generated/types.gen'
import { zBoundingBox, zScannedSlot, zSlot, zSubject } from '../api/generated/zod.gen'
import type { LocalTime } from '../time/calendar'
import { listSubjects } from '../timetable/subjects'
import { createDraft, type TimetableDraft } from '../timetable/timetableDraft'

const reviewRowSchema = zScannedSlot.omit({ subject: true, code: true }).extend({
  ...zSlot.pick({ id: true, subjectId: true, weekParity: true }).shape,
  boundingBox: zBoundingBox.nullable(),
})

export const reviewDraftSchema = z.object({
  timetableId: z.uuid(),
  /** The stored classes from which manual entry started. A scan starts from none. */
  baseRows: z.array(reviewRowSchema),
  /** The subjects that were stored when the draft began. */
  baseSubjectIds: z.array(zSubject.shape.id),
  /** Null in manual entry. Its `id` is also the key of the stored photo. */
  scan: z.object({ id: z.uuid(), photoWidth: z.number(), photoHeight: z.number() }).nullable(),
  /** The clockwise turns that make a sideways photo upright. */
  quarterTurnCount: z.int().min(0).max(3),
  /** Only the new and the edited subjects, so that saving reverts no change made elsewhere. */
  subjects: z.array(zSubject),
  /** The text in the photo, by the id of the subject that it was taken for. */
  scannedNames: z.record(z.string(), z.string()),
  rows: z.array(reviewRowSchema),
})

export type ReviewDraft = z.infer<typeof reviewDraftSchema>
/** A class in review. `start` and `end` are null while only its `period` is known. */
export type ReviewRow = z.infer<typeof reviewRowSchema>
export type DraftUpdate = (draft: ReviewDraft) => ReviewDraft
export type TimedRow = ReviewRow & { start: LocalTime; end: LocalTime }

const UNSCANNED_ROW_FIELDS = { period: null, needsReview: false, boundingBox: null }

export function createManualDraft(timetable: Timetable): ReviewDraft {
  const rows = createDraft(timetable).slots.map((slot) => ({ ...slot, ...UNSCANNED_ROW_FIELDS }))
  return {
    timetableId: timetable.id,
    baseRows: rows,
    baseSubjectIds: timetable.subjects.map(({ id }) => id),
    scan: null,
    quarterTurnCount: 0,
    subjects: [],
    scannedNames: {},
    rows,
  }
}

export function isTimedRow(row: ReviewRow): row is TimedRow {
  return row.start !== null && row.end !== null
}

/** Orders by weekday, then time. Rows without a time come last in their day, by period. */
export function sortRows(rows: ReviewRow[]): ReviewRow[] {
  const toTimeKey = (row: ReviewRow): string => (isTimedRow(row) ? row.start + row.end : '99')
  return [...rows].sort(
    (first, second) =>
      first.weekday - second.weekday ||
      toTimeKey(first).localeCompare(toTimeKey(second)) ||
      (first.period ?? 0) - (second.period ?? 0),
  )
}

/** Returns the first row that needs a check after the row `afterRowId`, wrapping round the week. */
export function findNextDoubtfulRow({ rows }: ReviewDraft, afterRowId: string | null): ReviewRow | null {
  const sortedRows = sortRows(rows)
  const startIndex = sortedRows.findIndex(({ id }) => id === afterRowId) + 1
  const candidates = [...sortedRows.slice(startIndex), ...sortedRows.slice(0, startIndex)]
  return candidates.find(({ id, needsReview }) => needsReview && id !== afterRowId) ?? null
}

export function putById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  const isKnown = items.some(({ id }) => id === item.id)
  return isKnown ? items.map((current) => (current.id === item.id ? item : current)) : [...items, item]
}

export function putRow(draft: ReviewDraft, row: ReviewRow): ReviewDraft {
  return { ...draft, rows: putById(draft.rows, row) }
}

export function deleteRow(draft: ReviewDraft, rowId: string): ReviewDraft {
  return { ...draft, rows: draft.rows.filter(({ id }) => id !== rowId) }
}

export function rotatePhoto(draft: ReviewDraft): ReviewDraft {
  return { ...draft, quarterTurnCount: (draft.quarterTurnCount + 1) % 4 }
}

/** Returns `timetable` with the draft's subjects in it, for the functions that look subjects up. */
export function overlaySubjects(timetable: Timetable, draft: ReviewDraft): Timetable {
  return { ...timetable, subjects: draft.subjects.reduce(putById, timetable.subjects) }
}

/** Lists the subjects that a row can be given: the stored ones, and the new ones that some row has. */
export function listSelectableSubjects(timetable: Timetable, draft: ReviewDraft): Subject[] {
  const ids = new Set([...timetable.subjects.map(({ id }) => id), ...draft.rows.map(({ subjectId }) => subjectId)])
  return listSubjects(overlaySubjects(timetable, draft)).filter(({ id }) => ids.has(id))
}

/** Returns the draft in the shape that the class form edits. It lacks the rows without a time. */
export function toTimetableDraft(timetable: Timetable, draft: ReviewDraft): TimetableDraft {
  return { subjects: listSelectableSubjects(timetable, draft), slots: draft.rows.filter(isTimedRow) }
}

/** Takes over the subjects and rows that the class form added or changed in a result of `toTimetableDraft`. */
export function applyTimetableDraft(timetable: Timetable, draft: ReviewDraft, edited: TimetableDraft): ReviewDraft {
  const knownSubjects = overlaySubjects(timetable, draft).subjects
  const changedSubjects = edited.subjects.filter((subject) => !knownSubjects.some((known) => shallow(known, subject)))
  const rows = edited.slots.map((slot): ReviewRow => ({ ...UNSCANNED_ROW_FIELDS, ...slot }))
  return { ...draft, subjects: changedSubjects.reduce(putById, draft.subjects), rows: rows.reduce(putById, draft.rows) }
}
