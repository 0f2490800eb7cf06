import { formatDuration, formatWeekday, getTimeFormat } from './format'

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['14:10', '2:10 pm'],
])('%s is %s on a 12-hour clock', (time, expected) => {
  expect(getTimeFormat(false).formatTime(time)).toBe(expected)
})

test.each([
  ['10:00', '11:00', '10:00–11:00 am'],
  ['11:15', '12:15', '11:15 am–12:15 pm'],
])('%s to %s is %s on a 12-hour clock', (start, end, expected) => {
  expect(getTimeFormat(false).formatTimeRange({ start, end })).toBe(expected)
})

test.each([
  [40, '40 min'],
  [120, '2 h'],
  [105, '1 h 45 min'],
])('%i minutes are %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected)
})

test('weekday 7 is Sunday', () => {
  expect(formatWeekday(7)).toBe('Sunday')
})
