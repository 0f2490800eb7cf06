import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '../theme/tokens'
import { useFontScale } from './useFontScale'

/** Buttons side by side, so that a pinned footer leaves room for the form above the keyboard. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const flexBasis = sizes.rowTextMinWidth * useFontScale()
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={[styles.column, { flexBasis }]}>{button}</View>)}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  column: { flexGrow: 1 },
})
