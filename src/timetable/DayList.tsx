import { StyleSheet, View } from 'react-native'

import type { Timetable } from '../api/generated/types.gen'
import { joinDetails } from '../common/text'
import { spacing } from '../theme/tokens'
import { formatDuration } from '../time/format'
import { useNow, useTimeFormat } from '../time/useClock'
import { Chip } from '../ui/Chip'
import { RowGroup } from '../ui/RowGroup'
import { Text } from '../ui/Text'
import { TimeRow } from '../ui/TimeRow'
import { type DaySchedule, isOngoing, type Occurrence } from './occurrences'
import { CHANGE_CHIPS, formatGroup, getRepeatLabel } from './slotText'
import { getFreeMinutesBefore, listAllOccurrences } from './timetableView'

type Props = {
  timetable: Timetable
  day: DaySchedule
  onOpen(occurrence: Occurrence): void
}

function ClassRow({ timetable, day, occurrence, onOpen }: Props & { occurrence: Occurrence }) {
  const now = useNow()
  const { formatTime } = useTimeFormat()
  const { subject, start, end, room, teacher, group, change } = occurrence

  function getStatusChip() {
    if (day.holiday) return <Chip label="Holiday" tone="info" />
    if (isOngoing(occurrence, now)) return <Chip label="Now" dot />
    return change && <Chip {...CHANGE_CHIPS[change]} />
  }

  const statusChip = getStatusChip()
  const groupLabel = group && formatGroup(group)
  return (
    <TimeRow
      start={formatTime(start)}
      end={formatTime(end)}
      colour={subject.colour}
      title={subject.name}
      subtitle={joinDetails(room, teacher, statusChip && groupLabel, getRepeatLabel(timetable, occurrence.slotId))}
      trailing={statusChip ?? (groupLabel && <Chip label={groupLabel} />)}
      onPress={() => onOpen(occurrence)}
    />
  )
}

/** One day's classes, with the free time between them. */
export function DayList(props: Props) {
  const rows = listAllOccurrences(props.day).flatMap((occurrence) => {
    const freeMinutes = getFreeMinutesBefore(props.day, occurrence)
    return [
      freeMinutes !== null && (
        <View key={`free/${occurrence.slotId}`} style={styles.freeTime}>
          <Text variant="caption" tone="muted" align="center">
            {formatDuration(freeMinutes)} free
          </Text>
        </View>
      ),
      <ClassRow key={occurrence.slotId} {...props} occurrence={occurrence} />,
    ]
  })
  return <RowGroup>{rows}</RowGroup>
}

const styles = StyleSheet.create({ freeTime: { paddingVertical: spacing.sm } })
