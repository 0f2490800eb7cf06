import type { ComponentProps } from 'react'

import { Chip } from '../ui/Chip'
import { useIsOnline } from './useIsOnline'
import { useSyncState, useUserSession } from './UserSessionContext'

/** The syncing marker in a tab's header. After a failure, a tap retries. */
export function SyncChip() {
  const { sync } = useUserSession()
  const isOnline = useIsOnline()
  const pendingWriteCount = useSyncState((state) => state.pendingWriteCount)
  const isSyncSlow = useSyncState((state) => state.isSyncSlow)
  const hasFailed = useSyncState((state) => state.consecutiveFailureCount > 0)

  function getChipProps(): ComponentProps<typeof Chip> {
    if (!isOnline) {
      const label = pendingWriteCount > 0 ? `Offline · ${pendingWriteCount} to sync` : 'Offline'
      return { label, icon: 'cloud-offline-outline', tone: 'neutral' }
    }
    if (hasFailed && !isSyncSlow) {
      return { label: 'Retry sync', icon: 'refresh', tone: 'warning', onPress: () => void sync.trySynchronize() }
    }
    if (isSyncSlow || pendingWriteCount > 0) return { label: 'Syncing', icon: 'sync-outline' }
    return { label: 'Up to date', icon: 'cloud-done-outline' }
  }

  return <Chip {...getChipProps()} />
}
