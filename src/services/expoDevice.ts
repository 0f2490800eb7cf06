import { nativeApplicationVersion } from 'expo-application'
import { randomUUID } from 'expo-crypto'
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'
import { getCalendars } from 'expo-localization'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance, Linking, Platform } from 'react-native'

import type { Device } from './services'

export const expoDevice: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: nativeApplicationVersion ?? 'unknown',
  createUuid: randomUUID,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  playTapHaptic() {
    impactAsync(ImpactFeedbackStyle.Light).catch(console.warn)
  },
  openSystemSettings: () => Linking.openSettings(),
  applyTheme(theme, backgroundColour) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme)
    setBackgroundColorAsync(backgroundColour).catch(console.warn)
  },
}
