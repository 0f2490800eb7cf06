import type { ApiClient, Authorizer } from './apiClient'
import { isUnauthorized, SessionEndedError } from './errors'
import { refreshSession } from './generated/sdk.gen'
import type { Session } from './generated/types.gen'
import type { SessionStore } from './sessionStore'

/**
 * Authorizes requests as `userId` and as nobody else. A 401 causes one refresh, which concurrent requests share.
 * Only a 401 from the server ends the session; a network failure never does.
 */
export function createAuthorizer(userId: string, sessionStore: SessionStore, publicClient: ApiClient): Authorizer {
  let activeRefresh: Promise<void> | null = null

  function requireSession(): Session {
    const session = sessionStore.getSession()
    if (session?.userId !== userId) throw new SessionEndedError('The user of this request is no longer signed in')
    return session
  }

  // A refresh, a password change or a sign-out may have replaced `session` while its request was in flight.
  const isCurrent = (session: Session): boolean => sessionStore.getSession() === session

  async function endSessionOnUnauthorized<Result>(session: Session, request: Promise<Result>): Promise<Result> {
    try {
      return await request
    } catch (error) {
      if (isUnauthorized(error) && isCurrent(session)) await sessionStore.clear()
      throw error
    }
  }

  async function refreshTokens(session: Session): Promise<void> {
    const request = refreshSession({ client: publicClient, body: { refreshToken: session.refreshToken } })
    const refreshedSession = await endSessionOnUnauthorized(session, request)
    if (isCurrent(session)) await sessionStore.save(refreshedSession)
  }

  return async (send) => {
    const firstSession = requireSession()
    try {
      return await send(firstSession.accessToken)
    } catch (error) {
      if (!isUnauthorized(error)) throw error
    }
    if (isCurrent(firstSession)) {
      activeRefresh ??= refreshTokens(firstSession).finally(() => (activeRefresh = null))
      await activeRefresh
    }
    const secondSession = requireSession()
    return endSessionOnUnauthorized(secondSession, send(secondSession.accessToken))
  }
}
