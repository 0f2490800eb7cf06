import { StyleSheet, View } from 'react-native'

import { Button } from '../ui/Button'
import { PickerField } from '../ui/PickerField'
import type { LocalDate } from './calendar'
import { formatDate } from './format'
import { useToday } from './useClock'
import { useDateTimePicker } from './useDateTimePicker'

type DateRange = { minimumDate?: LocalDate; maximumDate?: LocalDate }

type DateFieldProps = DateRange & {
  label: string
  value: LocalDate | null
  onChange(value: LocalDate): void
  /** Makes the date optional: a Clear button shows while there is a value. */
  onClear?(): void
  error?: string
  placeholder?: string
}

function clampDate(date: LocalDate, { minimumDate, maximumDate }: DateRange): LocalDate {
  if (minimumDate && date < minimumDate) return minimumDate
  return maximumDate && date > maximumDate ? maximumDate : date
}

export function DateField({ value, onChange, onClear, minimumDate, maximumDate, ...fieldProps }: DateFieldProps) {
  const today = useToday()
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: fieldProps.label,
    // The iOS picker shows the nearest allowed date without reporting it as a change.
    initialValue: clampDate(value || today, { minimumDate, maximumDate }),
    minimumDate,
    maximumDate,
    onConfirm: onChange,
  })
  const isThisYear = value?.slice(0, 4) === today.slice(0, 4)

  return (
    <View>
      <PickerField
        {...fieldProps}
        value={value && formatDate(value, isThisYear ? 'short' : 'withYear')}
        icon="calendar-outline"
        onPress={openPicker}
      />
      {value && onClear ? (
        <Button
          variant="text"
          label="Clear"
          aria-label={`Clear ${fieldProps.label}`}
          onPress={onClear}
          style={styles.clear}
        />
      ) : null}
      {picker}
    </View>
  )
}

const styles = StyleSheet.create({ clear: { alignSelf: 'flex-end' } })
