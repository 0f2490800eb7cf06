import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { Text } from './Text'

type SectionLabelProps = { title: string; trailing?: ReactNode }

export function SectionLabel({ title, trailing }: SectionLabelProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="caption" weight="medium" tone="muted" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1, paddingTop: spacing.xxs },
})
