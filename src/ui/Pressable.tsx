import { useState } from 'react'
import {
  Animated,
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

import { durations, opacities, pressedScale } from '../theme/tokens'
import { useReducedMotion } from './useReducedMotion'

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable)

type PressableProps = Omit<NativePressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>
}

export function Pressable({ style, disabled, ...props }: PressableProps) {
  const [pressProgress] = useState(() => new Animated.Value(0))
  const isReducedMotion = useReducedMotion()

  function animatePress(toValue: number): void {
    Animated.timing(pressProgress, { toValue, duration: durations.fast, useNativeDriver: true }).start()
  }

  // A control that is disabled because it is busy keeps its colour, so that its spinner stays visible.
  const idleOpacity = disabled && !props['aria-busy'] ? opacities.disabled : 1
  const opacity = pressProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [idleOpacity, idleOpacity * opacities.pressed],
  })
  const scale = pressProgress.interpolate({ inputRange: [0, 1], outputRange: [1, isReducedMotion ? 1 : pressedScale] })

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, { opacity, transform: [{ scale }] }]}
    />
  )
}
