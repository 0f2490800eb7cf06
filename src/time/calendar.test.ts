import {
  addDays,
  countMinutesBetween,
  getWeekday,
  getWeekStart,
  listDates,
  toInstant,
  toLocalDateTime,
} from './calendar'

// These tests run in America/New_York.

test('the local date comes from the device zone and not from UTC', () => {
  expect(toLocalDateTime(new Date('2026-09-14T02:00Z'))).toEqual({ date: '2026-09-13', time: '22:00' })
})

test.each([
  ['2026-10-26', '2026-10-26T18:10:00.000Z'],
  ['2026-11-02', '2026-11-02T19:10:00.000Z'],
])('14:10 on %s keeps its wall-clock time', (date, expected) => {
  expect(toInstant({ date, time: '14:10' }).toISOString()).toBe(expected)
})

test('a countdown across the end of daylight saving includes the repeated hour', () => {
  expect(countMinutesBetween({ date: '2026-10-31', time: '09:00' }, { date: '2026-11-01', time: '09:00' })).toBe(1500)
})

test('dates across the start of daylight saving are listed once each', () => {
  expect(listDates('2027-03-13', '2027-03-15')).toEqual(['2027-03-13', '2027-03-14', '2027-03-15'])
})

test('a reversed range has no dates', () => {
  expect(listDates('2027-01-12', '2027-01-10')).toEqual([])
})

test('adding days crosses a year', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01')
})

test('Sunday is weekday 7', () => {
  expect(getWeekday('2027-01-17')).toBe(7)
})

test('Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11')
})
