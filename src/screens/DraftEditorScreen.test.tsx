import { randomUUID } from 'node:crypto'

import { fireEvent, screen } from '@testing-library/react-native'

import { openUserDocuments } from '../sync/userSession'
import { createTestImageSource, TEST_IMAGE } from '../testing/createTestImageSource'
import { createFixedConnectivity } from '../testing/createTestServices'
import { buildSlot, buildStudentData, buildSubject, buildTimetable, USER_ID } from '../testing/factories'
import { createMemoryKeyValueStore } from '../testing/memoryStores'
import { mockApi, replyWithError, replyWithJson } from '../testing/mockApi'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'
import { buildScanDraft, SCAN_ID } from '../testing/scanFactories'

const UNTIMED = { start: null, end: null }

/** Launches the app on the Timetable tab, with a scan draft that an earlier launch stored. */
async function launchWithDraft(slots, { timetable = buildTimetable(), isOnline = true } = {}) {
  const imageSource = createTestImageSource()
  const services = {
    imageSource,
    keyValueStore: createMemoryKeyValueStore(),
    connectivity: createFixedConnectivity(isOnline),
  }
  const documents = openUserDocuments(services, USER_ID, 'local')
  await documents.write('scanDraft', buildScanDraft(slots, timetable))
  await imageSource.storeImage(SCAN_ID, TEST_IMAGE)
  await renderApp({ data: buildStudentData({ timetable, account: { role: 'maintainer' } }), services })
  await pressByRole('tab', 'Timetable')
  return { documents, imageSource }
}

async function openReview(slots, options) {
  const storage = await launchWithDraft(slots, options)
  await pressByRole('button', /Resume your scan/)
  await advanceTime(1)
  return storage
}

async function pickTime(label, time) {
  await pressByRole('button', new RegExp(`^${label}, `))
  fireEvent.changeText(screen.getByTestId('picker'), time)
}

async function saveReview() {
  await pressByRole('button', 'Save timetable')
  await pressByRole('button', 'Save')
}

beforeEach(() => mockApi())

test("the first doubtful row's cell is highlighted in the photo", async () => {
  await openReview([{ boundingBox: { x: 0, y: 0, width: 1, height: 1 } }, { weekday: 2, needsReview: true }])

  fireEvent(screen.getByRole('img', { name: 'Your timetable photo' }), 'layout', {
    nativeEvent: { layout: { width: 320, height: 180 } },
  })

  expect(screen.getByTestId('photo-highlight')).toHaveStyle({ left: 80, top: 90, width: 80, height: 45 })
})

test('the doubtful rows are checked one after another', async () => {
  await openReview([{ needsReview: true }, { weekday: 2 }, { weekday: 3, needsReview: true }])
  expect(screen.getByText('3 classes found · 2 to check')).toBeOnTheScreen()

  await pressByRole('button', 'Check now')
  await pressByRole('button', 'Looks right · 1 more')
  await pressByRole('button', 'Looks right')

  expect(screen.getByText('3 classes found')).toBeOnTheScreen()
})

test('Undo brings a deleted row back', async () => {
  await openReview([{}, { subject: 'Physics', weekday: 2 }])
  await pressByRole('button', /Physics/)
  await pressByRole('button', 'Delete class')
  expect(screen.getByText('1 class found')).toBeOnTheScreen()

  await pressByRole('button', 'Undo')

  expect(screen.getByText('2 classes found')).toBeOnTheScreen()
})

test('a row is added to the chosen day', async () => {
  await openReview([{}])

  await pressByRole('button', 'Add class on Friday')
  fireEvent.changeText(screen.getByLabelText('Subject'), 'Physics')
  fireEvent.press(screen.getByLabelText('Add class'))
  await advanceTime(0)

  expect(screen.getByText('Friday · 1 class')).toBeOnTheScreen()
})

test('overlapping rows are counted, and parallel labs are not', async () => {
  await openReview([{}, { start: '10:30', end: '11:30' }, { weekday: 2, group: 'B1' }, { weekday: 2, group: 'B2' }])

  expect(screen.getByText('2 classes overlap')).toBeOnTheScreen()
})

test('a renamed subject changes in every row', async () => {
  await openReview([{ subject: 'Maths' }, { subject: 'Maths', weekday: 2 }])

  await pressByRole('radio', 'Subjects')
  await pressByRole('button', /Maths/)
  fireEvent.changeText(screen.getByLabelText('Name'), 'Calculus')
  await pressByRole('button', 'Done')
  await pressByRole('radio', 'Classes')

  expect(screen.getAllByText('Calculus')).toHaveLength(2)
})

