import { View } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { useTheme } from '../theme/ThemeProvider'
import { borderWidths, radii, sizes, spacing } from '../theme/tokens'
import { maxFontScales } from '../theme/typography'
import { WEEKDAYS } from '../time/calendar'
import { formatWeekday } from '../time/format'
import { Field, type FieldProps } from '../ui/Field'
import { Pressable } from '../ui/Pressable'
import { Text } from '../ui/Text'

type Props = FieldProps & { value: number[]; onChange(weekdays: number[]): void; allowsSeveral?: boolean }

export function WeekdayPicker({ value, onChange, allowsSeveral = false, ...fieldProps }: Props) {
  const styles = useStyles()
  const { colors } = useTheme()

  function toggleWeekday(pressed: number): void {
    onChange(
      allowsSeveral ? WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === pressed)) : [pressed],
    )
  }

  return (
    <Field {...fieldProps}>
      <View role={allowsSeveral ? 'group' : 'radiogroup'} aria-label={fieldProps.label} style={styles.row}>
        {WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday)
          return (
            <Pressable
              key={weekday}
              role={allowsSeveral ? 'checkbox' : 'radio'}
              aria-label={formatWeekday(weekday)}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="caption"
                  weight="medium"
                  color={isSelected ? colors.tones.accent.onSolid : colors.text}
                  maxFontSizeMultiplier={maxFontScales.constrained}
                >
                  {formatWeekday(weekday, 'short')}
                </Text>
              </View>
            </Pressable>
          )
        })}
      </View>
    </Field>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  target: { flex: 1, paddingHorizontal: spacing.xxs },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
  },
  selectedDay: { backgroundColor: colors.tones.accent.solid, borderColor: colors.tones.accent.solid },
}))
