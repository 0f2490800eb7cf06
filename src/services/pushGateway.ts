export type Reminder = { id: string; fireAt: number; title: string; body: string }

export type PushGateway = {
  /** Resolves to the device's push token, or to null when permission is denied or no token is issued. */
  register(): Promise<string | null>
  schedule(reminders: Reminder[]): Promise<void>
  cancel(ids: string[]): Promise<void>
}
