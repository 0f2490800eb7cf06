import { createSelector, weakMapMemoize } from 'reselect'

import { toMonth } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { LocalDate, LocalDateTime } from '../time/calendar'
import { hasEnded, listOccurrences, type Occurrence } from '../timetable/occurrences'
import { selectEnrollment, selectSchedule } from '../timetable/schedule'
import { toRecordTarget } from './attendanceWrites'
import { findClassRecordInMonth, type MonthRecords } from './classRecord'
import { type FindRecordExclusion, selectFindRecordExclusion } from './recordExclusion'

/** Selects the classes that have ended since the student started following the timetable, and that would count. */
export const selectEndedOccurrences = createSelector(
  [
    selectSchedule,
    (data: StudentData) => selectEnrollment(data).followedFrom,
    selectFindRecordExclusion,
    (_data: StudentData, now: LocalDateTime) => now,
  ],
  (schedule, followedFrom, findExclusion, now): Occurrence[] =>
    listOccurrences(schedule, followedFrom, now.date).filter(
      (occurrence) => hasEnded(occurrence, now) && !findExclusion(toRecordTarget(occurrence)),
    ),
)

/** Keeps the order of `occurrences`, among the groups and within each. */
export function groupOccurrences(
  occurrences: readonly Occurrence[],
  getKey: (occurrence: Occurrence) => string,
): [key: string, occurrences: Occurrence[]][] {
  const groupByKey = new Map<string, Occurrence[]>()
  for (const occurrence of occurrences) {
    const key = getKey(occurrence)
    const group = groupByKey.get(key) ?? []
    group.push(occurrence)
    groupByKey.set(key, group)
  }
  return [...groupByKey]
}

const selectEndedOccurrencesByMonth = createSelector([selectEndedOccurrences], (occurrences) =>
  groupOccurrences(occurrences, ({ date }) => toMonth(date)),
)

/** Memoised per month, so that a tap searches one month again however long the history is. */
const listUnmarkedInMonth = weakMapMemoize(
  (occurrences: Occurrence[], monthRecords: MonthRecords | undefined, findExclusion: FindRecordExclusion) =>
    occurrences.filter(
      (occurrence) => !findClassRecordInMonth(monthRecords, findExclusion, toRecordTarget(occurrence)),
    ),
)

/** Selects the ended classes that have no record. */
export const selectUnmarkedOccurrences = createSelector(
  [selectEndedOccurrencesByMonth, (data: StudentData) => data.records, selectFindRecordExclusion],
  (months, records, findExclusion): Occurrence[] =>
    months.flatMap(([month, occurrences]) => listUnmarkedInMonth(occurrences, records.get(month), findExclusion)),
)

export const selectUnmarkedDates = createSelector(
  [selectUnmarkedOccurrences],
  (occurrences): ReadonlySet<LocalDate> => new Set(occurrences.map(({ date }) => date)),
)

export const selectUnmarkedCountBySubjectId = createSelector(
  [selectUnmarkedOccurrences],
  (occurrences): ReadonlyMap<string, number> =>
    occurrences.reduce((counts, { subject }) => counts.set(subject.id, (counts.get(subject.id) ?? 0) + 1), new Map()),
)
