import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import { createRequiredContext } from '../common/createRequiredContext'
import type { LocalDate, LocalDateTime } from './calendar'
import type { ClockStore } from './clockStore'
import { getTimeFormat, type TimeFormat } from './format'

const REFRESH_INTERVAL_MS = 30_000

const [ClockContext, useClockStore] = createRequiredContext<ClockStore>('ClockContext')
export { ClockContext }

/** Refreshes `clock` on every half minute of the wall clock and on return to the foreground. */
export function useClockRefresh(clock: ClockStore): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined

    function refreshAndReschedule(): void {
      clearTimeout(timer)
      clock.refresh()
      timer = setTimeout(refreshAndReschedule, REFRESH_INTERVAL_MS - (Date.now() % REFRESH_INTERVAL_MS))
    }

    refreshAndReschedule()
    const subscription = AppState.addEventListener('change', refreshAndReschedule)
    return () => {
      clearTimeout(timer)
      subscription.remove()
    }
  }, [clock])
}

export function useNow(): LocalDateTime {
  return useStore(useClockStore(), (state) => state.now)
}

export function useToday(): LocalDate {
  return useStore(useClockStore(), (state) => state.now.date)
}

/** Follows the device's 12/24-hour setting. */
export function useTimeFormat(): TimeFormat {
  return getTimeFormat(useStore(useClockStore(), (state) => state.uses24HourClock))
}
