import type { LocalTime } from '../time/calendar'
import { moveTimeRange } from '../timetable/slotFormValues'
import { compareByTime, type TimeRange } from '../timetable/slots'
import { isTimedRow, type ReviewDraft, type ReviewRow } from './reviewDraft'

/** The rows that share one time on any weekday or, while `time` is unknown, one period number. */
export type Period = { key: string; number: number | null; time: TimeRange | null; rows: ReviewRow[] }

const FIRST_PERIOD_TIME: TimeRange = { start: '09:00', end: '10:00' }

export const getPeriodKey = (row: ReviewRow): string => (isTimedRow(row) ? `${row.start}-${row.end}` : `#${row.period}`)

/** Lists the periods with a time in order, then those without by number. */
export function listPeriods(rows: ReviewRow[]): Period[] {
  const periodByKey = new Map<string, Period>()
  for (const row of rows) {
    const key = getPeriodKey(row)
    const time = isTimedRow(row) ? { start: row.start, end: row.end } : null
    const period = periodByKey.get(key) ?? { key, number: row.period, time, rows: [] }
    period.rows.push(row)
    periodByKey.set(key, period)
  }
  return [...periodByKey.values()].sort((first, second) => {
    if (first.time && second.time) return compareByTime(first.time, second.time)
    return Number(!first.time) - Number(!second.time) || (first.number ?? 0) - (second.number ?? 0)
  })
}

export function listUntimedPeriods(rows: ReviewRow[]): Period[] {
  return listPeriods(rows).filter(({ time }) => time === null)
}

/** Suggests a time for a period without one: straight after the period before it, and of the same length. */
export function suggestPeriodTime(rows: ReviewRow[], periodNumber: number | null): TimeRange {
  const earlierPeriods = listPeriods(rows).filter(
    ({ time, number }) => time && number !== null && number < (periodNumber ?? 0),
  )
  const previousTime = earlierPeriods.at(-1)?.time
  return previousTime ? moveTimeRange(previousTime, previousTime.end) : FIRST_PERIOD_TIME
}

/** A double class that begins or ends with `previous`, and covers another period too, follows that boundary. */
function moveSharedBoundary(row: ReviewRow, periods: Period[], previous: TimeRange, next: TimeRange): ReviewRow {
  if (!isTimedRow(row)) return row
  const coversPeriod = (start: LocalTime, end: LocalTime): boolean =>
    periods.some(({ time }) => time !== null && time.start >= start && time.end <= end)
  if (row.start === previous.start && coversPeriod(previous.end, row.end) && next.start < row.end) {
    return { ...row, start: next.start }
  }
  if (row.end === previous.end && coversPeriod(row.start, previous.start) && next.end > row.start) {
    return { ...row, end: next.end }
  }
  return row
}

export function setPeriodTime(draft: ReviewDraft, periodKey: string, time: TimeRange): ReviewDraft {
  const periods = listPeriods(draft.rows)
  const previousTime = periods.find(({ key }) => key === periodKey)?.time
  const rows = draft.rows.map((row) => {
    if (getPeriodKey(row) !== periodKey)
      return previousTime ? moveSharedBoundary(row, periods, previousTime, time) : row
    // Recognition flags every row without a time, and this answers that doubt.
    return { ...row, start: time.start, end: time.end, needsReview: row.needsReview && isTimedRow(row) }
  })
  return { ...draft, rows }
}
