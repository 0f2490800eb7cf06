import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test'

import { createSignedInStorage, type DeviceClock, launchApp } from './devices'
import type { TestUser } from './users'

type DeviceOptions = DeviceClock & { colorScheme?: 'light' | 'dark' }

/** Opens the app on a new device with empty storage, signed in as `user`, or signed out when `user` is null. */
export type OpenApp = (user: TestUser | null, options?: DeviceOptions) => Promise<Page>

/** A test also fails when the app throws an uncaught error or calls `reportError`. */
export const test = baseTest.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, runTest) {
    const contexts: BrowserContext[] = []
    const appErrors: string[] = []

    await runTest(async (user, { colorScheme = 'light', ...clock } = {}) => {
      const storageState = user ? await createSignedInStorage(user) : undefined
      const context = await browser.newContext({ colorScheme, storageState })
      contexts.push(context)
      context.on('weberror', (webError) => appErrors.push(webError.error().stack ?? String(webError.error())))
      return launchApp(context, clock)
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(appErrors, 'errors that the app threw or reported').toEqual([])
  },
})
