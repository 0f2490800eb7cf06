import { shallow } from 'zustand/vanilla/shallow'

import type { Slot, Subject, Timetable, TimetableEditRequest } from '../api/generated/types.gen'
import type { LocalDate } from '../time/calendar'
import { doSlotsOverlap } from './overlaps'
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

/**
 * Lists the slots that a draft may continue, the current ones first. One deleted today can come back, so that it is
 * not marked twice.
 */
export function listContinuableSlots(timetable: Timetable, today: LocalDate): Slot[] {
  const deletedToday = timetable.slots.filter(
    ({ isExtra, validUntil }) => !isExtra && validUntil !== null && validUntil >= today,
  )
  return [...listWeeklySlots(timetable), ...deletedToday]
}

/** Pairs each of `draftSlots` with the stored slot that it continues: its own, or the same class entered again. */
function findContinuedSlots(timetable: Timetable, draftSlots: DraftSlot[], today: LocalDate): Map<DraftSlot, Slot> {
  const unclaimedSlots = new Set(listContinuableSlots(timetable, today))
  const storedByDraftSlot = new Map<DraftSlot, Slot>()

  function claimSlots(isMatch: (draftSlot: DraftSlot, stored: DraftSlot) => boolean): void {
    for (const draftSlot of draftSlots.filter((slot) => !storedByDraftSlot.has(slot))) {
      const stored = [...unclaimedSlots].find(
        (slot) => slot.weekday === draftSlot.weekday && isMatch(draftSlot, toDraftSlot(timetable, slot)),
      )
      if (!stored) continue
      unclaimedSlots.delete(stored)
      storedByDraftSlot.set(draftSlot, stored)
    }
  }

  claimSlots((draftSlot, stored) => draftSlot.id === stored.id)
  claimSlots((draftSlot, stored) => draftSlot.subjectId === stored.subjectId && doSlotsOverlap(draftSlot, stored))
  return storedByDraftSlot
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
  const continuedSlots = findContinuedSlots(timetable, draft.slots, today)
  // The first version applies to all past dates.
  const validFrom = timetable.slots.length === 0 ? null : today

  const draftedSlots = draft.slots.map((draftSlot): Slot => {
    const { id, subjectId, weekday, start, end, room, teacher, group, weekParity } = draftSlot
    const fields = { subjectId, weekday, start, end, room, teacher, group, weekParity, validUntil: null }
    const continued = continuedSlots.get(draftSlot)
    if (continued) return { ...continued, ...fields }
    return { ...fields, id: storedSlotById.has(id) ? createUuid() : id, validFrom, isExtra: false }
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
      if (stored) return !shallow(stored, subject)
      // A new subject that is merged already is stored as an alias, which the next scan matches.
      return referencedIds.has(subject.id) || subject.mergedIntoId !== null
    }),
    slots: [...draftedSlots.filter((slot) => !shallow(slot, storedSlotById.get(slot.id))), ...retiredSlots],
  }
}
