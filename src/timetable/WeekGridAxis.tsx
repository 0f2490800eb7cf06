import { View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, radii, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { fromMinuteOfDay, type LocalTime, MINUTES_PER_HOUR, toMinuteOfDay } from '../time/calendar'
import { useTimeFormat } from '../time/useClock'
import { Text } from '../ui/Text'
import type { GridMetrics } from './WeekGridBlock'
import { HOURS_PER_DAY, type HourRange } from './weekGridLayout'

const LABEL_HEIGHT = 16

type Props = HourRange & {
  metrics: GridMetrics
  /** Null when the grid does not show today. */
  currentTime: LocalTime | null
}

/** The hour lines and the current time. They lie behind the classes, so that no line crosses a name. */
export function WeekGridAxis({
  firstHour,
  lastHour,
  metrics: { axisWidth, textScale, getOffset },
  currentTime,
}: Props) {
  const styles = useStyles()
  const { colors } = useTheme()
  const { formatTime } = useTimeFormat()
  const height = LABEL_HEIGHT * textScale
  const hourMinutes = Array.from(
    { length: lastHour - firstHour + 1 },
    (_, index) => (firstHour + index) * MINUTES_PER_HOUR,
  )
  const currentMinute = currentTime === null ? -1 : toMinuteOfDay(currentTime)
  const showsCurrentTime = firstHour * MINUTES_PER_HOUR <= currentMinute && currentMinute <= lastHour * MINUTES_PER_HOUR

  const getRuleStyle = (minute: number) => [styles.rule, { height, top: getOffset(minute) - height / 2 }]
  const isCovered = (minute: number): boolean =>
    showsCurrentTime && Math.abs(getOffset(minute) - getOffset(currentMinute)) < height
  // The axis is narrow, so "9:00 am" becomes "9 am" and "9:20 am" becomes "9:20".
  const formatMinute = (minute: number): string =>
    formatTime(fromMinuteOfDay(minute % (HOURS_PER_DAY * MINUTES_PER_HOUR)))
      .replace(':00 ', ' ')
      .replace(/(:\d\d) .m/, '$1')
  const textProps = {
    variant: 'micro',
    align: 'center',
    tabular: true,
    maxFontSizeMultiplier: maxFontScales.constrained,
  } as const
  const labelStyle = { width: axisWidth - spacing.xxs }

  return (
    <>
      {hourMinutes.map((minute) => (
        <View key={minute} aria-hidden style={getRuleStyle(minute)}>
          <Text {...textProps} tone="muted" style={labelStyle}>
            {isCovered(minute) ? '' : formatMinute(minute)}
          </Text>
          <View style={styles.hourLine} />
        </View>
      ))}
      {showsCurrentTime && (
        <View aria-hidden testID="current-time" style={getRuleStyle(currentMinute)}>
          <View style={[styles.currentTimeLabel, labelStyle]}>
            <Text {...textProps} weight="medium" color={colors.tones.accent.onSolid}>
              {formatMinute(currentMinute)}
            </Text>
          </View>
          <View style={styles.currentTimeLine} />
        </View>
      )}
    </>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  rule: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  hourLine: { flex: 1, height: borderWidths.regular, marginLeft: spacing.xxs, backgroundColor: colors.border },
  currentTimeLabel: {
    height: '100%',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.tones.accent.solid,
  },
  currentTimeLine: { flex: 1, height: borderWidths.regular, backgroundColor: colors.tones.accent.graphic },
}))
