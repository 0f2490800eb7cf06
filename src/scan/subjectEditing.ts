import type { Subject, Timetable } from '../api/generated/types.gen'
import { indexSubjects } from '../timetable/subjects'
import { listSelectableSubjects, overlaySubjects, putById, type ReviewDraft, type ReviewRow } from './reviewDraft'

export type ReviewSubject = {
  subject: Subject
  /** Whether it is in the timetable already, and so may have attendance. */
  isStored: boolean
  scannedName: string | null
  rows: ReviewRow[]
}

export type SubjectEdit =
  | { kind: 'update'; subject: Subject }
  /** The rows leave the stored subject that they were wrongly matched to, for the new `subject`. */
  | { kind: 'detach'; subject: Subject }
  | { kind: 'merge'; targetId: string; movesAttendance: boolean }

/** Lists every subject that a row can be given, with the rows that have it. */
export function listReviewSubjects(timetable: Timetable, draft: ReviewDraft): ReviewSubject[] {
  const subjectById = indexSubjects(overlaySubjects(timetable, draft))
  return listSelectableSubjects(timetable, draft).map((subject) => ({
    subject,
    isStored: timetable.subjects.some(({ id }) => id === subject.id),
    scannedName: draft.scannedNames[subject.id] ?? null,
    rows: draft.rows.filter(({ subjectId }) => subjectById.get(subjectId)?.id === subject.id),
  }))
}

function putSubject(draft: ReviewDraft, subject: Subject): ReviewDraft {
  return { ...draft, subjects: putById(draft.subjects, subject) }
}

function moveRows(draft: ReviewDraft, source: ReviewSubject, subjectId: string): ReviewDraft {
  const movedIds = new Set(source.rows.map(({ id }) => id))
  return {
    ...draft,
    scannedNames: { ...(source.scannedName && { [subjectId]: source.scannedName }), ...draft.scannedNames },
    rows: draft.rows.map((row) => (movedIds.has(row.id) ? { ...row, subjectId } : row)),
  }
}

export function applySubjectEdit(draft: ReviewDraft, source: ReviewSubject, edit: SubjectEdit): ReviewDraft {
  if (edit.kind === 'update') return putSubject(draft, edit.subject)
  if (edit.kind === 'detach') return moveRows(putSubject(draft, edit.subject), source, edit.subject.id)
  const movedDraft = moveRows(draft, source, edit.targetId)
  // A new subject has no attendance, but a stored one may have been merged into it earlier in this draft.
  const isMerged = edit.movesAttendance || !source.isStored
  return isMerged ? putSubject(movedDraft, { ...source.subject, mergedIntoId: edit.targetId }) : movedDraft
}

/** Restores `source` as it was before its merge, and keeps every edit made since. */
export function undoMerge(draft: ReviewDraft, source: ReviewSubject): ReviewDraft {
  return moveRows(putSubject(draft, source.subject), source, source.subject.id)
}
