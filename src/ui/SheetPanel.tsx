import type { ReactNode } from 'react'
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createStylesHook } from '../theme/createStylesHook'
import { radii, sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { useEntranceAnimation } from './useEntranceAnimation'

export type SheetPanelProps = {
  title: string
  subtitle?: string
  onClose: () => void
  footer?: ReactNode
  children?: ReactNode
}

export function SheetPanel({ title, subtitle, onClose, footer, children }: SheetPanelProps) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const entranceStyle = useEntranceAnimation(sizes.sheetTravel)

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.container, { paddingTop: top + spacing.xl }]}
    >
      <Animated.View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: entranceStyle.opacity }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: bottom + spacing.lg }, entranceStyle]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={maxFontScales.constrained} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          {subtitle ? (
            <Text variant="callout" tone="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
}))
