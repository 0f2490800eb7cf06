import { SignedInNavigator } from '../navigation/SignedInNavigator'
import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer'
import { FirstSyncScreen } from '../screens/FirstSyncScreen'
import { useRefusedWriteToast } from '../sync/useRefusedWriteToast'
import { useSyncState } from '../sync/UserSessionContext'
import { useSyncPolling } from '../sync/useSyncPolling'

export function SignedInApp() {
  useSyncPolling()
  useRefusedWriteToast()
  const hasData = useSyncState((state) => state.data !== null)

  return <ThemedNavigationContainer>{hasData ? <SignedInNavigator /> : <FirstSyncScreen />}</ThemedNavigationContainer>
}
