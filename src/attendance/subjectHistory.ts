import { createSelector } from 'reselect'

import type { AttendanceRecord, AttendanceStatus } from '../api/generated/types.gen'
import type { StudentData } from '../sync/snapshot'
import { WEEKDAYS } from '../time/calendar'
import { compareByTime } from '../timetable/slots'
import { listFollowedSlots, selectSchedule } from '../timetable/schedule'
import { indexSubjects } from '../timetable/subjects'
import { type RecordExclusion, selectFindRecordExclusion } from './recordExclusion'
import { selectSubjectIndex } from './subjectAttendance'

export type HistoryEntry = AttendanceRecord & { status: AttendanceStatus; exclusion: RecordExclusion | null }

/** `month` is "YYYY-MM". */
export type HistoryMonth = { month: string; entries: HistoryEntry[] }

const selectSubjectId = (_data: StudentData, subjectId: string): string => subjectId

/** Selects a subject's records, those of subjects merged into it included, the latest first. */
export const selectSubjectHistory = createSelector(
  [(data: StudentData) => data.records, selectSubjectIndex, selectFindRecordExclusion, selectSubjectId],
  (records, subjectById, findExclusion, subjectId): HistoryMonth[] =>
    [...records]
      .map(([month, monthRecords]) => {
        const entries = [...monthRecords.values()]
          .filter((record) => subjectById.get(record.subjectId)?.id === subjectId)
          .flatMap(({ status, ...record }) => (status ? { ...record, status, exclusion: findExclusion(record) } : []))
          .sort((first, second) => second.date.localeCompare(first.date) || compareByTime(second, first))
        return { month, entries }
      })
      .filter(({ entries }) => entries.length > 0)
      .sort((first, second) => second.month.localeCompare(first.month)),
)

/** Lists the latest `maxCount` entries that are not excluded, the oldest first. */
export function listRecentEntries(months: HistoryMonth[], maxCount: number): HistoryEntry[] {
  return months
    .flatMap(({ entries }) => entries)
    .filter(({ exclusion }) => exclusion === null)
    .slice(0, maxCount)
    .reverse()
}

/** Selects the weekdays on which the student has the subject. */
export const selectSubjectWeekdays = createSelector([selectSchedule, selectSubjectId], (schedule, subjectId) => {
  const subjectById = indexSubjects(schedule.timetable)
  const slots = listFollowedSlots(schedule).filter((slot) => subjectById.get(slot.subjectId)?.id === subjectId)
  return WEEKDAYS.filter((weekday) => slots.some((slot) => slot.weekday === weekday))
})
