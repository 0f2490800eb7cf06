import { z } from 'zod'

import type { AttendanceBaseline } from '../api/generated/types.gen'
import { zAttendanceBaseline } from '../api/generated/zod.gen'
import { applyPendingWrites } from '../sync/applyPendingWrites'
import type { StudentData } from '../sync/snapshot'
import type { LocalDate } from '../time/calendar'
import { createBaselineWrites } from './attendanceWrites'
import { selectSubjectAttendance, type SubjectAttendance } from './subjectAttendance'

const MAX_CLASS_COUNT = zAttendanceBaseline.shape.heldCount.maxValue ?? Infinity

const classCountSchema = z
  .string()
  .trim()
  .regex(/^\d+$/, 'Enter a whole number.')
  .transform(Number)
  .pipe(z.number().max(MAX_CLASS_COUNT, `The most you can enter is ${MAX_CLASS_COUNT}.`))

export const baselineFormSchema = z
  .object({
    attendedCount: classCountSchema,
    heldCount: classCountSchema,
    baselineDate: zAttendanceBaseline.shape.baselineDate,
  })
  .refine(({ attendedCount, heldCount }) => attendedCount <= heldCount, {
    path: ['attendedCount'],
    message: "This can't be more than the classes held.",
    when: ({ issues }) => issues.length === 0,
  })

export type BaselineFormValues = z.input<typeof baselineFormSchema>

export function createBaselineFormValues(
  baseline: AttendanceBaseline | null,
  defaultDate: LocalDate,
): BaselineFormValues {
  return {
    attendedCount: String(baseline?.attendedCount ?? ''),
    heldCount: String(baseline?.heldCount ?? ''),
    baselineDate: baseline?.baselineDate ?? defaultDate,
  }
}

/** Returns the figures that saving `values` would give, or undefined while they are invalid. */
export function previewBaseline(
  data: StudentData,
  subjectId: string,
  values: BaselineFormValues,
): SubjectAttendance | undefined {
  const baseline = baselineFormSchema.safeParse(values).data
  if (!baseline) return undefined
  const writes = createBaselineWrites(data, subjectId, baseline, 0)
  return selectSubjectAttendance(applyPendingWrites(data, writes), subjectId)
}

/** Counts the classes before `today` that saving `values` would add on top of its totals. */
export function countClassesAddedBeforeToday(
  data: StudentData,
  subjectId: string,
  values: BaselineFormValues,
  today: LocalDate,
): number {
  const countHeld = (baselineDate: LocalDate): number =>
    previewBaseline(data, subjectId, { ...values, baselineDate })?.heldCount ?? 0
  return Math.max(0, countHeld(values.baselineDate) - countHeld(today))
}
