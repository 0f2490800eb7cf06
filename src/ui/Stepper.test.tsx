import { fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'

import { Stepper } from './Stepper'

function GoalStepper({ initialValue }) {
  const [value, setValue] = useState(initialValue)
  return <Stepper label="Goal" value={value} onChange={setValue} min={50} max={100} step={5} />
}

test('a step past the maximum stops at the maximum', () => {
  render(<GoalStepper initialValue={98} />)

  fireEvent.press(screen.getByRole('button', { name: 'Increase Goal' }))

  expect(screen.getByLabelText('Goal')).toHaveDisplayValue('100')
})

test('a first digit below the minimum stays while typing', () => {
  render(<GoalStepper initialValue={75} />)

  fireEvent.changeText(screen.getByLabelText('Goal'), '8')

  expect(screen.getByLabelText('Goal')).toHaveDisplayValue('8')
})

test('a typed value above the maximum shows the limit', () => {
  render(<GoalStepper initialValue={75} />)

  fireEvent.changeText(screen.getByLabelText('Goal'), '150')

  expect(screen.getByText('The most you can enter is 100.')).toBeOnTheScreen()
})

test('an emptied input returns to its value on blur', () => {
  render(<GoalStepper initialValue={75} />)

  fireEvent.changeText(screen.getByLabelText('Goal'), '')
  fireEvent(screen.getByLabelText('Goal'), 'blur')

  expect(screen.getByLabelText('Goal')).toHaveDisplayValue('75')
})
