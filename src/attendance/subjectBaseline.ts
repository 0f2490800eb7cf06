import { createSelector } from 'reselect'

import type { AttendanceBaseline, SubjectPreference } from '../api/generated/types.gen'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import type { StudentData } from '../sync/snapshot'
import { selectAttendanceOverview } from './attendanceOverview'
import { selectSubjectIndex } from './subjectAttendance'

/** Selects the preferences of `subjectId` and of the subjects merged into it. */
export const selectMergedPreferences = createSelector(
  [(data: StudentData) => data.account, selectSubjectIndex, (_data: StudentData, subjectId: string) => subjectId],
  (account, subjectById, subjectId): SubjectPreference[] =>
    [...subjectById].filter(([, subject]) => subject.id === subjectId).map(([id]) => getSubjectPreference(account, id)),
)

/** Selects the sum of the baselines that count for `subjectId`, dated as the latest of them. */
export const selectSubjectBaseline = createSelector([selectMergedPreferences], (preferences) =>
  preferences
    .flatMap(({ baseline }) => baseline ?? [])
    .reduce<AttendanceBaseline | null>((total, baseline) => (total ? addBaselines(total, baseline) : baseline), null),
)

/** Selects the id of the first subject on Attendance, other than `subjectId`, that has no baseline. */
export function selectNextSubjectIdWithoutBaseline(data: StudentData, subjectId: string): string | undefined {
  return selectAttendanceOverview(data)
    .subjects.map(({ subject }) => subject.id)
    .find((id) => id !== subjectId && selectSubjectBaseline(data, id) === null)
}

function addBaselines(first: AttendanceBaseline, second: AttendanceBaseline): AttendanceBaseline {
  return {
    attendedCount: first.attendedCount + second.attendedCount,
    heldCount: first.heldCount + second.heldCount,
    baselineDate: first.baselineDate > second.baselineDate ? first.baselineDate : second.baselineDate,
  }
}
