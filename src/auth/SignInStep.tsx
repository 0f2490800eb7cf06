import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { Text } from '../ui/Text'

type SignInStepProps = { title: string; message: string; links: ReactNode; children: ReactNode }

export function SignInStep({ title, message, links, children }: SignInStepProps) {
  return (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="callout" tone="muted">
          {message}
        </Text>
      </View>
      {children}
      <View style={styles.links}>{links}</View>
    </>
  )
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xxs },
  // The negative margin aligns the labels of text buttons with the fields above.
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginHorizontal: -spacing.sm },
})
