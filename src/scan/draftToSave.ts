import type { Timetable } from '../api/generated/types.gen'
import type { LocalDate } from '../time/calendar'
import { doSlotsOverlap } from '../timetable/overlaps'
import { matchSlots } from '../timetable/rescanMatching'
import { indexSubjects } from '../timetable/subjects'
import { createDraft, type DraftSlot, type TimetableDraft } from '../timetable/timetableDraft'
import { isTimedRow, overlaySubjects, type ReviewDraft, type TimedRow } from './reviewDraft'

export type SaveMode = 'replace' | 'add'

function toSlot({ id, subjectId, weekday, start, end, room, teacher, group, weekParity }: TimedRow): DraftSlot {
  return { id, subjectId, weekday, start, end, room, teacher, group, weekParity }
}

/** A row that came from a stored slot keeps it. The other rows are matched among the remaining slots. */
function replaceSlots(timetable: Timetable, slots: DraftSlot[], today: LocalDate): DraftSlot[] {
  const storedIds = new Set(timetable.slots.map(({ id }) => id))
  const keptSlots = slots.filter(({ id }) => storedIds.has(id))
  const newSlots = slots.filter(({ id }) => !storedIds.has(id))
  const keptIds = new Set(keptSlots.map(({ id }) => id))
  const remainder = { ...timetable, slots: timetable.slots.filter(({ id }) => !keptIds.has(id)) }
  return [...keptSlots, ...matchSlots(remainder, newSlots, today)]
}

/** Keeps every stored slot, except one that an added class of the same subject overlaps: that is the same class. */
function addSlots(timetable: Timetable, slots: DraftSlot[], today: LocalDate): DraftSlot[] {
  const otherSlots = createDraft(timetable).slots.filter(
    (stored) => !slots.some((added) => added.subjectId === stored.subjectId && doSlotsOverlap(added, stored)),
  )
  return replaceSlots(timetable, [...otherSlots, ...slots], today)
}

/** Returns the week that saving `draft` gives. Rows without a time are left out, so ask for their times first. */
export function buildDraftToSave(
  storedTimetable: Timetable,
  draft: ReviewDraft,
  mode: SaveMode,
  today: LocalDate,
): TimetableDraft {
  const timetable = overlaySubjects(storedTimetable, draft)
  const subjectById = indexSubjects(timetable)
  const slots = draft.rows
    .filter(isTimedRow)
    .map((row) => ({ ...toSlot(row), subjectId: subjectById.get(row.subjectId)?.id ?? row.subjectId }))
  return {
    subjects: timetable.subjects,
    slots: mode === 'add' ? addSlots(timetable, slots, today) : replaceSlots(timetable, slots, today),
  }
}
