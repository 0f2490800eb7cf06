import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildSubject,
  buildSubjectPreference,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
  MONDAY,
} from '../testing/factories'
import { fromMinuteOfDay, toInstant, toLocalDateTime, WEEKDAYS } from '../time/calendar'
import { getTimeFormat } from '../time/format'
import { buildReminderPlan, countSilencedReminders } from './reminderPlan'

const buildData = (timetableFields, options = {}) =>
  buildStudentData({ timetable: buildTimetable(timetableFields), ...options })

const planAt = (data, { date = MONDAY, time = '00:00', uses24HourClock = true } = {}) =>
  buildReminderPlan(data, toInstant({ date, time }).getTime(), getTimeFormat(uses24HourClock))

const listFireTimes = (plan) => plan.map(({ fireAt }) => Object.values(toLocalDateTime(new Date(fireAt))).join(' '))

/** `classesPerDay` half-hour classes on every weekday, from 08:00. */
const buildFullWeek = (classesPerDay) =>
  WEEKDAYS.flatMap((weekday) =>
    Array.from({ length: classesPerDay }, (_, index) =>
      buildSlot({ weekday, start: fromMinuteOfDay(480 + index * 60), end: fromMinuteOfDay(510 + index * 60) }),
    ),
  )

describe('timing', () => {
  test.each([
    [0, '2027-01-11 10:00'],
    [10, '2027-01-11 09:50'],
    [120, '2027-01-11 08:00'],
  ])('a lead time of %i min before a 10:00 class fires at %s', (defaultLeadMin, expected) => {
    const data = buildData({ slots: [buildSlot()] }, { settings: { defaultLeadMin } })

    expect(listFireTimes(planAt(data))).toEqual([expected])
  })

  test('a subject’s lead time of 0 overrides the default', () => {
    const data = buildData({ slots: [buildSlot()] }, { subjectPreferences: [buildSubjectPreference({ leadMin: 0 })] })

    expect(listFireTimes(planAt(data))).toEqual(['2027-01-11 10:00'])
  })

  test('once its time has come, a reminder gives way to next week’s', () => {
    expect(listFireTimes(planAt(buildData({ slots: [buildSlot()] }), { time: '09:50' }))).toEqual(['2027-01-18 09:50'])
  })

  test.each([
    ['2026-10-26', '2026-10-26T18:10:00.000Z'],
    ['2026-10-27', '2026-11-02T19:10:00.000Z'],
  ])('Monday 14:10 in New York, planned on %s, is %s', (date, expected) => {
    const data = buildData({ slots: [buildSlot({ start: '14:20', end: '15:20' })] })

    expect(planAt(data, { date }).map(({ fireAt }) => new Date(fireAt).toISOString())).toEqual([expected])
  })
})

describe('a lead time across midnight', () => {
  const slots = [buildSlot({ weekday: 2, start: '00:05', end: '01:00' })]

  test('fires on the evening before', () => {
    expect(listFireTimes(planAt(buildData({ slots })))).toEqual(['2027-01-11 23:55'])
  })

  test('is silenced by a holiday on the class’s date', () => {
    expect(planAt(buildData({ slots, holidays: [buildHoliday({ startDate: '2027-01-12' })] }))).toEqual([])
  })

  test('is not silenced by a holiday on the evening before', () => {
    expect(listFireTimes(planAt(buildData({ slots, holidays: [buildHoliday()] })))).toEqual(['2027-01-11 23:55'])
  })

  test('is planned when only the reminder falls inside the window', () => {
    expect(listFireTimes(planAt(buildData({ slots }), { time: '23:58' }))).toEqual(['2027-01-18 23:55'])
  })
})

