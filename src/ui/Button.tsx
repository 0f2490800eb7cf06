import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import type { Tone } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'
import { radii, sizes, spacing } from '../theme/tokens'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: 'primary' | 'secondary' | 'text' | 'danger'
  tone?: Tone
  icon?: IconName
  loading?: boolean
  disabled?: boolean
  'aria-label'?: string
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  variant = 'primary',
  tone = variant === 'danger' ? 'danger' : 'accent',
  icon,
  loading = false,
  disabled = false,
  style,
  ...props
}: ButtonProps) {
  const toneColors = useTheme().colors.tones[tone]
  const isFilled = variant === 'primary' || variant === 'danger'
  const isText = variant === 'text'
  const color = isFilled ? toneColors.onSolid : toneColors.text
  const backgroundColor = isFilled ? toneColors.solid : toneColors.fill

  return (
    <Pressable
      aria-label={label}
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, isText ? styles.textButton : { backgroundColor }, style]}
    >
      {loading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant={isText ? 'label' : 'body'}
        weight={isText ? 'medium' : 'bold'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  textButton: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
})
