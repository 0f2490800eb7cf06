import { createSessionManager, type SessionManager } from '../auth/sessionManager'
import { startUnregisteringDevice } from '../reminders/pushRegistration'
import { type ReminderManager, startReminderManager } from '../reminders/reminderManager'
import type { Services } from '../services/services'
import { type ClockStore, createClockStore } from '../time/clockStore'

/** The app without its React tree. The screens and the background tasks share one runtime. */
export type Runtime = { services: Services; clock: ClockStore; sessions: SessionManager; reminders: ReminderManager }

/** It defines the background tasks, so an entry point must call it at module scope. */
export function createRuntime(services: Services): Runtime {
  const clock = createClockStore(services.device)
  const sessions = createSessionManager(services, (userSession) => startUnregisteringDevice(services, userSession))
  return { services, clock, sessions, reminders: startReminderManager(services, sessions, clock) }
}
