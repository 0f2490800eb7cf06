import { buildHoliday, buildSlot, buildStudentData, buildTimetable, MONDAY } from '../testing/factories'
import { createHolidayFormSchema } from './holidayForm'
import { calculateHolidayImpact } from './holidayImpact'
import { getHolidayAction, partitionHolidays } from './holidayList'

function listFormErrors(fields) {
  const values = { name: 'Founders Day', scope: 'section', startDate: MONDAY, endDate: null, ...fields }
  return (
    createHolidayFormSchema(MONDAY)
      .safeParse(values)
      .error?.issues.map(({ path }) => path[0]) ?? []
  )
}

test.each([
  ['a blank name', { name: '   ' }, ['name']],
  ['a name of 61 characters', { name: 'x'.repeat(61) }, ['name']],
  ['an end before the start', { endDate: '2027-01-10' }, ['endDate']],
  ['120 days', { endDate: '2027-05-10' }, []],
  ['121 days', { endDate: '2027-05-11' }, ['endDate']],
  ['a past section holiday', { startDate: '2027-01-10' }, []],
  ['a batch holiday from today', { scope: 'batch' }, []],
  ['a past batch holiday', { scope: 'batch', startDate: '2027-01-10' }, ['startDate']],
])('the form’s errors for %s', (_description, fields, expected) => {
  expect(listFormErrors(fields)).toEqual(expected)
})

test('the preview counts the classes of every group', () => {
  const timetable = buildTimetable({ slots: [buildSlot({ group: 'B1' }), buildSlot({ group: 'B2' })] })

  expect(calculateHolidayImpact(timetable, { startDate: MONDAY, endDate: '2027-01-18' }).classCount).toBe(4)
})

test('the preview leaves out classes that another holiday has cleared', () => {
  const timetable = buildTimetable({ slots: [buildSlot()], holidays: [buildHoliday()] })

  expect(calculateHolidayImpact(timetable, { startDate: MONDAY, endDate: '2027-01-18' })).toMatchObject({
    classCount: 1,
    overlappingNames: ['Founders Day'],
  })
})

test('a holiday is coming until its last day has passed', () => {
  const holidays = [
    buildHoliday({ name: 'Later', startDate: '2027-02-01' }),
    buildHoliday({ name: 'Oldest', startDate: '2027-01-01' }),
    buildHoliday({ name: 'Yesterday', startDate: '2027-01-10' }),
    buildHoliday({ name: 'Ends today', startDate: '2027-01-05', endDate: MONDAY }),
  ]

  expect(partitionHolidays(holidays, MONDAY)).toMatchObject({
    coming: [{ name: 'Ends today' }, { name: 'Later' }],
    past: [{ name: 'Yesterday' }, { name: 'Oldest' }],
  })
})

test.each([
  ['student', {}, null],
  ['student', { scope: 'user', announcingSectionId: null }, 'delete'],
  ['maintainer', { scope: 'batch' }, 'delete'],
  ['maintainer', { scope: 'batch', announcingSectionId: 'other' }, 'addExemption'],
  ['maintainer', { scope: 'batch', announcingSectionId: 'other', isExempt: true }, 'removeExemption'],
])('the action of a %s on the holiday %j is %s', (role, fields, expected) => {
  expect(getHolidayAction(buildHoliday(fields), buildStudentData({ account: { role } }).account)).toBe(expected)
})
