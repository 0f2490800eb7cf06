import type { Reminder } from '../services/pushGateway'
import type { LocalDate } from '../time/calendar'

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
