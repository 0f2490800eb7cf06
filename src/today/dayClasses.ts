import { createSelector } from 'reselect'

import type { AttendanceRecord } from '../api/generated/types.gen'
import { toRecordTarget } from '../attendance/attendanceWrites'
import { findClassRecordInMonth } from '../attendance/classRecord'
import { selectFindRecordExclusion } from '../attendance/recordExclusion'
import { selectSubjectIndex } from '../attendance/subjectAttendance'
import { toMonth } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { LocalDate, LocalDateTime } from '../time/calendar'
import { getDaySchedule, hasStarted, type Occurrence } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { compareByTime } from '../timetable/slots'
import { findOngoing } from './currentClasses'

export type DayClasses = {
  /** In order of time, cancelled classes included. */
  occurrences: Occurrence[]
  ongoing: Occurrence | undefined
  startedCount: number
  /** The classes that have started and have no record. */
  unmarkedOccurrences: Occurrence[]
}

/**
 * A marked class shows the subject that its record counts for, and the record's times, which later timetable edits do
 * not change. The exception is today's class that kept its subject, which shows its current times.
 */
export const selectDayClasses = createSelector(
  [
    selectSchedule,
    (data: StudentData) => data.records,
    selectSubjectIndex,
    selectFindRecordExclusion,
    (_data: StudentData, date: LocalDate) => date,
    (_data: StudentData, _date: LocalDate, now: LocalDateTime) => now,
  ],
  (schedule, records, subjectById, findExclusion, date, now): DayClasses => {
    function findRecord(occurrence: Occurrence): AttendanceRecord | undefined {
      return findClassRecordInMonth(records.get(toMonth(date)), findExclusion, toRecordTarget(occurrence))
    }

    function applyRecord(occurrence: Occurrence): Occurrence {
      const record = findRecord(occurrence)
      if (!record) return occurrence
      const subject = subjectById.get(record.subjectId) ?? occurrence.subject
      if (date >= now.date && subject.id === occurrence.subject.id) return occurrence
      return { ...occurrence, subject, start: record.start, end: record.end }
    }

    const { occurrences, cancelledOccurrences } = getDaySchedule(schedule, date)
    const startedOccurrences = occurrences.filter((occurrence) => hasStarted(occurrence, now))
    const ongoing = date === now.date ? findOngoing(schedule, now) : undefined
    return {
      occurrences: [...occurrences, ...cancelledOccurrences].map(applyRecord).sort(compareByTime),
      ongoing: ongoing && { ...ongoing, subject: applyRecord(ongoing).subject },
      startedCount: startedOccurrences.length,
      unmarkedOccurrences: startedOccurrences.filter((occurrence) => !findRecord(occurrence)),
    }
  },
)
