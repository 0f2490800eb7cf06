import { focusManager, onlineManager } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import { fontAssets } from '../theme/fonts'
import type { Runtime } from './createRuntime'

type Startup = { status: 'loading' | 'ready' | 'failed'; retry(): void }

/** Loads the fonts, restores the stored session, and tells React Query about the network and the foreground. */
export function useStartup({ services, sessions }: Runtime): Startup {
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  const isRestored = useStore(sessions.store, (state) => state.isRestored)
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    if (hasFailed) return
    sessions.restore().catch((error: unknown) => {
      services.reportError(error)
      setHasFailed(true)
    })
  }, [hasFailed, services, sessions])

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline))
    // iOS also mounts the React tree when it launches the app in the background, with no change event.
    focusManager.setFocused(AppState.currentState !== 'background')
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'))
    return () => subscription.remove()
  }, [services])

  const retry = (): void => setHasFailed(false)
  // The return to the foreground restores the session too, after a background launch that found the keychain locked.
  if (hasFailed && !isRestored) return { status: 'failed', retry }
  // Without its fonts the app still works, in the system font.
  return { status: isRestored && (areFontsLoaded || fontError) ? 'ready' : 'loading', retry }
}
