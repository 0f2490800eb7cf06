import ICAL from 'ical.js'

import type { Timetable } from '../api/generated/types.gen'
import { joinDetails } from '../common/text'
import { addDays, countDaysBetween, DAYS_PER_WEEK, getWeekday, type LocalDate, type LocalTime } from '../time/calendar'
import type { Occurrence } from '../timetable/occurrences'

const OPEN_ENDED_WEEK_COUNT = 16

type Series = [Occurrence, ...Occurrence[]]

/** The term, or the next 16 weeks where it has no dates. */
export function getCalendarRange({ termStart, termEnd }: Timetable, today: LocalDate): [LocalDate, LocalDate] {
  const firstDate = termStart ?? today
  const firstComingDate = firstDate > today ? firstDate : today
  return [firstDate, termEnd ?? addDays(firstComingDate, OPEN_ENDED_WEEK_COUNT * DAYS_PER_WEEK - 1)]
}

function groupIntoSeries(occurrences: readonly Occurrence[]): Series[] {
  const seriesByKey = new Map<string, Series>()
  for (const occurrence of occurrences) {
    const { slotId, date, start, end, room } = occurrence
    const key = JSON.stringify([slotId, getWeekday(date), start, end, room])
    const series = seriesByKey.get(key)
    if (series) series.push(occurrence)
    else seriesByKey.set(key, [occurrence])
  }
  return [...seriesByKey.values()]
}

/** A time with no zone, which a calendar shows at the same wall-clock time across daylight saving. */
const toFloatingTime = (date: LocalDate, time: LocalTime): ICAL.Time =>
  ICAL.Time.fromDateTimeString(`${date}T${time}:00`)

// The library escapes line feeds and leaves carriage returns, which would end the property.
const normalizeLineBreaks = (text: string): string => text.replace(/\r\n?/g, '\n')

function createEvent(series: Series, createdAt: Date): ICAL.Component {
  const [{ slotId, date, start, end, subject, room, teacher, group }] = series
  const event = new ICAL.Component('vevent')
  event.addPropertyWithValue('uid', `${slotId}-${date}@rollbell`)
  event.addPropertyWithValue('dtstamp', ICAL.Time.fromJSDate(createdAt, true))
  event.addPropertyWithValue('dtstart', toFloatingTime(date, start))
  event.addPropertyWithValue('dtend', toFloatingTime(date, end))
  const texts = { summary: subject.name, location: room, description: joinDetails(subject.code, teacher, group) }
  for (const [name, text] of Object.entries(texts)) {
    if (text) event.addPropertyWithValue(name, normalizeLineBreaks(text))
  }

  const weekIndexes = new Set(series.map((occurrence) => countDaysBetween(date, occurrence.date) / DAYS_PER_WEEK))
  const weekCount = Math.max(...weekIndexes) + 1
  if (weekCount > 1) event.addPropertyWithValue('rrule', new ICAL.Recur({ freq: 'WEEKLY', count: weekCount }))
  for (let weekIndex = 1; weekIndex < weekCount; weekIndex += 1) {
    if (weekIndexes.has(weekIndex)) continue
    event.addPropertyWithValue('exdate', toFloatingTime(addDays(date, weekIndex * DAYS_PER_WEEK), start))
  }
  return event
}

/** Writes `occurrences`, which are in date order, as weekly events that skip the dates with no class. */
export function createTimetableCalendar(occurrences: readonly Occurrence[], createdAt: Date): string {
  const calendar = new ICAL.Component('vcalendar')
  calendar.addPropertyWithValue('version', '2.0')
  calendar.addPropertyWithValue('prodid', '-//Rollbell//Timetable//EN')
  for (const series of groupIntoSeries(occurrences)) calendar.addSubcomponent(createEvent(series, createdAt))
  return ICAL.stringify(calendar.toJSON())
}
