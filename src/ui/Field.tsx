import type { ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { spacing } from '../theme/tokens'
import { ErrorMessage } from './ErrorMessage'
import { Text } from './Text'

export type FieldProps = { label: string; error?: string | null; hint?: string; style?: StyleProp<ViewStyle> }

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? <ErrorMessage message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.control },
})
