import { randomUUID } from 'node:crypto'

import { fireEvent, screen } from '@testing-library/react-native'
import { SectionList } from 'react-native'

import { createFakePushGateway } from '../../dev/standIns/createFakePushGateway'
import { buildSlot, buildStudentData, buildTimetable, SECTION_ID } from '../testing/factories'
import { mockApi, replyWithError, replyWithJson } from '../testing/mockApi'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'

function buildNewStudent(displayName = 'Test Student') {
  const data = buildStudentData({ account: { displayName, timetableId: null, section: null, enrollments: [] } })
  return { ...data, timetables: [] }
}

const buildEntry = (name, id = randomUUID()) => ({ id, name, memberCount: 42 })
const replyWithPage = (results, count = results.length) => replyWithJson({ count, results })

async function pressAndSettle(role, name) {
  await pressByRole(role, name)
  await advanceTime(10)
}

async function renderOnboarding(handlers, options = {}) {
  const requests = mockApi(handlers)
  await renderApp({ data: buildNewStudent(), ...options })
  await advanceTime(10)
  return requests
}

test('a refused password keeps the first step open and saves no name', async () => {
  const handlers = { 'PUT /account/password': () => replyWithError(400, 'weak_password') }
  const requests = await renderOnboarding(handlers, { data: buildNewStudent('') })
  fireEvent.changeText(screen.getByLabelText('Your name'), 'New Student')
  fireEvent.changeText(screen.getByLabelText('Password (optional)'), 'password')

  await pressAndSettle('button', 'Continue')

  expect(screen.getByText(/Choose a stronger password/)).toBeOnTheScreen()
  expect(requests.map(({ route }) => route)).not.toContain('PATCH /account')
})

test('the end of the list loads the next page', async () => {
  const firstPage = Array.from({ length: 30 }, (_, index) => buildEntry(`College ${index}`))
  const requests = await renderOnboarding({ 'GET /colleges': () => replyWithPage(firstPage, 31) })

  fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached')
  await advanceTime(10)

  expect(requests.map(({ url }) => url.searchParams.get('offset'))).toEqual(['0', '30'])
})

test('fast typing sends one search', async () => {
  const requests = await renderOnboarding({ 'GET /colleges': () => replyWithPage([]) })

  for (const text of ['I', 'II', 'IIT ']) {
    fireEvent.changeText(screen.getByLabelText('Search colleges'), text)
    await advanceTime(100)
  }
  await advanceTime(500)

  expect(requests.map(({ url }) => url.searchParams.get('search'))).toEqual([null, 'IIT'])
})

test('a list that failed to load can be retried', async () => {
  await renderOnboarding({})
  mockApi({ 'GET /colleges': () => replyWithPage([buildEntry('City College')]) })

  await pressAndSettle('button', 'Retry')

  expect(screen.getByText('42 members')).toBeOnTheScreen()
})

test('the daily limit on new colleges is explained', async () => {
  await renderOnboarding({
    'GET /colleges': () => replyWithPage([]),
    'POST /colleges': () => replyWithError(429, 'daily_limit_reached'),
  })
  await pressAndSettle('button', 'Add college')
  fireEvent.changeText(screen.getByLabelText('Name'), 'City College')

  fireEvent(screen.getByLabelText('Name'), 'submitEditing')
  await advanceTime(10)

  expect(screen.getByText(/You've added 20 of these today/)).toBeOnTheScreen()
})

test('joining leads through the groups and the reminder explanation to Today', async () => {
  const timetable = buildTimetable({ slots: [buildSlot({ group: 'B1' }), buildSlot({ group: 'B2' })] })
  const { account } = buildStudentData({ timetable })
  const college = buildEntry('City College')
  const handlers = {
    [`GET /colleges/${college.id}`]: () => replyWithPage([buildEntry('2025 CSE')]),
    'GET /colleges': () => replyWithPage([college]),
    'GET /batches': () => replyWithPage([buildEntry('Evening', SECTION_ID)]),
    'GET /sections': () => replyWithJson(timetable),
    'PUT /membership': () => replyWithJson(account),
    'GET /sync': () => replyWithJson({ cursor: '2', isSnapshot: true, account, timetables: [timetable], records: [] }),
  }
  await renderOnboarding(handlers, { services: { pushGateway: createFakePushGateway({ permission: 'requestable' }) } })

  for (const name of [/City College/, /2025 CSE/, /Evening/, 'Join']) await pressAndSettle('button', name)
  await advanceTime(10)
  await pressAndSettle('button', 'Done')
  await pressAndSettle('button', 'Not now')

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected()
})

test('the reminder explanation follows the scan of a personal timetable', async () => {
  const { account, timetables } = buildStudentData({ timetable: buildTimetable({ ownerType: 'user' }) })
  const handlers = {
    'PUT /membership': () => replyWithJson(account),
    'GET /sync': () => replyWithJson({ cursor: '2', isSnapshot: true, account, timetables, records: [] }),
  }
  await renderOnboarding(handlers, { services: { pushGateway: createFakePushGateway({ permission: 'requestable' }) } })
  await pressAndSettle('button', 'Scan my own instead')
  await advanceTime(10)

  await pressAndSettle('button', 'Back')

  expect(screen.getByRole('button', { name: 'Turn on reminders' })).toBeOnTheScreen()
})
