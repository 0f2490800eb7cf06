import { useMutation, type UseMutationResult } from '@tanstack/react-query'

import type { ApiClient } from '../api/apiClient'
import { isRefusal } from '../api/errors'
import { useUserSession } from './UserSessionContext'

/**
 * A change that needs the server's answer and is never queued. It syncs before it settles, after a refusal too, so
 * that its callbacks see the server's current state.
 */
export function useServerMutation<Variables = void, Result = unknown>(
  send: (client: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { client, sync } = useUserSession()
  return useMutation({
    mutationFn: (variables: Variables) => send(client, variables),
    onSettled: (_result, error) => (error && !isRefusal(error) ? undefined : sync.trySynchronize()),
  })
}
