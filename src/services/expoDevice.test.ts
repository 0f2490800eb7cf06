import { getCalendars } from 'expo-localization'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'

import { expoDevice } from './expoDevice'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }))
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }))

beforeEach(() => {
  jest.mocked(setBackgroundColorAsync).mockResolvedValue()
  jest.spyOn(Appearance, 'setColorScheme').mockImplementation()
})

test.each([
  [true, true],
  [false, false],
  [null, true],
])('a system 24-hour setting of %s reads as %s', (uses24hourClock, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }])

  expect(expoDevice.uses24HourClock()).toBe(expected)
})

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native colour scheme to %s', (theme, expected) => {
  expoDevice.applyTheme(theme, '#0f1713')

  expect(Appearance.setColorScheme).toHaveBeenCalledWith(expected)
})

test('a theme paints the root view', () => {
  expoDevice.applyTheme('light', '#ffffff')

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#ffffff')
})
