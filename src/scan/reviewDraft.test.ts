import { buildScanDraft } from '../testing/scanFactories'
import { findNextDoubtfulRow, sortRows } from './reviewDraft'

test('rows without a time come last in their day, by period', () => {
  const untimed = { start: null, end: null }
  const { rows } = buildScanDraft([
    { weekday: 2, period: 1 },
    { ...untimed, period: 10 },
    { ...untimed, period: 9 },
    { period: 2 },
  ])

  expect(sortRows(rows).map(({ period }) => period)).toEqual([2, 9, 10, 1])
})

test('the search for the next doubtful row wraps round the week', () => {
  const draft = buildScanDraft([{ weekday: 1, needsReview: true }, { weekday: 2 }, { weekday: 3, needsReview: true }])

  expect(findNextDoubtfulRow(draft, draft.rows[2].id).weekday).toBe(1)
})
