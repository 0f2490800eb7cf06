import type { Subject } from '../api/generated/types.gen'
import type { TimetableDraft } from '../timetable/timetableDraft'

/** A new subject that takes over the classes of a stored one, often because it is the same under another name. */
export type SubjectReplacement = { newSubject: Subject; storedSubject: Subject }

/** Lists the new subjects of `after` of which most classes had one subject in `before` that now has no class. */
export function listSubjectReplacements(before: TimetableDraft, after: TimetableDraft): SubjectReplacement[] {
  const previousSubjectIdBySlotId = new Map(before.slots.map(({ id, subjectId }) => [id, subjectId]))
  const isStored = ({ id }: Subject): boolean => before.subjects.some((subject) => subject.id === id)
  const listSlots = ({ id }: Subject) => after.slots.filter(({ subjectId }) => subjectId === id)
  const unmergedSubjects = after.subjects.filter(({ mergedIntoId }) => mergedIntoId === null)
  const unscheduledSubjects = unmergedSubjects.filter((subject) => isStored(subject) && listSlots(subject).length === 0)

  return unmergedSubjects
    .filter((subject) => !isStored(subject))
    .flatMap((newSubject) => {
      const previousIds = listSlots(newSubject).map(({ id }) => previousSubjectIdBySlotId.get(id))
      const storedSubject = unscheduledSubjects.find(
        ({ id }) => previousIds.filter((previousId) => previousId === id).length > previousIds.length / 2,
      )
      return storedSubject ? { newSubject, storedSubject } : []
    })
}
