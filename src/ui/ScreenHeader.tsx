import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { useFontScale } from './useFontScale'

export type ScreenHeaderProps = { title: string; subtitle?: string; trailing?: ReactNode; onBack?: () => void }

export function ScreenHeader({ title, subtitle, trailing, onBack }: ScreenHeaderProps) {
  const titleMinWidth = sizes.headerTitleMinWidth * Math.min(useFontScale(), maxFontScales.constrained)

  return (
    <View style={[styles.header, onBack && styles.stackedHeader]}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant={onBack ? 'title' : 'largeTitle'}
            tone="heading"
            maxFontSizeMultiplier={maxFontScales.constrained}
            style={[styles.title, { flexBasis: titleMinWidth }]}
          >
            {title}
          </Text>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {/* Below the whole row, so that a chip that changes width does not rewrap it and move the list. */}
        {subtitle ? (
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.constrained}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
  },
  stackedHeader: { paddingLeft: spacing.xs },
  body: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  subtitle: { marginTop: -spacing.sm, marginBottom: spacing.sm, pointerEvents: 'none' },
  trailing: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
})
