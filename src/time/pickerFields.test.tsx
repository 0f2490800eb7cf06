import { act, fireEvent, render, screen } from '@testing-library/react-native'

import { ServicesContext } from '../services/ServicesContext'
import { createClockStore } from './clockStore'
import { DateField } from './DateField'
import { TimeField } from './TimeField'
import { ClockContext } from './useClock'

jest.useFakeTimers({ now: new Date('2027-01-11T10:20') })

function renderField(field, { uses24HourClock = true } = {}) {
  const DateTimePicker = jest.fn(() => null)
  render(
    <ServicesContext value={{ DateTimePicker }}>
      <ClockContext value={createClockStore({ uses24HourClock: () => uses24HourClock })}>{field}</ClockContext>
    </ServicesContext>,
  )
  return DateTimePicker
}

function openPicker(field) {
  const DateTimePicker = renderField(field)
  fireEvent.press(screen.getByRole('button', { name: /^Starts/ }))
  return DateTimePicker.mock.lastCall[0]
}

test('a time follows the 12-hour setting', () => {
  renderField(<TimeField label="Starts" value="14:05" />, { uses24HourClock: false })

  expect(screen.getByRole('button', { name: 'Starts, 2:05 pm' })).toBeOnTheScreen()
})

test('a confirmed time is passed to onChange', () => {
  const onChange = jest.fn()
  const pickerProps = openPicker(<TimeField label="Starts" value={null} onChange={onChange} />)

  act(() => pickerProps.onConfirm('11:15'))

  expect(onChange).toHaveBeenCalledWith('11:15')
})

test('dismissing the picker keeps the value', () => {
  const onChange = jest.fn()
  const pickerProps = openPicker(<TimeField label="Starts" value="09:00" onChange={onChange} />)

  act(() => pickerProps.onDismiss())

  expect(onChange).not.toHaveBeenCalled()
})

test.each([
  ['2027-01-18', 'Mon 18 Jan'],
  ['2026-12-14', '14 Dec 2026'],
])('the date %s reads "%s" in 2027', (value, expected) => {
  renderField(<DateField label="Starts" value={value} />)

  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test.each([
  [{}, '2027-01-11'],
  [{ minimumDate: '2027-02-01' }, '2027-02-01'],
  [{ maximumDate: '2027-01-04' }, '2027-01-04'],
])('an empty date field with the range %j opens on %s', (range, expected) => {
  const pickerProps = openPicker(<DateField label="Starts" value={null} {...range} />)

  expect(pickerProps.initialValue).toBe(expected)
})

test('an optional date can be cleared', () => {
  const onClear = jest.fn()
  renderField(<DateField label="Last day" value="2027-01-18" onClear={onClear} />)

  fireEvent.press(screen.getByRole('button', { name: 'Clear Last day' }))

  expect(onClear).toHaveBeenCalledTimes(1)
})
