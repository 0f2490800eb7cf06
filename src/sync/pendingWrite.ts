import { z } from 'zod'

import {
  zAttendanceRecord,
  zEnrollmentUpdateRequest,
  zSettingsUpdateRequest,
  zSubjectPreferenceUpdateRequest,
  zTimetableEditRequest,
} from '../api/generated/zod.gen'

export const pendingWriteSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('record'), record: zAttendanceRecord }),
  z.object({ kind: z.literal('settings'), update: zSettingsUpdateRequest }),
  z.object({ kind: z.literal('subjectPreference'), subjectId: z.string(), update: zSubjectPreferenceUpdateRequest }),
  z.object({ kind: z.literal('enrollment'), timetableId: z.string(), update: zEnrollmentUpdateRequest }),
  z.object({ kind: z.literal('personalTimetable'), timetableId: z.string(), edit: zTimetableEditRequest }),
])

/** A change that is shown at once and uploaded when the server can be reached. */
export type PendingWrite = z.infer<typeof pendingWriteSchema>

/** Returns a timestamp that beats `replacedLoggedAt` even when the device's clock is behind it. */
export function createLoggedAt(nowMs: number, replacedLoggedAt: string | null | undefined): string {
  return new Date(replacedLoggedAt ? Math.max(nowMs, Date.parse(replacedLoggedAt) + 1) : nowMs).toISOString()
}

export function isLoggedAfter(loggedAt: string, otherLoggedAt: string | null | undefined): boolean {
  return !otherLoggedAt || Date.parse(loggedAt) > Date.parse(otherLoggedAt)
}
