import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { borderWidths, spacing } from '../theme/tokens'
import { useToastClearance } from './ToastProvider'
import { useBottomInset } from './useBottomInset'

export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles()
  const paddingBottom = useBottomInset() + spacing.md
  const [height, setHeight] = useState(0)
  useToastClearance(height)

  return (
    <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)} style={[styles.footer, { paddingBottom }]}>
      {children}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: borderWidths.regular,
    borderColor: colors.border,
  },
}))
