import type { Timetable, WeekParity } from '../api/generated/types.gen'
import { joinDetails } from '../common/text'
import { formatWeekday, type TimeFormat } from '../time/format'
import type { DraftSlot } from './timetableDraft'

export const WEEK_PARITY_LABELS: Record<WeekParity, string> = {
  every: 'Every week',
  odd: 'Odd weeks',
  even: 'Even weeks',
}

/** "B2" becomes "Group B2"; "Batch 2" stays as it is. */
export function formatGroup(group: string): string {
  return /^(group|batch)/i.test(group) ? group : `Group ${group}`
}

/** "Mon 10:00–11:00". */
export function formatSlotTime(slot: Pick<DraftSlot, 'weekday' | 'start' | 'end'>, timeFormat: TimeFormat): string {
  return `${formatWeekday(slot.weekday, 'short')} ${timeFormat.formatTimeRange(slot)}`
}

/** "LH-204 · Group B2 · Odd weeks". */
export function describeSlotDetails(slot: Pick<DraftSlot, 'room' | 'teacher' | 'group' | 'weekParity'>): string {
  const { room, teacher, group, weekParity } = slot
  return joinDetails(
    room,
    teacher,
    group && formatGroup(group),
    weekParity !== 'every' && WEEK_PARITY_LABELS[weekParity],
  )
}

export const CHANGE_CHIPS = {
  extra: { label: 'Extra', tone: 'info' },
  modified: { label: 'Changed', tone: 'info' },
  cancelled: { label: 'Called off', tone: 'neutral' },
} as const

/** "Odd weeks" or "Even weeks"; null for a class that runs every week. */
export function getRepeatLabel(timetable: Timetable, slotId: string): string | null {
  const weekParity = timetable.slots.find(({ id }) => id === slotId)?.weekParity ?? 'every'
  return weekParity === 'every' ? null : WEEK_PARITY_LABELS[weekParity]
}
