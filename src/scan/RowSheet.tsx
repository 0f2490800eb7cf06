import { useStore } from '@tanstack/react-form'
import { useState } from 'react'

import type { Timetable } from '../api/generated/types.gen'
import { FormSheet } from '../ui/FormSheet'
import { SlotFormFields } from '../timetable/SlotFormFields'
import { getSlotFormValues, type SlotFormValues } from '../timetable/slotFormValues'
import { useSlotForm } from '../timetable/useSlotForm'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { CellPhoto } from './CellPhoto'
import { suggestPeriodTime } from './periods'
import { isTimedRow, type ReviewDraft, type ReviewRow, toTimetableDraft } from './reviewDraft'
import { countDoubtfulRows, formatPeriodNumber } from './reviewText'
import type { DraftPhoto } from './useDraftPhoto'

type RowSheetProps = {
  timetable: Timetable
  draft: ReviewDraft
  row: ReviewRow
  photo: DraftPhoto | null
  isStepping: boolean
  onSubmit(values: SlotFormValues): void
  onDelete(): void
  onClose(): void
}

export function RowSheet({ timetable, draft, row, photo, isStepping, onSubmit, onDelete, onClose }: RowSheetProps) {
  const formDraft = toTimetableDraft(timetable, draft)
  const [defaultValues] = useState(() =>
    getSlotFormValues(formDraft, isTimedRow(row) ? row : { ...row, ...suggestPeriodTime(draft.rows, row.period) }),
  )
  const form = useSlotForm(defaultValues, onSubmit)
  const isDirty = useStore(form.store, (state) => state.isDirty)
  const remainingCount = isStepping ? countDoubtfulRows(draft.rows) - 1 : 0

  const submitLabel = row.needsReview && !isDirty ? 'Looks right' : 'Done'
  const footer = (
    <Button
      label={remainingCount > 0 ? `${submitLabel} · ${remainingCount} more` : submitLabel}
      onPress={() => void form.handleSubmit()}
    />
  )

  return (
    <FormSheet
      title={row.needsReview ? 'Check this class' : 'Edit class'}
      isDirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
      <CellPhoto photo={photo} row={row} />
      {!isTimedRow(row) && (
        <Banner
          icon="time-outline"
          message={`${formatPeriodNumber(row.period)}: the time you set applies to every day.`}
        />
      )}
      <SlotFormFields form={form} draft={formDraft} slotId={row.id} hasTermStart={timetable.termStart !== null} />
      <Button variant="secondary" tone="danger" icon="trash-outline" label="Delete class" onPress={onDelete} />
    </FormSheet>
  )
}
