import { StyleSheet, View } from 'react-native'

import { formatPercent } from '../attendance/attendanceText'
import { getHintTone, HintChip } from '../attendance/HintChip'
import { formatClassCount } from '../common/text'
import { spacing } from '../theme/tokens'
import { ProgressBar } from '../ui/ProgressBar'
import { SubjectStripe } from '../ui/SubjectStripe'
import { Text } from '../ui/Text'
import type { SubjectForecast } from './forecast'

export function ForecastRow({ forecast, goalPercent }: { forecast: SubjectForecast; goalPercent: number }) {
  const { current, missedCount, result } = forecast
  const tone = getHintTone(result.hint)

  return (
    <View testID="forecast" style={styles.row}>
      <View style={styles.line}>
        <SubjectStripe colour={current.subject.colour} />
        <Text variant="rowTitle" style={styles.grow}>
          {current.subject.name}
        </Text>
        <Text variant="headline" tone={tone} tabular>
          {formatPercent(result.attendancePercent)}
        </Text>
      </View>
      <ProgressBar
        label={current.subject.name}
        percent={result.attendancePercent ?? 0}
        goalPercent={goalPercent}
        tone={tone}
      />
      <View style={styles.line}>
        <Text variant="caption" tone="muted" tabular style={styles.grow}>
          {`Now ${formatPercent(current.attendancePercent)} · missing ${formatClassCount(missedCount)}`}
        </Text>
        <HintChip hint={result.hint} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
})
