import type { AttendanceStatus } from '../api/generated/types.gen'
import { zAttendanceStatus } from '../api/generated/zod.gen'
import { useStudentData } from '../sync/UserSessionContext'
import { useTimeFormat } from '../time/useClock'
import { SegmentedControl } from '../ui/SegmentedControl'
import type { RecordTarget } from './attendanceWrites'
import { findClassRecord } from './classRecord'
import { STATUS_APPEARANCES } from './statusAppearance'
import { useMarkClasses } from './useMarkClasses'

const OPTIONS = zAttendanceStatus.options.map((value) => ({ value, ...STATUS_APPEARANCES[value] }))

type Props = { target: RecordTarget; subjectName: string; disabled?: boolean; onMarked?(): void }

/** The Present, Absent and Cancelled buttons of one class. */
export function StatusControl({ target, subjectName, disabled, onMarked }: Props) {
  const status = useStudentData((data) => findClassRecord(data, target)?.status)
  const markClasses = useMarkClasses()
  const { formatTime } = useTimeFormat()

  function handleChange(nextStatus: AttendanceStatus): void {
    // A double tap must not replace the Undo of the first tap.
    if (nextStatus === status) return
    void markClasses([target], nextStatus, subjectName)
    onMarked?.()
  }

  return (
    <SegmentedControl
      label={`${subjectName} at ${formatTime(target.start)}`}
      options={OPTIONS}
      value={status}
      disabled={disabled}
      onChange={handleChange}
    />
  )
}
