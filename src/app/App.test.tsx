import { act, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'

import { createFixedConnectivity } from '../testing/createTestServices'
import { buildRecord, buildSlot, buildStudentData } from '../testing/factories'
import { createMemorySecretStore } from '../testing/memoryStores'
import { mockApi, replyWithError, replyWithJson } from '../testing/mockApi'
import { advanceTime, changeAppState, pressByRole, renderApp } from '../testing/renderApp'

const online = { connectivity: createFixedConnectivity(true) }
const replyWithNoChange = () =>
  replyWithJson({ cursor: '1', isSnapshot: false, account: null, timetables: null, records: [] })
const countPolls = (requests) => requests.filter(({ route }) => route === 'GET /sync').length

const defaultAppState = AppState.currentState

afterEach(() => {
  AppState.currentState = defaultAppState
})

test('a cold start with no network opens the tabs from the cache', async () => {
  await renderApp({ data: buildStudentData() })

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected()
})

test('the stored theme is the first one applied', async () => {
  const { services } = await renderApp({ data: buildStudentData({ settings: { theme: 'dark' } }) })

  expect(services.device.applyTheme.mock.calls).toEqual([['dark', '#0f1713']])
})

test('the app polls every five seconds', async () => {
  const requests = mockApi({ 'GET /sync': replyWithNoChange })
  await renderApp({ data: buildStudentData(), services: online })

  await advanceTime(16_000)

  expect(countPolls(requests)).toBe(4)
})

test('polling backs off while the server is unreachable', async () => {
  const requests = mockApi()
  await renderApp({ data: buildStudentData(), services: online })

  await advanceTime(60_000)

  expect(countPolls(requests)).toBe(3)
})

test('polling stops in the background', async () => {
  const requests = mockApi({ 'GET /sync': replyWithNoChange })
  await renderApp({ data: buildStudentData(), services: online })

  await changeAppState('background')
  await advanceTime(60_000)

  expect(countPolls(requests)).toBe(1)
  await changeAppState('active')
})

test('a launch in the background syncs once and does not poll', async () => {
  const requests = mockApi({ 'GET /sync': replyWithNoChange })
  AppState.currentState = 'background'
  await renderApp({ data: buildStudentData(), services: online })

  await advanceTime(60_000)

  expect(countPolls(requests)).toBe(1)
})

test('a refused mark is undone with a message', async () => {
  mockApi({ 'GET /sync': replyWithNoChange, 'PUT /attendance': () => replyWithError(403, 'forbidden') })
  const { sessions } = await renderApp({ data: buildStudentData(), services: online })

  await act(() =>
    sessions.store.getState().userSession.sync.enqueueWrites([{ kind: 'record', record: buildRecord(buildSlot()) }]),
  )
  await advanceTime(0)

  expect(screen.getByText(/Your mark for Mon 11 Jan couldn't be saved and was undone/)).toBeOnTheScreen()
})

test('a mark that is refused in the background is reported on return', async () => {
  mockApi({ 'GET /sync': replyWithNoChange, 'PUT /attendance': () => replyWithError(403, 'forbidden') })
  const { sessions } = await renderApp({ data: buildStudentData(), services: online })
  await changeAppState('background')
  await act(() =>
    sessions.store.getState().userSession.sync.enqueueWrites([{ kind: 'record', record: buildRecord(buildSlot()) }]),
  )
  await advanceTime(60_000)

  await changeAppState('active')

  expect(screen.getByText(/couldn't be saved and was undone/)).toBeOnTheScreen()
})

test('a keychain that was locked at launch is read on return to the foreground', async () => {
  const secretStore = createMemorySecretStore()
  jest.spyOn(secretStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'))
  await renderApp({ data: buildStudentData(), services: { secretStore } })

  await changeAppState('active')

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen()
})

test('a keychain that fails once does not sign the user out', async () => {
  const secretStore = createMemorySecretStore()
  jest.spyOn(secretStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'))
  await renderApp({ data: buildStudentData(), services: { secretStore } })

  await pressByRole('button', /Try again/)

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen()
})
