import { useStore } from '@tanstack/react-form'

import { zWeekParity } from '../api/generated/zod.gen'
import { ColourPicker } from '../ui/ColourPicker'
import { Field } from '../ui/Field'
import { SegmentedControl } from '../ui/SegmentedControl'
import { toTextFieldProps } from '../ui/toTextFieldProps'
import { findSubjectByName, pickFreeColour } from './draftEditing'
import { OverlapWarning } from './OverlapWarning'
import { WEEK_PARITY_LABELS } from './slotText'
import { SuggestionField } from './SuggestionField'
import { TimeRangeFields } from './TimeRangeFields'
import type { TimetableDraft } from './timetableDraft'
import type { SlotForm } from './useSlotForm'
import { WeekdayPicker } from './WeekdayPicker'

const WEEK_PARITY_OPTIONS = zWeekParity.options.map((value) => ({ value, label: WEEK_PARITY_LABELS[value] }))

const DETAIL_FIELDS = [
  { name: 'room', label: 'Room', hint: undefined },
  { name: 'teacher', label: 'Teacher', hint: undefined },
  { name: 'group', label: 'Group', hint: 'Only when part of the class attends, such as lab batch B2.' },
] as const

type Props = {
  form: SlotForm
  /** Supplies the suggestions and the classes that this one may overlap. */
  draft: TimetableDraft
  /** The slot being edited. Without it the class can be added to several days. */
  slotId?: string
  hasTermStart?: boolean
  /** Hides the days, for a class on one date. */
  isOneOff?: boolean
  subjectHint?: string
}

export function SlotFormFields({ form, draft, slotId, hasTermStart = false, isOneOff = false, subjectHint }: Props) {
  const values = useStore(form.store, (state) => state.values)
  const subject = findSubjectByName(draft.subjects, values.subjectName)

  function pickSubject(name: string): void {
    form.setFieldValue('subjectName', name)
    form.setFieldValue('colour', null)
    const subjectId = findSubjectByName(draft.subjects, name)?.id
    const otherSlot = draft.slots.find((slot) => slot.subjectId === subjectId)
    if (!values.room) form.setFieldValue('room', otherSlot?.room ?? '')
    if (!values.teacher) form.setFieldValue('teacher', otherSlot?.teacher ?? '')
  }

  return (
    <>
      <form.Field name="subjectName">
        {(field) => (
          <SuggestionField
            label="Subject"
            placeholder="Such as Physics"
            autoCapitalize="words"
            {...toTextFieldProps(field)}
            hint={subjectHint}
            candidates={draft.subjects.filter(({ mergedIntoId }) => mergedIntoId === null).map(({ name }) => name)}
            onPick={pickSubject}
          />
        )}
      </form.Field>
      {!isOneOff && (
        <form.Field name="weekdays">
          {(field) => (
            <WeekdayPicker
              label={slotId ? 'Day' : 'Days'}
              allowsSeveral={!slotId}
              value={field.state.value}
              error={field.state.meta.errors[0]?.message}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      )}
      <form.Field name="end">
        {(field) => (
          <TimeRangeFields
            value={{ start: values.start, end: field.state.value }}
            onChange={({ start, end }) => {
              form.setFieldValue('start', start)
              field.handleChange(end)
            }}
          />
        )}
      </form.Field>
      {hasTermStart && (
        <Field label="Repeats" hint="The first week of term is week 1, an odd week.">
          <SegmentedControl
            label="Repeats"
            options={WEEK_PARITY_OPTIONS}
            value={values.weekParity}
            onChange={(weekParity) => form.setFieldValue('weekParity', weekParity)}
          />
        </Field>
      )}
      <OverlapWarning draft={draft} values={values} slotId={slotId} />
      {DETAIL_FIELDS.map(({ name, label, hint }) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <SuggestionField
              label={label}
              hint={hint}
              placeholder="Optional"
              autoCapitalize="words"
              {...toTextFieldProps(field)}
              candidates={field.state.value ? draft.slots.flatMap((slot) => slot[name] ?? []) : []}
            />
          )}
        </form.Field>
      ))}
      <ColourPicker
        label="Subject colour"
        value={values.colour ?? subject?.colour ?? pickFreeColour(draft.subjects)}
        onChange={(colour) => form.setFieldValue('colour', colour)}
      />
    </>
  )
}
