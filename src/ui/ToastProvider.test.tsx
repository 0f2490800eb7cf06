import { act, fireEvent, renderHook, screen } from '@testing-library/react-native'

import { ToastProvider, useToast } from './ToastProvider'

jest.useFakeTimers()

function renderToastProvider() {
  const { result } = renderHook(useToast, { wrapper: ToastProvider })
  return (options) => act(() => result.current.showToast(options))
}

test('a toast disappears after four seconds', () => {
  const showToast = renderToastProvider()
  showToast({ message: 'Saved' })

  act(() => jest.advanceTimersByTime(4000))

  expect(screen.queryByText('Saved')).toBeNull()
})

test('a second toast restarts the timeout', () => {
  const showToast = renderToastProvider()
  showToast({ message: 'Saved' })
  act(() => jest.advanceTimersByTime(3000))

  showToast({ message: 'Saved' })
  act(() => jest.advanceTimersByTime(3000))

  expect(screen.getByText('Saved')).toBeOnTheScreen()
})

test('the action belongs to the latest toast', () => {
  const showToast = renderToastProvider()
  const undo = jest.fn()
  showToast({ message: 'Marked present', action: { label: 'Undo', onPress: () => undo('present') } })
  showToast({ message: 'Marked absent', action: { label: 'Undo', onPress: () => undo('absent') } })

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }))

  expect(undo.mock.calls).toEqual([['absent']])
})
