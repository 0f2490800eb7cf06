import { formatClassCount, joinDetails, normalizeName } from '../common/text'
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

/** "4 classes · Mon, Wed, Fri". */
export function describeRows(rows: ReviewRow[]): string {
  const weekdays = [...new Set(rows.map(({ weekday }) => weekday))].sort()
  return joinDetails(formatClassCount(rows.length), weekdays.map((day) => formatWeekday(day, 'short')).join(', '))
}

/** Null when the photo says the same as the subject's name. */
export function describeScannedName({ subject, scannedName }: ReviewSubject): string | null {
  const isDifferent = scannedName !== null && normalizeName(scannedName) !== normalizeName(subject.name)
  return isDifferent ? `“${scannedName}” in the photo` : null
}

export const formatPeriodNumber = (number: number | null): string => (number === null ? 'No time' : `Period ${number}`)
