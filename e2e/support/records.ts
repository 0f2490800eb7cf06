import {
  type AttendanceRecord,
  type AttendanceStatus,
  getSync,
  putAttendanceRecord,
  type Slot,
} from '../../src/api/generated'
import { addDays, DAYS_PER_WEEK, getWeekday, type LocalDate, toInstant } from '../../src/time/calendar'
import { getDate, TODAY } from './dates'
import type { TestUser } from './users'

/** Marks one class, as if at its start time. */
export async function putRecord(user: TestUser, slot: Slot, date: LocalDate, status: AttendanceStatus): Promise<void> {
  const { id: slotId, subjectId, start, end } = slot
  const loggedAt = toInstant({ date, time: start }).toISOString()
  await putAttendanceRecord({
    client: user.client,
    path: { slotId, date },
    body: { subjectId, start, end, status, loggedAt },
  })
}

/** Marks the latest classes of `slot` before today, one a week. `statuses[0]` is the most recent. */
export async function putPastRecords(user: TestUser, slot: Slot, statuses: AttendanceStatus[]): Promise<void> {
  const daysSinceLatestClass = (getWeekday(TODAY) - slot.weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK || DAYS_PER_WEEK
  const latestDate = getDate(-daysSinceLatestClass)
  for (const [index, status] of statuses.entries()) {
    await putRecord(user, slot, addDays(latestDate, -DAYS_PER_WEEK * index), status)
  }
}

/** Returns what the server holds for `user`, tombstones included. */
export async function fetchRecords({ client }: TestUser): Promise<AttendanceRecord[]> {
  return (await getSync({ client })).records
}
