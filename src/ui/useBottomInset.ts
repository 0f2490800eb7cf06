import { TabBarLayoutContext } from '@react-navigation/bottom-tabs'
import { useContext } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** The height that the floating tab bar, or else the system's home bar, covers at the bottom of a screen. */
export function useBottomInset(): number {
  const tabBarLayout = useContext(TabBarLayoutContext)
  const safeAreaInsets = useSafeAreaInsets()
  return tabBarLayout?.height ?? safeAreaInsets.bottom
}
