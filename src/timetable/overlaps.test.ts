import { buildSlot } from '../testing/factories'
import { doSlotsOverlap, findOverlappingSlotIds } from './overlaps'

test.each([
  ['classes that share a minute overlap', {}, { start: '10:59', end: '12:00' }, true],
  ['back-to-back classes do not overlap', {}, { start: '11:00', end: '12:00' }, false],
  ['classes on different weekdays do not overlap', {}, { weekday: 2 }, false],
  ['different groups do not overlap', { group: 'B1' }, { group: 'B2' }, false],
  ['two spellings of one group overlap', { group: 'B-1' }, { group: 'b1' }, true],
  ['a group overlaps a class for everyone', { group: 'B1' }, {}, true],
  ['opposite weeks do not overlap', { weekParity: 'odd' }, { weekParity: 'even' }, false],
  ['the same alternate weeks overlap', { weekParity: 'odd' }, { weekParity: 'odd' }, true],
  ['a weekly class overlaps an alternate-week one', {}, { weekParity: 'even' }, true],
])('%s', (_title, firstFields, secondFields, expected) => {
  expect(doSlotsOverlap(buildSlot(firstFields), buildSlot(secondFields))).toBe(expected)
})

test('both slots of an overlapping pair are found', () => {
  const slots = [buildSlot({ id: 'a' }), buildSlot({ id: 'b' }), buildSlot({ id: 'c', weekday: 2 })]

  expect([...findOverlappingSlotIds(slots)]).toEqual(['a', 'b'])
})
