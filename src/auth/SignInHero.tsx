import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { BrandMark } from '../ui/BrandMark'
import { Text } from '../ui/Text'
import { useIsKeyboardVisible } from '../ui/useIsKeyboardVisible'

/** Shrinks to the name while the keyboard is open, so that the form stays in view on a small phone. */
export function SignInHero() {
  const isKeyboardVisible = useIsKeyboardVisible()

  return (
    <>
      {!isKeyboardVisible && (
        <View style={styles.mark}>
          <BrandMark />
        </View>
      )}
      <Text role="heading" variant={isKeyboardVisible ? 'title' : 'display'}>
        Rollbell
      </Text>
      {!isKeyboardVisible && (
        <Text>Scan your timetable once. Always know what is next and how many classes you can miss.</Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  mark: { paddingBottom: spacing.sm },
})
