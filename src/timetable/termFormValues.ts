import { z } from 'zod'

import type { Timetable } from '../api/generated/types.gen'
import { listWeeklySlots } from './slots'

const termDatesSchema = z
  .object({ termStart: z.iso.date().nullable(), termEnd: z.iso.date().nullable() })
  .refine(({ termStart, termEnd }) => !termStart || !termEnd || termStart <= termEnd, {
    path: ['termEnd'],
    message: "The last day can't be before the first.",
  })

export type TermDates = z.infer<typeof termDatesSchema>

export const newTermSchema = termDatesSchema.safeExtend({ termStart: z.iso.date(), copiesClasses: z.boolean() })

export type NewTermValues = z.infer<typeof newTermSchema>

export function createTermDatesSchema(timetable: Timetable) {
  const hasAlternateWeeks = listWeeklySlots(timetable).some(({ weekParity }) => weekParity !== 'every')
  return termDatesSchema.refine(({ termStart }) => termStart !== null || !hasAlternateWeeks, {
    path: ['termStart'],
    message: 'Classes in odd or even weeks are counted from this date, so it is needed.',
  })
}
