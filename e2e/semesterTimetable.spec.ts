import { randomUUID } from 'node:crypto'

import { createHoliday } from '../src/api/generated'
import {
  addClasses,
  createUser,
  expect,
  fetchRecords,
  fillPickerField,
  joinSection,
  putPastRecords,
  putRecord,
  setUpSection,
  test,
  TODAY,
} from './support'
import { getStatusButton, openSubjectRow } from './support/attendance'
import { listPendingTimes } from './support/reminders'
import { getDateInWeek, openTimetable, pressButton, selectDate } from './support/timetableScreen'

// Last week, because the server accepts records only for dates that have begun.
const MONDAY = getDateInWeek(-1, 1)
const TUESDAY = getDateInWeek(-1, 2)
const SATURDAY = getDateInWeek(-1, 6)
const MONDAY_MORNING = { date: MONDAY, time: '07:00' }

async function setUpWeek(term = {}) {
  const maintainer = await createUser()
  const section = await setUpSection(maintainer, { joinedOn: MONDAY })
  const [, physics] = await addClasses(
    maintainer,
    [
      { subject: 'Algebra', weekday: 1, time: '09:00-10:00' },
      { subject: 'Physics', weekday: 2, time: '10:00-11:00', room: 'LH-204' },
      { subject: 'Biology', weekday: 2, time: '12:00-13:00' },
    ],
    term,
  )
  return { maintainer, section, physics: physics! }
}

async function openDayChanges(page, date) {
  await pressButton(await openTimetable(page), 'Change one day')
  await selectDate(page, date)
}

test('semester: there are no classes and no reminders after the last day of term', async ({ openApp }) => {
  const { maintainer } = await setUpWeek()
  const page = await openApp(maintainer, MONDAY_MORNING)
  const screen = await openTimetable(page)

  await pressButton(screen, 'Term')
  await fillPickerField(page, 'Last day', MONDAY)
  await pressButton(page, 'Save dates')

  await selectDate(screen, TUESDAY)
  await expect(screen.getByText('After the term')).toBeVisible()
  await expect.poll(() => listPendingTimes(page)).toEqual([`${MONDAY} 08:50`])
})

test('semester: a new term starts from zero and keeps the earlier one readable', async ({ openApp }) => {
  const { maintainer, section, physics } = await setUpWeek()
  const member = await createUser()
  await joinSection(member, section)
  await putPastRecords(member, physics, ['present', 'absent'])
  const memberPage = await openApp(member)
  const memberScreen = await openTimetable(memberPage)
  const page = await openApp(maintainer)

  await pressButton(await openTimetable(page), 'Term')
  await pressButton(page, 'Start a new term')
  await page.getByRole('switch', { name: 'Keep the same classes' }).click()
  await pressButton(page, 'Continue')
  await expect(page.getByText('Everyone in your section will see this')).toBeVisible()
  await pressButton(page, 'Start new term')

  await expect(memberScreen.getByText('Your section has a new term')).toBeVisible({ timeout: 15_000 })
  await expect(await openSubjectRow(memberPage, 'Physics')).toContainText('No classes counted yet')
  await pressButton(memberPage, 'Earlier terms')
  await expect(memberPage.getByRole('button', { name: 'Physics · 50.0%' })).toBeVisible()
})

test('semester: cancelling one class removes only its reminder, until it is undone', async ({ openApp }) => {
  const { maintainer } = await setUpWeek()
  const page = await openApp(maintainer, MONDAY_MORNING)
  const listTuesdayTimes = async () => (await listPendingTimes(page)).filter((time) => time.startsWith(TUESDAY))
  await openDayChanges(page, TUESDAY)

  await pressButton(page, 'Physics')
  await pressButton(page, 'Cancel this class')

  await expect.poll(listTuesdayTimes).toEqual([`${TUESDAY} 11:50`])
  await pressButton(page, 'Undo the change to Physics')
  await expect.poll(listTuesdayTimes).toEqual([`${TUESDAY} 09:50`, `${TUESDAY} 11:50`])
})

test('semester: the record of a cancelled class is kept and not counted', async ({ openApp }) => {
  const { maintainer, physics } = await setUpWeek()
  await putRecord(maintainer, physics, getDateInWeek(-2, 2), 'present')
  await putRecord(maintainer, physics, TUESDAY, 'absent')
  const page = await openApp(maintainer, { date: TUESDAY, time: '18:00' })
  await openDayChanges(page, TUESDAY)

  await pressButton(page, 'Physics')
  await pressButton(page, 'Cancel this class')
  await pressButton(page, /^Back$/)

  await expect(await openSubjectRow(page, 'Physics')).toContainText('1/1 attended')
  expect(await fetchRecords(maintainer)).toHaveLength(2)
})

