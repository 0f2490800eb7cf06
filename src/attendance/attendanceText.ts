import type { AttendanceStatus } from '../api/generated/types.gen'
import type { AttendanceHint } from './attendanceSummary'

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
