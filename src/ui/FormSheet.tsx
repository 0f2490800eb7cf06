import { type ComponentProps, useState } from 'react'

import { DiscardChangesSheet } from './DiscardChangesSheet'
import { Sheet } from './Sheet'

type Props = Omit<ComponentProps<typeof Sheet>, 'visible'> & { isDirty: boolean }

/** An open sheet that asks before it closes while `isDirty`. */
export function FormSheet({ isDirty, onClose, children, ...sheetProps }: Props) {
  const [isConfirming, setIsConfirming] = useState(false)

  return (
    <Sheet {...sheetProps} visible onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      <DiscardChangesSheet visible={isConfirming} onConfirm={onClose} onClose={() => setIsConfirming(false)} />
    </Sheet>
  )
}
