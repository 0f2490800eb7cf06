import { revalidateLogic, useForm, useStore } from '@tanstack/react-form'
import { useState } from 'react'

import { joinDetails } from '../common/text'
import { useServices } from '../services/ServicesContext'
import { pickFreeColour } from '../timetable/draftEditing'
import { FormSheet } from '../ui/FormSheet'
import { Button } from '../ui/Button'
import { ColourPicker } from '../ui/ColourPicker'
import { Field } from '../ui/Field'
import { ListRow } from '../ui/ListRow'
import { RowGroup } from '../ui/RowGroup'
import { SubjectStripe } from '../ui/SubjectStripe'
import { SwitchRow } from '../ui/SwitchRow'
import { TextField } from '../ui/TextField'
import { toTextFieldProps } from '../ui/toTextFieldProps'
import { CellPhoto } from './CellPhoto'
import { describeRows, describeScannedName } from './reviewText'
import type { ReviewSubject, SubjectEdit } from './subjectEditing'
import { findMergeTarget, NEW_SUBJECT_MATCH, subjectFormSchema, toSubjectEdit } from './subjectFormValues'
import type { DraftPhoto } from './useDraftPhoto'

type SubjectSheetProps = {
  source: ReviewSubject
  subjects: ReviewSubject[]
  photo: DraftPhoto | null
  onSubmit(edit: SubjectEdit): void
  onClose(): void
}

export function SubjectSheet({ source, subjects, photo, onSubmit, onClose }: SubjectSheetProps) {
  const { device } = useServices()
  const { id, name, colour } = source.subject
  const otherSubjects = subjects.filter(({ subject }) => subject.id !== id)
  // After a scan, choosing another subject usually corrects a wrong match, and the attendance must then stay.
  const isScanMatch = source.isStored && source.scannedName !== null
  const [defaultValues] = useState({ name, colour, matchId: id, movesAttendance: !isScanMatch })
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: subjectFormSchema },
    onSubmit: ({ value }) => onSubmit(toSubjectEdit(source, otherSubjects, value, device.createUuid)),
  })
  const { values, isDirty } = useStore(form.store)
  const target = findMergeTarget(source, otherSubjects, values)

  function chooseMatch(matchId: string): void {
    const isNew = matchId === NEW_SUBJECT_MATCH
    form.setFieldValue('matchId', matchId)
    form.setFieldValue('name', isNew ? (source.scannedName ?? name) : name)
    form.setFieldValue('colour', isNew ? pickFreeColour(subjects.map(({ subject }) => subject)) : colour)
  }

  const getChoiceProps = (matchId: string) =>
    ({
      selection: 'radio',
      selected: matchId === (target?.subject.id ?? values.matchId),
      onPress: () => chooseMatch(matchId),
    }) as const

  const footer = (
    <>
      {target && source.isStored && (
        <SwitchRow
          title="Move its attendance too"
          subtitle={values.movesAttendance ? `Counts towards ${target.subject.name}` : `Stays under ${name}`}
          value={values.movesAttendance}
          onValueChange={(value) => form.setFieldValue('movesAttendance', value)}
        />
      )}
      <Button label={target ? 'Merge subjects' : 'Done'} onPress={() => void form.handleSubmit()} />
    </>
  )

  return (
    <FormSheet
      title="Edit subject"
      subtitle={joinDetails(describeRows(source.rows), describeScannedName(source))}
      isDirty={isDirty}
      onClose={onClose}
      footer={footer}
    >
      <CellPhoto photo={photo} row={source.rows[0]} />
      <form.Field name="name">
        {(field) => (
          <TextField
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            hint={target ? `Its classes become ${target.subject.name}.` : 'Changes on every day.'}
            {...toTextFieldProps(field)}
          />
        )}
      </form.Field>
      {(isScanMatch || otherSubjects.length > 0) && (
        <Field label="Same subject as">
          <RowGroup>
            <ListRow
              {...getChoiceProps(id)}
              title={isScanMatch ? name : 'No other subject'}
              subtitle={isScanMatch ? 'In your timetable. Its attendance carries on.' : undefined}
            />
            {isScanMatch && <ListRow {...getChoiceProps(NEW_SUBJECT_MATCH)} title="None, it's a new subject" />}
            {otherSubjects.map(({ subject, isStored }) => (
              <ListRow
                key={subject.id}
                {...getChoiceProps(subject.id)}
                title={subject.name}
                subtitle={joinDetails(subject.code, isStored && 'In your timetable')}
                leading={<SubjectStripe colour={subject.colour} />}
              />
            ))}
          </RowGroup>
        </Field>
      )}
      {!target && (
        <ColourPicker label="Colour" value={values.colour} onChange={(value) => form.setFieldValue('colour', value)} />
      )}
    </FormSheet>
  )
}
