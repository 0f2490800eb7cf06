import { describeError } from '../api/describeError'
import { EmptyState } from '../ui/EmptyState'

type LoadErrorProps = { title: string; error: Error; onRetry: () => void }

export function LoadError({ title, error, onRetry }: LoadErrorProps) {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={title}
      message={describeError(error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  )
}
