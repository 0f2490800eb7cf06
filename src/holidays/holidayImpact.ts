import { weakMapMemoize } from 'reselect'

import type { Timetable } from '../api/generated/types.gen'
import { listDates } from '../time/calendar'
import { type DaySchedule, getDaySchedule } from '../timetable/occurrences'
import { createSchedule } from '../timetable/schedule'
import type { DateRange } from './holidayForm'

export type HolidayImpact = {
  /** The dates of the range that have classes now. */
  affectedDays: DaySchedule[]
  classCount: number
  /** The names of the holidays that already cover part of the range. */
  overlappingNames: string[]
}

// A holiday clears every group's classes, whichever group its announcer is in.
const getUnfilteredSchedule = weakMapMemoize((timetable: Timetable) => createSchedule(timetable))

/** Describes what a new holiday on `range` would clear. */
export function calculateHolidayImpact(timetable: Timetable, { startDate, endDate }: DateRange): HolidayImpact {
  const days = listDates(startDate, endDate).map((date) => getDaySchedule(getUnfilteredSchedule(timetable), date))
  return {
    affectedDays: days.filter(({ occurrences }) => occurrences.length > 0),
    classCount: days.reduce((total, { occurrences }) => total + occurrences.length, 0),
    overlappingNames: [...new Set(days.flatMap(({ holiday }) => holiday?.name ?? []))],
  }
}
