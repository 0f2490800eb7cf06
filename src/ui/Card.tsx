import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'

import type { Tone } from '../theme/colors'
import { createStylesHook } from '../theme/createStylesHook'
import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, radii, spacing } from '../theme/tokens'
import { Pressable } from './Pressable'

type CardProps = {
  children: ReactNode
  tone?: Tone
  onPress?: () => void
  'aria-label'?: string
  testID?: string
  style?: StyleProp<ViewStyle>
}

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const cardStyle = [styles.card, tone && { backgroundColor: colors.tones[tone].fill, borderWidth: 0 }, style]
  return onPress ? <Pressable {...props} onPress={onPress} style={cardStyle} /> : <View {...props} style={cardStyle} />
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: spacing.screen,
    borderRadius: radii.card,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}))
