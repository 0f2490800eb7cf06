import { buildSlot, buildTimetable } from '../testing/factories'
import { createSchedule } from './schedule'
import { getTimetableNotice } from './timetableNotice'

const slots = [buildSlot({ group: 'B1' }), buildSlot({ group: 'B2' })]
const acknowledged = buildTimetable({ slots })
const getNotice = (fields) =>
  getTimetableNotice(acknowledged, createSchedule({ ...acknowledged, version: 2, ...fields }, ['B2']))

test("a change to the student's group is announced", () => {
  expect(getNotice({ slots: [slots[0], { ...slots[1], room: 'Lab 3' }] }).summary).toBe('1 changed')
})

test("a change to another group's class is not announced", () => {
  expect(getNotice({ slots: [{ ...slots[0], room: 'Lab 3' }, slots[1]] })).toBeNull()
})

test("another section's timetable is not announced", () => {
  expect(getNotice({ id: 'other', ownerId: 'other', slots: [] })).toBeNull()
})

test('new term dates are announced', () => {
  expect(getNotice({ termEnd: '2027-04-30' }).summary).toBe('Term: Until 30 Apr 2027')
})

test('a new term is announced without a list of classes', () => {
  expect(getNotice({ id: 'successor' })).toMatchObject({ title: 'Your section has a new term', changes: [] })
})
