import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test'

import { SECRET_KEY_PREFIX } from '../../dev/standIns/createBrowserSecretStore'
import { createSessionStore } from '../../src/api/sessionStore'
import { type LocalDate, type LocalTime, toInstant } from '../../src/time/calendar'
import { TODAY } from './dates'
import { emulatePhone, PHONES } from './phones'
import { API_URL, WEB_URL } from './stack'
import { createSession, type TestUser } from './users'

/** The default is today at 10:20. The clock keeps running from there. */
export type DeviceClock = { date?: LocalDate; time?: LocalTime }

const API_URL_PATTERN = `${API_URL}/**`

function toClockInstant({ date = TODAY, time = '10:20' }: DeviceClock): Date {
  return toInstant({ date, time })
}

/** Signs `user` in afresh and returns the storage of a device that holds that session. */
export async function createSignedInStorage(user: TestUser): Promise<BrowserContextOptions['storageState']> {
  const localStorage: { name: string; value: string }[] = []
  const sessionStore = createSessionStore({
    getItem: async () => null,
    setItem: async (key, value) => void localStorage.push({ name: SECRET_KEY_PREFIX + key, value }),
    removeItem: async () => {},
  })
  await sessionStore.save(await createSession(user.email))
  return { cookies: [], origins: [{ origin: WEB_URL, localStorage }] }
}

export async function launchApp(context: BrowserContext, clock: DeviceClock): Promise<Page> {
  await context.addInitScript((apiUrl) => (window.previewApiBaseUrl = apiUrl), API_URL)
  await context.clock.install({ time: toClockInstant(clock) })
  const page = await context.newPage()
  await emulatePhone(page, PHONES.regular)

  const [bundle] = await Promise.all([
    page.waitForResponse((response) => response.request().resourceType() === 'script', { timeout: 0 }),
    page.goto('/'),
  ])
  if (!bundle.ok()) {
    // The browser discards the body of a script that failed to load.
    const errorText = await (await context.request.get(bundle.url())).text()
    throw new Error(`The app bundle failed to build: ${errorText.slice(0, 1500)}`)
  }
  return page
}

/** Moves the device's clock, then lets the app's half-minute refresh notice. */
export async function setClock(page: Page, clock: DeviceClock): Promise<void> {
  const refreshIntervalMs = 30_000
  await page.clock.setSystemTime(toClockInstant(clock))
  await page.clock.fastForward(refreshIntervalMs)
}

/** Cuts off only the API, because a phone starts its app without a network and `page.reload()` must do the same. */
export async function goOffline(page: Page): Promise<void> {
  await page.evaluate(() => window.standIns.connectivity.setAirplaneMode(true))
  await page.context().route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'))
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().unroute(API_URL_PATTERN)
  await page.evaluate(() => window.standIns.connectivity.setAirplaneMode(false))
}
