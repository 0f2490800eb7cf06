import type { Timetable } from '../api/generated/types.gen'
import { formatCount } from '../common/text'
import { countDaysBetween, DAYS_PER_WEEK, getWeekday, type LocalDate, MINUTES_PER_HOUR } from '../time/calendar'
import { formatDate, formatDuration, formatWeekday } from '../time/format'

const HOURS_PER_DAY = 24

/** "in 55 min", "in 16 h 40 min", "in 2 days 3 h". */
export function formatCountdown(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR)
  if (hourCount < HOURS_PER_DAY) return `in ${formatDuration(minuteCount)}`
  const days = formatCount(Math.floor(hourCount / HOURS_PER_DAY), 'day')
  return hourCount % HOURS_PER_DAY === 0 ? `in ${days}` : `in ${days} ${hourCount % HOURS_PER_DAY} h`
}

/** "Friday" within the six days after `referenceDate`, otherwise "Mon 18 Jan". */
export function formatNearDate(date: LocalDate, referenceDate: LocalDate): string {
  return countDaysBetween(referenceDate, date) < DAYS_PER_WEEK ? formatWeekday(getWeekday(date)) : formatDate(date)
}

/** Returns null for today. */
export function formatUpcomingDay(date: LocalDate, today: LocalDate): string | null {
  if (date === today) return null
  return countDaysBetween(today, date) === 1 ? 'Tomorrow' : formatNearDate(date, today)
}

/** Says why `date`, which is outside the term, has no classes. */
export function describeOutsideTerm({ termStart, termEnd }: Timetable, date: LocalDate, today: LocalDate): string {
  if (termStart && date < termStart) {
    return `The term ${termStart > today ? 'starts' : 'started'} on ${formatDate(termStart, 'long')}.`
  }
  if (!termEnd) return 'This term is over.'
  return `The term ${termEnd < today ? 'ended' : 'ends'} on ${formatDate(termEnd, 'long')}.`
}
