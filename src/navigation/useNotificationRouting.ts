import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { useReminderManager } from '../reminders/ReminderManagerContext'
import { useToday } from '../time/useClock'

/** Opens Today on the date of a tapped reminder, also when the tap launched the app. */
export function useNotificationRouting(): void {
  const navigation = useNavigation()
  const today = useToday()
  const { tapStore } = useReminderManager()
  const tappedDate = useStore(tapStore, (state) => state.tappedDate)

  useEffect(() => {
    if (tappedDate === null) return
    tapStore.setState({ tappedDate: null })
    // With no date, Today keeps following the clock past midnight.
    const date = tappedDate === today ? undefined : tappedDate
    navigation.navigate('Tabs', { screen: 'Today', params: { date } }, { pop: true })
  }, [navigation, tapStore, tappedDate, today])
}
