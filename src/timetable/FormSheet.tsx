import { type ComponentProps, useState } from 'react'

import { ConfirmSheet } from '../ui/ConfirmSheet'
import { Sheet } from '../ui/Sheet'

type Props = Omit<ComponentProps<typeof Sheet>, 'visible'> & { isDirty: boolean }

/** An open sheet that asks before it closes while `isDirty`. */
export function FormSheet({ isDirty, onClose, children, ...sheetProps }: Props) {
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <Sheet {...sheetProps} visible onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      <ConfirmSheet
        visible={isConfirming}
        title="Discard your changes?"
        message="They haven't been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </Sheet>
  )
}
