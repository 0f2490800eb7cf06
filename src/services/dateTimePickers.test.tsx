import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Platform, TurboModuleRegistry } from 'react-native'

jest.useFakeTimers()
jest.mock('./expoDevice', () => ({ expoDevice: { uses24HourClock: () => true } }))

// Only the native modules are replaced, so the library's own JavaScript runs.
const nativeDialog = { open: jest.fn(), dismiss: jest.fn() }
const { getEnforcing } = TurboModuleRegistry
TurboModuleRegistry.getEnforcing = (name) => (/^RNC\w+Picker$/.test(name) ? nativeDialog : getEnforcing(name))
const { AndroidDateTimePicker } = jest.requireActual('./AndroidDateTimePicker')
const { IosDateTimePicker } = jest.requireActual('./IosDateTimePicker')

const toTimestamp = (localDateTime) => new Date(localDateTime).getTime()

function createProps(overrides) {
  return {
    mode: 'date',
    title: 'Date',
    initialValue: '2027-01-11',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  }
}

if (Platform.OS === 'ios') {
  const selectValue = (localDateTime) =>
    fireEvent(screen.getByTestId('system-picker'), 'change', { nativeEvent: { timestamp: toTimestamp(localDateTime) } })

  test.each([
    ['date', '2027-01-11', '2027-01-15'],
    ['time', '09:00', '22:30'],
  ])('Done confirms the selected %s in local time', (mode, initialValue, expected) => {
    const props = createProps({ mode, initialValue })
    render(<IosDateTimePicker {...props} />)

    selectValue('2027-01-15T22:30')
    fireEvent.press(screen.getByRole('button', { name: 'Done' }))

    expect(props.onConfirm).toHaveBeenCalledWith(expected)
  })

  test('Close discards the selection', () => {
    const props = createProps()
    render(<IosDateTimePicker {...props} />)

    selectValue('2027-01-15T22:30')
    fireEvent.press(screen.getByRole('button', { name: 'Close' }))

    expect(props.onDismiss).toHaveBeenCalledTimes(1)
    expect(props.onConfirm).not.toHaveBeenCalled()
  })
} else {
  let closeDialog

  beforeEach(() => {
    nativeDialog.open.mockReset().mockReturnValue(new Promise((resolve) => (closeDialog = resolve)))
    nativeDialog.dismiss.mockReset().mockResolvedValue(true)
  })

  test('new props do not reopen the dialog', () => {
    render(<AndroidDateTimePicker {...createProps()} />)

    screen.rerender(<AndroidDateTimePicker {...createProps({ initialValue: '2027-01-12' })} />)

    expect(nativeDialog.open).toHaveBeenCalledTimes(1)
  })

  test('the selection reaches the latest onConfirm in local time', async () => {
    const latestProps = createProps()
    render(<AndroidDateTimePicker {...createProps()} />)
    screen.rerender(<AndroidDateTimePicker {...latestProps} />)

    await act(async () => closeDialog({ action: 'dateSetAction', timestamp: toTimestamp('2027-01-15T22:30') }))

    expect(latestProps.onConfirm).toHaveBeenCalledWith('2027-01-15')
  })

  test('the date range includes the whole of its first and last day', () => {
    render(<AndroidDateTimePicker {...createProps({ minimumDate: '2027-01-11', maximumDate: '2027-01-12' })} />)

    expect(nativeDialog.open.mock.lastCall[0]).toMatchObject({
      minimumDate: toTimestamp('2027-01-11T00:00'),
      maximumDate: toTimestamp('2027-01-12T23:59'),
    })
  })

  test('Cancel dismisses the picker', async () => {
    const props = createProps()
    render(<AndroidDateTimePicker {...props} />)

    await act(async () => closeDialog({ action: 'dismissedAction' }))

    expect(props.onDismiss).toHaveBeenCalledTimes(1)
  })

  test('unmounting closes the dialog', () => {
    render(<AndroidDateTimePicker {...createProps()} />).unmount()

    expect(nativeDialog.dismiss).toHaveBeenCalledTimes(1)
  })
}
