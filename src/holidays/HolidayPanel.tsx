import { StyleSheet } from 'react-native'

import { formatCount } from '../common/text'
import { countSilencedReminders } from '../reminders/reminderPlan'
import { findRecord } from '../sync/recordIndex'
import { useStudentData } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import type { LocalDate } from '../time/calendar'
import { getDaySchedule } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { Card } from '../ui/Card'
import { Chip } from '../ui/Chip'
import { EmptyState } from '../ui/EmptyState'
import { Text } from '../ui/Text'
import { describeAnnouncer, formatHolidayDates, SCOPE_LABELS } from './holidayText'

/** Renders nothing when `date` is not a holiday. */
export function HolidayPanel({ date }: { date: LocalDate }) {
  const { holiday, clearedOccurrences } = getDaySchedule(useStudentData(selectSchedule), date)
  const silencedCount = useStudentData((data) => countSilencedReminders(data, date))
  const hasRecords = useStudentData(({ records }) =>
    clearedOccurrences.some((occurrence) => findRecord(records, occurrence)?.status),
  )
  if (!holiday) return null
  const { scope, name, startDate, endDate } = holiday
  const details = [startDate !== endDate && formatHolidayDates(holiday), describeAnnouncer(holiday)].filter(Boolean)

  return (
    <Card tone="info" testID="holiday-panel" style={styles.panel}>
      <EmptyState
        onTint
        tone="info"
        icon="sunny"
        overline={scope === 'user' ? 'Day off' : `Holiday · ${SCOPE_LABELS[scope].toLowerCase()}`}
        title={name}
        message={
          hasRecords
            ? "No classes. What you marked for this day is kept, but doesn't count."
            : 'No classes. Your attendance is not affected.'
        }
      >
        {silencedCount > 0 && (
          <Chip
            onTint
            tone="info"
            icon="notifications-off-outline"
            label={`${formatCount(silencedCount, 'reminder')} silenced`}
          />
        )}
        {details.length > 0 && (
          <Text variant="caption" tone="info" align="center">
            {details.join('\n')}
          </Text>
        )}
      </EmptyState>
    </Card>
  )
}

const styles = StyleSheet.create({ panel: { paddingVertical: spacing.sm, paddingHorizontal: 0 } })
