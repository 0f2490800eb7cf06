import { createStore } from 'zustand/vanilla'

import { createApiClient } from '../api/apiClient'
import { createAuthorizer } from '../api/authorizer'
import type { Session } from '../api/generated/types.gen'
import { createSessionStore } from '../api/sessionStore'
import { createSerialRunner } from '../common/createSerialRunner'
import type { Services } from '../services/services'
import { openUserDocuments, openUserSession, type UserSession } from '../sync/userSession'

export type SessionState = {
  /** False until the stored session has been read; `userSession` says nothing before that. */
  isRestored: boolean
  userSession: UserSession | null
}

export type SessionManager = ReturnType<typeof createSessionManager>

/** Opens and closes a `UserSession` as tokens come and go. `beforeSignOut` runs while requests still succeed. */
export function createSessionManager(services: Services, beforeSignOut?: (userSession: UserSession) => Promise<void>) {
  const publicClient = createApiClient(services.apiBaseUrl)
  const sessionStore = createSessionStore(services.secretStore)
  const store = createStore<SessionState>(() => ({ isRestored: false, userSession: null }))

  const matchUserSessionToTokens = createSerialRunner(async () => {
    const userId = sessionStore.getSession()?.userId
    const { userSession: previous, isRestored } = store.getState()
    if (isRestored && previous?.userId === userId) return
    if (previous) {
      store.setState({ userSession: null })
      await previous.sync.close()
    }
    const userSession = userId
      ? await openUserSession(services, userId, createAuthorizer(userId, sessionStore, publicClient))
      : null
    store.setState({ isRestored: true, userSession })
  })

  sessionStore.subscribe(() => void matchUserSessionToTokens().catch(services.reportError))

  async function endSession(): Promise<void> {
    await sessionStore.clear()
    await matchUserSessionToTokens()
  }

  return {
    store,
    /** The client for requests that need no session. */
    publicClient,
    /** Reads the stored session once. After a failure, such as a keychain that is still locked, it can be retried. */
    restore: createSerialRunner(async () => {
      if (store.getState().isRestored) return
      await sessionStore.restore()
      await matchUserSessionToTokens()
    }),
    /** Adopts the tokens from a sign-in or a password change. */
    async startSession(session: Session): Promise<void> {
      await sessionStore.save(session)
      await matchUserSessionToTokens()
    },
    /** Erases the cache and the drafts. Unsynced writes stay, and upload when the same user signs in again. */
    async signOut(userSession: UserSession): Promise<void> {
      await beforeSignOut?.(userSession)
      await endSession()
      await userSession.localDocuments.clear()
      await services.imageSource.deleteStoredImage()
    },
    /** Erases everything that this device holds of an account that the server has deleted. */
    async eraseAccount(userId: string): Promise<void> {
      await endSession()
      await openUserDocuments(services, userId).clear()
      await services.imageSource.deleteStoredImage()
    },
  }
}
