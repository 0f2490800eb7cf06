import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'

import { formatCount } from '../common/text'
import { useServices } from '../services/ServicesContext'
import { useSyncState, useUserSession } from '../sync/UserSessionContext'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { useSessionManager } from './SessionManagerContext'

type SignOut = { requestSignOut: () => void; isSigningOut: boolean; confirmation: ReactNode }

/** Signs out at once, or after a question when writes are unsynced. The caller renders `confirmation`. */
export function useSignOut(): SignOut {
  const { reportError } = useServices()
  const sessions = useSessionManager()
  const userSession = useUserSession()
  const pendingWriteCount = useSyncState((state) => state.pendingWriteCount)
  const [isConfirming, setIsConfirming] = useState(false)
  const signOut = useMutation({
    mutationFn: () => sessions.signOut(userSession),
    onError: (error) => reportError(error),
  })

  const message =
    pendingWriteCount > 0
      ? `${formatCount(pendingWriteCount, "change hasn't", "changes haven't")} synced yet. Anything unsynced stays on this phone and only reaches your account when you sign in here again.`
      : 'Everything has synced now.'

  return {
    requestSignOut: () => (pendingWriteCount > 0 ? setIsConfirming(true) : signOut.mutate()),
    isSigningOut: signOut.isPending,
    confirmation: (
      <ConfirmSheet
        visible={isConfirming}
        title="Sign out now?"
        message={message}
        confirmLabel="Sign out"
        cancelLabel="Stay signed in"
        destructive
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    ),
  }
}
