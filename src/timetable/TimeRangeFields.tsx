import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '../theme/tokens'
import { TimeField } from '../time/TimeField'
import { useFontScale } from '../ui/useFontScale'
import { moveTimeRange, timeRangeSchema } from './slotFormValues'
import type { TimeRange } from './slots'

/** A new start moves the end with it. An end that is too early shows its error at once. */
export function TimeRangeFields({ value, onChange }: { value: TimeRange; onChange(range: TimeRange): void }) {
  const columnStyle = [styles.column, { flexBasis: sizes.rowTextMinWidth * useFontScale() }]
  const error = timeRangeSchema.safeParse(value).error?.issues[0]?.message

  return (
    <View style={styles.row}>
      <View style={columnStyle}>
        <TimeField label="Starts" value={value.start} onChange={(start) => onChange(moveTimeRange(value, start))} />
      </View>
      <View style={columnStyle}>
        <TimeField
          label="Ends"
          value={value.end}
          error={error}
          onChange={(end) => onChange({ start: value.start, end })}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1 },
})
