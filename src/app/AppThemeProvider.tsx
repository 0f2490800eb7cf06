import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useCallback, useEffect, useSyncExternalStore } from 'react'
import { useColorScheme } from 'react-native'

import type { ThemePreference } from '../api/generated/types.gen'
import { useServices } from '../services/ServicesContext'
import type { UserSession } from '../sync/userSession'
import { ThemeProvider } from '../theme/ThemeProvider'
import { themes } from '../theme/themes'

function useThemePreference(userSession: UserSession | null): ThemePreference {
  const store = userSession?.sync.store
  const subscribe = useCallback((listener: () => void) => store?.subscribe(listener) ?? (() => undefined), [store])
  return useSyncExternalStore(subscribe, () => store?.getState().data?.account.settings.theme ?? 'system')
}

/** Applies the user's theme to the app, the status bar and native views. */
export function AppThemeProvider({ userSession, children }: { userSession: UserSession | null; children: ReactNode }) {
  const { device } = useServices()
  const preference = useThemePreference(userSession)
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const colorScheme = preference === 'system' ? systemColorScheme : preference

  useEffect(() => {
    device.applyTheme(preference, themes[colorScheme].colors.background)
  }, [device, preference, colorScheme])

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  )
}
