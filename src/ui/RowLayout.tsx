import type { ReactNode } from 'react'
import { StyleSheet, View, type AccessibilityProps } from 'react-native'

import { sizes, spacing } from '../theme/tokens'
import { Pressable } from './Pressable'
import { Text } from './Text'
import { useFontScale } from './useFontScale'
import { useNeedsStackedLayout } from './useNeedsStackedLayout'
import type { TextTone } from './useTextColor'

export type RowContentProps = {
  title: string
  subtitle?: string
  /** Static content, which wraps below the text when the row is too narrow. */
  trailing?: ReactNode
  /** A control of its own. It is outside the row's pressable, where VoiceOver can reach it. */
  action?: ReactNode
  onPress?: () => void
  disabled?: boolean
  'aria-label'?: string
}

type RowLayoutProps = RowContentProps &
  Pick<AccessibilityProps, 'role' | 'aria-checked'> & {
    titleTone?: TextTone
    leading?: ReactNode
    accessory?: ReactNode
  }

export function RowLayout({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  accessory,
  action,
  ...pressableProps
}: RowLayoutProps) {
  const textMinWidth = sizes.rowTextMinWidth * useFontScale()
  const isStacked = useNeedsStackedLayout()
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: isStacked ? '100%' : textMinWidth }]}>
          <Text variant="rowTitle" tone={titleTone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="muted" tabular>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {accessory}
    </>
  )

  return (
    <View style={styles.row}>
      {pressableProps.onPress ? (
        <Pressable {...pressableProps} style={styles.content}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
})
