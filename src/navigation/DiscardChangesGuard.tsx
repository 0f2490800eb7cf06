import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { DiscardChangesSheet } from '../ui/DiscardChangesSheet'

/**
 * While `isActive`, asks before the screen is left by any means: its Back button, a swipe or Android Back.
 * After a save, leave from an effect, once `isActive` has rendered as false.
 */
export function DiscardChangesGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action))

  function discardChanges(): void {
    setBlockedAction(null)
    if (blockedAction) navigation.dispatch(blockedAction)
  }

  return (
    <DiscardChangesSheet
      visible={blockedAction !== null}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  )
}
