import { useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'

import { useTheme } from '../theme/ThemeProvider'
import { sizes, spacing } from '../theme/tokens'
import { maxFontScales, typography } from '../theme/typography'
import { Icon, type IconName } from './Icon'
import { useFieldStyles } from './useFieldStyles'

export type InputProps = Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> }

type InputBoxProps = InputProps & { icon?: IconName; trailing?: ReactNode; isInvalid?: boolean }

export function InputBox({ icon, trailing, isInvalid, onFocus, onBlur, ...props }: InputBoxProps) {
  const fieldStyles = useFieldStyles()
  const { colors, colorScheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}>
      {icon && <Icon name={icon} tone="muted" />}
      <TextInput
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.tones.accent.graphic}
        maxFontSizeMultiplier={maxFontScales.regular}
        {...props}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[styles.input, { color: colors.text }]}
      />
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  // No lineHeight: iOS draws a single-line input's text off centre when it is set.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})
