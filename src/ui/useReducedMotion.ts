import { useSyncExternalStore } from 'react'
import { AccessibilityInfo } from 'react-native'

const listeners = new Set<() => void>()
let isReducedMotionEnabled = false

function updateSetting(isEnabled: boolean): void {
  isReducedMotionEnabled = isEnabled
  listeners.forEach((listener) => listener())
}

function subscribeToSetting(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

// One native subscription serves every component; a long list mounts hundreds of pressables.
AccessibilityInfo.addEventListener('reduceMotionChanged', updateSetting)
void AccessibilityInfo.isReduceMotionEnabled().then(updateSetting)

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribeToSetting, () => isReducedMotionEnabled)
}
