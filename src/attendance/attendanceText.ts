import type { AttendanceStatus } from '../api/generated/types.gen'
import { formatClassCount, joinDetails } from '../common/text'
import type { AttendanceHint, AttendanceSummary } from './attendanceSummary'

export const STATUS_LABELS: Record<AttendanceStatus, string> = {
  present: 'Present',
  absent: 'Absent',
  cancelled: 'Cancelled',
}

export function formatPercent(attendancePercent: number | null): string {
  return attendancePercent === null ? '—' : `${attendancePercent.toFixed(1)}%`
}

/** Returns null for a subject with no counted classes. */
export function formatHint(hint: AttendanceHint): string | null {
  switch (hint.kind) {
    case 'none':
      return null
    case 'canMiss':
      return `Can miss ${hint.classCount}`
    case 'mustAttend':
      return `Must attend ${hint.classCount}`
    case 'goalUnattainable':
      return 'Goal out of reach'
  }
}

/** "84.0% · can miss 3". Returns null for a subject with no counted classes. */
export function formatSummary({ attendancePercent, hint }: AttendanceSummary): string | null {
  return attendancePercent === null
    ? null
    : joinDetails(formatPercent(attendancePercent), formatHint(hint)?.toLowerCase())
}

/** Spells out `hint` as a sentence. A "must attend" sentence is left open, for a date or a full stop. */
export function describeHint(hint: AttendanceHint, goalPercent: number): string {
  switch (hint.kind) {
    case 'none':
      return 'Your percentage appears once you mark a class present or absent.'
    case 'canMiss':
      return hint.classCount === 0
        ? `Missing the next class takes you below ${goalPercent}%.`
        : `You can miss ${formatClassCount(hint.classCount)} and stay at ${goalPercent}% or above.`
    case 'mustAttend':
      return `Go to the next ${hint.classCount === 1 ? 'class' : hint.classCount} and you are back at ${goalPercent}%`
    case 'goalUnattainable':
      return 'After an absence, 100% is out of reach. You can change your goal in Settings.'
  }
}
