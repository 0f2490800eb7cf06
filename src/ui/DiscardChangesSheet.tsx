import { ConfirmSheet } from './ConfirmSheet'

type DiscardChangesSheetProps = { visible: boolean; onConfirm: () => void; onClose: () => void }

export function DiscardChangesSheet(props: DiscardChangesSheetProps) {
  return (
    <ConfirmSheet
      {...props}
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
    />
  )
}
