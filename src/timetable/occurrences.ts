import { weakMapMemoize } from 'reselect'

import type { Holiday, Slot, SlotOverride, Subject, Timetable } from '../api/generated/types.gen'
import { indexHolidaysByDate } from '../holidays/holidayDates'
import { getRecordKey } from '../sync/recordIndex'
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  getWeekStart,
  listDates,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '../time/calendar'
import { includesGroup, type Schedule } from './schedule'
import { compareByTime, isSlotValidOn } from './slots'
import { indexSubjects } from './subjects'

/** One class on one date. */
export type Occurrence = {
  slotId: string
  date: LocalDate
  subject: Subject
  start: LocalTime
  end: LocalTime
  room: string | null
  teacher: string | null
  group: string | null
  /** How it differs from the weekly timetable on this date. */
  change: 'extra' | 'modified' | 'cancelled' | null
}

export type DaySchedule = {
  date: LocalDate
  holiday: Holiday | null
  isOutsideTerm: boolean
  /** The weekday whose classes run on this date, when it is not the date's own. */
  followedWeekday: number | null
  /** The classes that take place, in order of time. */
  occurrences: Occurrence[]
  /** The classes that a maintainer cancelled for this date. */
  cancelledOccurrences: Occurrence[]
  /** The classes that would take place without the holiday. */
  clearedOccurrences: Occurrence[]
}

/** Indexes the one-off changes by `getRecordKey`. */
export const indexSlotOverrides = weakMapMemoize(
  (overrides: SlotOverride[]): ReadonlyMap<string, SlotOverride> =>
    new Map(overrides.map((override) => [getRecordKey(override), override])),
)

/** The week that holds `termStart` is week 1. Weeks run from Monday. */
export function getTermWeekNumber(termStart: LocalDate, date: LocalDate): number {
  return Math.floor(countDaysBetween(getWeekStart(termStart), date) / DAYS_PER_WEEK) + 1
}

function isWithinTerm({ termStart, termEnd, archivedOn }: Timetable, date: LocalDate): boolean {
  return (!termStart || termStart <= date) && (!termEnd || date <= termEnd) && (!archivedOn || date < archivedOn)
}

function matchesWeekParity({ weekParity }: Slot, { termStart }: Timetable, date: LocalDate): boolean {
  if (weekParity === 'every' || termStart === null) return true
  return weekParity === (getTermWeekNumber(termStart, date) % 2 === 1 ? 'odd' : 'even')
}

function createOccurrence(slot: Slot, subject: Subject, date: LocalDate, override?: SlotOverride): Occurrence {
  const overrideChange = override && (override.isCancelled ? 'cancelled' : 'modified')
  return {
    slotId: slot.id,
    date,
    subject,
    start: override?.start ?? slot.start,
    end: override?.end ?? slot.end,
    room: override?.room ?? slot.room,
    teacher: slot.teacher,
    group: slot.group,
    change: overrideChange ?? (slot.isExtra ? 'extra' : null),
  }
}

function listScheduledOccurrences(schedule: Schedule, date: LocalDate, weekday: number): Occurrence[] {
  const { timetable, hiddenSubjectIds } = schedule
  const subjectById = indexSubjects(timetable)
  const overrideByKey = indexSlotOverrides(timetable.slotOverrides)
  return timetable.slots
    .filter((slot) => (slot.isExtra || slot.weekday === weekday) && isSlotValidOn(slot, date))
    .filter((slot) => matchesWeekParity(slot, timetable, date))
    .filter((slot) => includesGroup(schedule, slot.group))
    .flatMap((slot) => {
      const subject = subjectById.get(slot.subjectId)
      if (!subject || hiddenSubjectIds.has(subject.id)) return []
      return createOccurrence(slot, subject, date, overrideByKey.get(getRecordKey({ slotId: slot.id, date })))
    })
    .sort(compareByTime)
}

/** Decides which classes a date has. Today, the unmarked list, forecasts, reminders and export all rest on it. */
export const getDaySchedule = weakMapMemoize((schedule: Schedule, date: LocalDate): DaySchedule => {
  const { timetable } = schedule
  const holiday = indexHolidaysByDate(timetable.holidays).get(date) ?? null
  const isOutsideTerm = !isWithinTerm(timetable, date)
  const followedWeekday = timetable.dayOverrides.find((override) => override.date === date)?.weekday ?? null
  const scheduled = isOutsideTerm ? [] : listScheduledOccurrences(schedule, date, followedWeekday ?? getWeekday(date))
  const running = scheduled.filter(({ change }) => change !== 'cancelled')
  return {
    date,
    holiday,
    isOutsideTerm,
    followedWeekday: holiday ? null : followedWeekday,
    occurrences: holiday ? [] : running,
    cancelledOccurrences: holiday ? [] : scheduled.filter(({ change }) => change === 'cancelled'),
    clearedOccurrences: holiday ? running : [],
  }
})

/** Lists the classes that take place from `firstDate` to `lastDate`, both inclusive, in order. */
export const listOccurrences = weakMapMemoize(
  (schedule: Schedule, firstDate: LocalDate, lastDate: LocalDate): readonly Occurrence[] =>
    listDates(firstDate, lastDate).flatMap((date) => getDaySchedule(schedule, date).occurrences),
)

/** A class can be marked from its start time. */
export function hasStarted({ date, start }: Pick<Occurrence, 'date' | 'start'>, now: LocalDateTime): boolean {
  return date < now.date || (date === now.date && start <= now.time)
}

export function hasEnded({ date, end }: Pick<Occurrence, 'date' | 'end'>, now: LocalDateTime): boolean {
  return date < now.date || (date === now.date && end <= now.time)
}

export function isOngoing({ date, start, end, change }: Occurrence, now: LocalDateTime): boolean {
  return change !== 'cancelled' && date === now.date && start <= now.time && now.time < end
}
