import { createContext, useCallback, useContext, useEffect, useMemo, useState, type ReactNode } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { sizes, spacing } from '../theme/tokens'
import { Toast, type ToastOptions } from './Toast'

type ToastContextValue = {
  showToast: (options: ToastOptions) => void
  /** Returns the function that removes the clearance. */
  addClearance: (height: number) => () => void
}

const ToastContext = createContext<ToastContextValue | null>(null)

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ id: number; options: ToastOptions | null }>({ id: 0, options: null })
  const [clearances, setClearances] = useState<{ height: number }[]>([])
  const tabBarClearance = Math.max(useSafeAreaInsets().bottom, spacing.md) + sizes.tabBar
  const bottomOffset = Math.max(tabBarClearance, ...clearances.map(({ height }) => height)) + spacing.sm

  const dismissToast = useCallback(() => setToast(({ id }) => ({ id, options: null })), [])
  const contextValue = useMemo<ToastContextValue>(
    () => ({
      showToast: (options) => setToast(({ id }) => ({ id: id + 1, options })),
      addClearance: (height) => {
        const clearance = { height }
        setClearances((current) => [...current, clearance])
        return () => setClearances((current) => current.filter((entry) => entry !== clearance))
      },
    }),
    [],
  )

  return (
    <ToastContext value={contextValue}>
      {children}
      {toast.options && (
        <Toast key={toast.id} {...toast.options} bottomOffset={bottomOffset} onDismiss={dismissToast} />
      )}
    </ToastContext>
  )
}

export function useToast(): Pick<ToastContextValue, 'showToast'> {
  const contextValue = useContext(ToastContext)
  if (!contextValue) throw new Error('useToast requires a ToastProvider ancestor.')
  return contextValue
}

/** Keeps toasts at least `height` points above the bottom of the window while the caller is mounted. */
export function useToastClearance(height: number): void {
  const contextValue = useContext(ToastContext)
  useEffect(() => contextValue?.addClearance(height), [contextValue, height])
}
