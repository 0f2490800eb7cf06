import { type ReactNode, useState } from 'react'
import { Keyboard } from 'react-native'

import type { DateTimePickerProps } from '../services/services'
import { useServices } from '../services/ServicesContext'

type PickerOptions = Omit<DateTimePickerProps, 'onDismiss'>

/** The caller renders `picker`, which is null while the picker is closed. */
export function useDateTimePicker({ onConfirm, ...pickerProps }: PickerOptions): {
  openPicker(): void
  picker: ReactNode
} {
  const { DateTimePicker } = useServices()
  const [isOpen, setIsOpen] = useState(false)

  function openPicker(): void {
    Keyboard.dismiss()
    setIsOpen(true)
  }

  function confirmValue(value: string): void {
    setIsOpen(false)
    onConfirm(value)
  }

  return {
    openPicker,
    picker: isOpen ? (
      <DateTimePicker {...pickerProps} onConfirm={confirmValue} onDismiss={() => setIsOpen(false)} />
    ) : null,
  }
}
