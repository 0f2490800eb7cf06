import { StyleSheet, View } from 'react-native'

import { formatClassCount, formatCount } from '../common/text'
import { sizes, spacing } from '../theme/tokens'
import { HeroCard } from '../ui/HeroCard'
import { ProgressRing } from '../ui/ProgressRing'
import { Text } from '../ui/Text'
import { useFontScale } from '../ui/useFontScale'
import type { OverallAttendance } from './attendanceOverview'
import { formatPercent } from './attendanceText'

function formatHeadline({ heldCount, belowGoalSubjectCount }: OverallAttendance): string {
  if (heldCount === 0) return 'Nothing counted yet'
  if (belowGoalSubjectCount === 0) return 'You are on track'
  return `${formatCount(belowGoalSubjectCount, 'subject is', 'subjects are')} below your goal`
}

export function OverallCard({ overall }: { overall: OverallAttendance }) {
  const { attendancePercent, presentCount, heldCount } = overall
  const textMinWidth = sizes.rowTextMinWidth * useFontScale()

  return (
    <HeroCard style={styles.card}>
      <ProgressRing
        label="Overall attendance"
        percent={attendancePercent ?? 0}
        valueText={formatPercent(attendancePercent)}
      />
      <View style={[styles.text, { flexBasis: textMinWidth }]}>
        <Text variant="body" weight="bold">
          {formatHeadline(overall)}
        </Text>
        <Text variant="callout" tone="muted" tabular>
          {heldCount === 0
            ? 'Mark a class, or open a subject to match your college record.'
            : `${presentCount} of ${formatClassCount(heldCount)} attended`}
        </Text>
      </View>
    </HeroCard>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
})
