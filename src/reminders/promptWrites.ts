import { createRecordWrite, toRecordTarget } from '../attendance/attendanceWrites'
import { findClassRecord } from '../attendance/classRecord'
import type { ReminderAction } from '../services/pushGateway'
import type { PendingWrite } from '../sync/pendingWrite'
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
  if (!occurrence) return []
  const target = toRecordTarget(occurrence)
  const record = findClassRecord(data, target)
  return record?.status === action ? [] : [createRecordWrite(data.records, record ?? target, action, nowMs)]
}
