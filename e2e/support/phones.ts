import type { CDPSession, Page } from '@playwright/test'

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
}

type Phone = (typeof PHONES)[keyof typeof PHONES]

// An override belongs to the session that set it, so each page keeps one session.
const sessionsByPage = new WeakMap<Page, CDPSession>()

/** Gives `page` the phone's screen size and the safe-area insets of its status bar and home indicator. */
export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page))
  sessionsByPage.set(page, session)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets })
  await page.setViewportSize(viewport)
}
