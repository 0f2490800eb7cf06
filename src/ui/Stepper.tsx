import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { Field, type FieldProps } from './Field'
import { IconButton } from './IconButton'
import { InputBox } from './InputBox'
import { Text } from './Text'

type StepperProps = FieldProps & {
  value: number
  onChange: (value: number) => void
  min: number
  max: number
  step?: number
  unit?: string
}

/** Edits a non-negative integer. `onChange` only receives values from `min` to `max`. */
export function Stepper({ value, onChange, min, max, step = 1, unit, error, ...fieldProps }: StepperProps) {
  // Holds intermediate text, such as "7" on the way to "75" when min is 50.
  const [draftText, setDraftText] = useState<string | null>(null)
  const { label } = fieldProps
  const errorMessage = Number(draftText) > max ? `The most you can enter is ${max}.` : error

  function emitClampedValue(nextValue: number): void {
    onChange(Math.min(max, Math.max(min, nextValue)))
  }

  function handleStep(offset: number): void {
    setDraftText(null)
    emitClampedValue(value + offset)
  }

  function handleChangeText(text: string): void {
    const digits = text.match(/\d+/)?.[0] ?? ''
    setDraftText(digits)
    if (digits !== '') emitClampedValue(Number(digits))
  }

  return (
    <Field {...fieldProps} error={errorMessage}>
      <View style={styles.row}>
        <IconButton
          filled
          icon="remove"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => handleStep(-step)}
        />
        <View style={styles.input}>
          <InputBox
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={draftText ?? String(value)}
            onChangeText={handleChangeText}
            onBlur={() => setDraftText(null)}
            isInvalid={Boolean(errorMessage)}
            trailing={unit ? <Text tone="muted">{unit}</Text> : null}
          />
        </View>
        <IconButton
          filled
          icon="add"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => handleStep(step)}
        />
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
})
