import { createSelector } from 'reselect'

import type { AttendanceRecord, Holiday } from '../api/generated/types.gen'
import { indexHolidaysByDate } from '../holidays/holidayDates'
import { getRecordKey } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import { indexSlotOverrides } from '../timetable/occurrences'
import { indexSubjects } from '../timetable/subjects'

/** Why a record is kept and not counted. */
export type RecordExclusion =
  { kind: 'holiday'; holiday: Holiday } | { kind: 'cancelledClass' } | { kind: 'beforeBaseline' }

export type FindRecordExclusion = (
  record: Pick<AttendanceRecord, 'slotId' | 'date' | 'subjectId'>,
) => RecordExclusion | null

/** Selects a function that returns null for a record that counts. Each record is judged by its own timetable. */
export const selectFindRecordExclusion = createSelector(
  [(data: StudentData) => data.timetables, (data: StudentData) => data.account.subjectPreferences],
  (timetables, preferences): FindRecordExclusion => {
    const baselineBySubjectId = new Map(preferences.map(({ subjectId, baseline }) => [subjectId, baseline]))
    const rulesBySubjectId = new Map(
      timetables.flatMap((timetable) =>
        [...indexSubjects(timetable)].map(([id, mergeTarget]) => {
          const holidayByDate = indexHolidaysByDate(timetable.holidays)
          const overrideByKey = indexSlotOverrides(timetable.slotOverrides)
          const baseline = baselineBySubjectId.get(id) ?? baselineBySubjectId.get(mergeTarget.id)
          return [id, { holidayByDate, overrideByKey, baseline }] as const
        }),
      ),
    )

    return (record) => {
      const rules = rulesBySubjectId.get(record.subjectId)
      const holiday = rules?.holidayByDate.get(record.date)
      if (holiday) return { kind: 'holiday', holiday }
      if (rules?.overrideByKey.get(getRecordKey(record))?.isCancelled) return { kind: 'cancelledClass' }
      if (rules?.baseline && record.date < rules.baseline.baselineDate) return { kind: 'beforeBaseline' }
      return null
    }
  },
)
