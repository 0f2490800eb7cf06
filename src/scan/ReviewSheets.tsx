import type { TimetableDraft } from '../timetable/timetableDraft'
import type { TimetablePublisher } from '../timetable/usePublishTimetable'
import { NewRowSheet } from './NewRowSheet'
import { PeriodSheet } from './PeriodSheet'
import { type ReviewDraft, toTimetableDraft } from './reviewDraft'
import { PhotoSheet } from './ReviewPhoto'
import { RowSheet } from './RowSheet'
import { SaveSheet } from './SaveSheet'
import { listReviewSubjects } from './subjectEditing'
import { SubjectSheet } from './SubjectSheet'
import type { DraftEditorState } from './useDraftEditor'
import type { DraftPhoto } from './useDraftPhoto'

type ReviewSheetsProps = {
  editor: DraftEditorState
  draft: ReviewDraft
  photo: DraftPhoto | null
  publisher: TimetablePublisher
  onSaved(savedDraft: TimetableDraft): void
}

/** Renders the sheet that `editor` has open. */
export function ReviewSheets({ editor, draft, photo, publisher, onSaved }: ReviewSheetsProps) {
  const { sheet, closeSheet } = editor
  const timetable = publisher.baseTimetable

  switch (sheet?.kind) {
    case 'row':
      return (
        <RowSheet
          key={sheet.row.id}
          timetable={timetable}
          draft={draft}
          row={sheet.row}
          photo={photo}
          isStepping={sheet.isStepping}
          onSubmit={(values) => editor.submitRow(sheet.row, values, sheet.isStepping)}
          onDelete={() => editor.removeRow(sheet.row)}
          onClose={closeSheet}
        />
      )
    case 'newRow':
      return (
        <NewRowSheet
          draft={toTimetableDraft(timetable, draft)}
          weekday={sheet.weekday}
          hasTermStart={timetable.termStart !== null}
          onChange={editor.addRows}
          onClose={closeSheet}
        />
      )
    case 'subject':
      return (
        <SubjectSheet
          source={sheet.source}
          subjects={listReviewSubjects(timetable, draft)}
          photo={photo}
          onSubmit={(edit) => editor.submitSubject(sheet.source, edit)}
          onClose={closeSheet}
        />
      )
    case 'period':
      return (
        <PeriodSheet
          key={sheet.period.key}
          period={sheet.period}
          rows={draft.rows}
          photo={photo}
          onSubmit={(time) => editor.submitPeriod(sheet.period, time, sheet.savesAfterwards)}
          onClose={closeSheet}
        />
      )
    case 'photo':
      return (
        photo && (
          <PhotoSheet
            photo={photo}
            rows={draft.rows}
            selectedRow={editor.selectedRow}
            onRotate={editor.rotatePhoto}
            onClose={closeSheet}
          />
        )
      )
    case 'save':
      return (
        <SaveSheet
          draft={draft}
          publisher={publisher}
          onMatchSubject={editor.matchSubject}
          onSaved={onSaved}
          onClose={closeSheet}
        />
      )
    default:
      return null
  }
}
