import { fireEvent, render, screen } from '@testing-library/react-native'

import { CodeInput } from './CodeInput'

function enterCode(text) {
  const onComplete = jest.fn()
  render(<CodeInput label="Code" value="" onChangeText={jest.fn()} onComplete={onComplete} />)
  fireEvent.changeText(screen.getByLabelText('Code'), text)
  return onComplete
}

test('a pasted code with spaces completes with its six digits', () => {
  expect(enterCode(' 481 027\n').mock.calls).toEqual([['481027']])
})

test('five digits do not complete the code', () => {
  expect(enterCode('48102').mock.calls).toEqual([])
})
