import type { AttendanceRecord } from '../api/generated/types.gen'
import { getRecordKey } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import type { SyncServer } from '../sync/syncServer'

/** The server's rules for records: last write wins by `loggedAt`, and a tie keeps the stored record. */
export function createMemorySyncServer(initialData: StudentData) {
  const storedByKey = new Map<string, { record: AttendanceRecord; revision: number }>()
  let { timetables } = initialData
  let revision = 1
  let timetablesRevision = 1

  const server: SyncServer = {
    async fetchChanges(cursor) {
      const sinceRevision = Number(cursor ?? 0)
      return {
        cursor: String(revision),
        isSnapshot: cursor === undefined,
        account: cursor === undefined ? initialData.account : null,
        timetables: timetablesRevision > sinceRevision ? timetables : null,
        records: [...storedByKey.values()]
          .filter((stored) => stored.revision > sinceRevision)
          .map(({ record }) => record),
      }
    },
    async uploadWrite(write) {
      if (write.kind !== 'record') throw new Error(`The memory server stores records only, not kind=${write.kind}`)
      const key = getRecordKey(write.record)
      const stored = storedByKey.get(key)?.record
      if (stored && Date.parse(stored.loggedAt) >= Date.parse(write.record.loggedAt)) return
      storedByKey.set(key, { record: write.record, revision: ++revision })
    },
  }

  return {
    ...server,
    listRecords: (): AttendanceRecord[] => [...storedByKey.values()].map(({ record }) => record),
    publishTimetables(nextTimetables: StudentData['timetables']): void {
      timetables = nextTimetables
      timetablesRevision = ++revision
    },
  }
}
