import { fireEvent, render, screen } from '@testing-library/react-native'

import { ConfirmSheet } from './ConfirmSheet'

jest.useFakeTimers()

function renderSheet({ loading }) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() }
  render(<ConfirmSheet visible title="Delete holiday?" confirmLabel="Delete" loading={loading} {...handlers} />)
  return handlers
}

test('Android Back closes the sheet', () => {
  const { onClose } = renderSheet({ loading: false })

  fireEvent(screen.getByText('Delete holiday?'), 'requestClose')

  expect(onClose).toHaveBeenCalledTimes(1)
})

test('the sheet stays open while its action runs', () => {
  const { onClose } = renderSheet({ loading: true })

  fireEvent.press(screen.getByRole('button', { name: 'Close' }))

  expect(onClose).toHaveBeenCalledTimes(0)
})

test('a running action cannot be confirmed again', () => {
  const { onConfirm } = renderSheet({ loading: true })

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }))

  expect(onConfirm).toHaveBeenCalledTimes(0)
})
