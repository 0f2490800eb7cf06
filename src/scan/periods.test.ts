import { buildScanDraft } from '../testing/scanFactories'
import { listPeriods, listUntimedPeriods, setPeriodTime, suggestPeriodTime } from './periods'

const untimed = { start: null, end: null }
const listTimes = ({ rows }) => rows.map(({ start, end }) => `${start}-${end}`)

test('rows with one time on different days are one period', () => {
  const { rows } = buildScanDraft([{ weekday: 1 }, { weekday: 2 }, { start: '09:00', end: '10:00' }])

  expect(listPeriods(rows).map(({ key, rows }) => [key, rows.length])).toEqual([
    ['09:00-10:00', 1],
    ['10:00-11:00', 2],
  ])
})

test("one edit corrects a period's time on every day", () => {
  const draft = buildScanDraft([{ weekday: 1 }, { weekday: 2 }, { start: '11:00', end: '12:00' }])

  const edited = setPeriodTime(draft, '10:00-11:00', { start: '10:10', end: '10:55' })

  expect(listTimes(edited)).toEqual(['10:10-10:55', '10:10-10:55', '11:00-12:00'])
})

test.each([
  ['first', '10:00-11:00', { start: '10:10', end: '11:00' }, '10:10-12:00'],
  ['last', '11:00-12:00', { start: '11:00', end: '11:50' }, '10:00-11:50'],
])('a double class follows its %s period', (_position, key, time, expected) => {
  const draft = buildScanDraft([{ weekday: 2, end: '12:00' }, {}, { start: '11:00', end: '12:00' }])

  expect(listTimes(setPeriodTime(draft, key, time))[0]).toBe(expected)
})

test('a longer class with a time of its own stays where it is', () => {
  const draft = buildScanDraft([{ weekday: 2, end: '11:30' }, {}])

  expect(listTimes(setPeriodTime(draft, '10:00-11:00', { start: '10:10', end: '11:00' }))[0]).toBe('10:00-11:30')
})

test('a period number is asked for once', () => {
  const { rows } = buildScanDraft([
    { ...untimed, period: 2 },
    { ...untimed, period: 1 },
    { ...untimed, period: 1, weekday: 2 },
  ])

  expect(listUntimedPeriods(rows).map(({ number }) => number)).toEqual([1, 2])
})

test('the suggested time follows the period before and has its length', () => {
  const { rows } = buildScanDraft([
    { period: 1, start: '08:30', end: '09:20' },
    { ...untimed, period: 2 },
  ])

  expect(suggestPeriodTime(rows, 2)).toEqual({ start: '09:20', end: '10:10' })
})

test('a row that was flagged for its missing time needs no check once it has one', () => {
  const draft = buildScanDraft([{ ...untimed, period: 1, needsReview: true }])

  expect(setPeriodTime(draft, '#1', { start: '09:00', end: '10:00' }).rows[0].needsReview).toBe(false)
})
