import { weakMapMemoize } from 'reselect'

import type { AttendanceRecord } from '../api/generated/types.gen'
import { getRecordKey, toMonth } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { Occurrence } from '../timetable/occurrences'
import { type RecordTarget, toRecordTarget } from './attendanceWrites'
import { type FindRecordExclusion, selectFindRecordExclusion } from './recordExclusion'

export type MonthRecords = ReadonlyMap<string, AttendanceRecord>

/** Slots that have one subject at one start time on one date describe one class. */
export const getClassKey = ({ date, start, subjectId }: RecordTarget): string => `${date}/${start}/${subjectId}`

const indexRecordsByClass = weakMapMemoize(
  (monthRecords: MonthRecords, findExclusion: FindRecordExclusion): MonthRecords =>
    new Map(
      [...monthRecords.values()]
        .filter((record) => record.status !== null && !findExclusion(record))
        .map((record) => [getClassKey(record), record]),
    ),
)

/** `findClassRecord` for a caller that memoises per month. */
export function findClassRecordInMonth(
  monthRecords: MonthRecords | undefined,
  findExclusion: FindRecordExclusion,
  target: RecordTarget,
): AttendanceRecord | undefined {
  if (!monthRecords) return undefined
  const ownRecord = monthRecords.get(getRecordKey(target))
  return ownRecord?.status ? ownRecord : indexRecordsByClass(monthRecords, findExclusion).get(getClassKey(target))
}

/**
 * Returns the undeleted record of the class `target`. It can belong to another slot, such as a parallel group's lab or
 * a slot that was deleted and added again, so that the class is never offered, and counted, a second time.
 */
export function findClassRecord(data: StudentData, target: RecordTarget): AttendanceRecord | undefined {
  return findClassRecordInMonth(data.records.get(toMonth(target.date)), selectFindRecordExclusion(data), target)
}

export function isOccurrenceMarked(data: StudentData, occurrence: Occurrence): boolean {
  return findClassRecord(data, toRecordTarget(occurrence)) !== undefined
}
