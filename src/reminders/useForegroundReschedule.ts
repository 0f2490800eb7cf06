import { useEffect } from 'react'
import { AppState } from 'react-native'

import type { ReminderManager } from './reminderManager'

/** The permission and the exact alarm setting change in the system settings, with no event to the app. */
export function useForegroundReschedule(reminders: ReminderManager): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void reminders.synchronizeAndReschedule()
    })
    return () => subscription.remove()
  }, [reminders])
}
