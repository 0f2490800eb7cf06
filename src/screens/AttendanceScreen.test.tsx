import { act, screen } from '@testing-library/react-native'

import { createSettingsWrite } from '../sync/preferenceWrites'
import {
  buildSlot,
  buildStudentData,
  buildSubject,
  buildSubjectPreference,
  buildTimetable,
  buildWeeklyRecords,
} from '../testing/factories'
import { pressByRole, renderApp } from '../testing/renderApp'
import { getStatusButton, pressStatusButton } from '../testing/statusButtons'

const slot = buildSlot()
const CLASS_NAME = 'Operating Systems at 10:00'
const records = buildWeeklyRecords(slot, ['present', 'present', 'present', 'absent'])
const getSubjectRow = () => screen.getByRole('button', { name: /^Operating Systems · / })

async function renderAttendance(options = {}) {
  const runtime = await renderApp({
    data: buildStudentData({ timetable: buildTimetable({ slots: [slot] }), ...options }),
  })
  await pressByRole('tab', 'Attendance')
  return runtime
}

test('a row shows the percentage, the counts and the hint', async () => {
  await renderAttendance({ records })

  expect(getSubjectRow()).toHaveTextContent(/75\.0%3\/4 attendedCan miss 0/)
})

test('a subject with no records shows a dash', async () => {
  await renderAttendance()

  expect(getSubjectRow()).toHaveTextContent(/—No classes counted yet/)
})

test('unmarked classes are counted beside the percentage', async () => {
  await renderAttendance({ followedFrom: '2026-12-28' })

  expect(getSubjectRow()).toHaveTextContent(/—2 not marked/)
})

test('raising the goal changes the hint and the headline', async () => {
  const { sync } = (await renderAttendance({ records })).sessions.store.getState().userSession

  await act(() =>
    sync.enqueueWrites([createSettingsWrite(sync.requireData().account, { goalPercent: 80 }, Date.now())]),
  )

  expect(getSubjectRow()).toHaveTextContent(/Must attend 1/)
  expect(screen.getByText('1 subject is below your goal')).toBeOnTheScreen()
})

test('an empty timetable offers a maintainer the scan', async () => {
  await renderAttendance({ timetable: buildTimetable({ subjects: [] }), account: { role: 'maintainer' } })

  expect(screen.getByText('No subjects yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Scan timetable' })).toBeOnTheScreen()
})

test('a hidden elective appears on request', async () => {
  await renderAttendance({ records, subjectPreferences: [buildSubjectPreference({ isHidden: true })] })
  expect(screen.queryByText('Operating Systems')).toBeNull()

  await pressByRole('button', /Show hidden electives/)

  expect(getSubjectRow()).toHaveTextContent(/75\.0%/)
})

test("an earlier term's subjects stay readable, with no hint", async () => {
  await renderAttendance({
    timetable: buildTimetable({ subjects: [buildSubject({ name: 'Physics' })] }),
    earlierTimetables: [buildTimetable({ slots: [slot], termStart: '2026-08-03', archivedOn: '2027-01-10' })],
    records,
  })

  await pressByRole('button', /Earlier terms/)

  expect(screen.getByText('2025 CSE, A · from 3 Aug 2026 · 75.0% overall')).toBeOnTheScreen()
  expect(getSubjectRow()).toHaveTextContent(/3\/4 attended$/)
})

test('deleting the last earlier record leaves Earlier terms with an explanation', async () => {
  await renderAttendance({
    timetable: buildTimetable({ subjects: [] }),
    earlierTimetables: [buildTimetable({ slots: [slot], archivedOn: '2027-01-10' })],
    records: buildWeeklyRecords(slot, ['present']),
  })
  await pressByRole('button', /Earlier terms/)
  await pressByRole('button', /^Operating Systems · /)
  await pressByRole('button', /^Mon 4 Jan/)
  await pressByRole('button', 'Delete record')

  await pressByRole('button', 'Back')

  expect(screen.getByText('No earlier terms')).toBeOnTheScreen()
})

describe('Catch up', () => {
  async function renderCatchUp() {
    await renderAttendance({ followedFrom: '2026-12-21' })
    await pressByRole('button', 'Catch up')
  }

  test('a marked class stays in the list and leaves the count', async () => {
    await renderCatchUp()

    await pressStatusButton(CLASS_NAME, 'Absent')

    expect(getStatusButton(CLASS_NAME, 'Absent')).toBeChecked()
    expect(screen.getByText('2 classes not marked, so not counted')).toBeOnTheScreen()
  })

  test('marking all keeps the marks already made', async () => {
    await renderCatchUp()
    await pressStatusButton(CLASS_NAME, 'Absent')

    await pressByRole('button', 'Mark all 2')
    await pressByRole('button', /All present/)
    await pressByRole('button', 'Done')

    expect(getSubjectRow()).toHaveTextContent(/2\/3 attended/)
  })

  test('Undo after marking all brings the list back', async () => {
    await renderCatchUp()
    await pressByRole('button', 'Mark all 3')
    await pressByRole('button', /All present/)

    await pressByRole('button', 'Undo')

    expect(screen.getByText('3 classes not marked, so not counted')).toBeOnTheScreen()
  })
})
