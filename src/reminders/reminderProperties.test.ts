import fc from 'fast-check'

import { createFakePushGateway } from '../../dev/standIns/createFakePushGateway'
import {
  buildHoliday,
  buildSlot,
  buildStudentData,
  buildSubject,
  buildSubjectPreference,
  buildTimetable,
} from '../testing/factories'
import { addDays, fromMinuteOfDay, toInstant } from '../time/calendar'
import { getTimeFormat } from '../time/format'
import { buildReminderPlan } from './reminderPlan'
import { createReminderScheduler } from './reminderScheduler'

// Daylight saving ends in the tests' time zone on 2026-11-01.
const FIRST_DATE = '2026-10-26'
const SUBJECTS = ['Physics', 'Chemistry', 'Biology'].map((name) => buildSubject({ name }))
const SLOT_IDS = Array.from({ length: 90 }, () => buildSlot().id)

const subjectIdArbitrary = fc.constantFrom(...SUBJECTS.map(({ id }) => id))
const leadArbitrary = fc.integer({ min: 0, max: 120 })

const slotsArbitrary = fc
  .array(
    fc.record({
      subjectId: subjectIdArbitrary,
      weekday: fc.integer({ min: 1, max: 7 }),
      startHour: fc.integer({ min: 0, max: 23 }),
      room: fc.constantFrom(null, 'LH-204', 'Lab 3'),
    }),
    { maxLength: SLOT_IDS.length, size: 'max' },
  )
  .map((slots) =>
    slots.map(({ startHour, ...fields }, index) =>
      buildSlot({
        ...fields,
        id: SLOT_IDS[index],
        start: fromMinuteOfDay(startHour * 60),
        end: fromMinuteOfDay(startHour * 60 + 50),
      }),
    ),
  )

const holidayArbitrary = fc
  .tuple(fc.nat(14), fc.nat(2))
  .map(([offset, length]) =>
    buildHoliday({ startDate: addDays(FIRST_DATE, offset), endDate: addDays(FIRST_DATE, offset + length) }),
  )

const preferenceArbitrary = fc
  .record({ subjectId: subjectIdArbitrary, leadMin: fc.option(leadArbitrary), isMuted: fc.boolean() })
  .map(buildSubjectPreference)

const settingsArbitrary = fc.record({
  remindersOn: fc.constantFrom(true, true, true, false),
  defaultLeadMin: leadArbitrary,
  classEndPromptOn: fc.boolean(),
})

const changeArbitrary = fc.oneof(
  fc.record({ slots: slotsArbitrary }),
  fc.record({ holidays: fc.array(holidayArbitrary, { maxLength: 3 }) }),
  fc.record({ settings: settingsArbitrary }),
  fc.record({ subjectPreferences: fc.array(preferenceArbitrary, { maxLength: 1 }) }),
  fc.record({ minuteOffset: fc.nat(10 * 24 * 60) }),
)

/** After a change, `operationCount` gateway operations complete before the next change, so that rebuilds overlap. */
const stepArbitrary = fc.record({ change: changeArbitrary, operationCount: fc.nat(5) })

function buildData({ slots, holidays, settings, subjectPreferences }) {
  return buildStudentData({
    timetable: buildTimetable({ subjects: SUBJECTS, slots, holidays }),
    settings,
    subjectPreferences,
  })
}

/** Each operation takes effect when `taskScheduler` releases it, in any order. */
function delayOperations(gateway, taskScheduler, onOperation) {
  const delay = (operation) => async (argument) => {
    await taskScheduler.schedule(Promise.resolve())
    return operation(argument).finally(onOperation)
  }
  return {
    ...gateway,
    listPendingIds: delay(gateway.listPendingIds),
    schedule: delay(gateway.schedule),
    cancel: delay(gateway.cancel),
  }
}

/** Applies `steps`, each with a rebuild that is not awaited, and resolves when every rebuild has finished. */
async function runSteps(taskScheduler, slots, steps) {
  const gateway = createFakePushGateway()
  let state = { slots, holidays: [], settings: {}, subjectPreferences: [], minuteOffset: 0 }
  let peakPendingCount = 0
  const getNowMs = () => toInstant({ date: FIRST_DATE, time: '00:00' }).getTime() + state.minuteOffset * 60_000
  jest.spyOn(Date, 'now').mockImplementation(getNowMs)
  const pushGateway = delayOperations(gateway, taskScheduler, () => {
    gateway.fireDue(getNowMs())
    peakPendingCount = Math.max(peakPendingCount, gateway.listScheduled().length)
  })
  const reportError = (error) => {
    throw error
  }
  const scheduler = createReminderScheduler({ pushGateway, reportError, device: { uses24HourClock: () => true } }, () =>
    buildData(state),
  )

  const rebuilds = [scheduler.rebuild()]
  for (const { change, operationCount } of steps) {
    state = { ...state, ...change }
    rebuilds.push(scheduler.rebuild())
    for (let index = 0; index < operationCount; index++) {
      await new Promise(setImmediate)
      if (taskScheduler.count() > 0) await taskScheduler.waitNext(1)
    }
  }
  await taskScheduler.waitFor(Promise.all(rebuilds))
  const plan = buildReminderPlan(buildData(state), getNowMs(), getTimeFormat(true))
  return { pending: gateway.listScheduled(), plan, holidays: state.holidays, peakPendingCount }
}

const serializeReminders = (reminders) =>
  reminders.map(({ id, fireAt, title, body }) => [id, fireAt, title, body].join('|')).sort()

test('after any changes and overlapping rebuilds, the pending reminders equal a valid plan', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 12 })

  await fc.assert(
    fc.asyncProperty(fc.scheduler(), slotsArbitrary, stepsArbitrary, async (taskScheduler, slots, steps) => {
      const { pending, plan, holidays, peakPendingCount } = await runSteps(taskScheduler, slots, steps)
      const classKeys = pending.map(({ id }) => id.split('/')).map(([kind, date, slotId]) => ({ kind, date, slotId }))
      const isHoliday = (date) => holidays.some(({ startDate, endDate }) => startDate <= date && date <= endDate)

      expect(serializeReminders(pending)).toEqual(serializeReminders(plan))
      expect(new Set(classKeys.map((key) => JSON.stringify(key))).size).toBe(pending.length)
      expect(classKeys.filter(({ date }) => isHoliday(date))).toEqual([])
      expect(peakPendingCount).toBeLessThanOrEqual(60)
    }),
    { seed: 20270111, numRuns: 150 },
  )
})
