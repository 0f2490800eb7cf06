import { useQuery } from '@tanstack/react-query'

import { useUserSession } from './UserSessionContext'

const POLL_INTERVAL_MS = 5000
const MAX_POLL_INTERVAL_MS = 60_000

export function getPollInterval(consecutiveFailureCount: number): number {
  return Math.min(POLL_INTERVAL_MS * 2 ** consecutiveFailureCount, MAX_POLL_INTERVAL_MS)
}

/** Syncs while the app is in the foreground and online, and at once when it becomes either. */
export function useSyncPolling(): void {
  const { sync } = useUserSession()
  useQuery({
    queryKey: ['syncPoll'],
    queryFn: () => sync.trySynchronize().then(() => null),
    networkMode: 'online',
    refetchInterval: () => getPollInterval(sync.store.getState().consecutiveFailureCount),
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: 'always',
    notifyOnChangeProps: [],
  })
}
