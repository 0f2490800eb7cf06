import { shallow } from 'zustand/vanilla/shallow'

import type { Subject, SubjectColour } from '../api/generated/types.gen'
import { zSubjectColour } from '../api/generated/zod.gen'
import { normalizeName } from '../common/text'
import type { TimetableDraft } from './timetableDraft'

/** Returns the first of the colours that the fewest of `subjects` have. */
export function pickFreeColour(subjects: readonly Subject[]): SubjectColour {
  const countUses = (colour: SubjectColour): number => subjects.filter((subject) => subject.colour === colour).length
  return zSubjectColour.options.reduce((best, colour) => (countUses(colour) < countUses(best) ? colour : best))
}

export function createSubject(
  existingSubjects: readonly Subject[],
  { id, name, code = null }: { id: string; name: string; code?: string | null },
): Subject {
  return { id, name, code, colour: pickFreeColour(existingSubjects), mergedIntoId: null }
}

/** Ignores case, spacing, punctuation and merged subjects. */
export function findSubjectByName(subjects: readonly Subject[], name: string): Subject | undefined {
  const key = normalizeName(name)
  return subjects.find((subject) => subject.mergedIntoId === null && normalizeName(subject.name) === key)
}

export function removeSlot(draft: TimetableDraft, slotId: string): TimetableDraft {
  return { ...draft, slots: draft.slots.filter(({ id }) => id !== slotId) }
}

/** Changes the subject with `changes.id`. */
export function updateSubject(draft: TimetableDraft, changes: Pick<Subject, 'id'> & Partial<Subject>): TimetableDraft {
  const subjects = draft.subjects.map((subject) => (subject.id === changes.id ? { ...subject, ...changes } : subject))
  return { ...draft, subjects }
}

export function mergeSubjects(draft: TimetableDraft, sourceId: string, targetId: string): TimetableDraft {
  return {
    subjects: updateSubject(draft, { id: sourceId, mergedIntoId: targetId }).subjects,
    slots: draft.slots.map((slot) => (slot.subjectId === sourceId ? { ...slot, subjectId: targetId } : slot)),
  }
}

/** Returns the fields of `values` that differ from `initialValues`. */
export function pickChangedFields<Values extends object>(initialValues: Values, values: Values): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => !shallow(value, initialValues[key as keyof Values]),
  )
  return Object.fromEntries(changedEntries) as Partial<Values>
}
