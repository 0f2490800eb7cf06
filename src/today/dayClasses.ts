import { createSelector } from 'reselect'

import { selectSubjectIndex } from '../attendance/subjectAttendance'
import { findRecord } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { LocalDate, LocalDateTime } from '../time/calendar'
import { getDaySchedule, hasStarted, type Occurrence } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { compareByTime } from '../timetable/slots'

export type DayClasses = {
  /** In order of time, cancelled classes included. */
  occurrences: Occurrence[]
  startedCount: number
  /** The classes that have started and have no record. */
  unmarkedOccurrences: Occurrence[]
}

/** On a past date, a marked class shows its record's subject and times, which later timetable edits do not change. */
export const selectDayClasses = createSelector(
  [
    selectSchedule,
    (data: StudentData) => data.records,
    selectSubjectIndex,
    (_data: StudentData, date: LocalDate) => date,
    (_data: StudentData, _date: LocalDate, now: LocalDateTime) => now,
  ],
  (schedule, records, subjectById, date, now): DayClasses => {
    function applyRecord(occurrence: Occurrence): Occurrence {
      const record = findRecord(records, occurrence)
      if (!record?.status || date >= now.date) return occurrence
      const subject = subjectById.get(record.subjectId) ?? occurrence.subject
      return { ...occurrence, subject, start: record.start, end: record.end }
    }

    const { occurrences, cancelledOccurrences } = getDaySchedule(schedule, date)
    const startedOccurrences = occurrences.filter((occurrence) => hasStarted(occurrence, now))
    return {
      occurrences: [...occurrences, ...cancelledOccurrences].map(applyRecord).sort(compareByTime),
      startedCount: startedOccurrences.length,
      unmarkedOccurrences: startedOccurrences.filter((occurrence) => !findRecord(records, occurrence)?.status),
    }
  },
)
