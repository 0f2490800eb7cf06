import type { Account, Holiday } from '../api/generated/types.gen'
import type { LocalDate } from '../time/calendar'

export type HolidayAction = 'delete' | 'addExemption' | 'removeExemption'

/** A holiday under way counts as coming. Both lists start with the holiday nearest to `today`. */
export function partitionHolidays(holidays: Holiday[], today: LocalDate): { coming: Holiday[]; past: Holiday[] } {
  const sorted = [...holidays].sort((first, second) => first.startDate.localeCompare(second.startDate))
  return {
    coming: sorted.filter(({ endDate }) => endDate >= today),
    past: sorted.filter(({ endDate }) => endDate < today).reverse(),
  }
}

/** Only the announcing section deletes a batch holiday. Any other section can exempt itself. */
export function getHolidayAction(holiday: Holiday, { role, section }: Account): HolidayAction | null {
  if (holiday.scope === 'user') return 'delete'
  if (role !== 'maintainer') return null
  if (holiday.announcingSectionId === section?.id) return 'delete'
  return holiday.isExempt ? 'removeExemption' : 'addExemption'
}
