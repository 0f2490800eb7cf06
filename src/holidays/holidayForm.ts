import { z } from 'zod'

import { zHolidayRequest } from '../api/generated/zod.gen'
import { countDaysBetween, type LocalDate } from '../time/calendar'

export const MAX_HOLIDAY_DAY_COUNT = 120
const MAX_NAME_LENGTH = 60

const holidayFieldsSchema = zHolidayRequest.pick({ scope: true, startDate: true }).extend({
  name: z
    .string()
    .trim()
    .min(1, 'Give it a name, such as Founders Day.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  /** Null for a single day. */
  endDate: zHolidayRequest.shape.endDate.nullable(),
})

export type HolidayFormValues = z.infer<typeof holidayFieldsSchema>

export type DateRange = { startDate: LocalDate; endDate: LocalDate }

export function getDateRange({ startDate, endDate }: Pick<HolidayFormValues, 'startDate' | 'endDate'>): DateRange {
  return { startDate, endDate: endDate ?? startDate }
}

/** Returns the student's words for what is wrong with `range`, or null. */
export function findRangeError({ startDate, endDate }: DateRange): string | null {
  if (endDate < startDate) return "The last day can't be before the first."
  if (countDaysBetween(startDate, endDate) < MAX_HOLIDAY_DAY_COUNT) return null
  return `A holiday can last at most ${MAX_HOLIDAY_DAY_COUNT} days.`
}

export function createHolidayFormSchema(today: LocalDate) {
  return holidayFieldsSchema.superRefine((values, context) => {
    const rangeError = findRangeError(getDateRange(values))
    if (rangeError) context.addIssue({ code: 'custom', path: ['endDate'], message: rangeError })
    if (values.scope === 'batch' && values.startDate < today) {
      const message = "A holiday for the whole batch can't start before today."
      context.addIssue({ code: 'custom', path: ['startDate'], message })
    }
  })
}
