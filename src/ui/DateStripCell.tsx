import { View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, radii, sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { Pressable } from './Pressable'
import { Text } from './Text'

export type DateStripDay = {
  key: string
  label: string
  dayNumber: number | string
  /** The full date, with the meaning of `isTinted` and `hasDot` in words. */
  'aria-label': string
  isToday?: boolean
  isTinted?: boolean
  hasDot?: boolean
}

type DateStripCellProps = { day: DateStripDay; isSelected: boolean; onPress: () => void }

export function DateStripCell({ day, isSelected, onPress }: DateStripCellProps) {
  const styles = useStyles()
  const { accent, info, warning } = useTheme().colors.tones
  const tintedColor = day.isTinted ? info.text : undefined
  const color = isSelected ? accent.onSolid : tintedColor

  return (
    <Pressable
      aria-label={day['aria-label']}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, day.isTinted && styles.tinted, day.isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="micro" tone="muted" color={color} maxFontSizeMultiplier={maxFontScales.constrained}>
        {day.label}
      </Text>
      <Text weight="bold" color={color} tabular maxFontSizeMultiplier={maxFontScales.constrained}>
        {day.dayNumber}
      </Text>
      {day.hasDot && <View style={[styles.dot, { backgroundColor: isSelected ? accent.onSolid : warning.graphic }]} />}
    </Pressable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: borderWidths.regular,
    borderColor: 'transparent',
  },
  tinted: { backgroundColor: colors.tones.info.fill },
  today: { borderColor: colors.tones.accent.solid },
  selected: { backgroundColor: colors.tones.accent.solid },
  dot: { position: 'absolute', bottom: spacing.xxs, width: sizes.dot, height: sizes.dot, borderRadius: radii.full },
}))
