import { replaceEqualDeep } from '@tanstack/react-query'

import type { Account, SyncResult, Timetable } from '../api/generated/types.gen'
import { EMPTY_RECORD_INDEX, putRecords, type RecordIndex } from './recordIndex'

/** Everything from which the phone derives what a student sees. */
export type StudentData = { account: Account; timetables: Timetable[]; records: RecordIndex }

/** The server's state at `cursor`. */
export type Snapshot = StudentData & { cursor: string }

/** Returns `previous` itself when `result` changes nothing, and keeps the identity of every unchanged part. */
export function mergeSyncResult(previous: Snapshot | null, result: SyncResult): Snapshot {
  const base = result.isSnapshot ? null : previous
  const account = result.account ?? base?.account
  const timetables = result.timetables ?? base?.timetables
  if (!account || !timetables) throw new Error('Sync result is partial and there is no snapshot to merge it into')
  const records = putRecords(base?.records ?? EMPTY_RECORD_INDEX, result.records)
  return replaceEqualDeep(previous, { cursor: result.cursor, account, timetables, records })
}
