import { normalizeName } from '../common/text'
import type { DraftSlot } from './timetableDraft'

type SlotTiming = Pick<DraftSlot, 'id' | 'weekday' | 'start' | 'end' | 'group' | 'weekParity'>

/** Whether one student could be expected in both classes at once. */
export function doSlotsOverlap(first: SlotTiming, second: SlotTiming): boolean {
  if (first.weekday !== second.weekday || first.end <= second.start || second.end <= first.start) return false
  const sharesWeeks = [first.weekParity, 'every'].includes(second.weekParity) || first.weekParity === 'every'
  const sharesStudents = !first.group || !second.group || normalizeName(first.group) === normalizeName(second.group)
  return sharesWeeks && sharesStudents
}

export function listOverlappingSlots<Other extends SlotTiming>(slot: SlotTiming, slots: readonly Other[]): Other[] {
  return slots.filter((other) => other.id !== slot.id && doSlotsOverlap(slot, other))
}

export function findOverlappingSlotIds(slots: readonly SlotTiming[]): Set<string> {
  return new Set(slots.filter((slot) => listOverlappingSlots(slot, slots).length > 0).map(({ id }) => id))
}
