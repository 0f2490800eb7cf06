import { useState } from 'react'

import type { Timetable } from '../api/generated/types.gen'
import { useServices } from '../services/ServicesContext'
import type { SlotFormValues } from '../timetable/slotFormValues'
import type { TimeRange } from '../timetable/slots'
import type { TimetableDraft } from '../timetable/timetableDraft'
import { useToast } from '../ui/ToastProvider'
import { applyRowForm } from './applyRowForm'
import { listUntimedPeriods, type Period, setPeriodTime } from './periods'
import {
  applyTimetableDraft,
  deleteRow,
  type DraftUpdate,
  findNextDoubtfulRow,
  putRow,
  type ReviewDraft,
  type ReviewRow,
  rotatePhoto,
} from './reviewDraft'
import { applySubjectEdit, listReviewSubjects, type ReviewSubject, type SubjectEdit, undoMerge } from './subjectEditing'
import type { SubjectReplacement } from './subjectReplacements'

export type OpenSheet =
  /** `isStepping` goes on to the next doubtful row. */
  | { kind: 'row'; row: ReviewRow; isStepping: boolean }
  | { kind: 'newRow'; weekday: number }
  | { kind: 'subject'; source: ReviewSubject }
  /** `savesAfterwards` goes on to the save confirmation once every period has a time. */
  | { kind: 'period'; period: Period; savesAfterwards: boolean }
  | { kind: 'photo' }
  | { kind: 'save' }

export type DraftActions = { updateDraft(update: DraftUpdate): void; undoEdit(update: DraftUpdate): void }

export type DraftEditorState = ReturnType<typeof useDraftEditor>

/** Holds the open sheet and the selected row, and applies each sheet's result to the draft. */
export function useDraftEditor(timetable: Timetable, draft: ReviewDraft, { updateDraft, undoEdit }: DraftActions) {
  const { device } = useServices()
  const { showToast } = useToast()
  const [sheet, setSheet] = useState<OpenSheet | null>(null)
  const [selectedRowId, setSelectedRowId] = useState(() => findNextDoubtfulRow(draft, null)?.id)

  function openRow(row: ReviewRow | null, isStepping: boolean): void {
    setSheet(row && { kind: 'row', row, isStepping })
    if (row) setSelectedRowId(row.id)
  }

  function askForPeriodTimes(rows: ReviewRow[], savesAfterwards: boolean): void {
    const [period] = listUntimedPeriods(rows)
    if (period) setSheet({ kind: 'period', period, savesAfterwards })
    else setSheet(savesAfterwards ? { kind: 'save' } : null)
  }

  function submitRow(row: ReviewRow, values: SlotFormValues, isStepping: boolean): void {
    const nextDraft = applyRowForm(timetable, draft, row, values, device.createUuid)
    updateDraft(() => nextDraft)
    openRow(isStepping ? findNextDoubtfulRow(nextDraft, row.id) : null, isStepping)
  }

  function removeRow(row: ReviewRow): void {
    updateDraft((current) => deleteRow(current, row.id))
    const undo = (): void => undoEdit((current) => putRow(current, row))
    showToast({ message: 'Class deleted', action: { label: 'Undo', onPress: undo } })
    // The next sheet would cover Undo, so only a confirmed row leads on to the next one.
    setSheet(null)
  }

  function submitSubject(source: ReviewSubject, edit: SubjectEdit): void {
    updateDraft((current) => applySubjectEdit(current, source, edit))
    setSheet(null)
    if (edit.kind !== 'merge') return
    const undo = (): void => undoEdit((current) => undoMerge(current, source))
    showToast({ message: 'Subjects merged', action: { label: 'Undo', onPress: undo } })
  }

  function matchSubject({ newSubject, storedSubject }: SubjectReplacement): void {
    const source = listReviewSubjects(timetable, draft).find(({ subject }) => subject.id === newSubject.id)
    const edit = { kind: 'merge', targetId: storedSubject.id, movesAttendance: true } as const
    if (source) updateDraft((current) => applySubjectEdit(current, source, edit))
  }

  function submitPeriod(period: Period, time: TimeRange, savesAfterwards: boolean): void {
    const nextDraft = setPeriodTime(draft, period.key, time)
    updateDraft(() => nextDraft)
    if (period.time) setSheet(null)
    else askForPeriodTimes(nextDraft.rows, savesAfterwards)
  }

  return {
    sheet,
    selectedRow: draft.rows.find(({ id }) => id === selectedRowId) ?? null,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    editRow: (row: ReviewRow) => openRow(row, false),
    checkDoubtfulRows: () => openRow(findNextDoubtfulRow(draft, null), true),
    setPeriodTimes: () => askForPeriodTimes(draft.rows, false),
    startSave: () => askForPeriodTimes(draft.rows, true),
    addRows: (edited: TimetableDraft) => updateDraft((current) => applyTimetableDraft(timetable, current, edited)),
    rotatePhoto: () => updateDraft(rotatePhoto),
    submitRow,
    removeRow,
    submitSubject,
    matchSubject,
    submitPeriod,
  }
}
