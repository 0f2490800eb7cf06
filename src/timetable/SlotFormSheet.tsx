import { useStore } from '@tanstack/react-form'
import { type ReactNode, useState } from 'react'

import { useServices } from '../services/ServicesContext'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { ButtonRow } from './ButtonRow'
import { removeSlot } from './draftEditing'
import { FormSheet } from './FormSheet'
import { SlotFormFields } from './SlotFormFields'
import { applySlotForm, getNewSlotFormValues, getSlotFormValues, type SlotFormValues } from './slotFormValues'
import type { DraftSlot, TimetableDraft } from './timetableDraft'
import { type SlotSubmitOptions, useSlotForm } from './useSlotForm'

type Props = {
  draft: TimetableDraft
  /** The slot to edit. Without it the sheet adds a class on `weekday`. */
  slot?: DraftSlot
  weekday?: number
  hasTermStart: boolean
  header?: ReactNode
  onChange(draft: TimetableDraft): void
  onClose(): void
}

/** Edits one class of a draft. It is open while it is mounted. */
export function SlotFormSheet({ draft, slot, weekday = 1, hasTermStart, header, onChange, onClose }: Props) {
  const { device } = useServices()
  const [addedName, setAddedName] = useState<string | null>(null)
  const [defaultValues, setDefaultValues] = useState(() =>
    slot ? getSlotFormValues(draft, slot) : getNewSlotFormValues(draft, weekday),
  )
  const form = useSlotForm(defaultValues, saveSlot)
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)

  function saveSlot(values: SlotFormValues, { addsAnother }: SlotSubmitOptions): void {
    const nextDraft = applySlotForm(draft, values, slot?.id ?? null, device.createUuid)
    onChange(nextDraft)
    if (!addsAnother) return onClose()
    const nextValues = getNewSlotFormValues(nextDraft, values.weekdays[0] ?? weekday)
    setAddedName(values.subjectName.trim())
    setDefaultValues(nextValues)
    form.reset(nextValues)
  }

  function deleteSlot(slotId: string): void {
    onChange(removeSlot(draft, slotId))
    onClose()
  }

  const footer = (
    <ButtonRow>
      {!slot && (
        <Button variant="text" label="Add and next" onPress={() => void form.handleSubmit({ addsAnother: true })} />
      )}
      <Button label={slot ? 'Done' : 'Add class'} onPress={() => void form.handleSubmit()} />
    </ButtonRow>
  )

  return (
    <FormSheet title={slot ? 'Edit class' : 'Add a class'} isDirty={isDirty} onClose={onClose} footer={footer}>
      {header}
      {addedName ? <Banner tone="accent" icon="checkmark-circle" message={`${addedName} added`} /> : null}
      <SlotFormFields form={form} draft={draft} slotId={slot?.id} hasTermStart={hasTermStart} />
      {slot && (
        <Button
          variant="secondary"
          tone="danger"
          icon="trash-outline"
          label="Delete class"
          onPress={() => deleteSlot(slot.id)}
        />
      )}
    </FormSheet>
  )
}
