import { Image } from 'expo-image'
import { LinearGradient } from 'expo-linear-gradient'
import { useEffect, useState } from 'react'
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native'

import type { PickedImage } from '../services/imageSource'
import { darkColors } from '../theme/colors'
import { createStylesHook } from '../theme/createStylesHook'
import { applyOpacity, palette } from '../theme/palette'
import { borderWidths, durations, radii, spacing } from '../theme/tokens'
import { useReducedMotion } from '../ui/useReducedMotion'

const MAX_WINDOW_FRACTION = 0.38
const BEAM_HEIGHT = 72
const SWEEP_DURATION_MS = 2 * durations.pulse
const BEAM_COLOUR = darkColors.tones.accent.graphic

function ScanBeam({ travel }: { travel: number }) {
  const styles = useStyles()
  const [progress] = useState(() => new Animated.Value(0))

  useEffect(() => {
    const easing = Easing.inOut(Easing.quad)
    const sweep = { toValue: 1, duration: SWEEP_DURATION_MS, easing, useNativeDriver: true, isInteraction: false }
    const animation = Animated.loop(Animated.sequence([Animated.timing(progress, sweep)]))
    animation.start()
    return () => animation.stop()
  }, [progress])

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [-BEAM_HEIGHT, travel] })
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateY }] }]}>
      <LinearGradient colors={[applyOpacity(BEAM_COLOUR, 0), applyOpacity(BEAM_COLOUR, 0.45)]} style={styles.beam} />
    </Animated.View>
  )
}

export function ScanningPhoto({ image, isAnalysing }: { image: PickedImage; isAnalysing: boolean }) {
  const styles = useStyles()
  const window = useWindowDimensions()
  const isReducedMotion = useReducedMotion()
  const aspectRatio = image.width / image.height
  const fullWidthHeight = (window.width - 2 * spacing.screen) / aspectRatio
  const height = Math.min(fullWidthHeight, window.height * MAX_WINDOW_FRACTION)

  return (
    <View accessible role="img" aria-label="Your timetable photo" style={[styles.frame, { height }]}>
      <Image source={image.uri} contentFit="contain" style={[styles.image, { aspectRatio }]} />
      {isAnalysing && !isReducedMotion && <ScanBeam travel={height} />}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    borderRadius: radii.card,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  // A transparent image is read on white.
  image: { flex: 1, alignSelf: 'center', backgroundColor: palette.white },
  beam: { height: BEAM_HEIGHT, borderBottomWidth: borderWidths.focus, borderColor: BEAM_COLOUR },
}))
