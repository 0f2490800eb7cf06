import type { Connectivity } from '../../src/services/services'

export function createBrowserConnectivity(): Connectivity {
  return {
    subscribe(listener) {
      const subscription = new AbortController()
      const notifyListener = () => listener(navigator.onLine)
      window.addEventListener('online', notifyListener, { signal: subscription.signal })
      window.addEventListener('offline', notifyListener, { signal: subscription.signal })
      notifyListener()
      return () => subscription.abort()
    },
  }
}
