import { type CSSProperties, type FormEvent, useState } from 'react'
import { Modal } from 'react-native'

import type { DateTimePickerProps } from '../../src/services/services'

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, initialValue, minimumDate, maximumDate, onConfirm, onDismiss } = props
  const [value, setValue] = useState(initialValue)

  function submitValue(event: FormEvent): void {
    event.preventDefault()
    onConfirm(value)
  }

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <form data-testid="date-time-picker" style={FORM_STYLE} onSubmit={submitValue}>
        {title}
        <input
          required
          aria-label={title}
          type={mode}
          min={minimumDate}
          max={maximumDate}
          value={value}
          onChange={(event) => setValue(event.target.value)}
        />
        <button type="submit">OK</button>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
      </form>
    </Modal>
  )
}

const FORM_STYLE: CSSProperties = {
  display: 'grid',
  gap: 12,
  margin: 'auto',
  padding: 24,
  borderRadius: 16,
  background: 'Canvas',
  color: 'CanvasText',
  font: '16px system-ui',
  boxShadow: '0 0 0 100vmax rgb(0 0 0 / 45%)',
}
