import type { Holiday, HolidayScope, OwnerType } from '../api/generated/types.gen'
import { formatCount, joinDetails } from '../common/text'
import { countDaysBetween } from '../time/calendar'
import { formatDateRange } from '../time/format'

export const SCOPE_LABELS: Record<HolidayScope, string> = {
  section: 'Your section',
  batch: 'Whole batch',
  user: 'Just you',
}

/** "Thu 14 Jan", or "Mon 18 Jan – Fri 22 Jan · 5 days". */
export function formatHolidayDates({ startDate, endDate }: Pick<Holiday, 'startDate' | 'endDate'>): string {
  const dayCount = countDaysBetween(startDate, endDate) + 1
  return joinDetails(formatDateRange(startDate, endDate), dayCount > 1 && formatCount(dayCount, 'day'))
}

/** Returns null for a student's own day off. The announcer has no name once their account is deleted. */
export function describeAnnouncer({ scope, announcedByName }: Holiday): string | null {
  if (scope === 'user') return null
  return `Announced by ${announcedByName ?? 'a maintainer'}`
}

/** A section announces holidays, and the owner of a personal timetable adds days off. */
export function getHolidayWording(ownerType: OwnerType) {
  return ownerType === 'section'
    ? { listTitle: 'Holidays', addAction: 'Announce holiday', addedVerb: 'announced' }
    : { listTitle: 'Days off', addAction: 'Add days off', addedVerb: 'added' }
}
