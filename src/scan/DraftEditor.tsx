import { useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '../theme/tokens'
import type { TimetableDraft } from '../timetable/timetableDraft'
import type { TimetablePublisher } from '../timetable/usePublishTimetable'
import { Button } from '../ui/Button'
import { ScreenFrame } from '../ui/ScreenFrame'
import { SegmentedControl, type SegmentedOption } from '../ui/SegmentedControl'
import { useScrollProps } from '../ui/useScrollProps'
import { DiscardDraftSheet } from './DiscardDraftSheet'
import type { ReviewDraft } from './reviewDraft'
import { ReviewLists, type ReviewView } from './ReviewLists'
import { ReviewPhoto } from './ReviewPhoto'
import { ReviewSheets } from './ReviewSheets'
import { describeDraft } from './reviewText'
import { type DraftActions, useDraftEditor } from './useDraftEditor'
import { useDraftPhoto } from './useDraftPhoto'

/** In a window lower than this, at its text size, a pinned photo would leave too little room for the list. */
const PINNED_MIN_WINDOW_HEIGHT = 700

const VIEW_OPTIONS: SegmentedOption<ReviewView>[] = [
  { value: 'classes', label: 'Classes' },
  { value: 'subjects', label: 'Subjects' },
  { value: 'times', label: 'Times' },
]

type DraftEditorProps = DraftActions & {
  title: string
  draft: ReviewDraft
  /** False until manual entry has its first edit. */
  hasChanges: boolean
  publisher: TimetablePublisher
  onSaved(savedDraft: TimetableDraft): void
  onDiscard(): void
  onBack(): void
}

export function DraftEditor(props: DraftEditorProps) {
  const { title, draft, hasChanges, publisher, onSaved, onDiscard, onBack, ...draftActions } = props
  const editor = useDraftEditor(publisher.baseTimetable, draft, draftActions)
  const photo = useDraftPhoto(draft)
  const [view, setView] = useState<ReviewView>('classes')
  const [isDiscarding, setIsDiscarding] = useState(false)
  const scrollProps = useScrollProps({ hasFooter: true })
  const { height, fontScale } = useWindowDimensions()
  const isPinned = height / fontScale >= PINNED_MIN_WINDOW_HEIGHT
  const canSave = hasChanges && draft.rows.length + draft.baseRows.length > 0

  const controls = (
    <>
      {photo && (
        <ReviewPhoto
          photo={photo}
          rows={draft.rows}
          selectedRow={editor.selectedRow}
          onEnlarge={() => editor.openSheet({ kind: 'photo' })}
        />
      )}
      {draft.rows.length > 0 && (
        <SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={setView} />
      )}
    </>
  )

  return (
    <ScreenFrame
      title={title}
      subtitle={describeDraft(draft)}
      onBack={onBack}
      footer={<Button label="Save timetable" disabled={!canSave} onPress={editor.startSave} />}
    >
      {isPinned && <View style={styles.pinned}>{controls}</View>}
      <ScrollView {...scrollProps} key={isPinned ? view : undefined}>
        <View style={styles.body}>
          {!isPinned && controls}
          <ReviewLists view={view} timetable={publisher.baseTimetable} draft={draft} editor={editor} />
          {hasChanges && (
            <Button variant="text" tone="danger" label="Discard draft" onPress={() => setIsDiscarding(true)} />
          )}
        </View>
      </ScrollView>
      <ReviewSheets editor={editor} draft={draft} photo={photo} publisher={publisher} onSaved={onSaved} />
      <DiscardDraftSheet visible={isDiscarding} onConfirm={onDiscard} onClose={() => setIsDiscarding(false)} />
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  pinned: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.screen },
  body: { gap: spacing.md },
})
