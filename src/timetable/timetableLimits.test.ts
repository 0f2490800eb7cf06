import { buildSlot, buildSubject, buildTimetable, MONDAY } from '../testing/factories'
import { findExceededLimit } from './timetableLimits'

const buildMany = (length, build) => Array.from({ length }, () => build())

test.each([
  [300, null],
  [301, 'too_many_slots'],
])('with %i active slots the refusal is %s', (slotCount, expected) => {
  expect(findExceededLimit(buildTimetable({ slots: buildMany(slotCount, buildSlot) }), MONDAY)).toBe(expected)
})

test.each([
  [100, null],
  [101, 'too_many_subjects'],
])('with %i subjects the refusal is %s', (subjectCount, expected) => {
  expect(findExceededLimit(buildTimetable({ subjects: buildMany(subjectCount, buildSubject) }), MONDAY)).toBe(expected)
})

test('a slot deleted today does not count', () => {
  const slots = [...buildMany(300, buildSlot), buildSlot({ validUntil: MONDAY })]

  expect(findExceededLimit(buildTimetable({ slots }), MONDAY)).toBeNull()
})
