import { useForm, useStore } from '@tanstack/react-form'
import { useState } from 'react'

import { startTerm } from '../api/generated/sdk.gen'
import { useStudentData, useUserSession } from '../sync/UserSessionContext'
import { DateField } from '../time/DateField'
import { useToday } from '../time/useClock'
import { Button } from '../ui/Button'
import { ConfirmSheet } from '../ui/ConfirmSheet'
import { RowGroup } from '../ui/RowGroup'
import { SwitchRow } from '../ui/SwitchRow'
import { FormSheet } from '../ui/FormSheet'
import { NewTermEffects } from './NewTermEffects'
import { selectTimetable } from './schedule'
import { newTermSchema, type NewTermValues } from './termFormValues'
import { useAcknowledgeTimetable } from './useAcknowledgedTimetable'
import { useTimetableMutation } from './useTimetableMutation'

export function NewTermSheet({ onStarted, onClose }: { onStarted(): void; onClose(): void }) {
  const { sync } = useUserSession()
  const today = useToday()
  const acknowledgeTimetable = useAcknowledgeTimetable()
  // The id is fixed, so that a retry after a lost reply is refused and cannot start a second term.
  const [timetable] = useState(useStudentData(selectTimetable))
  const [isConfirming, setIsConfirming] = useState(false)
  const form = useForm({
    defaultValues: { termStart: today, termEnd: null, copiesClasses: false } as NewTermValues,
    validators: { onChange: newTermSchema },
    onSubmit: () => setIsConfirming(true),
  })
  const values = useStore(form.store, (state) => state.values)
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const mutation = useTimetableMutation((client, term: NewTermValues) => {
    const body = { ...term, baseVersion: selectTimetable(sync.requireData()).version, localDate: today }
    return startTerm({ client, path: { timetableId: timetable.id }, body })
  })

  function confirmTerm(): void {
    mutation.mutate(values, {
      onSuccess(newTimetable) {
        acknowledgeTimetable(newTimetable)
        onStarted()
      },
      onError() {
        if (selectTimetable(sync.requireData()).id !== timetable.id) onStarted()
      },
    })
  }

  return (
    <FormSheet
      title="Start a new term"
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label="Continue" onPress={() => void form.handleSubmit()} />}
    >
      <form.Field name="termStart">
        {(field) => <DateField label="New term starts" value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="termEnd">
        {(field) => (
          <DateField
            label="New term ends"
            placeholder="Optional"
            value={field.state.value}
            minimumDate={values.termStart}
            error={field.state.meta.errors[0]?.message}
            onChange={field.handleChange}
            onClear={() => field.handleChange(null)}
          />
        )}
      </form.Field>
      <RowGroup>
        <SwitchRow
          title="Keep the same classes"
          subtitle="Turn off to begin with an empty week"
          value={values.copiesClasses}
          onValueChange={(copiesClasses) => form.setFieldValue('copiesClasses', copiesClasses)}
        />
      </RowGroup>
      <ConfirmSheet
        visible={isConfirming}
        title="End this term today?"
        message={`${timetable.ownerType === 'section' ? 'Everyone in your section' : 'You'} will see this. It can't be undone.`}
        confirmLabel="Start new term"
        destructive
        loading={mutation.isPending}
        error={mutation.errorMessage}
        onConfirm={confirmTerm}
        onClose={() => setIsConfirming(false)}
      >
        <NewTermEffects {...values} />
      </ConfirmSheet>
    </FormSheet>
  )
}
