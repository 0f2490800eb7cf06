import { useStore } from '@tanstack/react-form'
import { useState } from 'react'

import { getWeekday } from '../time/calendar'
import { formatDate } from '../time/format'
import { Button } from '../ui/Button'
import { FormSheet } from '../ui/FormSheet'
import type { DaySchedule } from './occurrences'
import { buildExtraClassEdit, createDayDraft } from './oneOffChanges'
import { PublishFeedback } from './PublishFeedback'
import { SlotFormFields } from './SlotFormFields'
import { getNewSlotFormValues } from './slotFormValues'
import { usePublishTimetable } from './usePublishTimetable'
import { useSlotForm } from './useSlotForm'

export function ExtraClassSheet({ day, onClose }: { day: DaySchedule; onClose(): void }) {
  const publisher = usePublishTimetable()
  const [draft] = useState(() => createDayDraft(publisher.baseTimetable, day))
  const [defaultValues] = useState(() => getNewSlotFormValues(draft, getWeekday(day.date)))
  const form = useSlotForm(defaultValues, async (values) => {
    const isSaved = await publisher.publishEdit((timetable, createUuid) =>
      buildExtraClassEdit(timetable, values, day.date, createUuid),
    )
    if (isSaved) onClose()
  })
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting)
  const submitForm = (): void => void form.handleSubmit()

  const footer = (
    <>
      <PublishFeedback publisher={publisher} onRetry={submitForm} />
      <Button label="Add extra class" loading={isSubmitting} onPress={submitForm} />
    </>
  )

  return (
    <FormSheet
      title="Extra class"
      subtitle={`Only on ${formatDate(day.date, 'long')}.`}
      isDirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
      <SlotFormFields form={form} draft={draft} isOneOff />
    </FormSheet>
  )
}
