import { joinDetails } from '../common/text'
import type { TimeFormat } from '../time/format'
import { compareByTime } from './slots'
import { describeSlotDetails, formatGroup, formatSlotTime, WEEK_PARITY_LABELS } from './slotText'
import type { DraftSlot, TimetableDraft } from './timetableDraft'

type NamedSlot = DraftSlot & { subjectName: string }

export type SlotChange =
  { kind: 'added' | 'removed'; slot: NamedSlot } | { kind: 'changed'; slot: NamedSlot; previousSlot: NamedSlot }

export type TimetableChange = SlotChange | { kind: 'renamed'; subjectId: string; name: string; previousName: string }

const CHANGE_KINDS = ['added', 'changed', 'removed', 'renamed'] as const
const COMPARED_FIELDS = ['subjectId', 'weekday', 'start', 'end', 'room', 'teacher', 'group', 'weekParity'] as const

function listNamedSlots({ subjects, slots }: TimetableDraft): NamedSlot[] {
  const nameById = new Map(subjects.map(({ id, name }) => [id, name]))
  return slots.map((slot) => ({ ...slot, subjectName: nameById.get(slot.subjectId) ?? '' }))
}

function listSlotChanges(before: TimetableDraft, after: TimetableDraft): SlotChange[] {
  const previousSlotById = new Map(listNamedSlots(before).map((slot) => [slot.id, slot]))
  const currentIds = new Set(after.slots.map(({ id }) => id))
  const removedSlots = new Set([...previousSlotById.values()].filter(({ id }) => !currentIds.has(id)))

  const changes = listNamedSlots(after).flatMap((slot): SlotChange[] => {
    // A class that moves to another weekday gets a new id.
    const previousSlot =
      previousSlotById.get(slot.id) ??
      [...removedSlots].find(({ subjectId, group }) => subjectId === slot.subjectId && group === slot.group)
    if (!previousSlot) return [{ kind: 'added', slot }]
    removedSlots.delete(previousSlot)
    const isUnchanged = COMPARED_FIELDS.every((field) => slot[field] === previousSlot[field])
    return isUnchanged ? [] : [{ kind: 'changed', slot, previousSlot }]
  })
  return [...changes, ...[...removedSlots].map((slot): SlotChange => ({ kind: 'removed', slot }))].sort(
    (first, second) => first.slot.weekday - second.slot.weekday || compareByTime(first.slot, second.slot),
  )
}

/** Lists the changed classes in the order of the week, then the renamed subjects. */
export function listTimetableChanges(before: TimetableDraft, after: TimetableDraft): TimetableChange[] {
  const renames = after.subjects.flatMap(({ id, name }): TimetableChange[] => {
    const previousName = before.subjects.find((subject) => subject.id === id)?.name ?? name
    return previousName === name ? [] : [{ kind: 'renamed', subjectId: id, name, previousName }]
  })
  return [...listSlotChanges(before, after), ...renames]
}

/** "2 added · 1 removed". */
export function summarizeChanges(changes: readonly TimetableChange[]): string {
  return joinDetails(
    ...CHANGE_KINDS.map((kind) => {
      const count = changes.filter((change) => change.kind === kind).length
      return count > 0 && `${count} ${kind}`
    }),
  )
}

function describeSlotDifference(previous: NamedSlot, current: NamedSlot, timeFormat: TimeFormat): string {
  function describeField(format: (slot: NamedSlot) => string): string | null {
    return format(previous) === format(current) ? null : `${format(previous)} → ${format(current)}`
  }

  return joinDetails(
    describeField((slot) => formatSlotTime(slot, timeFormat)) ?? formatSlotTime(current, timeFormat),
    previous.subjectId !== current.subjectId && `Was ${previous.subjectName}`,
    describeField(({ room }) => room ?? 'No room'),
    describeField(({ teacher }) => teacher ?? 'No teacher'),
    describeField(({ group }) => (group ? formatGroup(group) : 'Everyone')),
    describeField(({ weekParity }) => WEEK_PARITY_LABELS[weekParity]),
  )
}

export function describeChange(change: TimetableChange, timeFormat: TimeFormat): { title: string; detail: string } {
  if (change.kind === 'renamed') return { title: change.name, detail: `Was ${change.previousName}` }
  const detail =
    change.kind === 'changed'
      ? describeSlotDifference(change.previousSlot, change.slot, timeFormat)
      : joinDetails(formatSlotTime(change.slot, timeFormat), describeSlotDetails(change.slot))
  return { title: change.slot.subjectName, detail }
}
