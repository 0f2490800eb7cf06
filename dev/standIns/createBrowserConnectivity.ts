import type { Connectivity } from '../../src/services/services'

const AIRPLANE_MODE_KEY = 'airplaneMode'

export type BrowserConnectivity = Connectivity & {
  /** Reports the device as offline, also after a reload. It blocks no request. */
  setAirplaneMode(isOn: boolean): void
}

const getIsOnline = (): boolean => navigator.onLine && sessionStorage.getItem(AIRPLANE_MODE_KEY) !== 'true'

export function createBrowserConnectivity(): BrowserConnectivity {
  return {
    subscribe(listener) {
      const subscription = new AbortController()
      const notifyListener = () => listener(getIsOnline())
      window.addEventListener('online', notifyListener, { signal: subscription.signal })
      window.addEventListener('offline', notifyListener, { signal: subscription.signal })
      notifyListener()
      return () => subscription.abort()
    },
    setAirplaneMode(isOn) {
      sessionStorage.setItem(AIRPLANE_MODE_KEY, String(isOn))
      window.dispatchEvent(new Event(isOn ? 'offline' : 'online'))
    },
  }
}
