import { setPassword, updateAccount } from '../api/generated/sdk.gen'
import { useServerMutation } from '../sync/useServerMutation'
import { useSessionManager } from './SessionManagerContext'

type ProfileChanges = { displayName?: string; password?: string | null }

export function useUpdateProfile() {
  const { startSession } = useSessionManager()

  return useServerMutation(async (client, { displayName, password }: ProfileChanges) => {
    // The password goes first: a saved name ends the first-run form, and a refused password must stay on screen.
    if (password) await startSession(await setPassword({ client, body: { password } }))
    if (displayName) await updateAccount({ client, body: { displayName } })
  })
}
