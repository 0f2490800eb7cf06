import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { IconButton } from './IconButton'
import { Text } from './Text'

export type ScreenHeaderProps = { title: string; subtitle?: string; trailing?: ReactNode; onBack?: () => void }

export function ScreenHeader({ title, subtitle, trailing, onBack }: ScreenHeaderProps) {
  return (
    <View style={[styles.header, onBack && styles.stackedHeader]}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={onBack ? 'title' : 'largeTitle'}
            tone="heading"
            maxFontSizeMultiplier={maxFontScales.constrained}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={maxFontScales.constrained}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  stackedHeader: { paddingLeft: spacing.xs },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.headerTitleMinWidth },
  trailing: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
})
