import { useStore } from '@tanstack/react-form'
import { StyleSheet, View } from 'react-native'

import type { HolidayScope } from '../api/generated/types.gen'
import { useStudentData } from '../sync/UserSessionContext'
import { sizes, spacing } from '../theme/tokens'
import { addDays } from '../time/calendar'
import { DateField } from '../time/DateField'
import { Field } from '../ui/Field'
import { SegmentedControl, type SegmentedOption } from '../ui/SegmentedControl'
import { TextField } from '../ui/TextField'
import { useFontScale } from '../ui/useFontScale'
import { findRangeError, getDateRange, MAX_HOLIDAY_DAY_COUNT } from './holidayForm'
import type { HolidayForm } from './useHolidayForm'

const SCOPE_OPTIONS: SegmentedOption<HolidayScope>[] = [
  { value: 'section', label: 'My section', icon: 'people-outline' },
  { value: 'batch', label: 'Whole batch', icon: 'school-outline' },
]

export function HolidayFormFields({ form }: { form: HolidayForm }) {
  const section = useStudentData(({ account }) => account.section)
  const startDate = useStore(form.store, ({ values }) => values.startDate)
  // Shown before any submit, because a first day moved past the last one also removes the preview.
  const rangeError = useStore(form.store, ({ values }) => findRangeError(getDateRange(values)))
  const dateFieldStyle = { flexGrow: 1, flexBasis: sizes.rowTextMinWidth * useFontScale() }

  return (
    <>
      <form.Field name="name">
        {({ state, handleChange }) => (
          <TextField
            label="Name"
            placeholder={section ? 'Such as Founders Day' : 'Such as Mid-term break'}
            autoCapitalize="words"
            returnKeyType="done"
            value={state.value}
            onChangeText={handleChange}
            error={state.meta.errors[0]?.message}
          />
        )}
      </form.Field>
      <View style={styles.dates}>
        <View style={dateFieldStyle}>
          <form.Field name="startDate">
            {({ state, handleChange }) => (
              <DateField
                label="First day"
                value={state.value}
                onChange={handleChange}
                error={state.meta.errors[0]?.message}
              />
            )}
          </form.Field>
        </View>
        <View style={dateFieldStyle}>
          <form.Field name="endDate">
            {({ state, handleChange }) => (
              <DateField
                label="Last day"
                placeholder="Same day"
                value={state.value}
                minimumDate={startDate}
                maximumDate={addDays(startDate, MAX_HOLIDAY_DAY_COUNT - 1)}
                onChange={handleChange}
                onClear={() => handleChange(null)}
                error={rangeError ?? undefined}
              />
            )}
          </form.Field>
        </View>
      </View>
      {section && (
        <form.Field name="scope">
          {({ state, handleChange }) => (
            <Field
              label="Who has the day off?"
              hint={
                state.value === 'batch'
                  ? `Every section of ${section.batchName}. Each can opt out.`
                  : `Everyone in ${section.batchName}, ${section.name}.`
              }
            >
              <SegmentedControl
                label="Who has the day off?"
                options={SCOPE_OPTIONS}
                value={state.value}
                onChange={handleChange}
              />
            </Field>
          )}
        </form.Field>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
})
