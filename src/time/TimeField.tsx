import { PickerField } from '../ui/PickerField'
import type { LocalTime } from './calendar'
import { useTimeFormat } from './useClock'
import { useDateTimePicker } from './useDateTimePicker'

const DEFAULT_PICKER_TIME = '09:00'

type TimeFieldProps = {
  label: string
  value: LocalTime | null
  onChange(value: LocalTime): void
  error?: string
  placeholder?: string
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { formatTime } = useTimeFormat()
  const { openPicker, picker } = useDateTimePicker({
    mode: 'time',
    title: fieldProps.label,
    initialValue: value || DEFAULT_PICKER_TIME,
    onConfirm: onChange,
  })

  return (
    <>
      <PickerField {...fieldProps} value={value && formatTime(value)} icon="time-outline" onPress={openPicker} />
      {picker}
    </>
  )
}
