import { weakMapMemoize } from 'reselect'

import type { Holiday } from '../api/generated/types.gen'
import { listDates, type LocalDate } from '../time/calendar'

/** Maps each date that a holiday clears to that holiday. One from which the section is exempt clears none. */
export const indexHolidaysByDate = weakMapMemoize((holidays: Holiday[]): ReadonlyMap<LocalDate, Holiday> => {
  const entries = holidays
    .filter((holiday) => !holiday.isExempt)
    .flatMap((holiday) => listDates(holiday.startDate, holiday.endDate).map((date) => [date, holiday] as const))
  return new Map(entries)
})
