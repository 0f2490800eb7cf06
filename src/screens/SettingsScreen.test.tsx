import { randomUUID } from 'node:crypto'

import { fireEvent, screen } from '@testing-library/react-native'

import {
  buildSlot,
  buildStudentData,
  buildSubject,
  buildTimetable,
  buildWeeklyRecords,
  USER_ID,
} from '../testing/factories'
import { mockApi, replyWithJson } from '../testing/mockApi'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'

async function pressAndSettle(role, name) {
  await pressByRole(role, name)
  await advanceTime(10)
}

async function openTab(name, options = {}, handlers = {}) {
  mockApi(handlers)
  await renderApp({ data: buildStudentData(options) })
  await pressAndSettle('tab', name)
}

const listMembers = (...results) => ({ 'GET /sections': () => replyWithJson({ count: results.length, results }) })

test('the goal changes offline', async () => {
  await openTab('Settings')
  await pressAndSettle('button', /^Goal/)

  await pressAndSettle('radio', '80%')
  await pressAndSettle('button', 'Save')

  expect(screen.getByRole('button', { name: '80%' })).toBeOnTheScreen()
})

test('signing out with everything synced asks nothing', async () => {
  await openTab('Settings')

  await pressAndSettle('button', /^Sign out/)

  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeOnTheScreen()
})

test('a deletion that never reached the server keeps the session and says so', async () => {
  await openTab('Settings')
  await pressAndSettle('button', /Delete account/)

  await pressAndSettle('button', 'Delete for good')

  expect(screen.getByText(/Can't reach Rollbell/)).toBeOnTheScreen()
})

test('closing an edited name asks first', async () => {
  await openTab('Settings')
  await pressAndSettle('button', /^Name/)
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Class Representative')

  await pressAndSettle('button', 'Close')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('a member sees the maintainers and cannot change them', async () => {
  await openTab(
    'Settings',
    {},
    listMembers({ id: randomUUID(), displayName: 'Class Representative', isMaintainer: true }),
  )

  await pressAndSettle('button', /^Maintainers/)

  expect(screen.getByText('Class Representative')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Class Representative/ })).toBeNull()
})

test('the only maintainer is told why they cannot step down', async () => {
  const members = listMembers({ id: USER_ID, displayName: 'Test Student', isMaintainer: true })
  await openTab('Settings', { account: { role: 'maintainer' } }, members)
  await pressAndSettle('button', /^Maintainers/)

  await pressAndSettle('button', /Test Student/)

  expect(screen.getByText(/You're the only maintainer/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Step down' })).toBeNull()
})

test('the group prompt goes once a group is chosen', async () => {
  await openTab('Today', {
    timetable: buildTimetable({ slots: [buildSlot({ group: 'B1' }), buildSlot({ group: 'B2' })] }),
  })
  await pressAndSettle('button', 'Choose')

  await pressAndSettle('checkbox', /Group B2/)
  await pressAndSettle('button', 'Done')

  expect(screen.queryByText('Which group are you in?')).toBeNull()
})

test('the carry-over prompt goes once it is declined', async () => {
  const subject = buildSubject()
  const slot = buildSlot({ subjectId: subject.id })
  const earlierTimetables = [buildTimetable({ ownerId: randomUUID(), subjects: [subject], slots: [slot] })]
  await openTab('Attendance', { earlierTimetables, records: buildWeeklyRecords(slot, ['present']) })
  await advanceTime(10)
  await pressAndSettle('button', 'Carry over')

  await pressAndSettle('checkbox', /Operating Systems/)
  await pressAndSettle('button', 'Start fresh')

  expect(screen.queryByRole('button', { name: 'Carry over' })).toBeNull()
})
