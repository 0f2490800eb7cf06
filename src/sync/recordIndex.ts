import type { AttendanceRecord } from '../api/generated/types.gen'
import type { LocalDate } from '../time/calendar'

type RecordKey = Pick<AttendanceRecord, 'slotId' | 'date'>

/**
 * Attendance records, tombstones included, by month ("YYYY-MM") and then by class. A write copies one month and
 * shares the rest, so that only that month is stored again.
 */
export type RecordIndex = ReadonlyMap<string, ReadonlyMap<string, AttendanceRecord>>

export const EMPTY_RECORD_INDEX: RecordIndex = new Map()

export const toMonth = (date: LocalDate): string => date.slice(0, 7)

/** Identifies one class on one date. */
export function getRecordKey({ slotId, date }: RecordKey): string {
  return `${date}/${slotId}`
}

export function findRecord(index: RecordIndex, key: RecordKey): AttendanceRecord | undefined {
  return index.get(toMonth(key.date))?.get(getRecordKey(key))
}

export function listRecords(index: RecordIndex): AttendanceRecord[] {
  const records: AttendanceRecord[] = []
  for (const month of index.values()) for (const record of month.values()) records.push(record)
  return records
}

export function putRecords(index: RecordIndex, records: readonly AttendanceRecord[]): RecordIndex {
  if (records.length === 0) return index
  const copiedMonths = new Map<string, Map<string, AttendanceRecord>>()
  for (const record of records) {
    const month = toMonth(record.date)
    const monthRecords = copiedMonths.get(month) ?? new Map(index.get(month))
    copiedMonths.set(month, monthRecords.set(getRecordKey(record), record))
  }
  return new Map([...index, ...copiedMonths])
}
