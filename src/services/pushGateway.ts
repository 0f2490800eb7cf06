export type Reminder = {
  /** Scheduling an id that is already pending replaces that notification. */
  id: string
  /** A `classEnd` notification has Present and Absent buttons. */
  kind: 'classStart' | 'classEnd'
  /** Milliseconds since the epoch. */
  fireAt: number
  title: string
  body: string
}

/** `requestable`: the system will show its prompt. `blocked`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked'

export type ReminderAction = 'present' | 'absent'

export type PushEvent =
  | { kind: 'silentUpdate' }
  | { kind: 'tap'; reminderId: string }
  /** The system can deliver one press twice. */
  | { kind: 'action'; reminderId: string; action: ReminderAction }

/** In the background, the system keeps the app running until the returned promise settles. */
export type PushEventHandler = (event: PushEvent) => Promise<void>

export type PushGateway = {
  /** Must be called while the bundle loads, because an event can start the app with no React tree. */
  start(handleEvent: PushEventHandler): Promise<void>
  getPermission(): Promise<NotificationPermission>
  /** Shows the system prompt, and resolves when it has been answered. */
  requestPermission(): Promise<void>
  /** Resolves to the device's push token, or to null when permission is denied or no token is issued. Never prompts. */
  register(): Promise<string | null>
  listPendingIds(): Promise<string[]>
  /** Attempts every item, and then rejects if any failed. */
  schedule(reminders: Reminder[]): Promise<void>
  /** Attempts every item, and then rejects if any failed. */
  cancel(ids: string[]): Promise<void>
  /** Lists the notifications that the notification centre shows. */
  listDeliveredIds(): Promise<string[]>
  /** Removes delivered notifications. Attempts every item, and then rejects if any failed. */
  dismiss(ids: string[]): Promise<void>
  /** Null where the system always delivers on time. */
  openExactAlarmSettings: (() => Promise<void>) | null
}
