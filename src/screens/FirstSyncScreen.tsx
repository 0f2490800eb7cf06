import { SignOutChip } from '../auth/SignOutChip'
import { useIsOnline } from '../sync/useIsOnline'
import { useSyncState, useUserSession } from '../sync/UserSessionContext'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { SkeletonRows } from '../ui/SkeletonRows'

/** Shown while a signed-in user has no cache: after sign-in, or after a corrupt cache was discarded. */
export function FirstSyncScreen() {
  const { sync } = useUserSession()
  const isOnline = useIsOnline()
  const hasFailed = useSyncState((state) => state.consecutiveFailureCount > 0)
  const isSyncSlow = useSyncState((state) => state.isSyncSlow)

  if (isOnline && !hasFailed) {
    return (
      <Screen title="Rollbell" subtitle="Getting your classes…">
        <SkeletonRows />
      </Screen>
    )
  }
  return (
    <Screen title="Rollbell" trailing={<SignOutChip />}>
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="Couldn't get your classes"
        message="Rollbell needs internet once to load them, and works offline after that. Nothing you marked is lost."
        action={{ label: 'Retry', icon: 'refresh', loading: isSyncSlow, onPress: () => void sync.trySynchronize() }}
      />
    </Screen>
  )
}
