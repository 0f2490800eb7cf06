import { calculateAttendanceSummary, type AttendanceSummary } from '../attendance/attendanceSummary'
import { toRecordTarget } from '../attendance/attendanceWrites'
import { isOccurrenceMarked } from '../attendance/classRecord'
import { selectFindRecordExclusion } from '../attendance/recordExclusion'
import { selectAttendanceBySubjectId, type SubjectAttendance } from '../attendance/subjectAttendance'
import { getRecordKey } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { LocalDate, LocalDateTime } from '../time/calendar'
import { hasEnded, listOccurrences, type Occurrence } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'

export type SubjectForecast = { current: SubjectAttendance; missedCount: number; result: AttendanceSummary }

/** Lists the classes up to `lastDate` that the student can still attend or miss: not over, and not marked. */
export function listRemainingOccurrences(data: StudentData, now: LocalDateTime, lastDate: LocalDate): Occurrence[] {
  const findExclusion = selectFindRecordExclusion(data)
  return listOccurrences(selectSchedule(data), now.date, lastDate).filter(
    (occurrence) =>
      !hasEnded(occurrence, now) && !isOccurrenceMarked(data, occurrence) && !findExclusion(toRecordTarget(occurrence)),
  )
}

type AbsencePlan = {
  missedClasses: Pick<Occurrence, 'slotId' | 'date'>[]
  /** Counts every other class as attended, up to the date of the last missed one. */
  attendsOtherClasses: boolean
}

/** Returns the figures that `plan` would give each subject in which it misses a class, lowest percentage first. */
export function forecastAttendance(data: StudentData, now: LocalDateTime, plan: AbsencePlan): SubjectForecast[] {
  const missedKeys = new Set(plan.missedClasses.map(getRecordKey))
  const lastDate = plan.missedClasses.reduce((latest, { date }) => (date > latest ? date : latest), now.date)
  const remaining = listRemainingOccurrences(data, now, lastDate)

  return [...selectAttendanceBySubjectId(data).values()]
    .map((current) => {
      const classes = remaining.filter(({ subject }) => subject.id === current.subject.id)
      const missedCount = classes.filter((occurrence) => missedKeys.has(getRecordKey(occurrence))).length
      const result = calculateAttendanceSummary({
        presentCount: current.presentCount + (plan.attendsOtherClasses ? classes.length - missedCount : 0),
        absentCount: current.absentCount + missedCount,
        goalPercent: data.account.settings.goalPercent,
      })
      return { current, missedCount, result }
    })
    .filter(({ missedCount }) => missedCount > 0)
    .sort((first, second) => (first.result.attendancePercent ?? 0) - (second.result.attendancePercent ?? 0))
}
