import type { AttendanceBaseline, AttendanceRecord, AttendanceStatus } from '../api/generated/types.gen'
import { createLoggedAt, type PendingWrite } from '../sync/pendingWrite'
import { createSubjectPreferenceWrite } from '../sync/preferenceWrites'
import { findRecord, type RecordIndex } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { Occurrence } from '../timetable/occurrences'
import { selectMergedPreferences } from './subjectBaseline'

/** The class that a record describes. */
export type RecordTarget = Omit<AttendanceRecord, 'status' | 'loggedAt'>

export function toRecordTarget({ slotId, date, subject, start, end }: Occurrence): RecordTarget {
  return { slotId, date, subjectId: subject.id, start, end }
}

/** A null `status` deletes the record. An existing record keeps its own subject and times. */
export function createRecordWrite(
  records: RecordIndex,
  target: RecordTarget,
  status: AttendanceStatus | null,
  nowMs: number,
): PendingWrite {
  const known = findRecord(records, target)
  const { slotId, date, subjectId, start, end } = known?.status ? known : target
  const loggedAt = createLoggedAt(nowMs, known?.loggedAt)
  return { kind: 'record', record: { slotId, date, subjectId, start, end, status, loggedAt } }
}

/**
 * Sets or clears the baseline of `subjectId`. Subjects merged into it get an empty baseline of the same date, because
 * their records keep their own subject id and the new totals cover them too.
 */
export function createBaselineWrites(
  data: StudentData,
  subjectId: string,
  baseline: AttendanceBaseline | null,
  nowMs: number,
): PendingWrite[] {
  const emptyBaseline = baseline && { ...baseline, attendedCount: 0, heldCount: 0 }
  return selectMergedPreferences(data, subjectId).map(({ subjectId: id }) =>
    createSubjectPreferenceWrite(data.account, id, { baseline: id === subjectId ? baseline : emptyBaseline }, nowMs),
  )
}
