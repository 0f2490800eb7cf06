import { useNavigation } from '@react-navigation/native'

import type { AttendanceStatus } from '../api/generated/types.gen'
import { zAttendanceStatus } from '../api/generated/zod.gen'
import { formatClassCount } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { formatDateRange } from '../time/format'
import type { Occurrence } from '../timetable/occurrences'
import { needsGroupChoice, selectSchedule } from '../timetable/schedule'
import { Button } from '../ui/Button'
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
  const navigation = useNavigation()
  const markClasses = useMarkClasses()
  const isGroupUnknown = useStudentData((data) => needsGroupChoice(selectSchedule(data)))
  const [first, last] = [occurrences[0], occurrences.at(-1)]
  if (!first || !last) return null
  const description = formatClassCount(occurrences.length)

  function markAll(status: AttendanceStatus): void {
    onClose()
    void markClasses(occurrences.map(toRecordTarget), status, description)
  }

  function chooseGroup(): void {
    onClose()
    navigation.navigate('GroupsAndElectives')
  }

  if (isGroupUnknown && occurrences.some(({ group }) => group !== null)) {
    return (
      <Sheet
        visible
        title="Choose your group first"
        subtitle="Every group's classes are listed until you do, so marking them all would count classes that aren't yours."
        footer={<Button label="Choose group" onPress={chooseGroup} />}
        onClose={onClose}
      />
    )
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
