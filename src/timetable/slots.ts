import type { Slot, Timetable } from '../api/generated/types.gen'
import { normalizeName } from '../common/text'
import type { LocalDate, LocalTime } from '../time/calendar'

export type TimeRange = { start: LocalTime; end: LocalTime }

export function compareByTime(first: TimeRange, second: TimeRange): number {
  const [firstKey, secondKey] = [first.start + first.end, second.start + second.end]
  return Number(firstKey > secondKey) - Number(firstKey < secondKey)
}

export function isSlotValidOn({ validFrom, validUntil }: Slot, date: LocalDate): boolean {
  return (validFrom === null || validFrom <= date) && (validUntil === null || date < validUntil)
}

/** Lists the weekly slots that have not been deleted or moved. */
export function listWeeklySlots(timetable: Timetable): Slot[] {
  return timetable.slots.filter((slot) => !slot.isExtra && slot.validUntil === null)
}

/** Lists the groups of the weekly slots, one spelling each, in order. */
export function listGroups(timetable: Timetable): string[] {
  const groups = listWeeklySlots(timetable).flatMap((slot) => slot.group ?? [])
  const groupByKey = new Map(groups.map((group) => [normalizeName(group), group]))
  return [...groupByKey.values()].sort((first, second) => first.localeCompare(second, undefined, { numeric: true }))
}
