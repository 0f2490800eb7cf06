import type { PushGateway, Reminder } from '../../src/services/pushGateway'

export type FakePushGateway = PushGateway & { listScheduled(): Reminder[] }

export function createFakePushGateway(): FakePushGateway {
  const remindersById = new Map<string, Reminder>()

  return {
    register: async () => 'fake-push-token',
    async schedule(reminders) {
      for (const reminder of reminders) remindersById.set(reminder.id, reminder)
    },
    async cancel(ids) {
      for (const id of ids) remindersById.delete(id)
    },
    listScheduled: () => [...remindersById.values()].sort((first, second) => first.fireAt - second.fireAt),
  }
}
