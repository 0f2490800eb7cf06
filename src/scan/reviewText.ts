import { formatClassCount, joinDetails, normalizeName } from '../common/text'
import { WEEKDAYS } from '../time/calendar'
import { formatWeekday } from '../time/format'
import type { ReviewDraft, ReviewRow } from './reviewDraft'
import type { ReviewSubject } from './subjectEditing'

export const countDoubtfulRows = (rows: ReviewRow[]): number => rows.filter(({ needsReview }) => needsReview).length

/** "24 classes found · 1 to check". */
export function describeDraft({ scan, rows }: ReviewDraft): string {
  if (!scan) return rows.length === 0 ? 'No classes yet' : `${formatClassCount(rows.length)} a week`
  const doubtfulCount = countDoubtfulRows(rows)
  return joinDetails(`${formatClassCount(rows.length)} found`, doubtfulCount > 0 && `${doubtfulCount} to check`)
}

/** "4 classes · Mon, Wed, Fri", or "5 classes · Mon–Fri" for three or more days in a row. */
export function describeRows(rows: ReviewRow[]): string {
  const weekdays = WEEKDAYS.filter((weekday) => rows.some((row) => row.weekday === weekday))
  const names = weekdays.map((weekday) => formatWeekday(weekday, 'short'))
  const isRange = weekdays.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1
  return joinDetails(formatClassCount(rows.length), isRange ? `${names[0]}–${names.at(-1)}` : names.join(', '))
}

/** Null when the photo says the same as the subject's name. */
export function describeScannedName({ subject, scannedName }: ReviewSubject): string | null {
  const isDifferent = scannedName !== null && normalizeName(scannedName) !== normalizeName(subject.name)
  return isDifferent ? `“${scannedName}” in the photo` : null
}

export const formatPeriodNumber = (number: number | null): string => (number === null ? 'No time' : `Period ${number}`)
