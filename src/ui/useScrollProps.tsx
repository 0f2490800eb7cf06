import { RefreshControl, type ScrollViewProps } from 'react-native'

import { useTheme } from '../theme/ThemeProvider'
import { spacing } from '../theme/tokens'
import { useBottomInset } from './useBottomInset'

export type RefreshProps = { onRefresh?: () => void; refreshing?: boolean }

type ScrollOptions = RefreshProps & { hasFooter: boolean }

/** The props that the scrolling body of every screen shares. */
export function useScrollProps({ hasFooter, onRefresh, refreshing = false }: ScrollOptions): ScrollViewProps {
  const { colors } = useTheme()
  const bottomInset = useBottomInset()
  const spinnerColor = colors.tones.accent.graphic

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.screen,
      paddingTop: spacing.xs,
      paddingBottom: (hasFooter ? 0 : bottomInset) + spacing.lg,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={onRefresh}
        tintColor={spinnerColor}
        colors={[spinnerColor]}
        progressBackgroundColor={colors.card}
      />
    ),
  }
}
