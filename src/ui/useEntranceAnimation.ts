import { useEffect, useState } from 'react'
import { Animated, Easing } from 'react-native'

import { durations } from '../theme/tokens'
import { useReducedMotion } from './useReducedMotion'

type EntranceStyle = { opacity: Animated.Value; transform: { translateY: Animated.AnimatedInterpolation<number> }[] }

/** Fades a view in on mount and moves it up by `distance` points. Under reduced motion only the fade remains. */
export function useEntranceAnimation(distance: number): EntranceStyle {
  const [progress] = useState(() => new Animated.Value(0))
  const isReducedMotion = useReducedMotion()

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durations.slow,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    })
    animation.start()
    return () => animation.stop()
  }, [progress])

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [isReducedMotion ? 0 : distance, 0] })
  return { opacity: progress, transform: [{ translateY }] }
}
