import { shallow } from 'zustand/vanilla/shallow'

import type { Timetable } from '../api/generated/types.gen'
import { isSameSubject } from '../timetable/rescanMatching'
import { listSubjects } from '../timetable/subjects'
import { createManualDraft, putById, type ReviewDraft } from './reviewDraft'

/** Replays the edits of a manual draft's rows, so that saving it reverts nothing that was saved meanwhile. */
function rebaseRows(draft: ReviewDraft, timetable: Timetable): ReviewDraft {
  const baseRowById = new Map(draft.baseRows.map((row) => [row.id, row]))
  const draftIds = new Set(draft.rows.map(({ id }) => id))
  const { baseRows } = createManualDraft(timetable)
  const undeletedRows = baseRows.filter(({ id }) => draftIds.has(id) || !baseRowById.has(id))
  const editedRows = draft.rows.filter((row) => !shallow(row, baseRowById.get(row.id)))
  return { ...draft, baseRows, rows: editedRows.reduce(putById, undeletedRows) }
}

/** Replaces each new subject of `draft` that another save has added meanwhile, so that its attendance is not split. */
function rebaseSubjects(draft: ReviewDraft, timetable: Timetable): ReviewDraft {
  const addedSubjects = listSubjects(timetable).filter(({ id }) => !draft.baseSubjectIds.includes(id))
  const storedIdByDraftId = new Map<string, string>()
  for (const subject of draft.subjects) {
    const isNew = subject.mergedIntoId === null && !timetable.subjects.some(({ id }) => id === subject.id)
    const duplicate = isNew && addedSubjects.find((added) => isSameSubject(added, subject))
    if (duplicate) storedIdByDraftId.set(subject.id, duplicate.id)
  }
  const resolveId = (id: string): string => storedIdByDraftId.get(id) ?? id

  return {
    ...draft,
    baseSubjectIds: timetable.subjects.map(({ id }) => id),
    subjects: draft.subjects
      .filter(({ id }) => !storedIdByDraftId.has(id))
      .map((subject) => ({ ...subject, mergedIntoId: subject.mergedIntoId && resolveId(subject.mergedIntoId) })),
    scannedNames: Object.fromEntries(Object.entries(draft.scannedNames).map(([id, name]) => [resolveId(id), name])),
    rows: draft.rows.map((row) => ({ ...row, subjectId: resolveId(row.subjectId) })),
  }
}

/** Adapts `draft` to `timetable`, which may be a later version than the one that it began from. */
export function rebaseDraft(draft: ReviewDraft, timetable: Timetable): ReviewDraft {
  return rebaseSubjects(draft.scan ? draft : rebaseRows(draft, timetable), timetable)
}
