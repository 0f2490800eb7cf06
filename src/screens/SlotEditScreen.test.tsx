import { fireEvent, screen } from '@testing-library/react-native'

import { applyTimetableEdit } from '../sync/applyPendingWrites'
import { createFixedConnectivity } from '../testing/createTestServices'
import { buildSlot, buildStudentData, buildTimetable } from '../testing/factories'
import { mockApi, replyWithError, replyWithJson } from '../testing/mockApi'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'

const timetable = buildTimetable({ slots: [buildSlot()] })
const listSaves = (requests) =>
  requests.filter(({ route }) => route.startsWith('PUT /timetables')).map(({ body }) => body)
const replyWithTimetables = (timetables) =>
  replyWithJson({ cursor: '2', isSnapshot: false, account: null, timetables, records: [] })

async function openNewClassForm({ isOnline = true, fields = {}, maintainerCount = 1 } = {}) {
  const data = buildStudentData({ timetable: { ...timetable, ...fields }, account: { role: 'maintainer' } })
  data.account.section.maintainerCount = maintainerCount
  await renderApp({ data, services: { connectivity: createFixedConnectivity(isOnline) } })
  await pressByRole('tab', 'Timetable')
  await pressByRole('button', /Add$/)
}

async function saveClass(subjectName) {
  fireEvent.changeText(screen.getByLabelText('Subject'), subjectName)
  await pressByRole('button', 'Save class')
  await advanceTime(50)
}

test('a missing subject is named beside its field', async () => {
  await openNewClassForm({ isOnline: false })

  await saveClass('')

  expect(screen.getByText("Enter the subject's name.")).toBeOnTheScreen()
})

test('alternate weeks are not offered without a term start', async () => {
  await openNewClassForm({ isOnline: false })

  expect(screen.queryByRole('radio', { name: 'Odd weeks' })).toBeNull()
})

test('alternate weeks are offered with a term start', async () => {
  await openNewClassForm({ isOnline: false, fields: { termStart: '2026-12-28' } })

  expect(screen.getByRole('radio', { name: 'Odd weeks' })).toBeOnTheScreen()
})

test("offline, a section's save says so and keeps the form", async () => {
  await openNewClassForm({ isOnline: false })

  await saveClass('Physics')

  expect(screen.getByText('Saving needs internet. Your changes stay here.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Physics')
})

test('a save names the version at which the form opened, not one that polling brought', async () => {
  let polledTimetables = null
  const requests = mockApi({
    'GET /sync': () => replyWithTimetables(polledTimetables),
    'PUT /timetables': () => replyWithError(409, 'version_conflict'),
  })
  await openNewClassForm()
  polledTimetables = [{ ...timetable, version: 2 }]
  await advanceTime(6000)

  await saveClass('Physics')

  expect(listSaves(requests)).toMatchObject([{ baseVersion: 1 }])
  expect(screen.getByText('Another maintainer saved first')).toBeOnTheScreen()
})

test('a retry after a lost reply sends the same ids', async () => {
  const requests = mockApi({ 'GET /sync': () => replyWithTimetables(null) })
  await openNewClassForm()

  await saveClass('Physics')
  await saveClass('Physics')

  const [firstSave, secondSave] = listSaves(requests)
  expect(firstSave.slots).toHaveLength(1)
  expect(secondSave).toEqual(firstSave)
})

test("a maintainer's own save brings no change notice", async () => {
  let savedTimetable = null
  mockApi({
    'GET /sync': () => replyWithTimetables(savedTimetable && [savedTimetable]),
    'PUT /timetables': ({ body }) => {
      savedTimetable = { ...applyTimetableEdit(timetable, body), version: 2 }
      return replyWithJson(savedTimetable)
    },
  })
  await openNewClassForm({ maintainerCount: 2 })

  await saveClass('Physics')

  expect(screen.getByText('2025 CSE, A · version 2')).toBeOnTheScreen()
  expect(screen.queryByText('Timetable updated')).toBeNull()
})
