import { randomUUID } from 'node:crypto'

import { getSync, saveTimetable, type Slot, type Subject, type Timetable } from '../../src/api/generated'
import { zSubjectColour } from '../../src/api/generated/zod.gen'
import { getWeekdayAfter } from './dates'
import type { TestUser } from './users'

/** `time` is "10:00-11:00". `weekday` defaults to today's. */
export type ClassDescription = Partial<Omit<Slot, 'subjectId' | 'start' | 'end'>> & {
  subject: string
  time: `${string}-${string}`
}

function createSubject(name: string, index: number): Subject {
  const colours = zSubjectColour.options
  return { id: randomUUID(), name, code: null, colour: colours[index % colours.length] ?? 'green', mergedIntoId: null }
}

function createSlot({ subject, time, ...overrides }: ClassDescription, subjectId: string): Slot {
  return {
    id: randomUUID(),
    subjectId,
    weekday: getWeekdayAfter(0),
    start: time.slice(0, 5),
    end: time.slice(-5),
    room: null,
    teacher: null,
    group: null,
    validFrom: null,
    validUntil: null,
    weekParity: 'every',
    isExtra: false,
    ...overrides,
  }
}

/** Returns the timetable that `user` follows. */
export async function fetchTimetable({ client }: TestUser): Promise<Timetable> {
  const { account, timetables } = await getSync({ client })
  const timetable = timetables?.find(({ id }) => id === account?.timetableId)
  if (!timetable) throw new Error('The user follows no timetable; call setUpSection or joinSection first')
  return timetable
}

/** Adds `classes` to the timetable that `editor` follows, in one save. Resolves to their slots, in the same order. */
export async function addClasses(
  editor: TestUser,
  classes: ClassDescription[],
  term: Partial<Pick<Timetable, 'termStart' | 'termEnd'>> = {},
): Promise<Slot[]> {
  const { id: timetableId, version: baseVersion, subjects } = await fetchTimetable(editor)

  function findOrAddSubject(name: string): Subject {
    const subject = subjects.find((candidate) => candidate.name === name) ?? createSubject(name, subjects.length)
    if (!subjects.includes(subject)) subjects.push(subject)
    return subject
  }

  const slots = classes.map((description) => createSlot(description, findOrAddSubject(description.subject).id))
  await saveTimetable({ client: editor.client, path: { timetableId }, body: { baseVersion, subjects, slots, ...term } })
  return slots
}
