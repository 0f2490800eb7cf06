import { onlineManager } from '@tanstack/react-query'

import { getSync } from '../api/generated/sdk.gen'
import { createTestImageSource, TEST_IMAGE } from '../testing/createTestImageSource'
import { buildRecord, buildSlot, buildStudentData, buildWeeklyRecords, USER_ID } from '../testing/factories'
import { createMemoryKeyValueStore, createMemorySecretStore } from '../testing/memoryStores'
import { mockApi, replyWithError, replyWithJson } from '../testing/mockApi'
import { createSessionManager } from './sessionManager'

const OTHER_USER_ID = '00000000-0000-4000-8000-000000000009'
const { account, timetables } = buildStudentData()

const buildSession = (accessToken, userId = USER_ID) => ({
  accessToken,
  refreshToken: 'refresh',
  userId,
  isNewAccount: false,
})
const replyWithSnapshot = () => replyWithJson({ cursor: '1', isSnapshot: true, account, timetables, records: [] })
const replyUnauthorized = () => replyWithError(401, 'not_authenticated')
const acceptFreshToken = ({ authorization }) =>
  authorization === 'Bearer fresh' ? replyWithSnapshot() : replyUnauthorized()
const countRequests = (requests, prefix) => requests.filter(({ route }) => route.startsWith(prefix)).length
const waitForPendingCallbacks = () => new Promise((resolve) => setTimeout(resolve))

async function signIn() {
  const services = {
    apiBaseUrl: 'http://localhost',
    keyValueStore: createMemoryKeyValueStore(),
    secretStore: createMemorySecretStore(),
    imageSource: createTestImageSource(),
    reportError: jest.fn(),
  }
  const sessions = createSessionManager(services)
  await sessions.startSession(buildSession('expired'))
  return { services, sessions, getUserSession: () => sessions.store.getState().userSession }
}

beforeAll(() => onlineManager.setOnline(false))

test('a stored session is restored with no request', async () => {
  const { services } = await signIn()
  const restarted = createSessionManager(services)

  await restarted.restore()

  expect(restarted.store.getState().userSession.userId).toBe(USER_ID)
})

test('concurrent 401s share one refresh', async () => {
  const requests = mockApi({
    'GET /sync': acceptFreshToken,
    'POST /auth/refresh': () => replyWithJson(buildSession('fresh')),
  })
  const { client } = (await signIn()).getUserSession()

  await Promise.all([getSync({ client }), getSync({ client }), getSync({ client })])

  expect(countRequests(requests, 'POST /auth/refresh')).toBe(1)
})

test('a refused refresh signs the user out', async () => {
  mockApi({ 'GET /sync': replyUnauthorized, 'POST /auth/refresh': replyUnauthorized })
  const { getUserSession } = await signIn()

  await getUserSession().sync.trySynchronize()
  await waitForPendingCallbacks()

  expect(getUserSession()).toBeNull()
})

test.each([
  ['a lost connection', () => Promise.reject(new TypeError('Network request failed'))],
  ['an unavailable server', () => replyWithError(503, 'service_unavailable')],
  ["a captive portal's 401", () => new Response('<html>Log in to the campus network</html>', { status: 401 })],
  ["a captive portal's 200", () => new Response('<html>Log in</html>', { headers: { 'Content-Type': 'text/html' } })],
])('%s during a refresh signs nobody out', async (_title, replyToRefresh) => {
  mockApi({ 'GET /sync': replyUnauthorized, 'POST /auth/refresh': replyToRefresh })
  const { getUserSession } = await signIn()

  await getUserSession().sync.trySynchronize()
  await waitForPendingCallbacks()

  expect(getUserSession().userId).toBe(USER_ID)
})

describe('three records queued before a 401', () => {
  async function countUploadsAfterSignIn(userId) {
    mockApi({ 'PUT /attendance': replyUnauthorized, 'POST /auth/refresh': replyUnauthorized })
    const { sessions, getUserSession } = await signIn()
    const records = buildWeeklyRecords(buildSlot(), ['present', 'absent', 'present'])
    await getUserSession().sync.enqueueWrites(records.map((record) => ({ kind: 'record', record })))
    await getUserSession().sync.trySynchronize()
    await waitForPendingCallbacks()

    const requests = mockApi({ 'GET /sync': replyWithSnapshot, 'PUT /attendance': () => replyWithJson(records[0]) })
    await sessions.startSession(buildSession('fresh', userId))
    await getUserSession().sync.synchronize()
    await getUserSession().sync.synchronize()
    return countRequests(requests, 'PUT /attendance')
  }

  test('upload once after that user signs in again', async () => {
    expect(await countUploadsAfterSignIn(USER_ID)).toBe(3)
  })

  test('never upload under another account', async () => {
    expect(await countUploadsAfterSignIn(OTHER_USER_ID)).toBe(0)
  })
})

test("a sync of the previous user never carries the next user's token", async () => {
  const requests = mockApi({ 'GET /sync': replyWithSnapshot })
  const { sessions, getUserSession } = await signIn()
  const previousSession = getUserSession()
  await sessions.startSession(buildSession('fresh', OTHER_USER_ID))

  await previousSession.sync.trySynchronize()

  expect(requests).toEqual([])
})

test('erasing an account leaves nothing on the device', async () => {
  mockApi({ 'GET /sync': replyWithSnapshot })
  const { services, sessions, getUserSession } = await signIn()
  await getUserSession().sync.synchronize()
  await getUserSession().sync.enqueueWrites([{ kind: 'record', record: buildRecord(buildSlot()) }])

  await sessions.eraseAccount(USER_ID)

  expect(await services.keyValueStore.getAllKeys()).toEqual([])
})

test("signing out deletes an unsaved scan's photo", async () => {
  const { services, sessions, getUserSession } = await signIn()
  await services.imageSource.storeImage('scan', TEST_IMAGE)

  await sessions.signOut(getUserSession())

  expect(await services.imageSource.getStoredImageUri('scan')).toBeNull()
})
