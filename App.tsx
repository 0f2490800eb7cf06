import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { AppThemeProvider } from './src/app/AppThemeProvider'
import type { Runtime } from './src/app/createRuntime'
import { ErrorBoundary } from './src/app/ErrorBoundary'
import { SessionRoot } from './src/app/SessionRoot'
import { useStartup } from './src/app/useStartup'
import { SessionManagerContext } from './src/auth/SessionManagerContext'
import { ReminderManagerContext } from './src/reminders/ReminderManagerContext'
import { useForegroundReschedule } from './src/reminders/useForegroundReschedule'
import { ServicesContext } from './src/services/ServicesContext'
import { ClockContext, useClockRefresh } from './src/time/useClock'
import { ErrorScreen } from './src/ui/ErrorScreen'
import { ToastProvider } from './src/ui/ToastProvider'

// The splash stays until the fonts and the stored theme have loaded, so that dark mode never flashes white.
void SplashScreen.preventAutoHideAsync()

export function App({ runtime }: { runtime: Runtime }) {
  const { services, sessions, clock, reminders } = runtime
  const { status, retry } = useStartup(runtime)
  const userSession = useStore(sessions.store, (state) => state.userSession)
  useClockRefresh(clock)
  useForegroundReschedule(reminders)

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide()
  }, [status])

  if (status === 'loading') return null
  if (status === 'failed') return <ErrorScreen onRetry={retry} />
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SessionManagerContext value={sessions}>
            <ClockContext value={clock}>
              <AppThemeProvider userSession={userSession}>
                <ErrorBoundary onError={services.reportError}>
                  <ToastProvider>
                    <ReminderManagerContext value={reminders}>
                      <SessionRoot userSession={userSession} />
                    </ReminderManagerContext>
                  </ToastProvider>
                </ErrorBoundary>
              </AppThemeProvider>
            </ClockContext>
          </SessionManagerContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
