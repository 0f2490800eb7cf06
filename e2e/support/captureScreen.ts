import path from 'node:path'

import type { Page } from '@playwright/test'

import { emulatePhone, PHONES } from './phones'
import { REPOSITORY_ROOT } from './stack'

// The app animates in JavaScript, which Playwright cannot finish early. Its longest animation takes 360 ms.
const ANIMATION_WAIT_MS = 500

/**
 * Saves the current state as screenshots/<name>.<scheme>.<width>.png, in both colour schemes on both phones, and leaves
 * the page light on the regular phone. The account's theme must be "system".
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const phone of [PHONES.small, PHONES.regular]) {
    await emulatePhone(page, phone)
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(ANIMATION_WAIT_MS)
      const fileName = `${name}.${colorScheme}.${phone.viewport.width}.png`
      await page.screenshot({ path: path.join(REPOSITORY_ROOT, 'screenshots', fileName) })
    }
  }
}
