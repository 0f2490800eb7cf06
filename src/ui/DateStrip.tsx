import { useMemo } from 'react'
import { PanResponder, StyleSheet, View } from 'react-native'

import { sizes, spacing } from '../theme/tokens'
import { DateStripCell, type DateStripDay } from './DateStripCell'
import { WeekBar } from './WeekBar'

type DateStripProps = {
  days: readonly DateStripDay[]
  selectedKey: string
  onSelect: (key: string) => void
  /** Called with -1 or 1 after a swipe or a press on a week button. */
  onWeekChange?: (weekOffset: -1 | 1) => void
  /** Shown between the week buttons, which appear only when it is set. */
  weekLabel?: string
}

export function DateStrip({ days, selectedKey, onSelect, onWeekChange, weekLabel }: DateStripProps) {
  const swipeResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          onWeekChange !== undefined && Math.abs(dx) > spacing.md && Math.abs(dx) > Math.abs(dy),
        onPanResponderRelease: (_event, { dx }) => {
          if (Math.abs(dx) >= sizes.swipeThreshold) onWeekChange?.(dx < 0 ? 1 : -1)
        },
      }),
    [onWeekChange],
  )

  return (
    <View>
      {onWeekChange && weekLabel ? <WeekBar label={weekLabel} onWeekChange={onWeekChange} /> : null}
      <View {...swipeResponder.panHandlers} style={styles.days}>
        {days.map((day) => (
          <DateStripCell
            key={day.key}
            day={day}
            isSelected={day.key === selectedKey}
            onPress={() => onSelect(day.key)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: spacing.xxs },
})
