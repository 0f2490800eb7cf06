import { randomUUID } from 'node:crypto'

import { applyTimetableEdit } from '../sync/applyPendingWrites'
import { buildSlot, buildTimetable, MONDAY } from '../testing/factories'
import { listOccurrences } from './occurrences'
import { buildExtraClassEdit, buildExtraClassRemoval, buildSlotOverride } from './oneOffChanges'
import { createSchedule } from './schedule'
import { getNewSlotFormValues } from './slotFormValues'

const slot = buildSlot({ room: 'LH-204' })
const listClassDates = (timetable) =>
  listOccurrences(createSchedule(timetable), '2027-01-01', '2027-01-31').map(({ date }) => date)

function addExtraClass() {
  const timetable = buildTimetable()
  const values = { ...getNewSlotFormValues(timetable, 1), subjectName: 'Seminar' }
  return applyTimetableEdit(timetable, buildExtraClassEdit(timetable, values, MONDAY, randomUUID))
}

test('a room change overrides no time', () => {
  expect(buildSlotOverride(slot, { start: '10:00', end: '11:00', room: 'LH-110' })).toEqual({
    isCancelled: false,
    room: 'LH-110',
  })
})

test('the usual values need no override', () => {
  expect(buildSlotOverride(slot, { start: '10:00', end: '11:00', room: ' LH-204 ' })).toBeNull()
})

test('an extra class takes place on its date only', () => {
  expect(listClassDates(addExtraClass())).toEqual(['2027-01-11'])
})

test('a removed extra class takes place on no date', () => {
  const timetable = addExtraClass()

  expect(
    listClassDates(applyTimetableEdit(timetable, buildExtraClassRemoval(timetable, timetable.slots[0].id))),
  ).toEqual([])
})
