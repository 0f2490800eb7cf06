import { useStore } from '@tanstack/react-form'
import { useState } from 'react'

import { useServices } from '../services/ServicesContext'
import { SlotFormFields } from '../timetable/SlotFormFields'
import { applySlotForm, getNewSlotFormValues, type SlotFormValues } from '../timetable/slotFormValues'
import type { TimetableDraft } from '../timetable/timetableDraft'
import { type SlotSubmitOptions, useSlotForm } from '../timetable/useSlotForm'
import { Banner } from '../ui/Banner'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { FormSheet } from '../ui/FormSheet'

type Props = {
  draft: TimetableDraft
  weekday: number
  hasTermStart: boolean
  onChange(draft: TimetableDraft): void
  onClose(): void
}

/** Adds classes to a draft, beginning on `weekday`. */
export function NewRowSheet({ draft, weekday, hasTermStart, onChange, onClose }: Props) {
  const { device } = useServices()
  const [addedName, setAddedName] = useState<string | null>(null)
  const [defaultValues, setDefaultValues] = useState(() => getNewSlotFormValues(draft, weekday))
  const form = useSlotForm(defaultValues, addSlot)
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)

  function addSlot(values: SlotFormValues, { addsAnother }: SlotSubmitOptions): void {
    const nextDraft = applySlotForm(draft, values, null, device.createUuid)
    onChange(nextDraft)
    if (!addsAnother) return onClose()
    const nextValues = getNewSlotFormValues(nextDraft, values.weekdays[0] ?? weekday)
    setAddedName(values.subjectName.trim())
    setDefaultValues(nextValues)
    form.reset(nextValues)
  }

  const footer = (
    <ButtonRow>
      <Button variant="text" label="Add and next" onPress={() => void form.handleSubmit({ addsAnother: true })} />
      <Button label="Add class" onPress={() => void form.handleSubmit()} />
    </ButtonRow>
  )

  return (
    <FormSheet title="Add a class" isDirty={isDirty} onClose={onClose} footer={footer}>
      {addedName ? <Banner tone="accent" icon="checkmark-circle" message={`${addedName} added`} /> : null}
      <SlotFormFields form={form} draft={draft} hasTermStart={hasTermStart} />
    </FormSheet>
  )
}
