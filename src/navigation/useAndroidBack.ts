import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'

/** Lets Android Back step back inside a screen. With a null `onBack` it keeps its default action. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack()
      return true
    })
    return () => subscription.remove()
  }, [onBack])
}
