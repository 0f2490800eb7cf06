import { screen } from '@testing-library/react-native'

import { buildSlot, buildStudentData, buildTimetable, buildWeeklyRecords } from '../testing/factories'
import { pressByRole, renderApp } from '../testing/renderApp'

const slot = buildSlot({ start: '14:00', end: '15:00' })

async function openPlanner(timetableFields = {}) {
  const timetable = buildTimetable({ slots: [slot, buildSlot({ start: '16:00', end: '17:00' })], ...timetableFields })
  await renderApp({
    data: buildStudentData({ timetable, records: buildWeeklyRecords(slot, Array(4).fill('present')) }),
  })
  await pressByRole('tab', 'Attendance')
  await pressByRole('button', /Plan ahead/)
}

test('missing a whole day shows the percentage that it leaves', async () => {
  await openPlanner()

  await pressByRole('button', 'Miss the whole day')

  expect(screen.getByTestId('forecast')).toHaveTextContent(/66\.7%.*Must attend 2/)
})

test('a plan that keeps the goal says so', async () => {
  await openPlanner()

  await pressByRole('checkbox', /14:00/)

  expect(screen.getByText('This subject would still meet your 75% goal')).toBeOnTheScreen()
})

test('a plan that falls below the goal says so', async () => {
  await openPlanner()

  await pressByRole('button', 'Miss the whole day')

  expect(screen.getByText('1 subject would be below your 75% goal')).toBeOnTheScreen()
})

test('clearing the plan removes its result', async () => {
  await openPlanner()
  await pressByRole('button', 'Miss the whole day')

  await pressByRole('button', 'Clear')

  expect(screen.queryByTestId('forecast')).toBeNull()
})

test('without a term end a member is told whom to ask', async () => {
  await openPlanner()

  await pressByRole('radio', 'Rest of term')

  expect(screen.getByText(/Ask a maintainer to set the last day of term/)).toBeOnTheScreen()
})

test('a student with no group is asked to choose one, since the figures would count every parallel lab', async () => {
  await openPlanner({ slots: [buildSlot({ group: 'B1' }), buildSlot({ group: 'B2' })] })

  expect(screen.getByText('Which group are you in?')).toBeOnTheScreen()
})
