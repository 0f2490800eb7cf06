import type { ComponentProps } from 'react'

import { ConfirmSheet } from '../ui/ConfirmSheet'
import { PublishFeedback } from './PublishFeedback'
import type { TimetablePublisher } from './usePublishTimetable'

type Props = Omit<ComponentProps<typeof ConfirmSheet>, 'visible' | 'loading' | 'error'> & {
  publisher: TimetablePublisher
}

/** Confirms a destructive edit of the timetable. It is open while it is mounted. */
export function PublishConfirmSheet({ publisher, children, ...sheetProps }: Props) {
  return (
    <ConfirmSheet {...sheetProps} visible destructive loading={publisher.isPublishing}>
      {children}
      <PublishFeedback publisher={publisher} onRetry={sheetProps.onConfirm} />
    </ConfirmSheet>
  )
}