describe('which classes have a reminder', () => {
  test.each([
    ['reminders are off', { settings: { remindersOn: false, classEndPromptOn: true } }],
    [
      'the subject is muted',
      { settings: { classEndPromptOn: true }, subjectPreferences: [buildSubjectPreference({ isMuted: true })] },
    ],
    ['the elective is hidden', { subjectPreferences: [buildSubjectPreference({ isHidden: true })] }],
    ['the student follows no timetable', { account: { timetableId: null } }],
  ])('none when %s', (_condition, options) => {
    expect(planAt(buildData({ slots: [buildSlot()] }, options))).toEqual([])
  })

  test('parallel labs give one reminder, for the student’s group', () => {
    const slots = [buildSlot({ group: 'B1', room: 'Lab 1' }), buildSlot({ group: 'B2', room: 'Lab 2' })]

    expect(planAt(buildData({ slots }, { groups: ['B2'] }))).toMatchObject([{ body: 'Starts at 10:00 · Lab 2' }])
  })

  test('a holiday from which the section is exempt silences nothing', () => {
    const data = buildData({ slots: [buildSlot()], holidays: [buildHoliday({ scope: 'batch', isExempt: true })] })

    expect(listFireTimes(planAt(data))).toEqual(['2027-01-11 09:50'])
  })

  test('a one-off cancellation removes that one reminder only', () => {
    const slots = [buildSlot(), buildSlot({ start: '12:00', end: '13:00' }), buildSlot({ weekday: 2 })]
    const slotOverrides = [{ slotId: slots[0].id, date: MONDAY, isCancelled: true, start: null, end: null, room: null }]

    expect(listFireTimes(planAt(buildData({ slots, slotOverrides }), { time: '09:55' }))).toEqual([
      '2027-01-11 11:50',
      '2027-01-12 09:50',
      '2027-01-18 09:50',
    ])
  })

  test('Saturday 2026-09-12 following Monday has Monday’s reminders and not its own', () => {
    const slots = [buildSlot(), buildSlot({ weekday: 6, start: '14:00', end: '15:00' })]
    const data = buildData({ slots, dayOverrides: [{ date: '2026-09-12', weekday: 1 }] })

    expect(listFireTimes(planAt(data, { date: '2026-09-11' }))).toEqual(['2026-09-12 09:50', '2026-09-14 09:50'])
  })

  test('the silenced count leaves out a muted subject', () => {
    const other = buildSubject({ name: 'Physics' })
    const data = buildData(
      {
        subjects: [DEFAULT_SUBJECT, other],
        slots: [buildSlot(), buildSlot({ subjectId: other.id })],
        holidays: [buildHoliday()],
      },
      { subjectPreferences: [buildSubjectPreference({ isMuted: true })] },
    )

    expect(countSilencedReminders(data, MONDAY)).toBe(1)
  })
})

describe('text', () => {
  test('gives the subject, start time, room and hint', () => {
    const slot = buildSlot({ room: 'LH-204' })
    const data = buildData({ slots: [slot] }, { records: buildWeeklyRecords(slot, ['present', 'absent']) })

    expect(planAt(data)).toMatchObject([
      { title: 'Operating Systems', body: 'Starts at 10:00 · LH-204 · Must attend 2' },
    ])
  })

  test('follows a 12-hour clock', () => {
    const data = buildData({ slots: [buildSlot({ start: '14:00', end: '15:00' })] })

    expect(planAt(data, { uses24HourClock: false })).toMatchObject([{ body: 'Starts at 2:00 pm' }])
  })
})

describe('the end-of-class prompt', () => {
  const settings = { classEndPromptOn: true }
  const slot = buildSlot()
  const listPrompts = (data) => planAt(data, { time: '10:20' }).filter(({ kind }) => kind === 'classEnd')

  test('fires when the class ends', () => {
    expect(listFireTimes(listPrompts(buildData({ slots: [slot] }, { settings })))).toEqual(['2027-01-11 11:00'])
  })

  test('is skipped once the class is marked', () => {
    expect(listPrompts(buildData({ slots: [slot] }, { settings, records: [buildRecord(slot)] }))).toEqual([])
  })

  test('is skipped when the class was marked under a slot since replaced', () => {
    const records = [buildRecord({ ...slot, id: buildSlot().id })]

    expect(listPrompts(buildData({ slots: [slot] }, { settings, records }))).toEqual([])
  })

  test('returns when the mark is deleted', () => {
    const records = [buildRecord(slot, { status: null })]

    expect(listPrompts(buildData({ slots: [slot] }, { settings, records }))).toHaveLength(1)
  })
})

describe('the pending limit', () => {
  test('keeps the earliest 60 of 70 reminders', () => {
    const fireTimes = listFireTimes(planAt(buildData({ slots: buildFullWeek(10) })))

    expect([fireTimes.length, fireTimes.at(-1)]).toEqual([60, '2027-01-16 16:50'])
  })

  test('gives prompts only the room that class reminders leave', () => {
    const plan = planAt(buildData({ slots: buildFullWeek(8) }, { settings: { classEndPromptOn: true } }))

    expect(listFireTimes(plan.filter(({ kind }) => kind === 'classEnd'))).toEqual([
      '2027-01-11 08:30',
      '2027-01-11 09:30',
      '2027-01-11 10:30',
      '2027-01-11 11:30',
    ])
  })
})
