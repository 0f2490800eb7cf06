import { formatDate } from '../src/time/format'
import {
  addClasses,
  createUser,
  expect,
  fetchTimetable,
  fillPickerField,
  getDate,
  getWeekdayAfter,
  goOffline,
  goOnline,
  joinSection,
  putRecord,
  setClock,
  setUpSection,
  test,
  TODAY,
} from './support'
import { announceHoliday, openHolidayForm, openHolidayList } from './support/holidays'
import { listPendingTimes } from './support/reminders'

const TOMORROW = getDate(1)
const ALL_REMINDERS = [`${TOMORROW} 08:50`, `${TOMORROW} 10:50`, `${getDate(2)} 08:50`]
const CLASSES = [
  { subject: 'Physics', time: '09:00-10:00', weekday: getWeekdayAfter(1) },
  { subject: 'Chemistry', time: '11:00-12:00', weekday: getWeekdayAfter(1) },
  { subject: 'Biology', time: '09:00-10:00', weekday: getWeekdayAfter(2) },
] as const

async function setUpClass() {
  const [maintainer, member] = await Promise.all([createUser({ displayName: 'Class Representative' }), createUser()])
  const section = await setUpSection(maintainer)
  await joinSection(member, section)
  return { maintainer, member, section, slots: await addClasses(maintainer, [...CLASSES]) }
}

test('acceptance 7: a holiday for tomorrow shows on a member’s Today and leaves no reminder for that date', async ({
  openApp,
}) => {
  const { maintainer, member } = await setUpClass()
  const memberPage = await openApp(member, { time: '21:00' })
  await expect.poll(() => listPendingTimes(memberPage)).toEqual(ALL_REMINDERS)
  const page = await openApp(maintainer, { time: '21:00' })

  await openHolidayForm(page)
  await page.getByRole('textbox', { name: 'Name' }).fill('Founders Day')
  await expect(page.getByText('Clears 2 classes')).toBeVisible()
  await page.getByRole('button', { name: 'Announce holiday', exact: true }).click()

  await expect(page.getByText('Founders Day announced')).toBeVisible()
  await expect.poll(() => listPendingTimes(memberPage)).toEqual([`${getDate(2)} 08:50`])
  await setClock(memberPage, { date: TOMORROW, time: '08:00' })
  await expect(memberPage.getByTestId('holiday-panel')).toContainText('Founders Day')
  await expect(memberPage.getByTestId('holiday-panel')).toContainText('2 reminders silenced')
  await expect(memberPage.getByText('Physics')).toHaveCount(0)
  await expect(memberPage.getByRole('radio', { name: /Present/ })).toHaveCount(0)
})

test('deleting a holiday restores a member’s day and reminders', async ({ openApp }) => {
  const { maintainer, member } = await setUpClass()
  await announceHoliday(maintainer)
  const memberPage = await openApp(member, { date: TOMORROW, time: '08:00' })
  await expect(memberPage.getByTestId('holiday-panel')).toBeVisible()
  const page = await openApp(maintainer)

  await openHolidayList(page)
  await page.getByRole('button', { name: /^Founders Day/ }).click()
  await page.getByRole('button', { name: 'Delete holiday' }).click()
  await page.getByRole('button', { name: 'Delete', exact: true }).click()

  await expect(page.getByText('No holidays yet')).toBeVisible()
  await expect(memberPage.getByText('Chemistry')).toBeVisible()
  await expect(memberPage.getByTestId('holiday-panel')).toHaveCount(0)
  await expect.poll(() => listPendingTimes(memberPage)).toEqual(ALL_REMINDERS)
})

test('deleting a holiday counts the records of its date again', async ({ openApp }) => {
  const { maintainer, slots } = await setUpClass()
  await putRecord(maintainer, slots[0], getDate(1 - 14), 'present')
  await putRecord(maintainer, slots[0], getDate(1 - 7), 'absent')
  await announceHoliday(maintainer, { startDate: getDate(1 - 7) })
  const page = await openApp(maintainer)
  await page.getByRole('tab', { name: 'Attendance' }).click()
  await expect(page.getByRole('button', { name: /Physics.*100\.0%/ })).toBeVisible()

  await openHolidayList(page)
  await page.getByRole('button', { name: /^Founders Day/ }).click()
  await page.getByRole('button', { name: 'Delete holiday' }).click()
  await page.getByRole('button', { name: 'Delete', exact: true }).click()
  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('tab', { name: 'Attendance' }).click()

  await expect(page.getByRole('button', { name: /Physics.*50\.0%/ })).toBeVisible()
})

test('a section opts out of another section’s batch holiday and gets its reminders back', async ({ openApp }) => {
  const { maintainer, section } = await setUpClass()
  const otherMaintainer = await createUser()
  await setUpSection(otherMaintainer, { name: 'B', batchId: section.batchId })
  await announceHoliday(otherMaintainer, { scope: 'batch' })
  const page = await openApp(maintainer)
  await expect.poll(() => listPendingTimes(page)).toEqual([`${getDate(2)} 08:50`])

  await openHolidayList(page)
  await page.getByRole('button', { name: /^Founders Day/ }).click()
  await page.getByRole('button', { name: 'We still have classes' }).click()
  await page.getByRole('button', { name: 'Opt out', exact: true }).click()

  await expect(page.getByRole('button', { name: /^Founders Day.*Opted out/ })).toBeVisible()
  await expect.poll(() => listPendingTimes(page)).toEqual(ALL_REMINDERS)
})

test('the owner of a personal timetable adds a range of days off', async ({ openApp }) => {
  const user = await createUser()
  await joinSection(user, null)
  await addClasses(user, [...CLASSES])
  const page = await openApp(user)

  await openHolidayForm(page)
  await page.getByRole('textbox', { name: 'Name' }).fill('Trip home')
  await fillPickerField(page, 'Last day', getDate(2))
  await page.getByRole('button', { name: 'Add days off', exact: true }).click()

  await expect(page.getByText(`Next: Trip home, ${formatDate(TOMORROW)} – ${formatDate(getDate(2))}`)).toBeVisible()
  await expect.poll(() => listPendingTimes(page)).toEqual([])
})

test('a holiday typed offline is announced once the phone is back online', async ({ openApp }) => {
  const { maintainer } = await setUpClass()
  const page = await openApp(maintainer)
  await openHolidayForm(page)
  await goOffline(page)
  await page.getByRole('textbox', { name: 'Name' }).fill('Heavy rain')
  await fillPickerField(page, 'First day', TODAY)
  await expect(page.getByText('This needs internet.')).toBeVisible()

  await goOnline(page)
  await page.getByRole('button', { name: 'Announce holiday', exact: true }).click()

  await expect
    .poll(async () => (await fetchTimetable(maintainer)).holidays)
    .toMatchObject([{ name: 'Heavy rain', startDate: TODAY, endDate: TODAY }])
})
