import { replaceEqualDeep } from '@tanstack/react-query'
import { createStore } from 'zustand/vanilla'

import { isOccurrenceMarked } from '../attendance/classRecord'
import { createSerialRunner } from '../common/createSerialRunner'
import type { NotificationPermission } from '../services/pushGateway'
import type { Services } from '../services/services'
import type { StudentData } from '../sync/snapshot'
import { getTimeFormat } from '../time/format'
import { findReminderOccurrence } from './reminderId'
import { buildReminderPlan, MS_PER_MINUTE, type PlannedReminder } from './reminderPlan'

/** An inexact Android alarm is still pending after its time. For this long, a rebuild lets it ring. */
const LATE_DELIVERY_GRACE_MS = 15 * MS_PER_MINUTE

/** `unknown`: the session or its cache has not been read, so what is pending may well be right. */
export type ReminderSource = StudentData | 'signedOut' | 'unknown'

export type SchedulerState = {
  /** Null until it has been read. */
  permission: NotificationPermission | null
  /** The planned reminders that the system reports as pending. Null until the first rebuild. */
  pendingReminders: PlannedReminder[] | null
}

type SchedulerServices = Pick<Services, 'pushGateway' | 'reportError'> & {
  device: Pick<Services['device'], 'uses24HourClock'>
}

/** A delivered notification is obsolete once its class is marked or no longer takes place. */
function isDeliveredReminderObsolete(data: StudentData, reminderId: string): boolean {
  const occurrence = findReminderOccurrence(data, reminderId)
  return !occurrence || isOccurrenceMarked(data, occurrence)
}

/** Keeps the system's pending notifications equal to the plan for whatever `getSource` returns. */
export function createReminderScheduler(services: SchedulerServices, getSource: () => ReminderSource) {
  const { pushGateway, device, reportError } = services
  const store = createStore<SchedulerState>(() => ({ permission: null, pendingReminders: null }))
  let scheduledById = new Map<string, PlannedReminder>()
  let isRefreshRequested = false

  function isUpToDate({ id, title, body }: PlannedReminder): boolean {
    const scheduled = scheduledById.get(id)
    return scheduled?.title === title && scheduled.body === body
  }

  async function applyPlan(data: StudentData | null, pendingIds: Set<string>): Promise<PlannedReminder[]> {
    const nowMs = Date.now()
    const timeFormat = getTimeFormat(device.uses24HourClock())
    const buildPlanAt = (instantMs: number) => (data ? buildReminderPlan(data, instantMs, timeFormat) : [])
    const plan = buildPlanAt(nowMs)
    const overdue = buildPlanAt(nowMs - LATE_DELIVERY_GRACE_MS).filter(({ fireAt }) => fireAt <= nowMs)
    const retainedIds = new Set([...plan, ...overdue].map(({ id }) => id))
    const obsoleteIds = [...pendingIds].filter((id) => !retainedIds.has(id))
    const outdated = plan.filter(
      (reminder) => isRefreshRequested || !pendingIds.has(reminder.id) || !isUpToDate(reminder),
    )
    isRefreshRequested = false

    // Cancelling comes first, so that the system's limit is never exceeded in between.
    if (obsoleteIds.length > 0) await pushGateway.cancel(obsoleteIds).catch(reportError)
    try {
      if (outdated.length > 0) await pushGateway.schedule(outdated)
      scheduledById = new Map(plan.map((reminder) => [reminder.id, reminder]))
      return plan
    } catch (error) {
      reportError(error)
      scheduledById = new Map()
      const acceptedIds = new Set(await pushGateway.listPendingIds())
      return plan.filter(({ id }) => acceptedIds.has(id))
    }
  }

  async function dismissObsoleteReminders(source: StudentData | 'signedOut'): Promise<void> {
    const deliveredIds = await pushGateway.listDeliveredIds()
    const obsoleteIds = deliveredIds.filter((id) => source === 'signedOut' || isDeliveredReminderObsolete(source, id))
    if (obsoleteIds.length > 0) await pushGateway.dismiss(obsoleteIds)
  }

  const runRebuild = createSerialRunner(async () => {
    const [permission, pendingIds] = await Promise.all([pushGateway.getPermission(), pushGateway.listPendingIds()])
    store.setState({ permission })
    const source = getSource()
    if (source === 'unknown') return
    const data = source !== 'signedOut' && permission === 'granted' ? source : null
    const pendingReminders = await applyPlan(data, new Set(pendingIds))
    store.setState((state) => ({ pendingReminders: replaceEqualDeep(state.pendingReminders, pendingReminders) }))
    await dismissObsoleteReminders(source)
  })

  /** Schedules and cancels only what differs from the plan. Rebuilds never overlap, and never reject. */
  const rebuild = (): Promise<void> => runRebuild().catch(reportError)

  return {
    store,
    rebuild,
    /**
     * Also schedules the unchanged reminders again. The system still lists a reminder whose alarm was dropped by a
     * force stop, or was set before the exact alarm permission or the device's clock changed.
     */
    rebuildAll(): Promise<void> {
      isRefreshRequested = true
      return rebuild()
    },
  }
}
