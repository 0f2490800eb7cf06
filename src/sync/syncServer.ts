import type { ApiClient } from '../api/apiClient'
import {
  getSync,
  putAttendanceRecord,
  saveTimetable,
  updateEnrollment,
  updateSettings,
  updateSubjectPreference,
} from '../api/generated/sdk.gen'
import type { SyncResult } from '../api/generated/types.gen'
import type { PendingWrite } from './pendingWrite'

export type SyncServer = {
  fetchChanges(cursor: string | undefined): Promise<SyncResult>
  uploadWrite(write: PendingWrite): Promise<unknown>
}

export function createSyncServer(client: ApiClient): SyncServer {
  return {
    fetchChanges: (cursor) => getSync({ client, query: { since: cursor } }),
    uploadWrite(write) {
      switch (write.kind) {
        case 'record': {
          const { slotId, date, ...body } = write.record
          return putAttendanceRecord({ client, path: { slotId, date }, body })
        }
        case 'settings':
          return updateSettings({ client, body: write.update })
        case 'subjectPreference':
          return updateSubjectPreference({ client, path: { subjectId: write.subjectId }, body: write.update })
        case 'enrollment':
          return updateEnrollment({ client, path: { timetableId: write.timetableId }, body: write.update })
        case 'personalTimetable':
          return saveTimetable({ client, path: { timetableId: write.timetableId }, body: write.edit })
      }
    },
  }
}
