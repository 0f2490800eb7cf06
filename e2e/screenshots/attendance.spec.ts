import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { type AttendanceStatus, createHoliday, putDayOverride, putSlotOverride } from '../../src/api/generated'
import { formatDate } from '../../src/time/format'
import {
  addClasses,
  API_URL,
  captureScreen,
  createUser,
  expect,
  fetchTimetable,
  fillPickerField,
  getDate,
  getWeekdayAfter,
  goOffline,
  joinSection,
  putPastRecords,
  setClock,
  setUpSection,
  test,
  TODAY,
} from '../support'
import { getStatusButton, openSubjectHistory } from '../support/attendance'

const LONG_NAMES = [
  'Design and Analysis of Algorithms with Distributed Computing',
  'Probability, Statistics and Stochastic Processes for Science',
  'Microprocessors, Microcontrollers and Embedded System Design',
]
const STATUS_BY_LETTER: Record<string, AttendanceStatus> = { p: 'present', a: 'absent', c: 'cancelled' }

/** Each history is one letter a week, the latest first. */
async function createStudent(
  names = ['Discrete Mathematics', 'Operating Systems', 'Computer Networks'],
  room = 'LH-204',
) {
  const user = await createUser()
  await setUpSection(user, { joinedOn: getDate(-7) })
  const slots = await addClasses(user, [
    { subject: names[0], time: '09:00-10:00', room },
    { subject: names[1], time: '10:00-11:00', room },
    { subject: names[2], time: '11:15-12:15', room: 'LH-101' },
    { subject: 'Database Systems', time: '14:00-16:00', room: 'Lab 3' },
    { subject: names[2], time: '09:00-10:00', room: 'LH-101', weekday: getWeekdayAfter(2) },
    { subject: 'Software Engineering', time: '10:00-11:00', room: 'LH-101', weekday: getWeekdayAfter(2) },
  ])
  const histories = ['pppppppappp', 'ppapppppppppap', 'papppacppaapppap', 'pppapppa']
  await Promise.all(
    histories.map((letters, index) =>
      putPastRecords(
        user,
        slots[index],
        [...letters].map((letter) => STATUS_BY_LETTER[letter]),
      ),
    ),
  )
  return { user, slots }
}

async function announceHoliday({ client }, date: string) {
  const holiday = { id: randomUUID(), name: 'Founders Day', startDate: date, endDate: date, localDate: TODAY }
  await createHoliday({ client, body: { ...holiday, scope: 'section' } })
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
  await captureScreen(page, name)
}

test('today, through a day', async ({ openApp }) => {
  const { user } = await createStudent()
  const page = await openApp(user)
  await captureWithText(page, 'Ongoing', 'today-ongoing')

  await goOffline(page)
  await getStatusButton(page, 'Operating Systems at 10:00', 'Present').click()
  await captureWithText(page, 'Undo', 'today-marked-offline')

  await setClock(page, { time: '13:10' })
  await captureWithText(page, 'starts 14:00', 'today-up-next')

  await page.getByRole('button', { name: 'Mark all' }).click()
  await captureWithText(page, 'All present', 'today-mark-all')
  await page.getByRole('button', { name: 'Close' }).click()

  await page.getByRole('button', { name: 'Previous week' }).click()
  await captureWithText(page, '4 classes', 'today-past-day')
})

test('today, with one-off changes', async ({ openApp }) => {
  const { user, slots } = await createStudent()
  const { client } = user
  const date = getDate(1)
  const { id: timetableId } = await fetchTimetable(user)
  await putDayOverride({ client, path: { timetableId, date }, body: { weekday: getWeekdayAfter(0) } })
  await putSlotOverride({ client, path: { timetableId, slotId: slots[0].id, date }, body: { isCancelled: true } })
  await putSlotOverride({
    client,
    path: { timetableId, slotId: slots[1].id, date },
    body: { isCancelled: false, room: 'LH-310' },
  })
  const page = await openApp(user)

  await setClock(page, { date, time: '17:00' })
  await captureWithText(page, 'This day follows', 'today-changes')
})

test('today, on days with no classes', async ({ openApp }) => {
  const { user } = await createStudent()
  await announceHoliday(user, TODAY)
  await addClasses(user, [], { termEnd: getDate(3) })
  const page = await openApp(user)
  await captureWithText(page, 'Founders Day', 'today-holiday')

  await setClock(page, { date: getDate(1) })
  await captureWithText(page, 'No classes today', 'today-free-day')

  await setClock(page, { date: getDate(4) })
  await captureWithText(page, 'Outside the term', 'today-outside-term')
})

test('an empty timetable', async ({ openApp }) => {
  const [maintainer, member] = [await createUser(), await createUser()]
  await joinSection(member, await setUpSection(maintainer))
  await captureWithText(await openApp(member), 'No classes today', 'today-empty-member')

  const page = await openApp(maintainer)
  await captureWithText(page, 'No classes today', 'today-empty-editor')
  await page.getByRole('tab', { name: 'Attendance' }).click()
  await captureWithText(page, 'No subjects yet', 'attendance-empty')
})

test('attendance and catch up', async ({ openApp }) => {
  const page = await openApp((await createStudent()).user)
  await page.getByRole('tab', { name: 'Attendance' }).click()
  await captureWithText(page, 'below your goal', 'attendance-filled')

  await page.getByRole('button', { name: 'Catch up' }).click()
  await captureWithText(page, 'Mark all 3', 'catch-up')
  await page.getByRole('button', { name: 'Mark all 3' }).click()
  await page.getByRole('button', { name: 'All present' }).click()
  await captureWithText(page, 'All caught up', 'catch-up-done')
})

