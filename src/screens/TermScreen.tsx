import { useForm, useStore } from '@tanstack/react-form'
import { useState } from 'react'

import { DiscardChangesGuard } from '../navigation/DiscardChangesGuard'
import type { StackScreenProps } from '../navigation/routeParams'
import { DateField } from '../time/DateField'
import { useToday } from '../time/useClock'
import { pickChangedFields } from '../timetable/draftEditing'
import { NewTermSheet } from '../timetable/NewTermSheet'
import { PublishFeedback } from '../timetable/PublishFeedback'
import { createTermDatesSchema, type TermDates } from '../timetable/termFormValues'
import { TermProgress } from '../timetable/TermProgress'
import { useLeaveAfterSave } from '../timetable/useLeaveAfterSave'
import { usePublishTimetable } from '../timetable/usePublishTimetable'
import { Button } from '../ui/Button'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { Screen } from '../ui/Screen'
import { SectionLabel } from '../ui/SectionLabel'

const DATE_FIELDS = [
  { name: 'termStart', label: 'First day' },
  { name: 'termEnd', label: 'Last day' },
] as const

export function TermScreen({ navigation }: StackScreenProps<'Term'>) {
  const today = useToday()
  const publisher = usePublishTimetable()
  const { termStart, termEnd } = publisher.baseTimetable
  const { isLeaving, leaveScreen } = useLeaveAfterSave()
  const [initialDates] = useState<TermDates>({ termStart, termEnd })
  const [isStartingTerm, setIsStartingTerm] = useState(false)
  const form = useForm({
    defaultValues: initialDates,
    validators: { onChange: createTermDatesSchema(publisher.baseTimetable) },
    async onSubmit({ value }) {
      const edit = { ...pickChangedFields(initialDates, value), subjects: [], slots: [] }
      if (await publisher.publishEdit(() => edit)) leaveScreen('Term dates saved')
    },
  })
  const dates = useStore(form.store, (state) => state.values)
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const submitForm = (): void => void form.handleSubmit()

  const footer = (
    <>
      <PublishFeedback publisher={publisher} onRetry={submitForm} />
      <Button
        label="Save dates"
        disabled={!isDirty || isLeaving}
        loading={publisher.isPublishing}
        onPress={submitForm}
      />
    </>
  )

  return (
    <Screen title="Term" subtitle="When classes begin and end" onBack={navigation.goBack} footer={footer}>
      <TermProgress dates={dates} today={today} />
      {DATE_FIELDS.map(({ name, label }) => (
        <form.Field key={name} name={name}>
          {(field) => (
            <DateField
              label={label}
              placeholder="Not set"
              value={field.state.value}
              error={field.state.meta.errors[0]?.message}
              onChange={field.handleChange}
              onClear={() => field.handleChange(null)}
            />
          )}
        </form.Field>
      ))}
      <SectionLabel title="When this term is over" />
      <RowGroup>
        <ListRow
          icon="leaf-outline"
          title="Start a new term"
          subtitle="Put this one away and count from zero"
          onPress={() => setIsStartingTerm(true)}
        />
      </RowGroup>
      {isStartingTerm && !isLeaving && (
        <NewTermSheet
          onStarted={() => leaveScreen('The new term is set up')}
          onClose={() => setIsStartingTerm(false)}
        />
      )}
      <DiscardChangesGuard isActive={isDirty && !isLeaving} />
    </Screen>
  )
}
