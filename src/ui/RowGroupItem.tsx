import type { ReactNode } from 'react'
import { View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { borderWidths, radii, spacing } from '../theme/tokens'
import { Divider } from './Divider'

type RowGroupItemProps = { isFirst: boolean; isLast: boolean; children: ReactNode }

/** One row's part of a shared card, for virtualised lists, whose rows have no common parent view. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const styles = useStyles()
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  item: {
    paddingHorizontal: spacing.screen,
    borderLeftWidth: borderWidths.regular,
    borderRightWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: borderWidths.regular, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: borderWidths.regular,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}))
