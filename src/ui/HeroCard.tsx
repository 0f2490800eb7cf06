import { LinearGradient } from 'expo-linear-gradient'
import type { ReactNode } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { heroGradient } from '../theme/colors'
import { ThemeProvider, useTheme } from '../theme/ThemeProvider'
import { radii, spacing } from '../theme/tokens'

const GRADIENT_START = { x: 0.3, y: 0 }
const GRADIENT_END = { x: 0.7, y: 1 }

type HeroCardProps = { children: ReactNode; testID?: string; style?: StyleProp<ViewStyle> }

export function HeroCard({ children, testID, style }: HeroCardProps) {
  const { colorScheme } = useTheme()
  return (
    <LinearGradient
      colors={heroGradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      testID={testID}
      style={[styles.card, style]}
    >
      <ThemeProvider colorScheme={colorScheme} surface="hero">
        {children}
      </ThemeProvider>
    </LinearGradient>
  )
}

const styles = StyleSheet.create({
  card: { padding: spacing.screen, borderRadius: radii.card, overflow: 'hidden' },
})
