import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { useToast } from '../ui/ToastProvider'

/** `leaveScreen` shows `message` and goes back, once `isLeaving` has switched the screen's discard guard off. */
export function useLeaveAfterSave(): { isLeaving: boolean; leaveScreen(message: string): void } {
  const navigation = useNavigation()
  const { showToast } = useToast()
  const [isLeaving, setIsLeaving] = useState(false)

  useEffect(() => {
    if (isLeaving) navigation.goBack()
  }, [isLeaving, navigation])

  function leaveScreen(message: string): void {
    showToast({ message })
    setIsLeaving(true)
  }

  return { isLeaving, leaveScreen }
}
