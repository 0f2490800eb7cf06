import { StyleSheet, View } from 'react-native'

import { subjectColourNames, type SubjectColour } from '../theme/subjectColours'
import { useTheme } from '../theme/ThemeProvider'
import { radii, sizes } from '../theme/tokens'
import { Field } from './Field'
import { Icon } from './Icon'
import { Pressable } from './Pressable'

const colourLabels: Record<SubjectColour, string> = {
  green: 'Green',
  blue: 'Blue',
  orange: 'Orange',
  violet: 'Violet',
  pink: 'Pink',
  teal: 'Teal',
  amber: 'Amber',
  indigo: 'Indigo',
  red: 'Red',
  slate: 'Slate',
}

type ColourPickerProps = { label: string; value: SubjectColour; onChange: (colour: SubjectColour) => void }

export function ColourPicker({ label, value, onChange }: ColourPickerProps) {
  const { colors, subjectColours } = useTheme()
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {subjectColourNames.map((colour) => (
          <Pressable
            key={colour}
            role="radio"
            aria-label={colourLabels[colour]}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: subjectColours[colour].stripe }]}>
              {colour === value && <Icon name="checkmark" size="lg" color={colors.background} />}
            </View>
          </Pressable>
        ))}
      </View>
    </Field>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: { width: '20%', minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  swatch: {
    width: sizes.swatch,
    height: sizes.swatch,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
