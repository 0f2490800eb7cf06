import { createSessionManager, type SessionManager } from '../auth/sessionManager'
import type { Services } from '../services/services'
import { type ClockStore, createClockStore } from '../time/clockStore'

/** The app without its React tree. The screens and the background tasks share one runtime. */
export type Runtime = { services: Services; clock: ClockStore; sessions: SessionManager }

export function createRuntime(services: Services): Runtime {
  return { services, clock: createClockStore(services.device), sessions: createSessionManager(services) }
}
