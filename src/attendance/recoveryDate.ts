import { findRecord } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import { addDays, type LocalDate, type LocalDateTime } from '../time/calendar'
import { getDaySchedule, hasEnded } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { selectSubjectAttendance } from './subjectAttendance'

const MAX_LOOK_AHEAD_DAYS = 365

/**
 * Returns the date on which attending every coming class brings `subjectId` back to the goal. Returns null when the
 * subject has no "must attend" hint, or when too few classes remain in the term or within a year.
 */
export function findRecoveryDate(data: StudentData, subjectId: string, now: LocalDateTime): LocalDate | null {
  const attendance = selectSubjectAttendance(data, subjectId)
  if (attendance?.hint.kind !== 'mustAttend') return null
  const schedule = selectSchedule(data)
  const lastDate = addDays(now.date, MAX_LOOK_AHEAD_DAYS)

  let requiredClassCount = attendance.hint.classCount
  for (let date = now.date; date <= lastDate; date = addDays(date, 1)) {
    requiredClassCount -= getDaySchedule(schedule, date).occurrences.filter(
      (occurrence) =>
        occurrence.subject.id === attendance.subject.id &&
        !hasEnded(occurrence, now) &&
        !findRecord(data.records, occurrence)?.status,
    ).length
    if (requiredClassCount <= 0) return date
  }
  return null
}
