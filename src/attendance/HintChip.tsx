import type { Tone } from '../theme/colors'
import { Chip } from '../ui/Chip'
import type { AttendanceHint } from './attendanceSummary'
import { formatHint } from './attendanceText'

/** Red below the goal, amber when one absence would fall below it, otherwise green. */
export function getHintTone(hint: AttendanceHint): Tone {
  if (hint.kind === 'none') return 'neutral'
  if (hint.kind !== 'canMiss') return 'danger'
  return hint.classCount === 0 ? 'warning' : 'accent'
}

export function HintChip({ hint }: { hint: AttendanceHint }) {
  const label = formatHint(hint)
  return label === null ? null : <Chip label={label} tone={getHintTone(hint)} />
}
