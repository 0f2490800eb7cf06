import { useStudentData } from '../sync/UserSessionContext'
import type { Tone } from '../theme/colors'
import { Chip } from '../ui/Chip'
import type { AttendanceHint } from './attendanceSummary'
import { formatHint } from './attendanceText'
import { selectSubjectAttendance } from './subjectAttendance'

/** Red below the goal, amber when one absence would fall below it, otherwise green. */
export function getHintTone(hint: AttendanceHint): Tone {
  if (hint.kind === 'none') return 'neutral'
  if (hint.kind !== 'canMiss') return 'danger'
  return hint.classCount === 0 ? 'warning' : 'accent'
}

/** A percentage is coloured only when it needs attention. */
export function getPercentTone(hint: AttendanceHint): Tone | 'default' {
  const tone = getHintTone(hint)
  return tone === 'accent' ? 'default' : tone
}

export function HintChip({ hint }: { hint: AttendanceHint }) {
  const label = formatHint(hint)
  return label === null ? null : <Chip label={label} tone={getHintTone(hint)} />
}

export function SubjectHintChip({ subjectId }: { subjectId: string }) {
  const hint = useStudentData((data) => selectSubjectAttendance(data, subjectId)?.hint)
  return hint ? <HintChip hint={hint} /> : null
}
