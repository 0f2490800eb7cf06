import type { Subject, Timetable } from '../api/generated/types.gen'
import { normalizeName } from '../common/text'
import { type LocalDate, toMinuteOfDay } from '../time/calendar'
import { indexSubjects, listSubjects } from './subjects'
import { type DraftSlot, listContinuableSlots, toDraftSlot } from './timetableDraft'

const MIN_MISREAD_NAME_LENGTH = 4

const isSameName = (first: string | null, second: string | null): boolean =>
  normalizeName(first ?? '') === normalizeName(second ?? '')

type SubjectLabel = Pick<Subject, 'name' | 'code'>

/** Folds the characters that recognition confuses, so that "PE-I Lab" and "PE-1 Iab" compare equal. */
const foldHomoglyphs = (name: string): string => normalizeName(name).replace(/[il|]/g, '1').replace(/o/g, '0')

/** Labels with one name denote one subject, unless their codes differ. */
export function isSameSubject(first: SubjectLabel, second: SubjectLabel): boolean {
  return isSameName(first.name, second.name) && (!first.code || !second.code || isSameName(first.code, second.code))
}

/** Finds the stored subject that a scanned one stands for: by code, then by name. Merged subjects act as aliases. */
export function findMatchingSubject(timetable: Timetable, scanned: SubjectLabel): Subject | null {
  const aliases = timetable.subjects.filter(({ mergedIntoId }) => mergedIntoId !== null)
  const subjects = [...timetable.subjects.filter((subject) => !aliases.includes(subject)), ...aliases]
  const withSameCode = subjects.filter(({ code }) => code !== null && isSameName(code, scanned.code))
  const hasSameName = ({ name }: Subject): boolean => isSameName(name, scanned.name)
  const match =
    // A lecture and its lab often share one code.
    withSameCode.find(hasSameName) ??
    withSameCode[0] ??
    subjects.find(hasSameName) ??
    subjects.find(({ name, code }) => isSameName(code, scanned.name) || isSameName(name, scanned.code))
  return (match && indexSubjects(timetable).get(match.id)) ?? null
}

/** Finds a stored subject whose name differs from `name` only in characters that look alike. */
export function findMisreadSubject(timetable: Timetable, name: string): Subject | null {
  const key = foldHomoglyphs(name)
  // In an abbreviation, one such character tells subjects apart: "ML" and "MI".
  if (key.length < MIN_MISREAD_NAME_LENGTH) return null
  return listSubjects(timetable).find((subject) => foldHomoglyphs(subject.name) === key) ?? null
}

type SlotPair = { scanned: DraftSlot; stored: DraftSlot }

const hasSameGroup = ({ scanned, stored }: SlotPair): boolean => isSameName(scanned.group, stored.group)
const hasSameStart = ({ scanned, stored }: SlotPair): boolean => scanned.start === stored.start
const hasSameSubject = ({ scanned, stored }: SlotPair): boolean => scanned.subjectId === stored.subjectId
const getStartDistance = ({ scanned, stored }: SlotPair): number =>
  Math.abs(toMinuteOfDay(scanned.start) - toMinuteOfDay(stored.start))

/** In order of precedence. Every pass pairs slots of one weekday, nearest start first. */
const MATCH_PASSES = [
  [hasSameGroup, hasSameStart, hasSameSubject],
  [hasSameGroup, hasSameStart],
  [hasSameGroup, hasSameSubject],
  [hasSameStart, hasSameSubject],
]

/** Gives each of `scannedSlots` the id of the stored slot that it continues, where there is one. */
export function matchSlots<Scanned extends DraftSlot>(
  timetable: Timetable,
  scannedSlots: Scanned[],
  today: LocalDate,
): Scanned[] {
  const storedSlots = listContinuableSlots(timetable, today).map((slot) => toDraftSlot(timetable, slot))
  const pairs = scannedSlots
    .flatMap((scanned) =>
      storedSlots.filter(({ weekday }) => weekday === scanned.weekday).map((stored) => ({ scanned, stored })),
    )
    .sort((first, second) => getStartDistance(first) - getStartDistance(second))

  const storedByScanned = new Map<DraftSlot, DraftSlot>()
  const matchedStoredSlots = new Set<DraftSlot>()
  for (const conditions of MATCH_PASSES) {
    for (const pair of pairs) {
      const isTaken = storedByScanned.has(pair.scanned) || matchedStoredSlots.has(pair.stored)
      if (isTaken || !conditions.every((condition) => condition(pair))) continue
      storedByScanned.set(pair.scanned, pair.stored)
      matchedStoredSlots.add(pair.stored)
    }
  }

  return scannedSlots.map((scanned) => {
    const stored = storedByScanned.get(scanned)
    if (!stored) return scanned
    // Recognition reads no alternate weeks, so a rescan must not turn such a class into a weekly one.
    const weekParity = scanned.weekParity === 'every' ? stored.weekParity : scanned.weekParity
    return { ...scanned, id: stored.id, weekParity }
  })
}