test('history and the college record', async ({ openApp }) => {
  const { user } = await createStudent()
  await announceHoliday(user, getDate(-21))
  const page = await openApp(user)
  await openSubjectHistory(page, 'Computer Networks')
  await captureWithText(page, 'Go to the next', 'history-filled')

  await page.getByRole('button', { name: formatDate(getDate(-21)) }).click()
  await captureWithText(page, 'Delete record', 'history-record')
  await page.getByRole('button', { name: 'Close' }).click()

  await page.getByRole('button', { name: 'Match college record' }).click()
  await page.getByRole('textbox', { name: 'Classes attended' }).fill('18')
  await page.getByRole('textbox', { name: 'Classes held' }).fill('12')
  await page.getByRole('button', { name: 'Save totals' }).click()
  await captureWithText(page, "can't be more", 'baseline-error')
  await page.getByRole('textbox', { name: 'Classes attended' }).fill('8')
  await captureWithText(page, 'With these totals', 'baseline-filled')
})

test('a subject with no records, and earlier terms', async ({ openApp }) => {
  const { user } = await createStudent()
  await joinSection(user, null)
  await addClasses(user, [{ subject: 'Compiler Design', time: '14:00-15:00' }])
  const page = await openApp(user)
  await page.getByRole('tab', { name: 'Attendance' }).click()
  await captureWithText(page, 'Nothing counted yet', 'attendance-no-records')

  await openSubjectHistory(page, 'Compiler Design')
  await captureWithText(page, 'No classes marked yet', 'history-empty')
  await page.getByRole('button', { name: 'Back', exact: true }).click()

  await page.getByRole('button', { name: 'Earlier terms' }).click()
  await captureWithText(page, '% overall', 'earlier-terms')
})

test('new totals under an earlier date', async ({ openApp }) => {
  const page = await openApp((await createStudent()).user)
  await openSubjectHistory(page, 'Computer Networks')
  await page.getByRole('button', { name: 'Match college record' }).click()
  await page.getByRole('textbox', { name: 'Classes attended' }).fill('8')
  await page.getByRole('textbox', { name: 'Classes held' }).fill('12')
  await fillPickerField(page, 'Held before', getDate(-14))
  await captureWithText(page, "Are these today's totals?", 'baseline-earlier-date')
})

test('mark all before a group is chosen', async ({ openApp }) => {
  const user = await createUser()
  await setUpSection(user)
  await addClasses(user, [
    { subject: 'Database Lab', time: '08:00-10:00', group: 'B1' },
    { subject: 'Networks Lab', time: '08:00-10:00', group: 'B2' },
  ])
  const page = await openApp(user)
  await page.getByRole('tab', { name: 'Attendance' }).click()
  await page.getByRole('button', { name: 'Catch up' }).click()
  await page.getByRole('button', { name: 'Mark all 2' }).click()
  await captureWithText(page, 'Choose your group first', 'catch-up-no-group')
})

test('earlier terms after the last record is deleted', async ({ openApp }) => {
  const user = await createUser()
  await setUpSection(user)
  const [slot] = await addClasses(user, [{ subject: 'Physics', time: '09:00-10:00' }])
  await putPastRecords(user, slot, ['present'])
  await joinSection(user, null)
  const page = await openApp(user)
  await page.getByRole('tab', { name: 'Attendance' }).click()
  for (const name of ['Earlier terms', 'Physics · ', formatDate(getDate(-7)), 'Delete record', /^Back$/]) {
    await page.getByRole('button', { name }).click()
  }
  await captureWithText(page, 'No earlier terms', 'earlier-terms-empty')
})

test('a subject that a sync removes', async ({ openApp }) => {
  const { user } = await createStudent()
  const timetables = [{ ...(await fetchTimetable(user)), subjects: [], slots: [] }]
  const page = await openApp(user)
  await openSubjectHistory(page, 'Computer Networks')
  await page.route(`${API_URL}/sync*`, async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), timetables } })
  })
  await captureWithText(page, 'This subject is gone', 'history-subject-gone')
  await page.unrouteAll({ behavior: 'wait' })
})

test('60-character names', async ({ openApp }) => {
  const page = await openApp(
    (await createStudent(LONG_NAMES, 'Main Academic Block, Second Floor, Seminar Hall 2')).user,
  )
  await captureWithText(page, 'Ongoing', 'today-long-names')
  await page.getByText('Rest of today').evaluate((label) => label.scrollIntoView())
  await captureScreen(page, 'today-long-names-list')

  await page.getByRole('tab', { name: 'Attendance' }).click()
  await captureWithText(page, 'below your goal', 'attendance-long-names')
  await openSubjectHistory(page, LONG_NAMES[2])
  await captureWithText(page, 'Go to the next', 'history-long-names')
})

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' })

  test('today', async ({ openApp }) => {
    const page = await openApp((await createStudent()).user, { time: '11:30' })
    await captureWithText(page, 'ends 12:15 pm', 'today-12-hour')
    await page.getByText('Rest of today').evaluate((label) => label.scrollIntoView())
    await captureScreen(page, 'today-12-hour-list')
  })
})
