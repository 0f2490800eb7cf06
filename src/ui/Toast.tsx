import { useEffect } from 'react'
import { Animated } from 'react-native'

import { createStylesHook } from '../theme/createStylesHook'
import { durations, radii, sizes, spacing } from '../theme/tokens'
import { Pressable } from './Pressable'
import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'
import { useEntranceAnimation } from './useEntranceAnimation'

export type ToastOptions = { message: string; action?: { label: string; onPress: () => void } }

type ToastProps = ToastOptions & { bottomOffset: number; onDismiss: () => void }

export function Toast({ message, action, bottomOffset, onDismiss }: ToastProps) {
  const styles = useStyles()
  const entranceStyle = useEntranceAnimation(spacing.lg)
  const duration = action ? durations.toastWithAction : durations.toast
  useAnnouncement(message)

  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, duration)
    return () => clearTimeout(timeoutId)
  }, [duration, onDismiss])

  function handleActionPress(): void {
    onDismiss()
    action?.onPress()
  }

  return (
    <Animated.View role="status" style={[styles.toast, { bottom: bottomOffset }, entranceStyle]}>
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Pressable onPress={handleActionPress} style={styles.action}>
          <Text variant="label" weight="bold" align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </Animated.View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: spacing.md, color: colors.onToast },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  actionLabel: { color: colors.toastAction },
}))
