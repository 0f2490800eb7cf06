import { weakMapMemoize } from 'reselect'

import type { Subject, Timetable } from '../api/generated/types.gen'

/** Maps every subject id of `timetable`, merged ones included, to the subject that now stands for it. */
export const indexSubjects = weakMapMemoize((timetable: Timetable): ReadonlyMap<string, Subject> => {
  const subjectById = new Map(timetable.subjects.map((subject) => [subject.id, subject]))

  function resolveMerge(subject: Subject, visitedIds: string[]): Subject {
    const target = subject.mergedIntoId ? subjectById.get(subject.mergedIntoId) : undefined
    // Opposite merges made offline on two devices form a cycle until the server refuses one of them.
    return target && !visitedIds.includes(target.id) ? resolveMerge(target, [...visitedIds, subject.id]) : subject
  }

  return new Map(timetable.subjects.map((subject) => [subject.id, resolveMerge(subject, [])]))
})

/** Lists the subjects that have not been merged into another, by name. */
export const listSubjects = weakMapMemoize((timetable: Timetable): Subject[] =>
  timetable.subjects
    .filter((subject) => subject.mergedIntoId === null)
    .sort((first, second) => first.name.localeCompare(second.name)),
)
