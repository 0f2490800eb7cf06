import { z } from 'zod'

import { zSubjectColour } from '../api/generated/zod.gen'
import { findSubjectByName } from '../timetable/draftEditing'
import { subjectNameSchema } from '../timetable/slotFormValues'
import type { ReviewSubject, SubjectEdit } from './subjectEditing'

/** The `matchId` that makes a new subject of one that was matched to a stored subject. */
export const NEW_SUBJECT_MATCH = 'new'

export const subjectFormSchema = z.object({
  name: subjectNameSchema,
  colour: zSubjectColour,
  /** The subject's own id, another subject's id or `NEW_SUBJECT_MATCH`. */
  matchId: z.string(),
  movesAttendance: z.boolean(),
})

export type SubjectFormValues = z.infer<typeof subjectFormSchema>

/** Returns the subject to merge into: the chosen one, or the one whose name was typed. */
export function findMergeTarget(
  source: ReviewSubject,
  otherSubjects: ReviewSubject[],
  { name, matchId }: SubjectFormValues,
): ReviewSubject | undefined {
  const subjects = otherSubjects.map(({ subject }) => subject)
  const isRenamed = name.trim() !== source.subject.name
  const namesakeId = isRenamed ? findSubjectByName(subjects, name)?.id : undefined
  const findById = (id: string | undefined) => otherSubjects.find(({ subject }) => subject.id === id)
  return findById(matchId) ?? findById(namesakeId)
}

export function toSubjectEdit(
  source: ReviewSubject,
  otherSubjects: ReviewSubject[],
  values: SubjectFormValues,
  createUuid: () => string,
): SubjectEdit {
  const target = findMergeTarget(source, otherSubjects, values)
  if (target) return { kind: 'merge', targetId: target.subject.id, movesAttendance: values.movesAttendance }
  const subject = { ...source.subject, name: values.name.trim(), colour: values.colour }
  if (values.matchId !== NEW_SUBJECT_MATCH) return { kind: 'update', subject }
  return { kind: 'detach', subject: { ...subject, id: createUuid(), code: null } }
}