test('Save asks once for each period without a time', async () => {
  await openReview([
    { ...UNTIMED, period: 1 },
    { ...UNTIMED, period: 1, weekday: 2 },
    { ...UNTIMED, period: 2 },
  ])

  await pressByRole('button', 'Save timetable')
  await pickTime('Starts', '08:30')
  await pressByRole('button', 'Next · 1 more')
  await pressByRole('button', 'Done')

  expect(screen.getByText('Tue 08:30–09:30')).toBeOnTheScreen()
  expect(screen.getByText('Mon 09:30–10:30')).toBeOnTheScreen()
})

test('the confirmation counts what is added, changed and removed', async () => {
  const timetable = buildTimetable({ slots: [buildSlot(), buildSlot({ weekday: 2 })] })
  await openReview([{ room: 'LH-101' }, { subject: 'Physics', weekday: 3 }], { timetable })

  await pressByRole('button', 'Save timetable')

  expect(screen.getByRole('radio', { name: /Replace the timetable/ })).toBeChecked()
  expect(screen.getByText('1 added · 1 changed · 1 removed')).toBeOnTheScreen()
})

test('a save names the scan and its base version', async () => {
  const requests = mockApi({ 'PUT /timetables': () => replyWithJson(buildTimetable({ version: 2 })) })
  await openReview([{}])

  await saveReview()

  expect(requests.find(({ route }) => route.startsWith('PUT')).body).toMatchObject({ baseVersion: 1, scanId: SCAN_ID })
  expect(screen.getByText('Timetable saved')).toBeOnTheScreen()
})

test('a personal timetable is saved offline, which deletes the draft and its photo', async () => {
  const timetable = buildTimetable({ ownerType: 'user', ownerId: USER_ID })
  const { documents, imageSource } = await openReview([{}], { timetable, isOnline: false })

  await saveReview()

  expect(await documents.listNames()).not.toContain('scanDraft')
  expect(await imageSource.getStoredImageUri(SCAN_ID)).toBeNull()
})

test("a personal timetable's 101st subject is refused before it is queued, and the draft is kept", async () => {
  const subjects = Array.from({ length: 100 }, (_, index) => buildSubject({ name: `Subject ${index}` }))
  const timetable = buildTimetable({ ownerType: 'user', ownerId: USER_ID, subjects })
  const { documents } = await openReview([{}], { timetable, isOnline: false })

  await saveReview()

  expect(screen.getByText('A timetable can hold at most 100 subjects.')).toBeOnTheScreen()
  expect(await documents.listNames()).toContain('scanDraft')
})

test('the confirmation matches a new subject to the one whose classes it takes', async () => {
  await openReview([{ subject: 'OS' }], { timetable: buildTimetable({ slots: [buildSlot()] }) })
  await pressByRole('button', 'Save timetable')

  await pressByRole('button', 'Match OS to Operating Systems')

  expect(screen.getByText('No class changes')).toBeOnTheScreen()
})

test('a failed save says so and keeps the draft', async () => {
  mockApi({ 'PUT /timetables': () => replyWithError(503, 'service_unavailable') })
  const { documents } = await openReview([{}])

  await saveReview()

  expect(screen.getByText(/Rollbell is having trouble/)).toBeOnTheScreen()
  expect(await documents.listNames()).toContain('scanDraft')
})

test("offline, a section's save waits for a connection", async () => {
  await openReview([{}], { isOnline: false })

  await pressByRole('button', 'Save timetable')

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('a draft is discarded after a confirmation', async () => {
  await launchWithDraft([{}])

  await pressByRole('button', 'Discard scan')
  await pressByRole('button', 'Discard')

  expect(screen.queryByText('Resume your scan')).toBeNull()
})

test('manual entry starts from the current timetable and not from the unsaved scan', async () => {
  await launchWithDraft([{}], { timetable: buildTimetable({ slots: [buildSlot(), buildSlot({ weekday: 2 })] }) })

  await pressByRole('button', /^\W*Scan$/)
  await pressByRole('button', 'Enter manually')

  expect(screen.getByText('2 classes a week')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Save timetable' })).toBeDisabled()
})

test("a new term resets the editor to that term's timetable", async () => {
  await launchWithDraft([{}], { timetable: buildTimetable({ slots: [buildSlot(), buildSlot({ weekday: 2 })] }) })
  await pressByRole('button', /^\W*Scan$/)
  await pressByRole('button', 'Enter manually')
  const timetable = buildTimetable({ id: randomUUID(), slots: [buildSlot()] })
  const { account, timetables } = buildStudentData({ timetable, account: { role: 'maintainer' } })

  mockApi({ 'GET /sync': () => replyWithJson({ cursor: '2', isSnapshot: true, account, timetables, records: [] }) })
  await advanceTime(30_000)

  expect(screen.getByText('1 class a week')).toBeOnTheScreen()
})
