import { createStore } from 'zustand/vanilla'

import type { SecretStore } from '../services/services'
import { parseDocument, serializeDocument } from '../storage/documentStore'
import type { Session } from './generated/types.gen'
import { zSession } from './generated/zod.gen'

const SESSION_KEY = 'session'

export type SessionStore = ReturnType<typeof createSessionStore>

/** Holds the signed-in user's tokens in memory and in the device's secret store. */
export function createSessionStore(secretStore: SecretStore) {
  const store = createStore<{ session: Session | null }>(() => ({ session: null }))

  return {
    subscribe: store.subscribe,
    getSession: (): Session | null => store.getState().session,
    async restore(): Promise<void> {
      store.setState({ session: parseDocument(await secretStore.getItem(SESSION_KEY), zSession) })
    },
    async save(session: Session): Promise<void> {
      store.setState({ session })
      await secretStore.setItem(SESSION_KEY, serializeDocument(session))
    },
    async clear(): Promise<void> {
      store.setState({ session: null })
      await secretStore.removeItem(SESSION_KEY)
    },
  }
}
