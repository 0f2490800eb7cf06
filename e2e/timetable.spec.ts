import {
  addClasses,
  createUser,
  expect,
  fetchTimetable,
  fillPickerField,
  goOffline,
  goOnline,
  joinSection,
  putPastRecords,
  setUpSection,
  test,
} from './support'
import { openSubjectRow } from './support/attendance'
import { getDateInWeek, openTimetable, pressButton, selectDate } from './support/timetableScreen'

const POLL_TIMEOUT = { timeout: 15_000 }

async function setUpPhysics() {
  const [maintainer, member] = [await createUser(), await createUser()]
  await joinSection(member, await setUpSection(maintainer))
  const [physics, biology] = await addClasses(maintainer, [
    { subject: 'Physics', time: '10:00-11:00', room: 'LH-204' },
    { subject: 'Biology', time: '12:00-13:00' },
  ])
  return { maintainer, member, physics: physics!, biology: biology! }
}

test('a maintainer adds a class to two days and then another, without leaving the form', async ({ openApp }) => {
  const maintainer = await createUser()
  await setUpSection(maintainer)
  const page = await openApp(maintainer, { date: getDateInWeek(0, 1) })
  const screen = await openTimetable(page)

  await pressButton(screen, /Add$/)
  await page.getByRole('textbox', { name: 'Subject' }).fill('Physics')
  await page.getByRole('checkbox', { name: 'Wednesday' }).click()
  await pressButton(page, 'Save and add another')
  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('')
  await page.getByRole('textbox', { name: 'Subject' }).fill('Biology')
  await pressButton(page, 'Save class')

  await expect(screen.getByText('2025 CSE, A · version 2')).toBeVisible()
  const { slots } = await fetchTimetable(maintainer)
  expect(slots.map(({ weekday, start }) => `${weekday} ${start}`).sort()).toEqual(['1 09:00', '1 10:00', '3 09:00'])
})

test('a member is told what changed, until they dismiss it', async ({ openApp }) => {
  const { maintainer, member } = await setUpPhysics()
  const memberPage = await openApp(member)
  const notice = (await openTimetable(memberPage)).getByTestId('change-notice')
  await expect(notice).toHaveCount(0)
  const page = await openApp(maintainer)

  await pressButton(await openTimetable(page), 'Physics')
  await page.getByRole('textbox', { name: 'Room' }).fill('LH-110')
  await pressButton(page, 'Save class')

  await expect(notice).toContainText('1 changed', POLL_TIMEOUT)
  await memberPage.reload()
  await pressButton(await openTimetable(memberPage), 'See what changed')
  await expect(memberPage.getByRole('dialog')).toContainText('LH-204 → LH-110')
  await pressButton(memberPage, 'Got it')
  await memberPage.reload()
  await expect(await openTimetable(memberPage)).toContainText('LH-110')
  await expect(notice).toHaveCount(0)
})

test("a refused save shows the other maintainer's change and keeps the draft", async ({ openApp }) => {
  const { maintainer } = await setUpPhysics()
  const page = await openApp(maintainer)
  const screen = await openTimetable(page)
  await pressButton(screen, 'Physics')
  await page.getByRole('textbox', { name: 'Room' }).fill('LH-110')
  await addClasses(maintainer, [{ subject: 'Seminar', time: '15:00-16:00' }])
  await expect(screen).toContainText('version 2', POLL_TIMEOUT)

  await pressButton(page, 'Save class')

  await expect(page.getByRole('dialog', { name: 'Another maintainer saved first' })).toContainText('Seminar')
  await pressButton(page, 'Keep editing')
  await expect(page.getByRole('textbox', { name: 'Room' })).toHaveValue('LH-110')
  await pressButton(page, 'Save class')
  await expect(screen.getByText('version 3')).toBeVisible()
  await expect(screen.getByRole('button', { name: 'Physics' })).toContainText('LH-110')
  await expect(screen.getByRole('button', { name: 'Seminar' })).toBeVisible()
})

