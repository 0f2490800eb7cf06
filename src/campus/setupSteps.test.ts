import { createPendingSetup, planSetupSteps } from './setupSteps'

const ALL_NEEDED = { Scan: true, GroupsAndElectives: true, CarryOver: true, ReminderIntro: true }

test('joining a section opens every step but Scan, in order', () => {
  expect(planSetupSteps(createPendingSetup('section').steps, ALL_NEEDED)).toEqual({
    dueSteps: ['GroupsAndElectives', 'CarryOver', 'ReminderIntro'],
    laterSteps: [],
  })
})

test('an empty personal timetable opens Scan and defers the rest', () => {
  expect(planSetupSteps(createPendingSetup(null).steps, ALL_NEEDED)).toEqual({
    dueSteps: ['Scan'],
    laterSteps: ['GroupsAndElectives', 'CarryOver', 'ReminderIntro'],
  })
})

test('of the steps that are not needed, only the reminder explanation is kept', () => {
  expect(planSetupSteps(createPendingSetup(null).steps, {})).toEqual({ dueSteps: [], laterSteps: ['ReminderIntro'] })
})
