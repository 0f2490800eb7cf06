import NetInfo from '@react-native-community/netinfo'

import type { Connectivity } from './services'

export function createNetInfoConnectivity(apiBaseUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health/live`,
    reachabilityTest: async (response) => response.status === 200,
    // Android's own check asks a public host, so it says nothing about our API.
    useNativeReachability: false,
  })

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // While `isConnected` is null, NetInfo reports `isInternetReachable: false` without having checked.
        listener(isConnected === null || (isConnected && isInternetReachable !== false))
      }),
  }
}
