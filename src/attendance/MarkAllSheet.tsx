import type { AttendanceStatus } from '../api/generated/types.gen'
import { zAttendanceStatus } from '../api/generated/zod.gen'
import { formatClassCount } from '../common/text'
import { formatDateRange } from '../time/format'
import type { Occurrence } from '../timetable/occurrences'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { toRecordTarget } from './attendanceWrites'
import { STATUS_APPEARANCES } from './statusAppearance'
import { useMarkClasses } from './useMarkClasses'

const CONSEQUENCES: Record<AttendanceStatus, string> = {
  present: 'You went to every one',
  absent: 'You missed every one',
  cancelled: 'None was held, so none counts',
}

type Props = {
  /** In order of date. The sheet is hidden while there are none. */
  occurrences: readonly Occurrence[]
  onClose(): void
}

/** Gives several unmarked classes the same status. */
export function MarkAllSheet({ occurrences, onClose }: Props) {
  const markClasses = useMarkClasses()
  const [first, last] = [occurrences[0], occurrences.at(-1)]
  if (!first || !last) return null
  const description = formatClassCount(occurrences.length)

  function markAll(status: AttendanceStatus): void {
    onClose()
    void markClasses(occurrences.map(toRecordTarget), status, description)
  }

  return (
    <Sheet
      visible
      title={`Mark ${description}`}
      subtitle={`${formatDateRange(first.date, last.date)} · your other marks stay`}
      onClose={onClose}
    >
      <RowGroup>
        {zAttendanceStatus.options.map((status) => {
          const { label, icon, tone } = STATUS_APPEARANCES[status]
          return (
            <ListRow
              key={status}
              title={`All ${label.toLowerCase()}`}
              subtitle={CONSEQUENCES[status]}
              icon={icon}
              iconTone={tone}
              chevron={false}
              onPress={() => markAll(status)}
            />
          )
        })}
      </RowGroup>
    </Sheet>
  )
}
