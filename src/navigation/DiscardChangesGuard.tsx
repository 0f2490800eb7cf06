import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'

import { ConfirmSheet } from '../ui/ConfirmSheet'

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
    <ConfirmSheet
      visible={blockedAction !== null}
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  )
}
