import type { ReactNode, Ref } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { radii, spacing } from '../theme/tokens'
import { HeroCard } from './HeroCard'
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame'
import { useScrollProps, type RefreshProps } from './useScrollProps'

type ScreenProps = ScreenFrameProps &
  RefreshProps & {
    /** Content of a full-width gradient that replaces the header and extends under the status bar. */
    hero?: ReactNode
    scrollRef?: Ref<ScrollView>
    children: ReactNode
  }

export function Screen({ hero, scrollRef, onRefresh, refreshing, children, ...frameProps }: ScreenProps) {
  const scrollProps = useScrollProps({ hasFooter: Boolean(frameProps.footer), onRefresh, refreshing })
  const { top } = useSafeAreaInsets()

  return (
    <ScreenFrame {...frameProps} extendsUnderStatusBar={Boolean(hero)}>
      <ScrollView {...scrollProps} ref={scrollRef}>
        {hero ? <HeroCard style={[styles.hero, { paddingTop: top + spacing.xl }]}>{hero}</HeroCard> : null}
        <View style={[styles.body, Boolean(hero) && styles.bodyBelowHero]}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.screen,
    padding: spacing.xl,
    borderRadius: 0,
    borderBottomLeftRadius: radii.banner,
    borderBottomRightRadius: radii.banner,
  },
  body: { flexGrow: 1, gap: spacing.md },
  bodyBelowHero: { flexGrow: 2, paddingTop: spacing.xl, paddingHorizontal: spacing.xl - spacing.screen },
})
