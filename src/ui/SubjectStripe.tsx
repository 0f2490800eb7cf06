import { StyleSheet, View } from 'react-native'

import type { SubjectColour } from '../theme/subjectColours'
import { useTheme } from '../theme/ThemeProvider'
import { radii, sizes } from '../theme/tokens'

/** Takes the height of the row that contains it. */
export function SubjectStripe({ colour }: { colour: SubjectColour }) {
  const { subjectColours } = useTheme()
  return <View style={[styles.stripe, { backgroundColor: subjectColours[colour].stripe }]} />
}

const styles = StyleSheet.create({
  stripe: { width: sizes.stripe, alignSelf: 'stretch', borderRadius: radii.full },
})
