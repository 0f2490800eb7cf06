import { useState } from 'react'

import type { Timetable } from '../api/generated/types.gen'
import { formatClassCount } from '../common/text'
import { useToday } from '../time/useClock'
import { findOverlappingSlotIds } from '../timetable/overlaps'
import { PublishFeedback } from '../timetable/PublishFeedback'
import { TimetableChangeList } from '../timetable/TimetableChangeList'
import { listTimetableChanges, summarizeChanges } from '../timetable/timetableChanges'
import { createDraft, type TimetableDraft } from '../timetable/timetableDraft'
import type { TimetablePublisher } from '../timetable/usePublishTimetable'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SectionLabel } from '../ui/SectionLabel'
import { Sheet } from '../ui/Sheet'
import { buildDraftToSave, type SaveMode } from './draftToSave'
import { rebaseDraft } from './rebaseDraft'
import type { ReviewDraft } from './reviewDraft'
import { countDoubtfulRows } from './reviewText'
import { SubjectReplacementList } from './SubjectReplacementList'
import { listSubjectReplacements, type SubjectReplacement } from './subjectReplacements'

const MODE_OPTIONS: { mode: SaveMode; title: string; description: string }[] = [
  { mode: 'replace', title: 'Replace the timetable', description: 'The photo shows the whole week' },
  { mode: 'add', title: 'Add to the timetable', description: 'For a separate sheet, such as labs' },
]

type SaveSheetProps = {
  draft: ReviewDraft
  publisher: TimetablePublisher
  onMatchSubject(replacement: SubjectReplacement): void
  onSaved(savedDraft: TimetableDraft): void
  onClose(): void
}

export function SaveSheet({ draft, publisher, onMatchSubject, onSaved, onClose }: SaveSheetProps) {
  const today = useToday()
  const [mode, setMode] = useState<SaveMode>('replace')
  const { baseTimetable, isPublishing, needsConnection } = publisher
  const buildDraft = (timetable: Timetable, saveMode = mode): TimetableDraft =>
    buildDraftToSave(timetable, rebaseDraft(draft, timetable), saveMode, today)

  const storedDraft = createDraft(baseTimetable)
  const draftToSave = buildDraft(baseTimetable)
  const changes = listTimetableChanges(storedDraft, draftToSave)
  const hasStoredSlots = storedDraft.slots.length > 0
  const doubtfulCount = countDoubtfulRows(draft.rows)
  const overlapCount = findOverlappingSlotIds(draftToSave.slots).size
  const warnings = [
    doubtfulCount > 0 && `${formatClassCount(doubtfulCount)} not checked yet.`,
    overlapCount > 0 && `${formatClassCount(overlapCount)} overlap, which is fine for electives.`,
  ].filter(Boolean)
  const consequences = [
    baseTimetable.ownerType === 'section' ? 'Everyone in your section gets it.' : 'Only you see it.',
    hasStoredSlots && 'Attendance already marked is kept.',
  ].filter(Boolean)

  async function saveDraft(): Promise<void> {
    const isSaved = await publisher.publishDraft((timetable) => buildDraft(timetable), { scanId: draft.scan?.id })
    if (isSaved) onSaved(draftToSave)
  }

  const footer = (
    <>
      <PublishFeedback publisher={publisher} onRetry={() => void saveDraft()} />
      <Button label="Save" loading={isPublishing} disabled={needsConnection} onPress={() => void saveDraft()} />
    </>
  )

  return (
    <Sheet
      visible
      title="Save this timetable?"
      subtitle={consequences.join(' ')}
      onClose={() => !isPublishing && onClose()}
      footer={footer}
    >
      {draft.scan && hasStoredSlots && (
        <RowGroup>
          {MODE_OPTIONS.map((option) => (
            <ListRow
              key={option.mode}
              title={option.title}
              subtitle={`${option.description}\n${formatClassCount(buildDraft(baseTimetable, option.mode).slots.length)} a week afterwards`}
              selection="radio"
              selected={option.mode === mode}
              disabled={isPublishing}
              onPress={() => setMode(option.mode)}
            />
          ))}
        </RowGroup>
      )}
      <SubjectReplacementList
        replacements={listSubjectReplacements(storedDraft, draftToSave)}
        disabled={isPublishing}
        onMatch={onMatchSubject}
      />
      {warnings.length > 0 && <Banner tone="warning" icon="alert-circle-outline" message={warnings.join('\n')} />}
      <SectionLabel title={summarizeChanges(changes) || 'No class changes'} />
      <TimetableChangeList changes={changes} />
    </Sheet>
  )
}
