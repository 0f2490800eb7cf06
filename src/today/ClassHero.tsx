import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { isBelowGoal } from '../attendance/attendanceOverview'
import { formatSummary } from '../attendance/attendanceText'
import { selectSubjectAttendance } from '../attendance/subjectAttendance'
import { joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import { useTimeFormat } from '../time/useClock'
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
  const { formatTimeRange } = useTimeFormat()
  const { subject, room, group, teacher, change } = occurrence
  const attendance = useStudentData((data) => selectSubjectAttendance(data, subject.id))

  return (
    <HeroCard testID={testID} style={styles.card}>
      <View style={styles.line}>
        <Chip label={joinDetails(label, change && CHANGE_CHIPS[change].label)} dot={isOngoing} />
        {attendance && (
          <View style={styles.summary}>
            {isBelowGoal(attendance.hint) && <Icon name="alert-circle" size="sm" />}
            <Text variant="caption" weight="medium" tabular>
              {formatSummary(attendance)}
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
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subject: { gap: spacing.xxs },
  countdown: { alignItems: 'baseline' },
})
