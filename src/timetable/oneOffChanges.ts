import type { Slot, SlotOverrideRequest, Timetable } from '../api/generated/types.gen'
import { addDays, getWeekday, type LocalDate } from '../time/calendar'
import type { DaySchedule } from './occurrences'
import { applySlotForm, shortTextSchema, type SlotFormValues, timeRangeSchema } from './slotFormValues'
import type { TimeRange } from './slots'
import { listSubjects } from './subjects'
import { createDraft, type TimetableDraft } from './timetableDraft'
import type { TimetableEdit } from './usePublishTimetable'

export const classChangeSchema = timeRangeSchema.safeExtend({ room: shortTextSchema })

/** Returns the override that gives `slot` these `values` on one date, or null when they are its usual ones. */
export function buildSlotOverride(slot: Slot, values: TimeRange & { room: string }): SlotOverrideRequest | null {
  const room = values.room.trim()
  const hasNewTime = values.start !== slot.start || values.end !== slot.end
  const hasNewRoom = room !== '' && room !== slot.room
  if (!hasNewTime && !hasNewRoom) return null
  return {
    isCancelled: false,
    ...(hasNewTime && { start: values.start, end: values.end }),
    ...(hasNewRoom && { room }),
  }
}

/** Returns the week with the classes of `day` on its weekday, against which the extra class form suggests and warns. */
export function createDayDraft(timetable: Timetable, day: DaySchedule): TimetableDraft {
  const weekday = getWeekday(day.date)
  const { subjects, slots } = createDraft(timetable)
  const daySlots = day.occurrences.map(({ slotId, subject, start, end, room, teacher, group }) => ({
    id: slotId,
    subjectId: subject.id,
    weekday,
    weekParity: 'every' as const,
    start,
    end,
    room,
    teacher,
    group,
  }))
  return { subjects, slots: [...daySlots, ...slots.filter((slot) => slot.weekday !== weekday)] }
}

export function buildExtraClassEdit(
  timetable: Timetable,
  values: SlotFormValues,
  date: LocalDate,
  createUuid: () => string,
): TimetableEdit {
  const draft = applySlotForm({ subjects: listSubjects(timetable), slots: [] }, values, null, createUuid)
  return {
    subjects: draft.subjects.filter(({ id }) => draft.slots.some(({ subjectId }) => subjectId === id)),
    slots: draft.slots.map((slot) => ({ ...slot, validFrom: date, validUntil: addDays(date, 1), isExtra: true })),
  }
}

/** Slots are never deleted, so a removed extra class is one that is valid on no date. */
export function buildExtraClassRemoval(timetable: Timetable, slotId: string): TimetableEdit {
  const slots = timetable.slots
    .filter(({ id }) => id === slotId)
    .map((slot) => ({ ...slot, validUntil: slot.validFrom }))
  return { subjects: [], slots }
}
