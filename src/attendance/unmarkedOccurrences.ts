import { createSelector } from 'reselect'

import { findRecord } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { LocalDateTime } from '../time/calendar'
import { listOccurrences, type Occurrence } from '../timetable/occurrences'
import { selectEnrollment, selectSchedule } from '../timetable/schedule'
import { toRecordTarget } from './attendanceWrites'
import { selectFindRecordExclusion } from './recordExclusion'

/** Selects the classes that have ended, since the student started following the timetable, and have no record. */
export const selectUnmarkedOccurrences = createSelector(
  [
    selectSchedule,
    (data: StudentData) => selectEnrollment(data).followedFrom,
    (data: StudentData) => data.records,
    selectFindRecordExclusion,
    (_data: StudentData, now: LocalDateTime) => now,
  ],
  (schedule, followedFrom, records, findExclusion, now): Occurrence[] =>
    listOccurrences(schedule, followedFrom, now.date).filter(
      (occurrence) =>
        !findRecord(records, occurrence)?.status &&
        (occurrence.date < now.date || occurrence.end <= now.time) &&
        !findExclusion(toRecordTarget(occurrence)),
    ),
)
