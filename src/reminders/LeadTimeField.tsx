import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { formatDuration } from '../time/format'
import { Chip } from '../ui/Chip'
import { Stepper } from '../ui/Stepper'
import { MAX_LEAD_MINUTES } from './reminderPlan'

const PRESET_MINUTES = [0, 5, 10, 15, 30, 60]
const STEP_MINUTES = 5

export function LeadTimeField({ value, onChange }: { value: number; onChange(leadMinutes: number): void }) {
  return (
    <>
      <View role="radiogroup" aria-label="Common times" style={styles.presets}>
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={minutes === 0 ? 'At start' : formatDuration(minutes)}
            selected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </View>
      <Stepper
        label="Minutes before class"
        hint={`From 0 to ${MAX_LEAD_MINUTES}`}
        unit="min"
        min={0}
        max={MAX_LEAD_MINUTES}
        step={STEP_MINUTES}
        value={value}
        onChange={onChange}
      />
    </>
  )
}

const styles = StyleSheet.create({ presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } })
