import { Animated, View } from 'react-native'

import type { Tone } from '../theme/colors'
import { createStylesHook } from '../theme/createStylesHook'
import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, durations, radii, sizes } from '../theme/tokens'
import { useAnimatedNumber } from './useAnimatedNumber'

type ProgressBarProps = { label: string; percent: number; goalPercent?: number; tone?: Tone; thin?: boolean }

export function ProgressBar({ label, percent, goalPercent, tone = 'accent', thin = false }: ProgressBarProps) {
  const styles = useStyles()
  const { graphic } = useTheme().colors.tones[tone]
  const animatedPercent = useAnimatedNumber(percent, { duration: durations.progress, useNativeDriver: false })
  const width = animatedPercent.interpolate({ inputRange: [0, 100], outputRange: ['0%', '100%'], extrapolate: 'clamp' })

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, { height: thin ? sizes.thinBar : sizes.bar }]}
    >
      <Animated.View style={[styles.fill, { width, backgroundColor: graphic }]} />
      {goalPercent !== undefined && <View style={[styles.goalMarker, { left: `${goalPercent}%` }]} />}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { justifyContent: 'center', borderRadius: radii.full, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.full },
  goalMarker: {
    position: 'absolute',
    width: borderWidths.focus,
    height: sizes.goalMarker,
    marginLeft: -borderWidths.focus / 2,
    borderRadius: radii.full,
    backgroundColor: colors.textMuted,
  },
}))
