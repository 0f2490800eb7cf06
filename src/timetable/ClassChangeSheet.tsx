import { useForm, useStore } from '@tanstack/react-form'

import type { Slot, SlotOverrideRequest } from '../api/generated/types.gen'
import { formatDate } from '../time/format'
import { Button } from '../ui/Button'
import { ErrorMessage } from '../ui/ErrorMessage'
import { TextField } from '../ui/TextField'
import { toTextFieldProps } from '../ui/toTextFieldProps'
import { FormSheet } from '../ui/FormSheet'
import type { Occurrence } from './occurrences'
import { buildSlotOverride, classChangeSchema } from './oneOffChanges'
import { TimeRangeFields } from './TimeRangeFields'
import { useSlotOverrideMutation } from './useOverrideMutations'

type Props = { slot: Slot; occurrence: Occurrence; onClose(): void }

/** Cancels one class on one date, or changes its time or room. */
export function ClassChangeSheet({ slot, occurrence, onClose }: Props) {
  const mutation = useSlotOverrideMutation(occurrence)
  const saveOverride = (override: SlotOverrideRequest | null): void => mutation.mutate(override, { onSuccess: onClose })
  const form = useForm({
    defaultValues: { start: occurrence.start, end: occurrence.end, room: occurrence.room ?? '' },
    validators: { onChange: classChangeSchema },
    onSubmit: ({ value }) => saveOverride(buildSlotOverride(slot, value)),
  })
  const { start, end } = useStore(form.store, (state) => state.values)
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const isCancelling = mutation.variables?.isCancelled === true

  const footer = (
    <>
      {mutation.errorMessage ? <ErrorMessage message={mutation.errorMessage} /> : null}
      <Button
        label="Save for this day"
        disabled={!isDirty || mutation.isPending}
        loading={mutation.isPending && !isCancelling}
        onPress={() => void form.handleSubmit()}
      />
      <Button
        variant="secondary"
        tone="danger"
        icon="close-circle-outline"
        label="Cancel this class"
        disabled={mutation.isPending}
        loading={mutation.isPending && isCancelling}
        onPress={() => saveOverride({ isCancelled: true })}
      />
    </>
  )

  return (
    <FormSheet
      title={occurrence.subject.name}
      subtitle={`Only on ${formatDate(occurrence.date, 'long')}. Other weeks stay the same.`}
      isDirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
      <TimeRangeFields
        value={{ start, end }}
        onChange={(range) => {
          form.setFieldValue('start', range.start)
          form.setFieldValue('end', range.end)
        }}
      />
      <form.Field name="room">
        {(field) => (
          <TextField
            label="Room"
            placeholder={slot.room ?? 'Optional'}
            autoCorrect={false}
            {...toTextFieldProps(field)}
          />
        )}
      </form.Field>
    </FormSheet>
  )
}
