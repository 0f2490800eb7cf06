import { weakMapMemoize } from 'reselect'

import type { Timetable } from '../api/generated/types.gen'
import { toMinuteOfDay } from '../time/calendar'
import type { DaySchedule, Occurrence } from './occurrences'
import { createSchedule, includesGroup, type Schedule } from './schedule'
import { compareByTime, listGroups, listWeeklySlots } from './slots'

const MIN_FREE_MINUTES = 30

/** The schedule of a student who is in every group and takes every elective. */
export const getFullSchedule = weakMapMemoize((timetable: Timetable): Schedule => createSchedule(timetable))

/** Whether the timetable has a weekly class, or an extra class that has not been removed. */
export function hasClasses({ slots }: Timetable): boolean {
  return slots.some(({ isExtra, validFrom, validUntil }) => (isExtra ? validUntil !== validFrom : validUntil === null))
}

/** Whether the student's groups and electives leave out any weekly class. */
export function hasHiddenClasses(schedule: Schedule): boolean {
  return (
    schedule.hiddenSubjectIds.size > 0 ||
    listGroups(schedule.timetable).some((group) => !includesGroup(schedule, group))
  )
}

/**
 * Applies the current weekly slots to every date. An edit takes effect from the day it is made, so without this a
 * Monday class that is added on Wednesday would be missing from the week on screen.
 */
export const projectCurrentSlots = weakMapMemoize((schedule: Schedule): Schedule => {
  const { timetable } = schedule
  const weeklySlots = listWeeklySlots(timetable).map((slot) => ({ ...slot, validFrom: null }))
  const slots = [...weeklySlots, ...timetable.slots.filter(({ isExtra }) => isExtra)]
  return { ...schedule, timetable: { ...timetable, slots } }
})

/** Lists the day's classes in order of time, including those that a cancellation or a holiday removes. */
export function listAllOccurrences(day: DaySchedule): Occurrence[] {
  return [...day.occurrences, ...day.cancelledOccurrences, ...day.clearedOccurrences].sort(compareByTime)
}

/** Returns the free time before `occurrence`, or null when it is the day's first class or follows a short break. */
export function getFreeMinutesBefore(day: DaySchedule, occurrence: Occurrence): number | null {
  const earlierOccurrences = day.occurrences.slice(0, Math.max(0, day.occurrences.indexOf(occurrence)))
  if (earlierOccurrences.length === 0) return null
  const latestEnd = Math.max(...earlierOccurrences.map(({ end }) => toMinuteOfDay(end)))
  const freeMinutes = toMinuteOfDay(occurrence.start) - latestEnd
  return freeMinutes >= MIN_FREE_MINUTES ? freeMinutes : null
}
