import { StyleSheet, View } from 'react-native'

import type { Tone } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'
import { radii, sizes, spacing } from '../theme/tokens'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

type ChipProps = {
  label: string
  tone?: Tone
  icon?: IconName
  dot?: boolean
  onTint?: boolean
  onPress?: () => void
  selected?: boolean
  role?: 'button' | 'radio' | 'checkbox'
  disabled?: boolean
  'aria-label'?: string
}

export function Chip({ label, tone = 'accent', icon, dot, onTint, selected, ...pressableProps }: ChipProps) {
  const { colors } = useTheme()
  const { solid, onSolid, text, fill } = colors.tones[tone]
  const color = selected ? onSolid : text
  const idleBackground = onTint ? colors.card : fill
  const isChoice = selected !== undefined

  const content = (
    <View style={[styles.chip, isChoice && styles.choice, { backgroundColor: selected ? solid : idleBackground }]}>
      {dot && <View style={[styles.dot, { backgroundColor: color }]} />}
      {icon && <Icon name={icon} size="xs" color={color} />}
      <Text variant={isChoice ? 'label' : 'caption'} weight="medium" color={color} tabular style={styles.label}>
        {label}
      </Text>
    </View>
  )
  if (!pressableProps.onPress) return content

  return (
    <Pressable role={isChoice ? 'radio' : 'button'} aria-checked={selected} {...pressableProps} style={styles.target}>
      {content}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  choice: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.full },
  label: { flexShrink: 1 },
})
