import { useNavigation } from '@react-navigation/native'

import { joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { formatDate } from '../time/format'
import { useTimeFormat } from '../time/useClock'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'
import type { Occurrence } from './occurrences'
import { selectCanEditTimetable, selectTimetable } from './schedule'
import { CHANGE_CHIPS, formatGroup, getRepeatLabel } from './slotText'

const CHANGE_MESSAGES = {
  extra: 'An extra class, on this day only',
  modified: 'The time or room is different on this day',
  cancelled: 'Called off on this day',
}

export function ClassDetailsSheet({ occurrence, onClose }: { occurrence: Occurrence; onClose(): void }) {
  const navigation = useNavigation()
  const { formatTimeRange } = useTimeFormat()
  const timetable = useStudentData(selectTimetable)
  const canEdit = useStudentData(selectCanEditTimetable)
  const { slotId, subject, date, room, teacher, group, change } = occurrence

  function openAttendance(): void {
    onClose()
    navigation.navigate('SubjectHistory', { subjectId: subject.id })
  }

  return (
    <Sheet
      visible
      title={subject.name}
      subtitle={subject.code ?? undefined}
      onClose={onClose}
      footer={<Button variant="secondary" icon="stats-chart-outline" label="See attendance" onPress={openAttendance} />}
    >
      {change && (
        <Banner tone={CHANGE_CHIPS[change].tone} icon="information-circle-outline" message={CHANGE_MESSAGES[change]} />
      )}
      <RowGroup>
        <ListRow
          icon="time-outline"
          title={formatTimeRange(occurrence)}
          subtitle={joinDetails(formatDate(date, 'long'), getRepeatLabel(timetable, slotId))}
        />
        {room ? <ListRow icon="location-outline" title={room} subtitle="Room" /> : null}
        {teacher ? <ListRow icon="person-outline" title={teacher} subtitle="Teacher" /> : null}
        {group ? <ListRow icon="people-outline" title={formatGroup(group)} subtitle="Only this group attends" /> : null}
      </RowGroup>
      <Text variant="caption" tone="muted" align="center">
        {canEdit
          ? 'This class is no longer on the timetable.'
          : "Something wrong? Tell one of your section's maintainers."}
      </Text>
    </Sheet>
  )
}
