import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import type { Tone } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'
import { durations, sizes } from '../theme/tokens'
import { Text } from './Text'
import { useAnimatedNumber } from './useAnimatedNumber'
import { useFontScale } from './useFontScale'

const CENTER = sizes.ring / 2
const RADIUS = CENTER - sizes.ringStroke / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: sizes.ringStroke, fill: 'none' }

type ProgressRingProps = { label: string; percent: number; valueText: string; tone?: Tone }

export function ProgressRing({ label, percent, valueText, tone = 'accent' }: ProgressRingProps) {
  const { colors } = useTheme()
  const diameter = sizes.ring * useFontScale()
  const animatedPercent = useAnimatedNumber(percent, { duration: durations.progress, useNativeDriver: false })
  const [drawnPercent, setDrawnPercent] = useState(percent)

  useEffect(() => {
    const listenerId = animatedPercent.addListener(({ value }) => setDrawnPercent(value))
    return () => animatedPercent.removeListener(listenerId)
  }, [animatedPercent])

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={valueText}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Svg width={diameter} height={diameter} viewBox={`0 0 ${sizes.ring} ${sizes.ring}`} style={styles.graphic}>
        <Circle {...circleProps} stroke={colors.track} />
        <Circle
          {...circleProps}
          stroke={colors.tones[tone].graphic}
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeDashoffset={CIRCUMFERENCE * (1 - drawnPercent / 100)}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <Text variant="headline" tabular>
        {valueText}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  graphic: { position: 'absolute' },
})
