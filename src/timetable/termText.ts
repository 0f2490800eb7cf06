import type { LocalDate } from '../time/calendar'
import { formatDate } from '../time/format'
import { getTermWeekNumber } from './occurrences'
import type { TermDates } from './termFormValues'

/** Returns null when the timetable has neither date. */
export function formatTermDates({ termStart, termEnd }: TermDates): string | null {
  const [start, end] = [termStart, termEnd].map((date) => date && formatDate(date, 'withYear'))
  if (start && end) return `${start} – ${end}`
  return (start && `From ${start}`) ?? (end && `Until ${end}`) ?? null
}

/** "Week 2", or null when the week of `date` is outside the term or the term has no start. */
export function formatTermWeek({ termStart, termEnd }: TermDates, date: LocalDate): string | null {
  if (!termStart) return null
  const weekNumber = getTermWeekNumber(termStart, date)
  const lastWeekNumber = termEnd ? getTermWeekNumber(termStart, termEnd) : Infinity
  return weekNumber >= 1 && weekNumber <= lastWeekNumber ? `Week ${weekNumber}` : null
}

/** Explains why `date`, which is outside the term, has no classes. */
export function describeOutsideTerm({ termStart, termEnd }: TermDates, date: LocalDate): string {
  if (termStart && date < termStart) return `The term's first day is ${formatDate(termStart, 'long')}.`
  return `The term's last day is ${formatDate(termEnd ?? date, 'long')}.`
}
