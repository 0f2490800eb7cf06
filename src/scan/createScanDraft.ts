import type { ScannedSlot, Subject, Timetable } from '../api/generated/types.gen'
import { zSubject } from '../api/generated/zod.gen'
import { createSubject, findSubjectByName } from '../timetable/draftEditing'
import { findMatchingSubject, findMisreadSubject, isSameSubject } from '../timetable/rescanMatching'
import { listSubjects } from '../timetable/subjects'
import type { ReviewDraft, ReviewRow } from './reviewDraft'

type ScannedSubject = Pick<Subject, 'name' | 'code'> & { slots: ScannedSlot[] }

const MAX_TEXT_LENGTH = zSubject.shape.name.maxLength ?? Infinity

/** Recognition may read more text than a timetable can store. A slot that loses some needs a check. */
function truncateSlotText(slot: ScannedSlot): ScannedSlot {
  const truncatedSlot = { ...slot }
  for (const field of ['subject', 'code', 'room', 'teacher', 'group'] as const) {
    const text = slot[field]
    if (text === null || text.length <= MAX_TEXT_LENGTH) continue
    truncatedSlot[field] = text.slice(0, MAX_TEXT_LENGTH).trim()
    truncatedSlot.needsReview = true
  }
  return truncatedSlot
}

function groupBySubject(slots: ScannedSlot[]): ScannedSubject[] {
  const subjects: ScannedSubject[] = []
  for (const slot of slots) {
    const subject = subjects.find((candidate) => isSameSubject(candidate, { name: slot.subject, code: slot.code }))
    if (subject) {
      subject.slots.push(slot)
      subject.code ??= slot.code
    } else {
      subjects.push({ name: slot.subject, code: slot.code, slots: [slot] })
    }
  }
  return subjects
}

/** A lecture and its lab often share a code, so a code matches one scanned subject only: its namesake, if any. */
function matchSubjects(timetable: Timetable, scannedSubjects: ScannedSubject[]): Map<ScannedSubject, Subject> {
  const namesakes = scannedSubjects.map(({ name }) => findSubjectByName(timetable.subjects, name))
  const matches = new Map<ScannedSubject, Subject>()
  for (const scanned of scannedSubjects) {
    const candidate = findMatchingSubject(timetable, scanned)
    const isTaken = candidate !== null && [...namesakes, ...matches.values()].includes(candidate)
    const isOwnNamesake = candidate !== null && isSameSubject(candidate, scanned)
    const match =
      (isTaken && !isOwnNamesake ? findMatchingSubject(timetable, { name: scanned.name, code: null }) : candidate) ??
      findMisreadSubject(timetable, scanned.name)
    if (match) matches.set(scanned, match)
  }
  return matches
}

export function createScanDraft(
  timetable: Timetable,
  scan: NonNullable<ReviewDraft['scan']>,
  slots: ScannedSlot[],
  createUuid: () => string,
): ReviewDraft {
  const scannedSubjects = groupBySubject(slots.map(truncateSlotText))
  const matches = matchSubjects(timetable, scannedSubjects)
  const draft: ReviewDraft = {
    timetableId: timetable.id,
    baseRows: [],
    baseSubjectIds: timetable.subjects.map(({ id }) => id),
    scan,
    quarterTurnCount: 0,
    subjects: [],
    scannedNames: {},
    rows: [],
  }

  for (const scanned of scannedSubjects) {
    let subject = matches.get(scanned)
    if (!subject) {
      subject = createSubject([...listSubjects(timetable), ...draft.subjects], { ...scanned, id: createUuid() })
      draft.subjects.push(subject)
    }
    const subjectId = subject.id
    draft.scannedNames[subjectId] = scanned.name
    draft.rows.push(...scanned.slots.map((slot) => toRow(slot, createUuid(), subjectId)))
  }
  return draft
}

function toRow(slot: ScannedSlot, id: string, subjectId: string): ReviewRow {
  const { weekday, start, end, period, room, teacher, group, needsReview, boundingBox } = slot
  return {
    id,
    subjectId,
    weekday,
    start,
    end,
    period,
    room,
    teacher,
    group,
    weekParity: 'every',
    needsReview,
    boundingBox,
  }
}
