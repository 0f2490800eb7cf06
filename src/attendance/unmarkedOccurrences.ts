import { createSelector } from 'reselect'

import { findRecord } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { LocalDate, LocalDateTime } from '../time/calendar'
import { hasEnded, listOccurrences, type Occurrence } from '../timetable/occurrences'
import { selectEnrollment, selectSchedule } from '../timetable/schedule'
import { toRecordTarget } from './attendanceWrites'
import { selectFindRecordExclusion } from './recordExclusion'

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

export const selectUnmarkedOccurrences = createSelector(
  [selectEndedOccurrences, (data: StudentData) => data.records],
  (occurrences, records): Occurrence[] => occurrences.filter((occurrence) => !findRecord(records, occurrence)?.status),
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

/** Groups `occurrences`, which are in order, by date, the latest date first. */
export function groupByDate(occurrences: readonly Occurrence[]): [LocalDate, Occurrence[]][] {
  const occurrencesByDate = new Map<LocalDate, Occurrence[]>()
  for (const occurrence of occurrences) {
    occurrencesByDate.set(occurrence.date, [...(occurrencesByDate.get(occurrence.date) ?? []), occurrence])
  }
  return [...occurrencesByDate].reverse()
}
