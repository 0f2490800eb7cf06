import { revalidateLogic, useForm, useStore } from '@tanstack/react-form'
import { useState } from 'react'

import type { Subject } from '../api/generated/types.gen'
import { Button } from '../ui/Button'
import { ColourPicker } from '../ui/ColourPicker'
import { TextField } from '../ui/TextField'
import { toTextFieldProps } from '../ui/toTextFieldProps'
import { pickChangedFields, updateSubject } from './draftEditing'
import { FormSheet } from '../ui/FormSheet'
import { MergeSubjectSheet } from './MergeSubjectSheet'
import { PublishFeedback } from './PublishFeedback'
import { createSubjectFormSchema } from './subjectFormValues'
import { listSubjects } from './subjects'
import { createDraft } from './timetableDraft'
import { usePublishTimetable } from './usePublishTimetable'

const TEXT_FIELDS = [
  { name: 'name', label: 'Name', hint: 'Renaming keeps its attendance.', autoCapitalize: 'words' },
  { name: 'code', label: 'Code', placeholder: 'Optional', autoCapitalize: 'characters' },
] as const

export function SubjectSheet({ subject, onClose }: { subject: Subject; onClose(): void }) {
  const publisher = usePublishTimetable()
  const [isMerging, setIsMerging] = useState(false)
  const subjects = listSubjects(publisher.baseTimetable)
  const schema = createSubjectFormSchema(subject, subjects)
  const form = useForm({
    defaultValues: { name: subject.name, code: subject.code ?? '', colour: subject.colour },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value }) {
      const changes = { ...pickChangedFields(subject, { ...subject, ...schema.parse(value) }), id: subject.id }
      if (await publisher.publishDraft((timetable) => updateSubject(createDraft(timetable), changes))) onClose()
    },
  })
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const submitForm = (): void => void form.handleSubmit()

  const footer = (
    <>
      {!isMerging && <PublishFeedback publisher={publisher} onRetry={submitForm} />}
      <Button label="Save subject" loading={publisher.isPublishing} onPress={submitForm} />
    </>
  )

  return (
    <FormSheet title="Edit subject" isDirty={isDirty} onClose={onClose} footer={footer}>
      {TEXT_FIELDS.map(({ name, ...fieldProps }) => (
        <form.Field key={name} name={name}>
          {(field) => <TextField {...fieldProps} {...toTextFieldProps(field)} />}
        </form.Field>
      ))}
      <form.Field name="colour">
        {(field) => <ColourPicker label="Colour" value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      {subjects.length > 1 && (
        <Button
          variant="text"
          icon="git-merge-outline"
          label="Merge into another subject"
          onPress={() => setIsMerging(true)}
        />
      )}
      {isMerging && (
        <MergeSubjectSheet
          source={subject}
          publisher={publisher}
          onMerged={onClose}
          onClose={() => setIsMerging(false)}
        />
      )}
    </FormSheet>
  )
}
