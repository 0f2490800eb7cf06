import dayjs from 'dayjs'

import { type LocalDate, type LocalTime, MINUTES_PER_HOUR } from './calendar'

const DATE_FORMATS = {
  /** Mon 18 Jan */
  short: 'ddd D MMM',
  /** Monday 18 January */
  long: 'dddd D MMMM',
  /** 18 January */
  dayAndMonth: 'D MMMM',
  /** 18 Jan 2027 */
  withYear: 'D MMM YYYY',
  /** January 2027 */
  month: 'MMMM YYYY',
  /** Jan */
  shortMonth: 'MMM',
  /** 18 */
  day: 'D',
}

export function formatDate(date: LocalDate, style: keyof typeof DATE_FORMATS = 'short'): string {
  return dayjs(date).format(DATE_FORMATS[style])
}

export function formatDateRange(firstDate: LocalDate, lastDate: LocalDate): string {
  return firstDate === lastDate ? formatDate(firstDate) : `${formatDate(firstDate)} – ${formatDate(lastDate)}`
}

export function formatWeekday(weekday: number, style: 'short' | 'long' = 'long'): string {
  return dayjs()
    .day(weekday)
    .format(style === 'long' ? 'dddd' : 'ddd')
}

/** "40 min", "2 h", "1 h 45 min". */
export function formatDuration(minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR)
  const minutes = minuteCount % MINUTES_PER_HOUR
  if (hours === 0) return `${minutes} min`
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`
}

export type TimeFormat = {
  formatTime(time: LocalTime): string
  formatTimeRange(range: { start: LocalTime; end: LocalTime }): string
}

function formatTwelveHourTime(time: LocalTime): string {
  const hour = Number(time.slice(0, 2))
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`
}

const TWENTY_FOUR_HOUR_FORMAT: TimeFormat = {
  formatTime: (time) => time,
  formatTimeRange: ({ start, end }) => `${start}–${end}`,
}

const TWELVE_HOUR_FORMAT: TimeFormat = {
  formatTime: formatTwelveHourTime,
  formatTimeRange({ start, end }) {
    const [startText, endText] = [formatTwelveHourTime(start), formatTwelveHourTime(end)]
    const sharesSuffix = startText.slice(-2) === endText.slice(-2)
    return `${sharesSuffix ? startText.slice(0, -3) : startText}–${endText}`
  },
}

export function getTimeFormat(uses24HourClock: boolean): TimeFormat {
  return uses24HourClock ? TWENTY_FOUR_HOUR_FORMAT : TWELVE_HOUR_FORMAT
}
