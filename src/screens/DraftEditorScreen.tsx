import { useState } from 'react'

import type { StackScreenProps } from '../navigation/routeParams'
import { DraftEditor } from '../scan/DraftEditor'
import { MaintainersOnlyPanel } from '../scan/MaintainersOnlyPanel'
import { rebaseDraft } from '../scan/rebaseDraft'
import { createManualDraft, type DraftUpdate } from '../scan/reviewDraft'
import { SavedPanel } from '../scan/SavedPanel'
import { useStoredDraft } from '../scan/useStoredDraft'
import { useServices } from '../services/ServicesContext'
import { useStudentData } from '../sync/UserSessionContext'
import { selectCanEditTimetable } from '../timetable/schedule'
import type { TimetableDraft } from '../timetable/timetableDraft'
import { usePublishTimetable } from '../timetable/usePublishTimetable'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { SkeletonRows } from '../ui/SkeletonRows'

type Props = StackScreenProps<'ScanReview' | 'ManualEntry'>

/** The review of a scan, and manual entry, which is the same editor started from the current timetable. */
export function DraftEditorScreen(props: Props) {
  // A draft belongs to one timetable, so the editor starts again when another maintainer starts a new term.
  const timetableId = useStudentData(({ account }) => account.timetableId)
  return <DraftEditorContent key={timetableId} {...props} />
}

function DraftEditorContent({ navigation, route }: Props) {
  const kind = route.name === 'ScanReview' ? 'scan' : 'manual'
  const { device } = useServices()
  const canEdit = useStudentData(selectCanEditTimetable)
  const publisher = usePublishTimetable()
  const { draft: storedDraft, getLatestDraft, replaceDraft, discardDraft } = useStoredDraft(kind)
  const [savedDraft, setSavedDraft] = useState<TimetableDraft | null>(null)
  const timetable = publisher.baseTimetable
  const title = kind === 'scan' ? 'Check your timetable' : 'Your week'
  const frameProps = { title, onBack: navigation.goBack }

  function updateDraft(update: DraftUpdate): void {
    replaceDraft(update(rebaseDraft(getLatestDraft() ?? createManualDraft(timetable), timetable)))
  }

  // An Undo toast can outlive its draft, and must not bring a saved or discarded one back.
  function undoEdit(update: DraftUpdate): void {
    if (getLatestDraft()) updateDraft(update)
  }

  function handleSaved(draft: TimetableDraft): void {
    setSavedDraft(draft)
    discardDraft()
    device.playTapHaptic()
  }

  function handleDiscard(): void {
    navigation.goBack()
    discardDraft()
  }

  if (savedDraft) {
    const footer = <Button label="View timetable" onPress={() => navigation.popTo('Tabs', { screen: 'Timetable' })} />
    return (
      <Screen footer={footer}>
        <SavedPanel savedDraft={savedDraft} isShared={timetable.ownerType === 'section'} />
      </Screen>
    )
  }
  if (!canEdit || storedDraft === undefined) {
    return <Screen {...frameProps}>{canEdit ? <SkeletonRows /> : <MaintainersOnlyPanel />}</Screen>
  }
  if (kind === 'scan' && !storedDraft) {
    const action = { label: 'Scan a timetable', onPress: () => navigation.replace('Scan') }
    return (
      <Screen {...frameProps}>
        <EmptyState icon="scan-outline" title="No scan to check" action={action} />
      </Screen>
    )
  }

  const draft = storedDraft ? rebaseDraft(storedDraft, timetable) : createManualDraft(timetable)
  return (
    <DraftEditor
      {...frameProps}
      draft={draft}
      hasChanges={storedDraft !== null}
      publisher={publisher}
      updateDraft={updateDraft}
      undoEdit={undoEdit}
      onSaved={handleSaved}
      onDiscard={handleDiscard}
    />
  )
}
