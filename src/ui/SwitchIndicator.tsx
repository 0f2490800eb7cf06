import { Animated, View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { durations, radii, sizes, spacing } from '../theme/tokens'
import { useAnimatedNumber } from './useAnimatedNumber'

const THUMB_TRAVEL = sizes.switchWidth - sizes.switchThumb - 2 * spacing.xxs

/** Draws the state only; the enclosing row is the switch, so that the whole row is one touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles()
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0, { duration: durations.regular, useNativeDriver: true })
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: sizes.switchWidth,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { backgroundColor: colors.tones.accent.graphic },
  thumb: {
    width: sizes.switchThumb,
    height: sizes.switchThumb,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
  },
}))
