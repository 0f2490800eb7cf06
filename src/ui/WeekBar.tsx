import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { IconButton } from './IconButton'
import { Text } from './Text'

export function WeekBar({ label, onWeekChange }: { label: string; onWeekChange: (weekOffset: -1 | 1) => void }) {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-back" label="Previous week" onPress={() => onWeekChange(-1)} />
      <Text
        variant="label"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={maxFontScales.constrained}
        style={styles.label}
      >
        {label}
      </Text>
      <IconButton icon="chevron-forward" label="Next week" onPress={() => onWeekChange(1)} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  label: { flex: 1 },
})
