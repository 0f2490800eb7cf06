import { Banner } from '../ui/Banner'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { ErrorMessage } from '../ui/ErrorMessage'
import { TimetableChangeList } from './TimetableChangeList'
import { listTimetableChanges } from './timetableChanges'
import { createDraft } from './timetableDraft'
import type { TimetablePublisher, VersionConflict } from './usePublishTimetable'

type ConflictSheetProps = VersionConflict & { onRetry(): void; onClose(): void }

function ConflictSheet({ before, after, onRetry, onClose }: ConflictSheetProps) {
  const isNewTerm = before.id !== after.id
  const changes = isNewTerm ? [] : listTimetableChanges(createDraft(before), createDraft(after))

  function describeConflict(): string {
    if (isNewTerm) return 'They started a new term.'
    if (before.termStart !== after.termStart || before.termEnd !== after.termEnd) return 'They changed the term dates.'
    return changes.length > 0 ? "Here's what they changed." : 'They changed no weekly class.'
  }

  return (
    <ConfirmSheet
      visible
      title="Another maintainer saved first"
      message={`${describeConflict()} Your changes are kept, but not saved yet.`}
      confirmLabel="Save my changes"
      cancelLabel="Keep editing"
      onConfirm={onRetry}
      onClose={onClose}
    >
      <TimetableChangeList changes={changes} />
    </ConfirmSheet>
  )
}

/** Says why a save cannot go ahead or has failed. It belongs above the button that saves. */
export function PublishFeedback({ publisher, onRetry }: { publisher: TimetablePublisher; onRetry(): void }) {
  const { conflict, needsConnection, errorMessage, dismissConflict } = publisher
  if (conflict) return <ConflictSheet {...conflict} onRetry={onRetry} onClose={dismissConflict} />
  if (needsConnection) {
    return (
      <Banner tone="warning" icon="cloud-offline-outline" message="Saving needs internet. Your changes stay here." />
    )
  }
  return errorMessage ? <ErrorMessage message={errorMessage} /> : null
}
