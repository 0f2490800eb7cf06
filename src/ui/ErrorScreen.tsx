import { ScrollView } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { spacing } from '../theme/tokens'
import { EmptyState } from './EmptyState'

/** The error boundary's fallback. It needs no provider, because the error may have come from one. */
export function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles()
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Rollbell couldn't show this screen. Try again, or close the app and reopen it."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
}))
