import { useEffect, useRef, useState } from 'react'
import { Animated, Easing } from 'react-native'

import { useReducedMotion } from './useReducedMotion'

type AnimationOptions = { duration: number; useNativeDriver: boolean }

/** Starts at `targetValue` and animates to each new one, or jumps to it under reduced motion. */
export function useAnimatedNumber(
  targetValue: number,
  { duration, useNativeDriver }: AnimationOptions,
): Animated.Value {
  const [animatedValue] = useState(() => new Animated.Value(targetValue))
  const previousTarget = useRef(targetValue)
  const isReducedMotion = useReducedMotion()

  useEffect(() => {
    if (previousTarget.current === targetValue) return
    previousTarget.current = targetValue
    Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: isReducedMotion ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    }).start()
  }, [animatedValue, duration, isReducedMotion, targetValue, useNativeDriver])

  return animatedValue
}
