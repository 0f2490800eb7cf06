import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { isBelowGoal } from '../attendance/attendanceOverview'
import { formatSummary } from '../attendance/attendanceText'
import { selectSubjectAttendance } from '../attendance/subjectAttendance'
import { selectUnmarkedCountBySubjectId } from '../attendance/unmarkedOccurrences'
import { joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import { useNow, useTimeFormat } from '../time/useClock'
import type { Occurrence } from '../timetable/occurrences'
import { CHANGE_CHIPS, formatGroup } from '../timetable/slotText'
import { Chip } from '../ui/Chip'
import { HeroCard } from '../ui/HeroCard'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

type Props = {
  occurrence: Occurrence
  label: string
  isOngoing?: boolean
  countdown: string
  countdownDetail: string
  testID: string
  children?: ReactNode
}

/** The gradient card of Today, for the ongoing class or else the next one. */
export function ClassHero({ occurrence, label, isOngoing, countdown, countdownDetail, testID, children }: Props) {
  const now = useNow()
  const { formatTimeRange } = useTimeFormat()
  const { subject, room, group, teacher, change } = occurrence
  const attendance = useStudentData((data) => selectSubjectAttendance(data, subject.id))
  const unmarkedCount = useStudentData((data) => selectUnmarkedCountBySubjectId(data, now).get(subject.id) ?? 0)

  return (
    <HeroCard testID={testID} style={styles.card}>
      <View style={styles.line}>
        <Chip label={joinDetails(label, change && CHANGE_CHIPS[change].label)} dot={isOngoing} />
        {attendance && (
          <View style={styles.summary}>
            {isBelowGoal(attendance.hint) && <Icon name="alert-circle" size="sm" />}
            <Text variant="caption" weight="medium" tabular style={styles.summaryText}>
              {joinDetails(formatSummary(attendance), unmarkedCount > 0 && `${unmarkedCount} not marked`)}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.subject}>
        <Text role="heading" variant="title">
          {subject.name}
        </Text>
        <Text variant="callout" tone="muted" tabular>
          {joinDetails(room, formatTimeRange(occurrence), group && formatGroup(group), teacher)}
        </Text>
      </View>
      <View style={[styles.line, styles.countdown]}>
        <Text variant="largeTitle" tabular>
          {countdown}
        </Text>
        <Text variant="caption" tone="muted" tabular>
          {countdownDetail}
        </Text>
      </View>
      {children}
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm + spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  summary: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summaryText: { flexShrink: 1 },
  subject: { gap: spacing.xxs },
  countdown: { alignItems: 'baseline' },
})
