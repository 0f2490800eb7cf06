import type { Timetable } from '../api/generated/types.gen'
import { findOverlappingSlotIds } from '../timetable/overlaps'
import { indexSubjects } from '../timetable/subjects'
import { EmptyState } from '../ui/EmptyState'
import { ClassList } from './ClassList'
import { PeriodList } from './PeriodList'
import { listPeriods } from './periods'
import { isTimedRow, overlaySubjects, type ReviewDraft } from './reviewDraft'
import { ReviewNotice } from './ReviewNotice'
import { listReviewSubjects } from './subjectEditing'
import { SubjectList } from './SubjectList'
import type { DraftEditorState } from './useDraftEditor'

export type ReviewView = 'classes' | 'subjects' | 'times'

type ReviewListsProps = { view: ReviewView; timetable: Timetable; draft: ReviewDraft; editor: DraftEditorState }

export function ReviewLists({ view, timetable, draft, editor }: ReviewListsProps) {
  const { rows } = draft
  const { openSheet } = editor
  const addRow = (weekday: number): void => openSheet({ kind: 'newRow', weekday })

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="Build your week"
        message="Add a class once and pick every day it meets. Nothing is shared until you save."
        action={{ label: 'Add a class', icon: 'add', onPress: () => addRow(1) }}
      />
    )
  }
  if (view === 'subjects') {
    const subjects = listReviewSubjects(timetable, draft)
    return <SubjectList subjects={subjects} onEdit={(source) => openSheet({ kind: 'subject', source })} />
  }
  if (view === 'times') {
    const periods = listPeriods(rows)
    return (
      <PeriodList
        periods={periods}
        onEdit={(period) => openSheet({ kind: 'period', period, savesAfterwards: false })}
      />
    )
  }

  const overlappingIds = findOverlappingSlotIds(rows.filter(isTimedRow))
  return (
    <>
      <ReviewNotice rows={rows} overlappingIds={overlappingIds} editor={editor} />
      <ClassList
        rows={rows}
        subjectById={indexSubjects(overlaySubjects(timetable, draft))}
        overlappingIds={overlappingIds}
        onEdit={editor.editRow}
        onAdd={addRow}
      />
    </>
  )
}
