import { shallow } from 'zustand/vanilla/shallow'

import type { Slot, Subject, Timetable, TimetableEditRequest } from '../api/generated/types.gen'
import type { LocalDate } from '../time/calendar'
import { listWeeklySlots } from './slots'
import { indexSubjects, listSubjects } from './subjects'

/** A weekly class while it is edited. Its `id` is that of the stored slot it continues, or a new one. */
export type DraftSlot = Omit<Slot, 'validFrom' | 'validUntil' | 'isExtra'>

/** The whole week as the editor wants it. A stored weekly slot that is absent from `slots` is deleted. */
export type TimetableDraft = { subjects: Subject[]; slots: DraftSlot[] }

export function toDraftSlot(timetable: Timetable, slot: Slot): DraftSlot {
  const { id, weekday, start, end, room, teacher, group, weekParity } = slot
  const subjectId = indexSubjects(timetable).get(slot.subjectId)?.id ?? slot.subjectId
  return { id, subjectId, weekday, start, end, room, teacher, group, weekParity }
}

export function createDraft(timetable: Timetable): TimetableDraft {
  return {
    subjects: listSubjects(timetable),
    slots: listWeeklySlots(timetable).map((slot) => toDraftSlot(timetable, slot)),
  }
}

/** Lists the slots that a draft may continue. One deleted today can come back, so that it is not marked twice. */
export function listContinuableSlots(timetable: Timetable, today: LocalDate): Slot[] {
  return timetable.slots.filter((slot) => !slot.isExtra && (slot.validUntil === null || slot.validUntil >= today))
}

function retireSlot(slot: Slot, today: LocalDate): Slot {
  // An editor in a zone further east may have added the slot on a date that has not begun here.
  return { ...slot, validUntil: slot.validFrom !== null && slot.validFrom > today ? slot.validFrom : today }
}

/** Returns the subjects and slots to store so that `timetable` becomes `draft` from `today`, with its past intact. */
export function buildTimetableEdit(
  timetable: Timetable,
  draft: TimetableDraft,
  today: LocalDate,
  createUuid: () => string,
): Pick<TimetableEditRequest, 'subjects' | 'slots'> {
  const storedSlotById = new Map(timetable.slots.map((slot) => [slot.id, slot]))
  const continuableSlots = new Set(listContinuableSlots(timetable, today))
  // The first version applies to all past dates.
  const validFrom = timetable.slots.length === 0 ? null : today

  const draftedSlots = draft.slots.map((draftSlot): Slot => {
    const { id, subjectId, weekday, start, end, room, teacher, group, weekParity } = draftSlot
    const fields = { subjectId, weekday, start, end, room, teacher, group, weekParity, validUntil: null }
    const stored = storedSlotById.get(id)
    if (stored && continuableSlots.has(stored) && stored.weekday === weekday) return { ...stored, ...fields }
    return { ...fields, id: stored ? createUuid() : id, validFrom, isExtra: false }
  })
  const draftedIds = new Set(draftedSlots.map(({ id }) => id))
  const retiredSlots = listWeeklySlots(timetable)
    .filter(({ id }) => !draftedIds.has(id))
    .map((slot) => retireSlot(slot, today))

  const storedSubjectById = new Map(timetable.subjects.map((subject) => [subject.id, subject]))
  const referencedIds = new Set([
    ...draft.slots.map(({ subjectId }) => subjectId),
    ...draft.subjects.map(({ mergedIntoId }) => mergedIntoId),
  ])
  return {
    subjects: draft.subjects.filter((subject) => {
      const stored = storedSubjectById.get(subject.id)
      return stored ? !shallow(stored, subject) : referencedIds.has(subject.id)
    }),
    slots: [...draftedSlots.filter((slot) => !shallow(slot, storedSlotById.get(slot.id))), ...retiredSlots],
  }
}
