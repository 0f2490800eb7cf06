import { useStore } from '@tanstack/react-form'
import { useRef, useState } from 'react'
import type { ScrollView } from 'react-native'

import { DiscardChangesGuard } from '../navigation/DiscardChangesGuard'
import type { StackScreenProps } from '../navigation/routeParams'
import { getWeekday } from '../time/calendar'
import { formatWeekday } from '../time/format'
import { useToday } from '../time/useClock'
import { findSubjectByName } from '../timetable/draftEditing'
import { PublishConfirmSheet } from '../timetable/PublishConfirmSheet'
import { PublishFeedback } from '../timetable/PublishFeedback'
import { SlotFormFields } from '../timetable/SlotFormFields'
import { useSlotEditor } from '../timetable/useSlotEditor'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Screen } from '../ui/Screen'

export function SlotEditScreen({ navigation, route }: StackScreenProps<'SlotEdit'>) {
  const today = useToday()
  const editor = useSlotEditor(route.params.slotId, route.params.weekday ?? getWeekday(today))
  const { form, draft, slot, publisher } = editor
  const scrollRef = useRef<ScrollView>(null)
  const [isDeleting, setIsDeleting] = useState(false)
  const [addsAnother, setAddsAnother] = useState(false)
  const subjectName = useStore(form.store, (state) => state.values.subjectName)
  const createsSubject = slot && subjectName.trim() !== '' && !findSubjectByName(draft.subjects, subjectName)
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting)

  async function submitForm(options: { addsAnother: boolean }): Promise<void> {
    setAddsAnother(options.addsAnother)
    await form.handleSubmit(options)
    if (options.addsAnother || !form.state.isValid) scrollRef.current?.scrollTo({ y: 0 })
  }

  const footer = (
    <>
      {!isDeleting && <PublishFeedback publisher={publisher} onRetry={() => void submitForm({ addsAnother })} />}
      <ButtonRow>
        {!slot && (
          <Button
            variant="text"
            label="Save and add another"
            loading={isSubmitting && addsAnother}
            disabled={isSubmitting || editor.isLeaving}
            onPress={() => void submitForm({ addsAnother: true })}
          />
        )}
        <Button
          label="Save class"
          loading={isSubmitting && !addsAnother}
          disabled={isSubmitting || editor.isLeaving}
          onPress={() => void submitForm({ addsAnother: false })}
        />
      </ButtonRow>
    </>
  )

  return (
    <Screen
      title={slot ? 'Edit class' : 'Add a class'}
      subtitle={
        publisher.baseTimetable.ownerType === 'section' ? 'For everyone in your section' : 'In your own timetable'
      }
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={footer}
    >
      <SlotFormFields
        form={form}
        draft={draft}
        slotId={slot?.id}
        hasTermStart={publisher.baseTimetable.termStart !== null}
        subjectHint={
          createsSubject ? 'This makes a new subject. To rename one and keep its attendance, use Subjects.' : undefined
        }
      />
      {slot && (
        <Button
          variant="secondary"
          tone="danger"
          icon="trash-outline"
          label="Delete class"
          onPress={() => setIsDeleting(true)}
        />
      )}
      {slot && isDeleting && !editor.isLeaving && (
        <PublishConfirmSheet
          publisher={publisher}
          title="Delete this class?"
          message={`${editor.initialValues.subjectName} is taken off ${formatWeekday(slot.weekday)}s from today. Attendance already marked is kept.`}
          confirmLabel="Delete"
          onConfirm={() => void editor.deleteSlot()}
          onClose={() => setIsDeleting(false)}
        />
      )}
      <DiscardChangesGuard isActive={editor.hasUnsavedChanges} />
    </Screen>
  )
}
