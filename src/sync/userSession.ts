import { QueryClient } from '@tanstack/react-query'

import { type ApiClient, type Authorizer, createApiClient } from '../api/apiClient'
import type { Services } from '../services/services'
import { createDocumentStore, type DocumentStore } from '../storage/documentStore'
import { openSyncEngine, type SyncEngine } from './syncEngine'
import { createSyncServer } from './syncServer'

/** Everything that belongs to one signed-in user. Nothing in it is shared with the next user of the phone. */
export type UserSession = {
  userId: string
  /** Pass it to the generated API functions as `client`. */
  client: ApiClient
  authorize: Authorizer
  queryClient: QueryClient
  sync: SyncEngine
  /** Drafts and other state that stays on this device. */
  localDocuments: DocumentStore
}

export function createQueryClient(): QueryClient {
  // Offline, a request fails at once and its screen says so. By default it would wait for a connection, unseen.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  })
}

/** Opens all of a user's documents, or the part of them under `partition`. */
export function openUserDocuments(
  { keyValueStore }: Pick<Services, 'keyValueStore'>,
  userId: string,
  partition?: 'snapshot' | 'queue' | 'local',
): DocumentStore {
  return createDocumentStore(keyValueStore, partition ? `user/${userId}/${partition}` : `user/${userId}`)
}

export async function openUserSession(services: Services, userId: string, authorize: Authorizer): Promise<UserSession> {
  const client = createApiClient(services.apiBaseUrl, authorize)
  const queryClient = createQueryClient()
  const sync = await openSyncEngine({
    server: createSyncServer(client),
    queryClient,
    snapshotDocuments: openUserDocuments(services, userId, 'snapshot'),
    queueDocuments: openUserDocuments(services, userId, 'queue'),
    reportError: services.reportError,
  })
  return { userId, client, authorize, queryClient, sync, localDocuments: openUserDocuments(services, userId, 'local') }
}
