import { StyleSheet, View } from 'react-native'

import type { Subject } from '../api/generated/types.gen'
import { formatClassCount, joinDetails } from '../common/text'
import { spacing } from '../theme/tokens'
import { WEEKDAYS } from '../time/calendar'
import { formatWeekday } from '../time/format'
import { useTimeFormat } from '../time/useClock'
import { describeSlotDetails } from '../timetable/slotText'
import { Chip } from '../ui/Chip'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { TimeRow } from '../ui/TimeRow'
import { isTimedRow, type ReviewRow, sortRows } from './reviewDraft'

const SUNDAY = 7

type ClassRowProps = { row: ReviewRow; subject: Subject | undefined; isOverlapping: boolean; onPress(): void }

function ClassRow({ row, subject, isOverlapping, onPress }: ClassRowProps) {
  const { formatTime } = useTimeFormat()
  const times = isTimedRow(row)
    ? { start: formatTime(row.start), end: formatTime(row.end) }
    : { start: row.period === null ? '?' : `P${row.period}` }
  const details = describeSlotDetails(row) || (row.needsReview && 'Hard to read in the photo')
  const trailing = (row.needsReview || isOverlapping) && (
    <View style={styles.chips}>
      {row.needsReview && <Chip label="Check" tone="warning" icon="eye-outline" />}
      {isOverlapping && <Chip label="Overlaps" tone="warning" icon="layers-outline" />}
    </View>
  )

  return (
    <TimeRow
      {...times}
      title={subject?.name ?? ''}
      subtitle={joinDetails(!isTimedRow(row) && 'No time', details)}
      colour={subject?.colour ?? 'slate'}
      trailing={trailing}
      onPress={onPress}
    />
  )
}

type ClassListProps = {
  rows: ReviewRow[]
  subjectById: ReadonlyMap<string, Subject>
  overlappingIds: ReadonlySet<string>
  onEdit(row: ReviewRow): void
  onAdd(weekday: number): void
}

export function ClassList({ rows, subjectById, overlappingIds, onEdit, onAdd }: ClassListProps) {
  const sortedRows = sortRows(rows)

  return WEEKDAYS.map((weekday) => {
    const dayRows = sortedRows.filter((row) => row.weekday === weekday)
    if (weekday === SUNDAY && dayRows.length === 0) return null
    const dayName = formatWeekday(weekday)
    return (
      <View key={weekday} style={styles.day}>
        <SectionLabel
          title={joinDetails(dayName, dayRows.length > 0 ? formatClassCount(dayRows.length) : 'No classes')}
          trailing={
            <Chip label="Add class" icon="add" aria-label={`Add class on ${dayName}`} onPress={() => onAdd(weekday)} />
          }
        />
        {dayRows.length > 0 && (
          <RowGroup>
            {dayRows.map((row) => (
              <ClassRow
                key={row.id}
                row={row}
                subject={subjectById.get(row.subjectId)}
                isOverlapping={overlappingIds.has(row.id)}
                onPress={() => onEdit(row)}
              />
            ))}
          </RowGroup>
        )}
      </View>
    )
  })
}

const styles = StyleSheet.create({
  chips: { alignItems: 'flex-start', gap: spacing.xs },
  day: { gap: spacing.xxs, marginTop: -spacing.xs },
})
