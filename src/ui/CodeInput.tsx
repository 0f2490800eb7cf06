import { useState, type Ref } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { useTheme } from '../theme/ThemeProvider'
import { radii, spacing } from '../theme/tokens'
import { maxFontScales, typography } from '../theme/typography'
import { ErrorMessage } from './ErrorMessage'
import { Text } from './Text'
import { useFieldStyles } from './useFieldStyles'

const CODE_LENGTH = 6
// iOS sends no touches, and so offers no Paste menu, to a view whose opacity is 0.01 or less.
const INPUT_OPACITY = 0.02

type CodeInputProps = {
  label: string
  value: string
  onChangeText: (code: string) => void
  onComplete?: (code: string) => void
  error?: string | null
  autoFocus?: boolean
  editable?: boolean
  ref?: Ref<TextInput>
}

export function CodeInput({ label, value, onChangeText, onComplete, error, ...props }: CodeInputProps) {
  const fieldStyles = useFieldStyles()
  const { colorScheme } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null

  // The input has no maxLength, which would cut a pasted "481 027" before its space is removed.
  function handleChangeText(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH)
    if (code === value) return
    onChangeText(code)
    if (code.length === CODE_LENGTH) onComplete?.(code)
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.cell,
                Boolean(error) && fieldStyles.invalid,
                index === activeIndex && fieldStyles.focused,
              ]}
            >
              <Text variant="largeTitle" tabular maxFontSizeMultiplier={maxFontScales.constrained}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          {...props}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={colorScheme}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <ErrorMessage message={error} /> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: 0, borderRadius: radii.md },
  input: { opacity: INPUT_OPACITY, color: 'transparent', fontSize: typography.body.fontSize },
})
