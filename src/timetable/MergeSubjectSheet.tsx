import { useState } from 'react'

import type { Subject } from '../api/generated/types.gen'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Sheet } from '../ui/Sheet'
import { SubjectStripe } from '../ui/SubjectStripe'
import { useToast } from '../ui/ToastProvider'
import { mergeSubjects } from './draftEditing'
import { PublishFeedback } from './PublishFeedback'
import { listSubjects } from './subjects'
import { createDraft } from './timetableDraft'
import type { TimetablePublisher } from './usePublishTimetable'

type Props = { source: Subject; publisher: TimetablePublisher; onMerged(): void; onClose(): void }

export function MergeSubjectSheet({ source, publisher, onMerged, onClose }: Props) {
  const { showToast } = useToast()
  const [targetId, setTargetId] = useState<string | null>(null)
  const candidates = listSubjects(publisher.baseTimetable).filter(({ id }) => id !== source.id)
  const target = candidates.find(({ id }) => id === targetId)

  async function mergeIntoTarget(): Promise<void> {
    if (!target) return
    if (!(await publisher.publishDraft((timetable) => mergeSubjects(createDraft(timetable), source.id, target.id))))
      return
    showToast({ message: `Merged into ${target.name}` })
    onMerged()
  }

  const footer = (
    <>
      <PublishFeedback publisher={publisher} onRetry={() => void mergeIntoTarget()} />
      <Button
        variant="danger"
        label="Merge subjects"
        disabled={!target}
        loading={publisher.isPublishing}
        onPress={() => void mergeIntoTarget()}
      />
    </>
  )

  return (
    <Sheet
      visible
      title="Merge into which subject?"
      subtitle={`The classes and attendance of ${source.name} move to the subject you choose. This can't be undone.`}
      onClose={onClose}
      footer={footer}
    >
      <RowGroup>
        {candidates.map(({ id, name, colour }) => (
          <ListRow
            key={id}
            title={name}
            leading={<SubjectStripe colour={colour} />}
            selection="radio"
            selected={id === targetId}
            onPress={() => setTargetId(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
