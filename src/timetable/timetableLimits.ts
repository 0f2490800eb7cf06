import type { ErrorCode, Timetable } from '../api/generated/types.gen'
import type { LocalDate } from '../time/calendar'
import { listSubjects } from './subjects'

const MAX_ACTIVE_SLOT_COUNT = 300
const MAX_SUBJECT_COUNT = 100

/** Returns the code with which the server would refuse to store `timetable`, or null when it is within the limits. */
export function findExceededLimit(timetable: Timetable, today: LocalDate): ErrorCode | null {
  if (listSubjects(timetable).length > MAX_SUBJECT_COUNT) return 'too_many_subjects'
  const activeSlots = timetable.slots.filter(({ validUntil }) => validUntil === null || validUntil > today)
  return activeSlots.length > MAX_ACTIVE_SLOT_COUNT ? 'too_many_slots' : null
}
