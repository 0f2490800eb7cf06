import { version } from '../../package.json'
import type { Device } from '../../src/services/services'

export type BrowserDevice = Device & { systemSettingsOpenCount: number }

export function createBrowserDevice(): BrowserDevice {
  const device: BrowserDevice = {
    platform: 'android',
    appVersion: version,
    systemSettingsOpenCount: 0,
    createUuid: () => crypto.randomUUID(),
    uses24HourClock: () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
    playTapHaptic() {},
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1
    },
    applyTheme(theme, backgroundColour) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
      document.body.style.backgroundColor = backgroundColour
    },
  }
  return device
}
