import { StyleSheet, View } from 'react-native'

import type { Tone } from '../theme/colors'
import { sizes, spacing } from '../theme/tokens'
import { Card } from './Card'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'
import { useFontScale } from './useFontScale'

type BannerProps = {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress: () => void }
}

export function Banner({ message, title, tone = 'info', icon, action }: BannerProps) {
  const textMinWidth = sizes.rowTextMinWidth * useFontScale()
  return (
    <Card tone={tone} style={styles.banner}>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={styles.body}>
        <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.text, { flexBasis: textMinWidth }]}>
          {title ? (
            <Text variant="label" weight="bold" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'callout' : 'label'} tone={tone}>
            {message}
          </Text>
        </View>
        {action && (
          <Pressable onPress={action.onPress} style={styles.action}>
            <Text variant="label" weight="bold" tone={tone}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 0,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
})
