import { useEffect, useState } from 'react'

const MS_PER_SECOND = 1000

/** Counts down from mount. It compares clock times, because timers stop while the student is in their mail app. */
export function useCountdown(durationSeconds: number): { secondsLeft: number; restart: () => void } {
  const [startedAtMs, setStartedAtMs] = useState(() => Date.now())
  const [nowMs, setNowMs] = useState(startedAtMs)
  const secondsLeft = Math.max(0, durationSeconds - Math.floor(Math.max(0, nowMs - startedAtMs) / MS_PER_SECOND))
  const isRunning = secondsLeft > 0

  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(() => setNowMs(Date.now()), MS_PER_SECOND)
    return () => clearInterval(timer)
  }, [isRunning])

  return { secondsLeft, restart: () => setStartedAtMs(Date.now()) }
}
