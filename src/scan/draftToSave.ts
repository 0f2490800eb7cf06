import type { Timetable } from '../api/generated/types.gen'
import { normalizeName } from '../common/text'
import type { LocalDate } from '../time/calendar'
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

/** Keeps every stored slot, except that a class that is already in the timetable is updated and not doubled. */
function addSlots(timetable: Timetable, slots: DraftSlot[], today: LocalDate): DraftSlot[] {
  const toKey = ({ weekday, start, subjectId, group }: DraftSlot): string =>
    [weekday, start, subjectId, normalizeName(group ?? '')].join()
  const addedKeys = new Set(slots.map(toKey))
  const otherSlots = createDraft(timetable).slots.filter((slot) => !addedKeys.has(toKey(slot)))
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
