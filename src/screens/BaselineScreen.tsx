import { revalidateLogic, useForm, useStore } from '@tanstack/react-form'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { AttendanceBaseline } from '../api/generated/types.gen'
import { BaselineDateWarning } from '../attendance/BaselineDateWarning'
import { baselineFormSchema, createBaselineFormValues } from '../attendance/baselineForm'
import { BaselinePreview } from '../attendance/BaselinePreview'
import { selectSubjectAttendance } from '../attendance/subjectAttendance'
import { selectNextSubjectIdWithoutBaseline, selectSubjectBaseline } from '../attendance/subjectBaseline'
import { useSaveBaseline } from '../attendance/useSaveBaseline'
import { DiscardChangesGuard } from '../navigation/DiscardChangesGuard'
import type { StackScreenProps } from '../navigation/routeParams'
import { useStudentData } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import { DateField } from '../time/DateField'
import { useToday } from '../time/useClock'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { toTextFieldProps } from '../ui/toTextFieldProps'
import { useNeedsStackedLayout } from '../ui/useNeedsStackedLayout'

const COUNT_FIELDS = [
  { name: 'attendedCount', label: 'Classes attended' },
  { name: 'heldCount', label: 'Classes held' },
] as const

export function BaselineScreen({ navigation, route }: StackScreenProps<'Baseline'>) {
  const today = useToday()
  const isStacked = useNeedsStackedLayout()
  const subject = useStudentData((data) => selectSubjectAttendance(data, route.params.subjectId)?.subject)
  const subjectId = subject?.id ?? route.params.subjectId
  const baseline = useStudentData((data) => selectSubjectBaseline(data, subjectId))
  const nextSubjectId = useStudentData((data) => selectNextSubjectIdWithoutBaseline(data, subjectId))
  const saveBaseline = useSaveBaseline(subjectId)
  const [defaultValues] = useState(() => createBaselineFormValues(baseline, route.params.defaultDate ?? today))
  const [isSaved, setIsSaved] = useState(false)
  const [opensNext, setOpensNext] = useState(false)

  async function submitBaseline(nextBaseline: AttendanceBaseline | null): Promise<void> {
    setIsSaved(await saveBaseline(nextBaseline))
  }

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: baselineFormSchema },
    onSubmit: ({ value }) => submitBaseline(baselineFormSchema.parse(value)),
  })
  const values = useStore(form.store, (state) => state.values)
  const isDirty = useStore(form.store, (state) => !state.isDefaultValue)
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting)

  useEffect(() => {
    if (!isSaved) return
    if (opensNext && nextSubjectId)
      navigation.replace('Baseline', { subjectId: nextSubjectId, defaultDate: values.baselineDate })
    else navigation.goBack()
  }, [isSaved, opensNext, nextSubjectId, values.baselineDate, navigation])

  function submitForm(options: { opensNext: boolean }): void {
    setOpensNext(options.opensNext)
    void form.handleSubmit()
  }

  function removeBaseline(): void {
    setOpensNext(false)
    void submitBaseline(null)
  }

  const isBusy = isSubmitting || isSaved
  const footer = (
    <ButtonRow>
      {nextSubjectId && (
        <Button
          variant="secondary"
          label="Save and next"
          disabled={isBusy}
          onPress={() => submitForm({ opensNext: true })}
        />
      )}
      <Button label="Save totals" loading={isBusy} onPress={() => submitForm({ opensNext: false })} />
    </ButtonRow>
  )

  return (
    <Screen title="Match college record" onBack={navigation.goBack} footer={footer}>
      <Text role="heading" variant="headline">
        {subject?.name}
      </Text>
      <Text variant="callout" tone="muted">
        Started mid-term, or does your college show other figures? Enter its totals and Rollbell counts on from there.
      </Text>
      <View style={[styles.counts, isStacked && styles.stackedCounts]}>
        {COUNT_FIELDS.map(({ name, label }) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <TextField
                {...toTextFieldProps(field)}
                label={label}
                inputMode="numeric"
                selectTextOnFocus
                style={!isStacked && styles.count}
              />
            )}
          </form.Field>
        ))}
      </View>
      {isDirty && (
        <BaselineDateWarning
          subjectId={subjectId}
          values={values}
          onUseToday={() => form.setFieldValue('baselineDate', today)}
        />
      )}
      <form.Field name="baselineDate">
        {(field) => (
          <DateField label="Held before" value={field.state.value} maximumDate={today} onChange={field.handleChange} />
        )}
      </form.Field>
      <Text variant="caption" tone="muted">
        Marks from this date on are added to the totals. Earlier marks are kept and not counted.
      </Text>
      <BaselinePreview subjectId={subjectId} values={values} />
      {baseline && <Button variant="text" tone="danger" label="Remove these totals" onPress={removeBaseline} />}
      <DiscardChangesGuard isActive={isDirty && !isSaved} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.md },
  stackedCounts: { flexDirection: 'column' },
  count: { flex: 1 },
})
