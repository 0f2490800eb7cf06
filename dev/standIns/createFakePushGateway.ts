import type {
  NotificationPermission,
  PushEvent,
  PushEventHandler,
  PushGateway,
  Reminder,
  ReminderAction,
} from '../../src/services/pushGateway'

type FakePushGatewayOptions = { permission?: NotificationPermission; pushToken?: string | null }

export type FakePushGateway = PushGateway & {
  permission: NotificationPermission
  /** What the permission becomes when the app shows the system prompt. */
  promptResult: NotificationPermission
  exactAlarmSettingsOpenCount: number
  /** Lists the pending notifications, earliest first. */
  listScheduled(): Reminder[]
  /** Delivers, and returns, the pending notifications that are due at `nowMs`. */
  fireDue(nowMs: number): Reminder[]
  /** Taps a delivered notification, or presses its `action` button. */
  respond(reminderId: string, action?: ReminderAction): Promise<void>
  emitSilentUpdate(): Promise<void>
}

export function createFakePushGateway(options: FakePushGatewayOptions = {}): FakePushGateway {
  const { permission = 'granted', pushToken = `fake-${crypto.randomUUID()}` } = options
  const pendingById = new Map<string, Reminder>()
  const deliveredById = new Map<string, Reminder>()
  let eventHandler: PushEventHandler | null = null

  function emitEvent(event: PushEvent): Promise<void> {
    if (!eventHandler) throw new Error(`Event with kind=${event.kind} was emitted before start`)
    return eventHandler(event)
  }

  const gateway: FakePushGateway = {
    permission,
    promptResult: 'granted',
    exactAlarmSettingsOpenCount: 0,
    async start(handleEvent) {
      eventHandler = handleEvent
    },
    getPermission: async () => gateway.permission,
    async requestPermission() {
      if (gateway.permission === 'requestable') gateway.permission = gateway.promptResult
    },
    register: async () => (gateway.permission === 'granted' ? pushToken : null),
    listPendingIds: async () => [...pendingById.keys()],
    async schedule(reminders) {
      for (const { id, kind, fireAt, title, body } of reminders) pendingById.set(id, { id, kind, fireAt, title, body })
    },
    async cancel(ids) {
      for (const id of ids) pendingById.delete(id)
    },
    listDeliveredIds: async () => [...deliveredById.keys()],
    async dismiss(ids) {
      for (const id of ids) deliveredById.delete(id)
    },
    async openExactAlarmSettings() {
      gateway.exactAlarmSettingsOpenCount += 1
    },
    listScheduled: () => [...pendingById.values()].sort((first, second) => first.fireAt - second.fireAt),
    fireDue(nowMs) {
      const dueReminders = gateway.listScheduled().filter(({ fireAt }) => fireAt <= nowMs)
      for (const reminder of dueReminders) {
        pendingById.delete(reminder.id)
        deliveredById.set(reminder.id, reminder)
      }
      return dueReminders
    },
    respond(reminderId, action) {
      // Android leaves a notification on screen after one of its buttons is pressed.
      if (!action) deliveredById.delete(reminderId)
      return emitEvent(action ? { kind: 'action', reminderId, action } : { kind: 'tap', reminderId })
    },
    emitSilentUpdate: () => emitEvent({ kind: 'silentUpdate' }),
  }
  return gateway
}
