import { addDays, countMinutesBetween, type LocalDate, type LocalDateTime } from '../time/calendar'
import { getDaySchedule, hasEnded, hasStarted, listOccurrences, type Occurrence } from '../timetable/occurrences'
import type { Schedule } from '../timetable/schedule'

const LOOK_AHEAD_DAYS = 7

/** Of overlapping classes, returns the one that ends first. */
export function findOngoing(schedule: Schedule, now: LocalDateTime): Occurrence | undefined {
  return getDaySchedule(schedule, now.date)
    .occurrences.filter((occurrence) => hasStarted(occurrence, now) && !hasEnded(occurrence, now))
    .sort((first, second) => first.end.localeCompare(second.end))[0]
}

export function findUpNext(schedule: Schedule, now: LocalDateTime): Occurrence | undefined {
  const occurrences = listOccurrences(schedule, now.date, addDays(now.date, LOOK_AHEAD_DAYS))
  return occurrences.find((occurrence) => !hasStarted(occurrence, now))
}

/** Returns the first class after the holiday that covers `date`, or undefined when no holiday covers it. */
export function findFirstAfterHoliday(schedule: Schedule, date: LocalDate): Occurrence | undefined {
  let firstOpenDate = date
  while (getDaySchedule(schedule, firstOpenDate).holiday) firstOpenDate = addDays(firstOpenDate, 1)
  if (firstOpenDate === date) return undefined
  return listOccurrences(schedule, firstOpenDate, addDays(firstOpenDate, LOOK_AHEAD_DAYS))[0]
}

export function countMinutesUntilStart({ date, start }: Occurrence, now: LocalDateTime): number {
  return countMinutesBetween(now, { date, time: start })
}

export function calculateProgress(
  occurrence: Occurrence,
  now: LocalDateTime,
): { minutesLeft: number; percent: number } {
  const minutesLeft = countMinutesBetween(now, { date: occurrence.date, time: occurrence.end })
  const elapsedMinutes = -countMinutesUntilStart(occurrence, now)
  return { minutesLeft, percent: (100 * elapsedMinutes) / (elapsedMinutes + minutesLeft) }
}
