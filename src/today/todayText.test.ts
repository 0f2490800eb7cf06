import { buildTimetable, MONDAY } from '../testing/factories'
import { describeOutsideTerm, formatCountdown, formatUpcomingDay } from './todayText'

test.each([
  [55, 'in 55 min'],
  [1439, 'in 23 h 59 min'],
  [1440, 'in 1 day'],
  [3070, 'in 2 days 3 h'],
])('a countdown of %i minutes reads "%s"', (minuteCount, expected) => {
  expect(formatCountdown(minuteCount)).toBe(expected)
})

test.each([
  [MONDAY, null],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-17', 'Sunday'],
  ['2027-01-18', 'Mon 18 Jan'],
])('on Monday 11 January, %s is named %s', (date, expected) => {
  expect(formatUpcomingDay(date, MONDAY)).toBe(expected)
})

test.each([
  [{ termStart: '2027-01-18' }, 'The term starts on Monday 18 January.'],
  [{ termEnd: '2027-01-08' }, 'The term ended on Friday 8 January.'],
])('a day outside the term %j is explained', (term, expected) => {
  expect(describeOutsideTerm(buildTimetable(term), MONDAY, MONDAY)).toBe(expected)
})