test("semester: a new room and time for one date are marked on a member's Today", async ({ openApp }) => {
  const { maintainer, section } = await setUpWeek()
  const member = await createUser()
  await joinSection(member, section, MONDAY)
  const page = await openApp(maintainer, MONDAY_MORNING)
  await openDayChanges(page, TUESDAY)

  await pressButton(page, 'Physics')
  await fillPickerField(page, 'Starts', '08:00')
  await page.getByRole('textbox', { name: 'Room' }).fill('LH-110')
  await pressButton(page, 'Save for this day')
  await expect(page.getByText('usually 10:00–11:00 · LH-204')).toBeVisible()

  const ongoingCard = (await openApp(member, { date: TUESDAY, time: '08:20' })).getByTestId('ongoing')
  await expect(ongoingCard).toContainText('LH-110 · 08:00–09:00')
  await expect(ongoingCard).toContainText('Changed')
})

test("semester: a Saturday that follows Monday has Monday's classes, recorded under Saturday", async ({ openApp }) => {
  const { maintainer } = await setUpWeek()
  const page = await openApp(maintainer, { date: SATURDAY, time: '07:00' })
  await openDayChanges(page, SATURDAY)

  await pressButton(page, 'Follow another day')
  await page.getByRole('radio', { name: 'Monday' }).click()
  await pressButton(page, 'Follow Monday')

  await expect.poll(() => listPendingTimes(page)).toContain(`${SATURDAY} 08:50`)
  const laterPage = await openApp(maintainer, { date: SATURDAY, time: '09:20' })
  await getStatusButton(laterPage, 'Algebra at 09:00', 'Present').click()
  await expect.poll(() => fetchRecords(maintainer)).toMatchObject([{ date: SATURDAY, status: 'present' }])
})

test('semester: an extra class has a reminder until it is removed', async ({ openApp }) => {
  const { maintainer } = await setUpWeek()
  const page = await openApp(maintainer, MONDAY_MORNING)
  await openDayChanges(page, SATURDAY)

  await pressButton(page, 'Add an extra class')
  await pressButton(page, 'Use Physics')
  await pressButton(page, 'Add extra class')

  await expect.poll(() => listPendingTimes(page)).toContain(`${SATURDAY} 08:50`)
  await pressButton(page, 'Undo the change to Physics')
  await pressButton(page, /^Remove$/)
  await expect.poll(() => listPendingTimes(page)).not.toContain(`${SATURDAY} 08:50`)
})

test('semester: a holiday overrides an extra class', async ({ openApp }) => {
  const { maintainer } = await setUpWeek()
  const validity = { validFrom: SATURDAY, validUntil: getDateInWeek(-1, 7) }
  await addClasses(maintainer, [{ subject: 'Seminar', weekday: 6, time: '09:00-10:00', isExtra: true, ...validity }])
  const page = await openApp(maintainer, MONDAY_MORNING)
  await expect.poll(() => listPendingTimes(page)).toContain(`${SATURDAY} 08:50`)

  await createHoliday({
    client: maintainer.client,
    body: {
      id: randomUUID(),
      scope: 'section',
      startDate: SATURDAY,
      endDate: SATURDAY,
      name: 'Sports Day',
      localDate: TODAY,
    },
  })

  await expect.poll(() => listPendingTimes(page), { timeout: 15_000 }).not.toContain(`${SATURDAY} 08:50`)
})

test("semester: an alternate-week class is counted from the term's first week", async ({ openApp }) => {
  const { maintainer } = await setUpWeek({ termStart: getDateInWeek(-2, 3) })
  const page = await openApp(maintainer, MONDAY_MORNING)
  const screen = await openTimetable(page)

  await pressButton(screen, 'Algebra')
  await page.getByRole('radio', { name: 'Odd weeks' }).click()
  await pressButton(page, 'Save class')

  await expect(screen.getByText('No classes on Monday')).toBeVisible()
  await pressButton(screen, 'Next week')
  await expect(screen.getByRole('button', { name: 'Algebra' })).toContainText('Odd weeks')
})
