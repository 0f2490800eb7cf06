import { toInstant, toLocalDateTime } from '../time/calendar'
import type { DateTimePickerProps } from './services'

// No zone changes its offset on this date, so every wall-clock time exists on it.
const TIME_PICKER_DATE = '2001-01-10'

/** Converts the props to the `Date` values of the system picker. The date range includes both of its days. */
export function toSystemPickerProps({ mode, initialValue, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: toInstant(
      mode === 'date' ? { date: initialValue, time: '12:00' } : { date: TIME_PICKER_DATE, time: initialValue },
    ),
    minimumDate: minimumDate ? toInstant({ date: minimumDate, time: '00:00' }) : undefined,
    maximumDate: maximumDate ? toInstant({ date: maximumDate, time: '23:59' }) : undefined,
  }
}

export function fromSystemPickerValue(mode: DateTimePickerProps['mode'], value: Date): string {
  return toLocalDateTime(value)[mode]
}