test('an offline edit of a personal timetable survives a restart and uploads later', async ({ openApp }) => {
  const user = await createUser()
  await joinSection(user, null)
  await addClasses(user, [{ subject: 'Physics', time: '10:00-11:00' }])
  const page = await openApp(user)
  const screen = await openTimetable(page)
  await goOffline(page)

  await pressButton(screen, 'Physics')
  await fillPickerField(page, 'Starts', '14:00')
  await pressButton(page, 'Save class')
  await expect(screen).toBeVisible()
  await page.reload()

  await expect((await openTimetable(page)).getByRole('button', { name: 'Physics' })).toContainText('14:00')
  await goOnline(page)
  await expect.poll(async () => (await fetchTimetable(user)).slots).toMatchObject([{ start: '14:00', end: '15:00' }])
})

test("a mid-term edit leaves every member's percentage unchanged", async ({ openApp }) => {
  const { maintainer, member, physics, biology } = await setUpPhysics()
  await putPastRecords(maintainer, physics, ['present', 'absent'])
  await putPastRecords(member, physics, ['present', 'present', 'present', 'absent'])
  await putPastRecords(member, biology, ['present', 'absent', 'absent'])
  const page = await openApp(maintainer)
  const screen = await openTimetable(page)

  await pressButton(screen, 'Physics')
  await page.getByRole('radio', { name: physics.weekday === 2 ? 'Friday' : 'Tuesday' }).click()
  await fillPickerField(page, 'Starts', '15:00')
  await pressButton(page, 'Save class')
  await pressButton(screen, 'Biology')
  await pressButton(page, 'Delete class')
  await pressButton(page, /^Delete$/)
  await expect(screen.getByText('version 3')).toBeVisible()

  const memberPage = await openApp(member)
  await expect(await openSubjectRow(page, 'Physics')).toContainText('50.0%')
  await expect(await openSubjectRow(memberPage, 'Physics')).toContainText('75.0%')
  await expect(await openSubjectRow(memberPage, 'Biology')).toContainText('33.3%')
})

test('a renamed subject keeps its records', async ({ openApp }) => {
  const { maintainer, physics } = await setUpPhysics()
  await putPastRecords(maintainer, physics, ['present', 'absent'])
  const page = await openApp(maintainer)

  await pressButton(await openTimetable(page), 'Rename, recolour or merge')
  await pressButton(page, 'Physics')
  await page.getByRole('textbox', { name: 'Name' }).fill('Mechanics')
  await pressButton(page, 'Save subject')
  await pressButton(page, /^Back$/)

  await expect(await openSubjectRow(page, 'Mechanics')).toContainText('1/2 attended')
})

test('merged subjects share their records', async ({ openApp }) => {
  const { maintainer, physics, biology } = await setUpPhysics()
  await putPastRecords(maintainer, physics, ['present', 'absent'])
  await putPastRecords(maintainer, biology, ['present'])
  const page = await openApp(maintainer)

  await pressButton(await openTimetable(page), 'Rename, recolour or merge')
  await pressButton(page, 'Biology')
  await pressButton(page, 'Merge into another subject')
  await page.getByRole('radio', { name: 'Physics' }).click()
  await pressButton(page, 'Merge subjects')
  await pressButton(page, /^Back$/)

  await expect(await openSubjectRow(page, 'Physics')).toContainText('2/3 attended')
})

test('a day heading in the week grid opens that day', async ({ openApp }) => {
  const { maintainer } = await setUpPhysics()
  await addClasses(maintainer, [{ subject: 'Seminar', time: '15:00-16:00', weekday: 6, teacher: 'Guest Speaker' }])
  const page = await openApp(maintainer, { date: getDateInWeek(0, 1) })
  const screen = await openTimetable(page)
  await screen.getByRole('radio', { name: 'Week' }).click()

  await selectDate(screen, getDateInWeek(0, 6))

  await expect(screen.getByText('Guest Speaker')).toBeVisible()
})
