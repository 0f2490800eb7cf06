import { buildHoliday, buildSlot, buildTimetable, DEFAULT_SUBJECT, MONDAY } from '../testing/factories'
import { getDaySchedule, getTermWeekNumber, hasStarted, listOccurrences } from './occurrences'
import { createSchedule } from './schedule'

const slot = buildSlot()
const noChange = { slotId: slot.id, date: MONDAY, isCancelled: false, start: null, end: null, room: null }

const buildSchedule = (fields) => createSchedule(buildTimetable({ slots: [slot], ...fields }))
const listJanuaryDays = (fields) =>
  listOccurrences(buildSchedule(fields), '2027-01-01', '2027-01-31').map(({ date }) => Number(date.slice(8)))

test('a weekly slot occurs on each of its weekdays', () => {
  expect(listJanuaryDays({})).toEqual([4, 11, 18, 25])
})

test('a day lists its classes in order of time', () => {
  const schedule = buildSchedule({ slots: [slot, buildSlot({ start: '09:00', end: '10:00' })] })

  expect(getDaySchedule(schedule, MONDAY).occurrences.map(({ start }) => start)).toEqual(['09:00', '10:00'])
})

test('validFrom is inclusive and validUntil is exclusive', () => {
  expect(listJanuaryDays({ slots: [buildSlot({ validFrom: '2027-01-11', validUntil: '2027-01-25' })] })).toEqual([
    11, 18,
  ])
})

test.each([
  ['09:59', false],
  ['10:00', true],
])('at %s it is %s that a 10:00 class has started', (time, expected) => {
  expect(hasStarted({ date: MONDAY, start: '10:00' }, { date: MONDAY, time })).toBe(expected)
})

describe('holidays', () => {
  test('a holiday clears both ends of its range', () => {
    expect(listJanuaryDays({ holidays: [buildHoliday({ endDate: '2027-01-18' })] })).toEqual([4, 25])
  })

  test('overlapping holidays clear the dates that either covers', () => {
    const holidays = [
      buildHoliday({ startDate: '2027-01-04', endDate: MONDAY }),
      buildHoliday({ endDate: '2027-01-18' }),
    ]

    expect(listJanuaryDays({ holidays })).toEqual([25])
  })

  test('a holiday overrides an extra class and a followed weekday', () => {
    const extra = buildSlot({ weekday: 6, isExtra: true, validFrom: '2027-01-16', validUntil: '2027-01-17' })
    const dayOverrides = [{ date: '2027-01-16', weekday: 1 }]
    const holidays = [buildHoliday({ startDate: '2027-01-16' })]

    expect(listJanuaryDays({ slots: [slot, extra], dayOverrides, holidays })).toEqual([4, 11, 18, 25])
  })
})

describe('choices', () => {
  const timetable = buildTimetable({ slots: [buildSlot({ group: 'B1' }), buildSlot({ group: 'B2' })] })
  const listShownGroups = (groups) =>
    getDaySchedule(createSchedule(timetable, groups), MONDAY).occurrences.map(({ group }) => group)

  test('all groups show until a choice is made', () => {
    expect(listShownGroups(null)).toEqual(['B1', 'B2'])
  })

  test('a student in B2 has one of two parallel labs', () => {
    expect(listShownGroups(['b 2'])).toEqual(['B2'])
  })

  test('all groups show when the chosen ones no longer exist', () => {
    expect(listShownGroups(['Batch 2'])).toEqual(['B1', 'B2'])
  })

  test('a hidden elective has no classes', () => {
    expect(getDaySchedule(createSchedule(timetable, null, [DEFAULT_SUBJECT.id]), MONDAY).occurrences).toEqual([])
  })
})

describe('terms', () => {
  test('there are no classes outside the term', () => {
    expect(listJanuaryDays({ termStart: '2027-01-11', termEnd: '2027-01-18' })).toEqual([11, 18])
  })

  test('with a term starting 2026-12-28, 2027-01-04 is in week 2', () => {
    expect(getTermWeekNumber('2026-12-28', '2027-01-04')).toBe(2)
  })

  test('a term that starts midweek is in week 2 from the next Monday', () => {
    expect(getTermWeekNumber('2026-12-31', '2027-01-04')).toBe(2)
  })

  test.each([
    ['odd', [11, 25]],
    ['even', [4, 18]],
  ])('a slot in %s weeks counts from the first week of the term', (weekParity, expected) => {
    expect(listJanuaryDays({ termStart: '2026-12-28', slots: [buildSlot({ weekParity })] })).toEqual(expected)
  })
})

describe('one-off changes', () => {
  test('a cancellation removes that date only', () => {
    expect(listJanuaryDays({ slotOverrides: [{ ...noChange, isCancelled: true }] })).toEqual([4, 18, 25])
  })

  test('a change of room and time applies to its date', () => {
    const schedule = buildSchedule({ slotOverrides: [{ ...noChange, start: '14:00', end: '15:00', room: 'Hall' }] })

    expect(getDaySchedule(schedule, MONDAY).occurrences).toMatchObject([
      { start: '14:00', end: '15:00', room: 'Hall', change: 'modified' },
    ])
  })

  test('an extra class occurs once', () => {
    const extra = buildSlot({ weekday: 6, isExtra: true, validFrom: '2027-01-16', validUntil: '2027-01-17' })

    expect(listJanuaryDays({ slots: [extra] })).toEqual([16])
  })

  test("when Saturday 2026-09-12 follows Monday it has Monday's classes under its own date", () => {
    const schedule = buildSchedule({
      slots: [slot, buildSlot({ weekday: 6 })],
      dayOverrides: [{ date: '2026-09-12', weekday: 1 }],
    })

    expect(getDaySchedule(schedule, '2026-09-12').occurrences).toMatchObject([{ slotId: slot.id, date: '2026-09-12' }])
  })
})
