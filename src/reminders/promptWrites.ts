import { createRecordWrite, toRecordTarget } from '../attendance/attendanceWrites'
import type { ReminderAction } from '../services/pushGateway'
import type { PendingWrite } from '../sync/pendingWrite'
import { findRecord } from '../sync/recordIndex'
import type { StudentData } from '../sync/snapshot'
import { findReminderOccurrence } from './reminderId'

/**
 * Returns the write for a button of an end-of-class prompt. There is none when the class already has that status, so
 * a press that is delivered twice is harmless, or when the class no longer takes place.
 */
export function createPromptWrites(
  data: StudentData,
  { reminderId, action }: { reminderId: string; action: ReminderAction },
  nowMs: number,
): PendingWrite[] {
  const occurrence = findReminderOccurrence(data, reminderId)
  if (!occurrence || findRecord(data.records, occurrence)?.status === action) return []
  return [createRecordWrite(data.records, toRecordTarget(occurrence), action, nowMs)]
}
