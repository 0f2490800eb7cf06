import type { Reminder } from '../services/pushGateway'
import type { StudentData } from '../sync/snapshot'
import type { LocalDate } from '../time/calendar'
import { getDaySchedule, type Occurrence } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'

type ClassKey = { date: LocalDate; slotId: string }

/** The id names its class, so that a button press needs no other payload. */
export function createReminderId(kind: Reminder['kind'], { date, slotId }: ClassKey, fireAt: number): string {
  return [kind, date, slotId, fireAt].join('/')
}

/** Returns null for a notification that is not a reminder. */
export function parseReminderId(reminderId: string): ClassKey | null {
  const [, date, slotId] = reminderId.split('/')
  return date && slotId ? { date, slotId } : null
}

/** Returns the class that `reminderId` names, or undefined when it no longer takes place. */
export function findReminderOccurrence(data: StudentData, reminderId: string): Occurrence | undefined {
  const classKey = parseReminderId(reminderId)
  if (!classKey || data.account.timetableId === null) return undefined
  const { occurrences } = getDaySchedule(selectSchedule(data), classKey.date)
  return occurrences.find(({ slotId }) => slotId === classKey.slotId)
}
