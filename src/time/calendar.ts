import dayjs from 'dayjs'

/** A calendar date, "YYYY-MM-DD". String order is date order. */
export type LocalDate = string
/** A wall-clock time, "HH:mm". String order is time order. */
export type LocalTime = string
export type LocalDateTime = { date: LocalDate; time: LocalTime }

export const DAYS_PER_WEEK = 7
export const MINUTES_PER_HOUR = 60
/** Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]

const DATE_FORMAT = 'YYYY-MM-DD'

/** Reads `instant` in the device's time zone. */
export function toLocalDateTime(instant: Date): LocalDateTime {
  const local = dayjs(instant)
  return { date: local.format(DATE_FORMAT), time: local.format('HH:mm') }
}

export function toInstant({ date, time }: LocalDateTime): Date {
  return dayjs(`${date}T${time}`).toDate()
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT)
}

export function countDaysBetween(firstDate: LocalDate, secondDate: LocalDate): number {
  // Where daylight saving starts at midnight, that day begins at 01:00 and the difference is fractional.
  return Math.round(dayjs(secondDate).diff(firstDate, 'day', true))
}

export function countMinutesBetween(first: LocalDateTime, second: LocalDateTime): number {
  return dayjs(toInstant(second)).diff(toInstant(first), 'minute')
}

export function getWeekday(date: LocalDate): number {
  return dayjs(date).day() || DAYS_PER_WEEK
}

/** Returns the Monday of the week that holds `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, 1 - getWeekday(date))
}

/** Both ends are inclusive. */
export function listDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const length = Math.max(0, countDaysBetween(firstDate, lastDate) + 1)
  return Array.from({ length }, (_, index) => addDays(firstDate, index))
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5))
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
  return parts.map((part) => String(part).padStart(2, '0')).join(':')
}
