import { buildSlot, buildTimetable } from '../testing/factories'
import { createTermDatesSchema } from './termFormValues'

const listErrorPaths = (slots, dates) =>
  createTermDatesSchema(buildTimetable({ slots }))
    .safeParse(dates)
    .error?.issues.map(({ path }) => path[0]) ?? []

test('a term cannot end before it starts', () => {
  expect(listErrorPaths([], { termStart: '2027-01-11', termEnd: '2027-01-10' })).toEqual(['termEnd'])
})

test('both dates can be cleared', () => {
  expect(listErrorPaths([buildSlot()], { termStart: null, termEnd: null })).toEqual([])
})

test('the start cannot be cleared while a class runs in alternate weeks', () => {
  expect(listErrorPaths([buildSlot({ weekParity: 'odd' })], { termStart: null, termEnd: null })).toEqual(['termStart'])
})
