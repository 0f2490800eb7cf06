import { StyleSheet, View } from 'react-native'

import type { Subject } from '../api/generated/types.gen'
import { useStudentData } from '../sync/UserSessionContext'
import { sizes, spacing } from '../theme/tokens'
import { ProgressBar } from '../ui/ProgressBar'
import { SubjectStripe } from '../ui/SubjectStripe'
import { Text } from '../ui/Text'
import { useNeedsStackedLayout } from '../ui/useNeedsStackedLayout'
import { selectGoalPercent } from './attendanceOverview'
import type { AttendanceSummary } from './attendanceSummary'
import { formatPercent } from './attendanceText'
import { getHintTone, getPercentTone, HintChip } from './HintChip'

type Props = {
  subject: Subject
  summary: AttendanceSummary
  /** Shown below the bar. */
  caption: string
  /** Shown below the percentage. */
  warning?: string | false
  showsHint?: boolean
  testID?: string
}

/** A subject's percentage, its bar against the goal, and its hint. */
export function SubjectFigures({ subject, summary, caption, warning, showsHint = true, testID }: Props) {
  const goalPercent = useStudentData(selectGoalPercent)
  const isStacked = useNeedsStackedLayout()
  const { attendancePercent, hint } = summary

  return (
    <View testID={testID} style={styles.row}>
      <View style={styles.heading}>
        <SubjectStripe colour={subject.colour} />
        <View style={isStacked ? styles.stackedColumns : styles.columns}>
          <Text variant="rowTitle" style={!isStacked && styles.name}>
            {subject.name}
          </Text>
          <View style={!isStacked && styles.percent}>
            <Text variant="headline" tone={getPercentTone(hint)} tabular>
              {formatPercent(attendancePercent)}
            </Text>
            {warning && (
              <Text variant="micro" weight="medium" tone="warning" tabular>
                {warning}
              </Text>
            )}
          </View>
        </View>
      </View>
      <ProgressBar
        label={`${subject.name}, goal ${goalPercent}%`}
        percent={attendancePercent ?? 0}
        goalPercent={goalPercent}
        tone={getHintTone(hint)}
      />
      <View style={styles.footer}>
        <Text variant="caption" tone="muted" tabular>
          {caption}
        </Text>
        {showsHint && <HintChip hint={hint} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xxs },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedColumns: { flex: 1 },
  name: { flex: 1, minWidth: 0 },
  percent: { alignItems: 'flex-end' },
  footer: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
})
