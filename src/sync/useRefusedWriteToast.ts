import { focusManager } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'

import { useToast } from '../ui/ToastProvider'
import { useSyncState, useUserSession } from './UserSessionContext'

/** Tells the student of each write that the server refused, once the app is in the foreground. */
export function useRefusedWriteToast(): void {
  const { sync } = useUserSession()
  const { showToast } = useToast()
  const refusalMessages = useSyncState((state) => state.refusalMessages)
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())

  useEffect(() => {
    const messages = isForeground ? sync.takeRefusalMessages() : []
    if (messages.length > 0) showToast({ message: messages.join('\n') })
  }, [isForeground, refusalMessages, showToast, sync])
}
