import { buildHoliday, buildSlot, buildTimetable, MONDAY } from '../testing/factories'
import { createSchedule } from '../timetable/schedule'
import { calculateProgress, findFirstAfterHoliday, findOngoing, findUpNext } from './currentClasses'

const buildSchedule = (fields = {}) => createSchedule(buildTimetable({ slots: [buildSlot()], ...fields }))
const onMondayAt = (time) => ({ date: MONDAY, time })

test.each([
  ['09:59', undefined],
  ['10:00', '10:00'],
  ['10:59', '10:00'],
  ['11:00', undefined],
])('at %s the ongoing class of a 10:00–11:00 slot starts at %s', (time, expectedStart) => {
  expect(findOngoing(buildSchedule(), onMondayAt(time))?.start).toBe(expectedStart)
})

test('of two overlapping classes, the one that ends first is ongoing', () => {
  const slots = [buildSlot({ start: '09:00', end: '12:00' }), buildSlot({ start: '10:00', end: '11:00' })]

  expect(findOngoing(buildSchedule({ slots }), onMondayAt('10:20')).end).toBe('11:00')
})

test('a class that has just started is not up next', () => {
  const slots = [buildSlot(), buildSlot({ start: '11:15', end: '12:15' })]

  expect(findUpNext(buildSchedule({ slots }), onMondayAt('10:00')).start).toBe('11:15')
})

test('up next looks seven days ahead', () => {
  expect(findUpNext(buildSchedule(), onMondayAt('12:00')).date).toBe('2027-01-18')
})

test('up next does not look eight days ahead', () => {
  const slots = [buildSlot({ weekday: 2, validFrom: '2027-01-19' })]

  expect(findUpNext(buildSchedule({ slots }), onMondayAt('12:00'))).toBeUndefined()
})

test('up next skips a holiday', () => {
  const slots = [buildSlot({ weekday: 2 }), buildSlot({ weekday: 3 })]
  const holidays = [buildHoliday({ startDate: '2027-01-12' })]

  expect(findUpNext(buildSchedule({ slots, holidays }), onMondayAt('12:00')).date).toBe('2027-01-13')
})

test('the first class after two adjoining holidays follows the second', () => {
  const holidays = [
    buildHoliday({ endDate: '2027-01-20' }),
    buildHoliday({ startDate: '2027-01-21', endDate: '2027-02-03' }),
  ]

  expect(findFirstAfterHoliday(buildSchedule({ holidays }), MONDAY).date).toBe('2027-02-08')
})

test('15 minutes into an hour, 45 are left and a quarter is done', () => {
  const now = onMondayAt('10:15')

  expect(calculateProgress(findOngoing(buildSchedule(), now), now)).toEqual({ minutesLeft: 45, percent: 25 })
})
