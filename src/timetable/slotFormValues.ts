import { z } from 'zod'

import { zSlot, zSubjectColour, zWeekParity } from '../api/generated/zod.gen'
import { normalizeName } from '../common/text'
import { fromMinuteOfDay, type LocalTime, MINUTES_PER_HOUR, toMinuteOfDay } from '../time/calendar'
import { createSubject, findSubjectByName, pickChangedFields, updateSubject } from './draftEditing'
import { compareByTime, type TimeRange } from './slots'
import type { DraftSlot, TimetableDraft } from './timetableDraft'

const MAX_TEXT_LENGTH = 60
const LAST_MINUTE_OF_DAY = 24 * MINUTES_PER_HOUR - 1
const DEFAULT_TIMES: TimeRange = { start: '09:00', end: '10:00' }

export const shortTextSchema = z.string().trim().max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`)
export const subjectNameSchema = shortTextSchema.min(1, "Enter the subject's name.")

export const timeRangeSchema = z
  .object({ start: zSlot.shape.start, end: zSlot.shape.end })
  .refine(({ start, end }) => start < end, { path: ['end'], message: 'Must be after the start.' })

export const slotFormSchema = timeRangeSchema.safeExtend({
  subjectName: subjectNameSchema,
  /** Null keeps an existing subject's colour and gives a new subject a free one. */
  colour: zSubjectColour.nullable(),
  weekdays: z.array(zSlot.shape.weekday).min(1, 'Choose at least one day.'),
  room: shortTextSchema,
  teacher: shortTextSchema,
  group: shortTextSchema,
  weekParity: zWeekParity,
})

export type SlotFormValues = z.infer<typeof slotFormSchema>

/** Moves `range` to begin at `start`. It keeps its duration, as far as the day allows. */
export function moveTimeRange(range: TimeRange, start: LocalTime): TimeRange {
  const duration = range.start < range.end ? toMinuteOfDay(range.end) - toMinuteOfDay(range.start) : MINUTES_PER_HOUR
  return { start, end: fromMinuteOfDay(Math.min(toMinuteOfDay(start) + duration, LAST_MINUTE_OF_DAY)) }
}

/** Suggests the period after the last class of `weekday`, reusing the times of other days where they have one. */
function suggestTimes(slots: readonly DraftSlot[], weekday: number): TimeRange {
  const periods = [...slots].sort(compareByTime)
  const lastEnd = periods.reduce(
    (latest, slot) => (slot.weekday === weekday && slot.end > latest ? slot.end : latest),
    '',
  )
  const nextPeriod = periods.find(({ start }) => start >= lastEnd)
  if (nextPeriod) return { start: nextPeriod.start, end: nextPeriod.end }
  return periods[0] ? moveTimeRange(periods[0], lastEnd) : DEFAULT_TIMES
}

export function getNewSlotFormValues(draft: TimetableDraft, weekday: number): SlotFormValues {
  const blankFields = { subjectName: '', colour: null, room: '', teacher: '', group: '' }
  return { ...blankFields, ...suggestTimes(draft.slots, weekday), weekdays: [weekday], weekParity: 'every' }
}

export function getSlotFormValues(draft: TimetableDraft, slot: DraftSlot): SlotFormValues {
  return {
    subjectName: draft.subjects.find(({ id }) => id === slot.subjectId)?.name ?? '',
    colour: null,
    weekdays: [slot.weekday],
    start: slot.start,
    end: slot.end,
    room: slot.room ?? '',
    teacher: slot.teacher ?? '',
    group: slot.group ?? '',
    weekParity: slot.weekParity,
  }
}

/** Returns the slot that `values` describe on each of its weekdays, without ids. */
export function toSlotFields(values: SlotFormValues): Omit<DraftSlot, 'id' | 'subjectId'>[] {
  const { start, end, weekParity } = values
  const [room = null, teacher = null, group = null] = [values.room, values.teacher, values.group].map(
    (text) => text.trim() || null,
  )
  return values.weekdays.map((weekday) => ({ weekday, start, end, room, teacher, group, weekParity }))
}

/** Replaces the slot `slotId` with `values`. When `draft` has no such slot, adds one on each chosen weekday. */
export function applySlotForm(
  draft: TimetableDraft,
  values: SlotFormValues,
  slotId: string | null,
  createUuid: () => string,
): TimetableDraft {
  const editedSlot = draft.slots.find(({ id }) => id === slotId)
  // Two subjects can share a name, and the edited slot then stays with its own.
  const ownSubjects = draft.subjects.filter(({ id }) => id === editedSlot?.subjectId)
  const existingSubject = findSubjectByName([...ownSubjects, ...draft.subjects], values.subjectName)
  const subject =
    existingSubject ?? createSubject(draft.subjects, { id: createUuid(), name: values.subjectName.trim() })
  const subjects = existingSubject ? draft.subjects : [...draft.subjects, subject]

  const newSlots = toSlotFields(values).map((fields, index) => ({
    ...(editedSlot && index === 0 ? editedSlot : { id: createUuid() }),
    ...fields,
    subjectId: subject.id,
  }))
  const slots = editedSlot
    ? draft.slots.flatMap((slot) => (slot === editedSlot ? newSlots : slot))
    : [...draft.slots, ...newSlots]
  return updateSubject({ subjects, slots }, { id: subject.id, colour: values.colour ?? subject.colour })
}

/**
 * Applies only the fields in which `values` differ from `initialValues`, so that the other fields keep what another
 * maintainer saved while the form was open.
 */
export function applySlotChanges(
  draft: TimetableDraft,
  slotId: string,
  { initialValues, values }: { initialValues: SlotFormValues; values: SlotFormValues },
  createUuid: () => string,
): TimetableDraft {
  const slot = draft.slots.find(({ id }) => id === slotId)
  const changes = pickChangedFields(initialValues, values)
  // A start and an end from two editors could be in the wrong order.
  const times = changes.start || changes.end ? { start: values.start, end: values.end } : {}
  const mergedValues = slot ? { ...getSlotFormValues(draft, slot), ...changes, ...times } : values
  return applySlotForm(draft, mergedValues, slotId, createUuid)
}

/** Lists the names among `candidates` that contain `text`, unless one of them is already typed in full. */
export function listSuggestions(candidates: readonly string[], text: string): string[] {
  const key = normalizeName(text)
  const candidateByKey = new Map(candidates.map((candidate) => [normalizeName(candidate), candidate]))
  if (candidateByKey.has(key)) return []
  return [...candidateByKey].filter(([candidateKey]) => candidateKey.includes(key)).map(([, candidate]) => candidate)
}
