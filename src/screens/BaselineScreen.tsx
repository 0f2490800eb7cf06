import { revalidateLogic, useForm, useStore } from '@tanstack/react-form'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import type { AttendanceBaseline } from '../api/generated/types.gen'
import { baselineFormSchema, createBaselineFormValues } from '../attendance/baselineForm'
import { BaselinePreview } from '../attendance/BaselinePreview'
import { selectSubjectAttendance } from '../attendance/subjectAttendance'
import { useSaveBaseline } from '../attendance/useSaveBaseline'
import { DiscardChangesGuard } from '../navigation/DiscardChangesGuard'
import type { StackScreenProps } from '../navigation/routeParams'
import { getSubjectPreference } from '../sync/applyPendingWrites'
import { useStudentData } from '../sync/UserSessionContext'
import { spacing } from '../theme/tokens'
import { DateField } from '../time/DateField'
import { useToday } from '../time/useClock'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'

const COUNT_FIELDS = [
  { name: 'attendedCount', label: 'Classes attended' },
  { name: 'heldCount', label: 'Classes held' },
] as const

export function BaselineScreen({ navigation, route }: StackScreenProps<'Baseline'>) {
  const today = useToday()
  const subject = useStudentData((data) => selectSubjectAttendance(data, route.params.subjectId)?.subject)
  const subjectId = subject?.id ?? route.params.subjectId
  const baseline = useStudentData(({ account }) => getSubjectPreference(account, subjectId).baseline)
  const saveBaseline = useSaveBaseline(subjectId)
  const [defaultValues] = useState(() => createBaselineFormValues(baseline, today))
  const [isSaved, setIsSaved] = useState(false)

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

  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  return (
    <Screen
      title="Match college record"
      subtitle={subject?.name}
      onBack={navigation.goBack}
      footer={<Button label="Save totals" onPress={() => void form.handleSubmit()} />}
    >
      <Text variant="callout" tone="muted">
        Started mid-term, or does your college show other figures? Enter its totals and Rollbell counts on from there.
      </Text>
      <View style={styles.counts}>
        {COUNT_FIELDS.map(({ name, label }) => (
          <form.Field key={name} name={name}>
            {(field) => (
              <TextField
                label={label}
                inputMode="numeric"
                selectTextOnFocus
                value={field.state.value}
                onChangeText={field.handleChange}
                error={field.state.meta.errors[0]?.message}
                style={styles.count}
              />
            )}
          </form.Field>
        ))}
      </View>
      <form.Field name="baselineDate">
        {(field) => (
          <DateField label="Held before" value={field.state.value} maximumDate={today} onChange={field.handleChange} />
        )}
      </form.Field>
      <Text variant="caption" tone="muted">
        Marks from this date on are added to the totals. Earlier marks are kept and not counted.
      </Text>
      <BaselinePreview subjectId={subjectId} values={values} />
      {baseline && (
        <Button variant="text" tone="danger" label="Remove these totals" onPress={() => void submitBaseline(null)} />
      )}
      <DiscardChangesGuard isActive={isDirty && !isSaved} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', gap: spacing.md },
  count: { flex: 1 },
})
