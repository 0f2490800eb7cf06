import { render, screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { TimeRow } from './TimeRow'

test.each([
  [1, 'LH-204'],
  [2, '10:00–11:00 · LH-204'],
])('at font scale %i on a small phone, the subtitle is "%s"', (fontScale, expectedSubtitle) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } })

  render(<TimeRow title="Physics" subtitle="LH-204" start="10:00" end="11:00" colour="blue" />)

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen()
})
