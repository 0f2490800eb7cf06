import { useWindowDimensions, View } from 'react-native'

import type { Tone } from '../theme/colors'
import { createStylesHook } from '../theme/createStylesHook'
import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, radii, sizes, spacing } from '../theme/tokens'
import { Icon, type IconName } from './Icon'
import { Pressable } from './Pressable'
import { Text } from './Text'

/** The narrowest window in which three equal segments inside a card fit an icon and a label each. */
const EQUAL_SEGMENTS_MIN_WIDTH = 360

export type SegmentedOption<Value> = {
  value: Value
  label: string
  icon?: IconName
  tone?: Tone
  'aria-label'?: string
}

type SegmentedControlProps<Value> = {
  label: string
  options: readonly SegmentedOption<Value>[]
  value: Value | null | undefined
  onChange: (value: Value) => void
  disabled?: boolean
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  const { colors } = useTheme()
  const { width, fontScale } = useWindowDimensions()
  const isCompact = width / fontScale < EQUAL_SEGMENTS_MIN_WIDTH

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value
        const { solid, onSolid } = colors.tones[option.tone ?? 'accent']
        const color = isSelected ? onSolid : colors.text
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option['aria-label'] ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isCompact ? styles.contentWidth : styles.equalWidth,
              isSelected && { backgroundColor: solid, borderColor: solid },
            ]}
          >
            {option.icon && !isCompact && <Icon name={option.icon} size="sm" color={color} />}
            <Text variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.control },
  segment: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}))
