import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { useCallback, useEffect, useRef } from 'react'

import type { TabParams } from '../navigation/routeParams'
import type { LocalDate } from '../time/calendar'
import { useToday } from '../time/useClock'

export type TodayScreenProps = BottomTabScreenProps<TabParams, 'Today'>

/** Keeps the shown date in the `date` route param. Midnight, or a tap on the active tab, returns to today. */
export function useSelectedDate({ navigation, route }: TodayScreenProps): [LocalDate, (date: LocalDate) => void] {
  const today = useToday()
  const previousToday = useRef(today)
  const selectDate = useCallback(
    (date: LocalDate) => navigation.setParams({ date: date === today ? undefined : date }),
    [navigation, today],
  )

  useEffect(() => {
    if (previousToday.current !== today) selectDate(today)
    previousToday.current = today
    return navigation.addListener('tabPress', () => {
      if (navigation.isFocused()) selectDate(today)
    })
  }, [navigation, selectDate, today])

  return [route.params?.date ?? today, selectDate]
}
