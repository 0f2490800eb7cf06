import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { BrandMark } from '../ui/BrandMark'
import { Text } from '../ui/Text'
import { useFontScale } from '../ui/useFontScale'
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible'

/** The window heights, in points at the default text size, that fit the full hero above each kind of form. */
const MIN_WINDOW_HEIGHTS = { shortForm: 560, tallForm: 660 }

/** Shrinks to the name when the keyboard, a small phone or large text would push the form out of view. */
export function SignInHero({ isFormTall }: { isFormTall: boolean }) {
  const windowHeight = useWindowDimensions().height / useFontScale()
  const isCompact = useIsKeyboardVisible() || windowHeight < MIN_WINDOW_HEIGHTS[isFormTall ? 'tallForm' : 'shortForm']

  return (
    <>
      {!isCompact && (
        <View style={styles.mark}>
          <BrandMark />
        </View>
      )}
      <Text role="heading" variant={isCompact ? 'title' : 'display'}>
        Rollbell
      </Text>
      {!isCompact && <Text>Scan your timetable once. Always know what is next and how many classes you can miss.</Text>}
    </>
  )
}

const styles = StyleSheet.create({
  mark: { paddingBottom: spacing.sm },
})
