import { StyleSheet, View } from 'react-native'

import { spacing } from '../theme/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

export function ErrorMessage({ message }: { message: string }) {
  useAnnouncement(message)
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size="sm" tone="danger" />
      <Text variant="callout" tone="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.control },
  message: { flex: 1 },
})
