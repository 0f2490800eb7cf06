import type { AttendanceStatus } from '../src/api/generated'
import { formatDate } from '../src/time/format'
import {
  addClasses,
  createUser,
  expect,
  fetchAccount,
  fetchRecords,
  getDate,
  goOffline,
  goOnline,
  putPastRecords,
  setClock,
  setUpSection,
  test,
} from './support'
import { getStatusButton, openSubjectHistory, openSubjectRow } from './support/attendance'

/** A student with Physics today at 10:00 and Chemistry at 11:15. `pastStatuses` are Physics's, the latest first. */
async function createStudent(pastStatuses: AttendanceStatus[] = [], joinedOn = getDate(0)) {
  const user = await createUser()
  await setUpSection(user, { joinedOn })
  const [physics] = await addClasses(user, [
    { subject: 'Physics', time: '10:00-11:00', room: 'LH-204' },
    { subject: 'Chemistry', time: '11:15-12:15', room: 'LH-101' },
  ])
  await putPastRecords(user, physics, pastStatuses)
  return user
}

async function fetchStatuses(user) {
  return (await fetchRecords(user))
    .sort((first, second) => first.date.localeCompare(second.date))
    .map(({ status }) => status)
}

test('acceptance 4: at 10:20 the 10:00 class is ongoing with 40 min left, and the following one is up next', async ({
  openApp,
}) => {
  const page = await openApp(await createStudent(), { time: '10:20' })

  await expect(page.getByTestId('ongoing')).toContainText(/Ongoing.*Physics.*LH-204.*40 min left/)
  await expect(page.getByTestId('up-next')).toContainText(/Up Next.*Chemistry.*LH-101.*in 55 min/)
})

test('acceptance 5: an absence after 3 present and 1 absent gives 60.0% and must attend 3', async ({ openApp }) => {
  const page = await openApp(await createStudent(['present', 'present', 'present', 'absent']))

  await getStatusButton(page, 'Physics at 10:00', 'Absent').click()

  await expect(await openSubjectRow(page, 'Physics')).toContainText(/60\.0%.*3\/5 attended.*Must attend 3/)
})

test('acceptance 6: a cancelled class after 2 present leaves 100.0%', async ({ openApp }) => {
  const user = await createStudent(['present', 'present'])
  const page = await openApp(user)

  await getStatusButton(page, 'Physics at 10:00', 'Cancelled').click()

  await expect.poll(() => fetchStatuses(user)).toEqual(['present', 'present', 'cancelled'])
  await expect(await openSubjectRow(page, 'Physics')).toContainText(/100\.0%.*2\/2 attended/)
})

test('acceptance 9: a class marked offline appears on a second device after reconnecting', async ({ openApp }) => {
  const user = await createStudent()
  const firstDevice = await openApp(user)
  const secondDevice = await openApp(user)
  await expect(firstDevice.getByTestId('ongoing')).toBeVisible()
  await goOffline(firstDevice)

  await getStatusButton(firstDevice, 'Physics at 10:00', 'Present').click()
  await expect(firstDevice.getByText('Offline · 1 to sync')).toBeVisible()
  expect(await fetchStatuses(user)).toEqual([])
  await goOnline(firstDevice)

  await expect(getStatusButton(secondDevice, 'Physics at 10:00', 'Present')).toBeChecked({ timeout: 15_000 })
})

test('a cold start with no network shows the cached figures and the queued mark', async ({ openApp }) => {
  const page = await openApp(await createStudent(['present']))
  await expect(page.getByTestId('ongoing')).toBeVisible()
  await goOffline(page)
  await getStatusButton(page, 'Physics at 10:00', 'Absent').click()
  await expect(page.getByText('Physics marked absent')).toBeVisible()

  await page.reload()

  await expect(getStatusButton(page, 'Physics at 10:00', 'Absent')).toBeChecked()
  await expect(await openSubjectRow(page, 'Physics')).toContainText(/50\.0%.*1\/2 attended/)
})

test('the countdown follows the clock into the next class', async ({ openApp }) => {
  const page = await openApp(await createStudent())
  await expect(page.getByTestId('ongoing')).toContainText('Physics')

  await setClock(page, { time: '11:45' })

  await expect(page.getByTestId('ongoing')).toContainText(/Chemistry.*30 min left/)
})

test('catch up clears the unmarked classes of two weeks', async ({ openApp }) => {
  const user = await createStudent([], getDate(-14))
  const page = await openApp(user)
  await page.getByRole('tab', { name: 'Attendance' }).click()
  await page.getByRole('button', { name: 'Catch up' }).click()

  await getStatusButton(page, 'Physics at 10:00', 'Absent').last().click()
  await page.getByRole('button', { name: 'Mark all 3' }).click()
  await page.getByRole('button', { name: 'All present' }).click()

  await expect(page.getByText('All caught up')).toBeVisible()
  await expect.poll(async () => (await fetchStatuses(user)).sort()).toEqual(['absent', 'present', 'present', 'present'])
})

test("a college record of 8 of 12 becomes 9 of 13 with today's class", async ({ openApp }) => {
  const user = await createStudent(['absent'])
  const page = await openApp(user)
  await getStatusButton(page, 'Physics at 10:00', 'Present').click()
  await openSubjectHistory(page, 'Physics')

  await page.getByRole('button', { name: 'Match college record' }).click()
  await page.getByRole('textbox', { name: 'Classes attended' }).fill('8')
  await page.getByRole('textbox', { name: 'Classes held' }).fill('12')
  await page.getByRole('button', { name: 'Save totals' }).click()

  await expect(page.getByText('9 of 13 attended.')).toBeVisible()
  await expect
    .poll(async () => (await fetchAccount(user)).subjectPreferences[0]?.baseline)
    .toEqual({ attendedCount: 8, heldCount: 12, baselineDate: getDate(0) })
})

test('history changes one record and deletes another', async ({ openApp }) => {
  const user = await createStudent(['absent', 'absent'])
  const page = await openApp(user)
  await openSubjectHistory(page, 'Physics')

  await page.getByRole('button', { name: formatDate(getDate(-7)) }).click()
  await page.getByRole('dialog').getByRole('radio', { name: 'Present' }).click()
  await page.getByRole('button', { name: formatDate(getDate(-14)) }).click()
  await page.getByRole('button', { name: 'Delete record' }).click()

  await expect(page.getByText('1 of 1 attended.')).toBeVisible()
  await expect.poll(() => fetchStatuses(user)).toEqual([null, 'present'])
})
