import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, iconSizes, radii, sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const reportLayout = useContext(TabBarLayoutCallbackContext)

  return (
    <View
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options
          const title = options?.title ?? route.name
          const isFocused = index === state.index
          const color = isFocused ? colors.tones.accent.onSolid : colors.textMuted

          function handlePress(): void {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
            if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params)
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isFocused}
              onPress={handlePress}
              style={[styles.tab, isFocused && styles.focusedTab]}
            >
              {options?.tabBarIcon?.({ focused: isFocused, color, size: iconSizes.lg })}
              <Text
                variant="micro"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.constrained}
              >
                {title}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  // Hides the content that would show as cut-off text between the bar and the bottom edge.
  backdrop: {
    position: 'absolute',
    top: sizes.tabBar / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.control,
    borderRadius: radii.sheet,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 ${spacing.xs}px ${spacing.md}px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs, borderRadius: radii.control },
  focusedTab: { backgroundColor: colors.tones.accent.solid },
}))
