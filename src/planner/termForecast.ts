import { createSelector } from 'reselect'

import { calculateAttendanceSummary } from '../attendance/attendanceSummary'
import { formatPercent } from '../attendance/attendanceText'
import { selectAttendanceBySubjectId, type SubjectAttendance } from '../attendance/subjectAttendance'
import { formatClassCount } from '../common/text'
import type { StudentData } from '../sync/snapshot'
import type { LocalDateTime } from '../time/calendar'
import { selectTimetable } from '../timetable/schedule'
import { listRemainingOccurrences } from './forecast'

export type TermForecast = {
  current: SubjectAttendance
  remainingCount: number
  /** How many remaining classes can be missed with the goal still met at the end; null when it is out of reach. */
  missableCount: number | null
  bestPercent: number | null
}

function calculateTermForecast(current: SubjectAttendance, remainingCount: number, goalPercent: number): TermForecast {
  const presentCount = current.presentCount + remainingCount
  const requiredCount = Math.ceil((goalPercent * (current.heldCount + remainingCount)) / 100)
  const best = calculateAttendanceSummary({ presentCount, absentCount: current.absentCount, goalPercent })
  const missableCount = presentCount < requiredCount ? null : Math.min(remainingCount, presentCount - requiredCount)
  return { current, remainingCount, missableCount, bestPercent: best.attendancePercent }
}

/** Selects one forecast for each subject with classes left in the term, by name. Without a term end there is none. */
export const selectTermForecasts = createSelector(
  [selectTimetable, (data: StudentData) => data, (_data: StudentData, now: LocalDateTime) => now],
  ({ termEnd }, data, now): TermForecast[] => {
    const remaining = termEnd === null ? [] : listRemainingOccurrences(data, now, termEnd)
    return [...selectAttendanceBySubjectId(data).values()]
      .map((current) => {
        const remainingCount = remaining.filter(({ subject }) => subject.id === current.subject.id).length
        return calculateTermForecast(current, remainingCount, data.account.settings.goalPercent)
      })
      .filter(({ remainingCount }) => remainingCount > 0)
      .sort((first, second) => first.current.subject.name.localeCompare(second.current.subject.name))
  },
)

/** Returns null while the goal can still be reached in this term. */
export function describeShortfall({
  current: { hint },
  remainingCount,
  missableCount,
  bestPercent,
}: TermForecast): string | null {
  if (missableCount !== null) return null
  const best = `Attending every class ends the term at ${formatPercent(bestPercent)}.`
  if (hint.kind !== 'mustAttend') return `Your goal is out of reach. ${best}`
  const verb = remainingCount === 1 ? 'remains' : 'remain'
  return `You must attend ${hint.classCount}, but only ${formatClassCount(remainingCount)} ${verb}. ${best}`
}
