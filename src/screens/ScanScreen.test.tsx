import { screen } from '@testing-library/react-native'

import { createTestImageSource, TEST_IMAGE } from '../testing/createTestImageSource'
import { createFixedConnectivity } from '../testing/createTestServices'
import { buildStudentData } from '../testing/factories'
import { createMemoryKeyValueStore } from '../testing/memoryStores'
import { mockApi, replyWithJson } from '../testing/mockApi'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'
import { buildScanJob, buildScannedSlot, SCAN_ID } from '../testing/scanFactories'

const REVIEW_JOB = { status: 'review', resultJson: { slots: [buildScannedSlot()] } }
const acceptUpload = async () => ({ status: 202, body: JSON.stringify(buildScanJob()) })
const refuseUpload = (status, code) => async () => ({ status, body: JSON.stringify({ code, message: code }) })
const mockJob = (fields) => mockApi({ 'GET /scans': () => replyWithJson(buildScanJob(fields)) })

function launchApp(imageSourceOverrides = {}, isOnline = true, keyValueStore = createMemoryKeyValueStore()) {
  const imageSource = createTestImageSource({ uploadImage: acceptUpload, ...imageSourceOverrides })
  const data = buildStudentData({ account: { role: 'maintainer' } })
  return renderApp({ data, services: { imageSource, keyValueStore, connectivity: createFixedConnectivity(isOnline) } })
}

async function openScan(imageSourceOverrides, isOnline) {
  const runtime = await launchApp(imageSourceOverrides, isOnline)
  await pressByRole('tab', 'Timetable')
  await pressByRole('button', /^\W*Scan$/)
  return runtime
}

async function takePhoto(imageSourceOverrides, durationMs = 1000) {
  const runtime = await openScan(imageSourceOverrides)
  await pressByRole('button', 'Take a photo')
  await advanceTime(durationMs)
  return runtime
}

beforeEach(() => mockJob({ status: 'analysing' }))

test('offline, the screen says that scanning needs internet', async () => {
  await openScan({}, false)

  expect(screen.getByText('Scanning needs internet')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull()
})

test('a denied camera offers the gallery and the system settings', async () => {
  const { services } = await takePhoto({ pickImage: async () => ({ kind: 'denied' }) })

  await pressByRole('button', 'Open settings')

  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeEnabled()
  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1)
})

test('a photo that cannot be decoded asks for another', async () => {
  await takePhoto({ pickImage: () => Promise.reject(new Error('Decoding failed')) })

  expect(screen.getByText(/That photo couldn't be opened/)).toBeOnTheScreen()
})

test('the upload shows its progress', async () => {
  await takePhoto({ uploadImage: (_image, { onProgress }) => new Promise(() => onProgress(0.4)) })

  expect(screen.getByRole('progressbar', { name: 'Upload' })).toHaveAccessibilityValue({ now: 40 })
})

test('Cancel aborts the upload', async () => {
  const uploadImage = jest.fn(() => new Promise(() => undefined))
  await takePhoto({ uploadImage })

  await pressByRole('button', 'Cancel')

  expect(uploadImage.mock.calls[0][1].signal.aborted).toBe(true)
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen()
})

test('Cancel during the analysis deletes the job', async () => {
  const requests = mockJob({ status: 'analysing' })
  await takePhoto()

  await pressByRole('button', 'Cancel')
  await advanceTime(1000)

  expect(requests.map(({ route }) => route)).toContain(`DELETE /scans/${SCAN_ID}`)
})

test('an expired token is refreshed and the upload repeated', async () => {
  const session = {
    accessToken: 'fresh',
    refreshToken: 'next',
    userId: buildStudentData().account.id,
    isNewAccount: false,
  }
  mockApi({ 'POST /auth/refresh': () => replyWithJson(session) })
  const uploadImage = jest.fn(acceptUpload).mockImplementationOnce(refuseUpload(401, 'not_authenticated'))

  await takePhoto({ uploadImage })

  expect(uploadImage.mock.calls.map(([, { headers }]) => headers.Authorization)).toEqual([
    'Bearer access',
    'Bearer fresh',
  ])
})

test('a poll that gets no reply does not end the scan', async () => {
  const getJob = jest.fn(() => replyWithJson(buildScanJob(REVIEW_JOB))).mockRejectedValueOnce(new TypeError('Offline'))
  mockApi({ 'GET /scans': getJob })

  await takePhoto({}, 2000)

  expect(screen.getByText('1 class found')).toBeOnTheScreen()
})

test('an unreadable photo is retried with a new one', async () => {
  mockJob({ status: 'failed', error: 'unreadable' })
  await takePhoto()
  expect(screen.getByText("Couldn't read this timetable")).toBeOnTheScreen()

  await pressByRole('button', 'Retry')

  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen()
})

test('a failed scan leads to manual entry', async () => {
  mockJob({ status: 'failed', error: 'internal' })
  await takePhoto()

  await pressByRole('button', 'Enter manually')

  expect(screen.getByText('Build your week')).toBeOnTheScreen()
})

test('a scan times out after 60 seconds', async () => {
  await takePhoto({}, 59_000)
  expect(screen.getByText('Reading your timetable')).toBeOnTheScreen()

  await advanceTime(2000)

  expect(screen.getByText(/took more than a minute/)).toBeOnTheScreen()
})

test('an upload that lost its connection is retried with the same photo', async () => {
  mockJob(REVIEW_JOB)
  await takePhoto({ uploadImage: jest.fn(acceptUpload).mockRejectedValueOnce(new Error('Connection lost')) })
  expect(screen.getByText('Scanning needs internet')).toBeOnTheScreen()

  await pressByRole('button', 'Retry')
  await advanceTime(1000)

  expect(screen.getByText('Check your timetable')).toBeOnTheScreen()
})

test('the daily limit is named and offers no retry', async () => {
  await takePhoto({ uploadImage: refuseUpload(429, 'scan_limit_reached') })

  expect(screen.getByText(/You've used today's 20 scans/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull()
})

test('a photo that cannot be stored still gives its classes', async () => {
  mockJob(REVIEW_JOB)

  await takePhoto({ storeImage: () => Promise.reject(new Error('No space left')) })

  expect(screen.getByText('1 class found')).toBeOnTheScreen()
})

test('a photo taken while Android had ended the app is scanned at launch', async () => {
  mockJob(REVIEW_JOB)

  await launchApp({ takePendingImage: async () => TEST_IMAGE })
  await advanceTime(1000)

  expect(screen.getByText('Check your timetable')).toBeOnTheScreen()
})

describe('after a restart', () => {
  /** Unmounting cancels a scan, which killing the app does not, so the storage is copied first. */
  async function restartApp({ keyValueStore }, imageSourceOverrides) {
    const copiedStore = createMemoryKeyValueStore()
    await copiedStore.multiSet(await keyValueStore.multiGet(await keyValueStore.getAllKeys()))
    screen.unmount()
    mockJob(REVIEW_JOB)
    await launchApp(imageSourceOverrides, true, copiedStore)
    await advanceTime(1000)
  }

  test('a scan that was being analysed reaches review without a second upload', async () => {
    const { services } = await takePhoto()
    const uploadImage = jest.fn()

    await restartApp(services, { uploadImage })

    expect(screen.getByText('Check your timetable')).toBeOnTheScreen()
    expect(uploadImage).not.toHaveBeenCalled()
  })

  test('a scan that had reached review is not run again', async () => {
    mockJob(REVIEW_JOB)
    const { services } = await takePhoto()

    await restartApp(services)

    expect(screen.queryByText('Check your timetable')).toBeNull()
  })
})
