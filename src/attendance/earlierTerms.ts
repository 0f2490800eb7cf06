import { createSelector } from 'reselect'

import type { Enrollment, Timetable } from '../api/generated/types.gen'
import { joinDetails } from '../common/text'
import type { StudentData } from '../sync/snapshot'
import { formatDate } from '../time/format'
import { calculateOverallAttendance, hasHistory, type OverallAttendance, selectGoalPercent } from './attendanceOverview'
import { selectAttendanceBySubjectId, type SubjectAttendance } from './subjectAttendance'

export type EarlierTerm = {
  timetableId: string
  title: string
  /** By name. */
  subjects: SubjectAttendance[]
  overall: OverallAttendance
}

function formatTermTitle({ label, followedFrom }: Enrollment, timetable: Timetable | undefined): string {
  const startDate = timetable?.termStart ?? followedFrom
  return joinDetails(label ?? 'Your own timetable', `from ${formatDate(startDate, 'withYear')}`)
}

/** Selects the timetables that the student no longer follows and has history in, the latest first. */
export const selectEarlierTerms = createSelector(
  [
    (data: StudentData) => data.account,
    (data: StudentData) => data.timetables,
    selectAttendanceBySubjectId,
    selectGoalPercent,
  ],
  (account, timetables, attendanceBySubjectId, goalPercent): EarlierTerm[] =>
    account.enrollments
      .filter(({ timetableId }) => timetableId !== account.timetableId)
      .sort((first, second) => second.followedFrom.localeCompare(first.followedFrom))
      .map((enrollment) => {
        const { timetableId } = enrollment
        const timetable = timetables.find(({ id }) => id === timetableId)
        const subjects = [...attendanceBySubjectId.values()]
          .filter((attendance) => attendance.timetableId === timetableId && hasHistory(attendance))
          .sort((first, second) => first.subject.name.localeCompare(second.subject.name))
        const overall = calculateOverallAttendance(subjects, goalPercent)
        return { timetableId, title: formatTermTitle(enrollment, timetable), subjects, overall }
      })
      .filter(({ subjects }) => subjects.length > 0),
)
