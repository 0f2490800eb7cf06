import { fireEvent, screen, within } from '@testing-library/react-native'

import { advanceTime } from './renderApp'

/** `className` is the subject and its start time: "Physics at 10:00". Of several such classes it takes the first. */
export function getStatusButton(className: string, status: string) {
  return within(screen.getAllByLabelText(className)[0]).getByRole('radio', { name: status })
}

export async function pressStatusButton(className: string, status: string): Promise<void> {
  fireEvent.press(getStatusButton(className, status))
  await advanceTime(0)
}
