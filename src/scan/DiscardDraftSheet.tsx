import { ConfirmSheet } from '../ui/ConfirmSheet'

export function DiscardDraftSheet(props: { visible: boolean; onConfirm(): void; onClose(): void }) {
  return (
    <ConfirmSheet
      {...props}
      title="Discard this draft?"
      message="Your timetable stays as it is."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      destructive
    />
  )
}
