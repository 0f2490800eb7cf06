import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

import type { Device } from '../services/services'
import { type LocalDateTime, toLocalDateTime } from './calendar'

export type ClockState = { now: LocalDateTime; utcOffsetMinutes: number; uses24HourClock: boolean }

export type ClockStore = ReturnType<typeof createClockStore>

/** Holds the device's clock settings and the current minute. `refresh` notifies only when one of them changed. */
export function createClockStore(device: Pick<Device, 'uses24HourClock'>) {
  function readClock(): ClockState {
    const instant = new Date()
    return {
      now: toLocalDateTime(instant),
      utcOffsetMinutes: -instant.getTimezoneOffset(),
      uses24HourClock: device.uses24HourClock(),
    }
  }

  const store = createStore<ClockState>(readClock)

  function refresh(): void {
    const previous = store.getState()
    const reading = readClock()
    const next = { ...reading, now: shallow(reading.now, previous.now) ? previous.now : reading.now }
    if (!shallow(next, previous)) store.setState(next)
  }

  return { ...store, refresh }
}
