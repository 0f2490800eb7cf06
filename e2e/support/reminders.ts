import type { Page } from '@playwright/test'

import { createFakePeriodicTask } from '../../dev/standIns/createFakePeriodicTask'
import { createFakePushGateway } from '../../dev/standIns/createFakePushGateway'
import { createSessionStore } from '../../src/api/sessionStore'
import { createRuntime } from '../../src/app/createRuntime'
import type { NotificationPermission, Reminder } from '../../src/services/pushGateway'
import type { Services } from '../../src/services/services'
import { createMemoryKeyValueStore, createMemorySecretStore } from '../../src/testing/memoryStores'
import { toLocalDateTime } from '../../src/time/calendar'
import { API_URL } from './stack'
import { createSession, type TestUser } from './users'

/** "2027-01-12 08:50". */
export function formatFireTime({ fireAt }: Reminder): string {
  const { date, time } = toLocalDateTime(new Date(fireAt))
  return `${date} ${time}`
}

export async function listPendingTimes(page: Page): Promise<string[]> {
  return (await page.evaluate(() => window.standIns.pushGateway.listScheduled())).map(formatFireTime)
}

/** Changes the permission as the system settings would, and returns the app to the foreground. */
export async function setPermission(page: Page, permission: NotificationPermission): Promise<void> {
  await page.evaluate((value) => {
    window.standIns.pushGateway.permission = value
    document.dispatchEvent(new Event('visibilitychange'))
  }, permission)
}

/** A phone that `user` is signed in on, with no React tree. Its storage and notifications outlive each `startRuntime`. */
export async function createHeadlessPhone(user: TestUser) {
  const pushGateway = createFakePushGateway()
  const periodicTask = createFakePeriodicTask()
  const reportedErrors: unknown[] = []
  const services = {
    apiBaseUrl: API_URL,
    keyValueStore: createMemoryKeyValueStore(),
    secretStore: createMemorySecretStore(),
    device: { platform: 'android', createUuid: () => crypto.randomUUID(), uses24HourClock: () => true },
    pushGateway,
    periodicTask,
    reportError: (error: unknown) => void reportedErrors.push(error),
  } as unknown as Services
  await createSessionStore(services.secretStore).save(await createSession(user.email))
  return { pushGateway, periodicTask, reportedErrors, startRuntime: () => createRuntime(services) }
}
