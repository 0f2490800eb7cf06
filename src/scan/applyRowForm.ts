import type { Timetable } from '../api/generated/types.gen'
import { applySlotForm, type SlotFormValues } from '../timetable/slotFormValues'
import { getPeriodKey, setPeriodTime } from './periods'
import {
  applyTimetableDraft,
  isTimedRow,
  putRow,
  type ReviewDraft,
  type ReviewRow,
  toTimetableDraft,
} from './reviewDraft'

/** Applies the class form to `row` and marks it as checked. A row's first time becomes that of its whole period. */
export function applyRowForm(
  timetable: Timetable,
  draft: ReviewDraft,
  row: ReviewRow,
  values: SlotFormValues,
  createUuid: () => string,
): ReviewDraft {
  const checkedDraft = putRow(draft, { ...row, needsReview: false })
  const timedDraft = isTimedRow(row) ? checkedDraft : setPeriodTime(checkedDraft, getPeriodKey(row), values)
  const edited = applySlotForm(toTimetableDraft(timetable, timedDraft), values, row.id, createUuid)
  return applyTimetableDraft(timetable, timedDraft, edited)
}
