import { StyleSheet, View } from 'react-native'

import { joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { useNow, useTimeFormat } from '../time/useClock'
import { hasEnded, hasStarted, type Occurrence } from '../timetable/occurrences'
import { CHANGE_CHIPS, formatGroup } from '../timetable/slotText'
import { Chip } from '../ui/Chip'
import { TimeRow } from '../ui/TimeRow'
import { toRecordTarget } from './attendanceWrites'
import { findClassRecord } from './classRecord'
import { SubjectHintChip } from './HintChip'
import { selectFindRecordExclusion } from './recordExclusion'
import { StatusControl } from './StatusControl'

/** One class with its subject's hint and its status buttons. */
export function OccurrenceRow({ occurrence, onPress }: { occurrence: Occurrence; onPress?(): void }) {
  const now = useNow()
  const { formatTime } = useTimeFormat()
  const { subject, date, start, end, room, group, change } = occurrence
  const target = toRecordTarget(occurrence)
  const record = useStudentData((data) => findClassRecord(data, target))
  const isExcluded = useStudentData((data) => selectFindRecordExclusion(data)(record ?? target) !== null)
  const isCancelled = change === 'cancelled'

  function describeState(): string | null {
    if (isCancelled) return record && isExcluded ? "your mark isn't counted" : 'nothing to mark'
    if (!hasStarted(occurrence, now)) return date === now.date ? `mark from ${formatTime(start)}` : 'mark on the day'
    if (isExcluded) return 'covered by your college record'
    if (!hasEnded(occurrence, now)) return 'on now'
    return record ? null : 'not marked'
  }

  const details = joinDetails(room, group && formatGroup(group), describeState())
  const changeChip = change && <Chip {...CHANGE_CHIPS[change]} />

  return (
    <TimeRow
      title={subject.name}
      subtitle={room || group ? details : details.charAt(0).toUpperCase() + details.slice(1)}
      start={formatTime(start)}
      end={formatTime(end)}
      colour={subject.colour}
      trailing={isCancelled ? changeChip : <SubjectHintChip subjectId={subject.id} />}
      chevron={false}
      onPress={onPress}
    >
      {!isCancelled && (
        <>
          {changeChip && <View style={styles.change}>{changeChip}</View>}
          <StatusControl target={target} subjectName={subject.name} disabled={!hasStarted(occurrence, now)} />
        </>
      )}
    </TimeRow>
  )
}

const styles = StyleSheet.create({ change: { flexDirection: 'row' } })
