import type { ApiClient } from '../api/apiClient'
import { describeError } from '../api/describeError'
import { useUserSession } from '../sync/UserSessionContext'
import { useServerMutation } from '../sync/useServerMutation'

/** A change that is never queued. Queued edits upload first, because the change may refer to them. */
export function useTimetableMutation<Variables, Result>(
  send: (client: ApiClient, variables: Variables) => Promise<Result>,
) {
  const { sync } = useUserSession()
  const mutation = useServerMutation(async (client, variables: Variables) => {
    if (sync.store.getState().pendingWriteCount > 0) await sync.synchronize()
    return send(client, variables)
  })
  return { ...mutation, errorMessage: mutation.error && describeError(mutation.error) }
}
