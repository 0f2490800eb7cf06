import { createStore } from 'zustand/vanilla'

import type { SessionManager } from '../auth/sessionManager'
import type { PushEvent } from '../services/pushGateway'
import type { Services, Unsubscribe } from '../services/services'
import type { UserSession } from '../sync/userSession'
import type { LocalDate } from '../time/calendar'
import type { ClockStore } from '../time/clockStore'
import { createPromptWrites } from './promptWrites'
import { createPushTokenUploader } from './pushRegistration'
import { parseReminderId } from './reminderId'
import { createReminderScheduler, type ReminderSource } from './reminderScheduler'

export type ReminderManager = ReturnType<typeof startReminderManager>

/** Connects the reminder scheduler to every event that can change the plan. It needs no React tree. */
export function startReminderManager(services: Services, sessions: SessionManager, clock: ClockStore) {
  const { pushGateway, periodicTask, reportError } = services
  const getUserSession = (): UserSession | null => sessions.store.getState().userSession
  const scheduler = createReminderScheduler(services, getReminderSource)
  const uploadPushToken = createPushTokenUploader(services, getUserSession)
  /** Holds the date of a tapped reminder until a navigator is mounted that can open it. */
  const tapStore = createStore<{ tappedDate: LocalDate | null }>(() => ({ tappedDate: null }))
  let unsubscribeFromData: Unsubscribe | undefined

  function getReminderSource(): ReminderSource {
    const { isRestored, userSession } = sessions.store.getState()
    if (!isRestored) return 'unknown'
    return userSession ? (userSession.sync.store.getState().data ?? 'unknown') : 'signedOut'
  }

  /** Runs on return to the foreground, in the periodic task, on a silent update and after a notification's button. */
  async function synchronizeAndReschedule(): Promise<void> {
    await sessions.restore().catch(reportError)
    // The window rolls forward without waiting for the sync, which can outlast the time that the system grants.
    await Promise.all([scheduler.rebuildAll(), getUserSession()?.sync.trySynchronize()])
    await scheduler.rebuild()
    // iOS does not answer a request for the token while it is offline.
    void uploadPushToken()
  }

  async function handlePushEvent(event: PushEvent): Promise<void> {
    if (event.kind === 'tap') {
      tapStore.setState({ tappedDate: parseReminderId(event.reminderId)?.date ?? null })
      return
    }
    if (event.kind === 'action') {
      await sessions.restore()
      const sync = getUserSession()?.sync
      // With no cache, the class is known only after a sync.
      if (!sync?.store.getState().data) await sync?.trySynchronize()
      const data = sync?.store.getState().data
      if (data) await sync.enqueueWrites(createPromptWrites(data, event, Date.now()))
    }
    await synchronizeAndReschedule()
  }

  sessions.store.subscribe(({ userSession }) => {
    unsubscribeFromData?.()
    unsubscribeFromData = userSession?.sync.store.subscribe((state, previous) => {
      if (state.data !== previous.data) void scheduler.rebuild()
      const hasRecovered = state.consecutiveFailureCount === 0 && previous.consecutiveFailureCount > 0
      if (hasRecovered) void uploadPushToken()
    })
    void scheduler.rebuild()
    void uploadPushToken()
  })
  // The clock notifies on each new minute, and when the time zone or the 12/24-hour setting changes.
  clock.subscribe(() => void scheduler.rebuild())
  pushGateway.start((event) => handlePushEvent(event).catch(reportError)).catch(reportError)
  periodicTask.start(synchronizeAndReschedule).catch(reportError)

  return {
    store: scheduler.store,
    tapStore,
    synchronizeAndReschedule,
    /** Shows the system prompt, and resolves once the reminders match the answer. */
    async requestPermission(): Promise<void> {
      await pushGateway.requestPermission().catch(reportError)
      await scheduler.rebuild()
      void uploadPushToken()
    },
  }
}
