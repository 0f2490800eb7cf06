import { listRemainingOccurrences } from '../planner/forecast'
import type { StudentData } from '../sync/snapshot'
import { addDays, type LocalDate, type LocalDateTime } from '../time/calendar'
import { selectSubjectAttendance } from './subjectAttendance'

/** Most subjects recover within weeks, which spares deriving a year of classes. */
const LOOK_AHEAD_DAY_COUNTS = [42, 365]

/**
 * Returns the date on which attending every coming class brings `subjectId` back to the goal. Returns null when the
 * subject has no "must attend" hint, or when too few classes remain in the term or within a year.
 */
export function findRecoveryDate(data: StudentData, subjectId: string, now: LocalDateTime): LocalDate | null {
  const attendance = selectSubjectAttendance(data, subjectId)
  if (attendance?.hint.kind !== 'mustAttend') return null

  for (const dayCount of LOOK_AHEAD_DAY_COUNTS) {
    const occurrences = listRemainingOccurrences(data, now, addDays(now.date, dayCount)).filter(
      ({ subject }) => subject.id === attendance.subject.id,
    )
    const lastRequired = occurrences[attendance.hint.classCount - 1]
    if (lastRequired) return lastRequired.date
  }
  return null
}
