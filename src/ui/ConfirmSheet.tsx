import type { ReactNode } from 'react'

import { Button } from './Button'
import { ErrorMessage } from './ErrorMessage'
import { Sheet } from './Sheet'
import { Text } from './Text'

type ConfirmSheetProps = {
  visible: boolean
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onClose: () => void
  destructive?: boolean
  loading?: boolean
  error?: string | null
  children?: ReactNode
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  destructive = false,
  loading = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  // The sheet stays open while the action runs, so that a failure is seen.
  function handleClose(): void {
    if (!loading) onClose()
  }

  const footer = (
    <>
      {error ? <ErrorMessage message={error} /> : null}
      <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} loading={loading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" tone="neutral" disabled={loading} onPress={onClose} />
    </>
  )

  return (
    <Sheet {...sheetProps} onClose={handleClose} footer={footer}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
    </Sheet>
  )
}
