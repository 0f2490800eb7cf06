import { useStore } from '@tanstack/react-form'
import { useState } from 'react'

import { formatWeekday } from '../time/format'
import { useToast } from '../ui/ToastProvider'
import { removeSlot } from './draftEditing'
import {
  applySlotChanges,
  applySlotForm,
  getNewSlotFormValues,
  getSlotFormValues,
  type SlotFormValues,
} from './slotFormValues'
import { createDraft } from './timetableDraft'
import { useLeaveAfterSave } from './useLeaveAfterSave'
import { usePublishTimetable } from './usePublishTimetable'
import { type SlotSubmitOptions, useSlotForm } from './useSlotForm'

/** Edits the stored slot `slotId`, or adds a class on `weekday` when there is no such slot. */
export function useSlotEditor(slotId: string | undefined, weekday: number) {
  const { showToast } = useToast()
  const { isLeaving, leaveScreen } = useLeaveAfterSave()
  const publisher = usePublishTimetable()
  const draft = createDraft(publisher.baseTimetable)
  const [slot] = useState(() => draft.slots.find(({ id }) => id === slotId))
  const [initialValues, setInitialValues] = useState(() =>
    slot ? getSlotFormValues(draft, slot) : getNewSlotFormValues(draft, weekday),
  )
  const form = useSlotForm(initialValues, saveSlot)
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)

  async function saveSlot(values: SlotFormValues, { addsAnother }: SlotSubmitOptions): Promise<void> {
    let savedDraft = draft
    const isSaved = await publisher.publishDraft((timetable, createUuid) => {
      savedDraft = slot
        ? applySlotChanges(createDraft(timetable), slot.id, { initialValues, values }, createUuid)
        : applySlotForm(createDraft(timetable), values, null, createUuid)
      return savedDraft
    })
    if (!isSaved) return

    const dayNames = values.weekdays.map((day) => formatWeekday(day, 'short')).join(', ')
    const message = `${values.subjectName.trim()} saved for ${dayNames}`
    if (!addsAnother) return leaveScreen(message)
    showToast({ message })
    const nextValues = getNewSlotFormValues(savedDraft, values.weekdays[0] ?? weekday)
    setInitialValues(nextValues)
    form.reset(nextValues)
  }

  async function deleteSlot(): Promise<void> {
    const isSaved = slot && (await publisher.publishDraft((timetable) => removeSlot(createDraft(timetable), slot.id)))
    if (isSaved) leaveScreen(`${initialValues.subjectName} deleted from ${formatWeekday(slot.weekday)}`)
  }

  return {
    form,
    draft,
    slot,
    initialValues,
    publisher,
    isLeaving,
    hasUnsavedChanges: isDirty && !isLeaving,
    deleteSlot,
  }
}
