import { randomUUID } from 'node:crypto'

import { createHoliday, putSlotOverride, saveTimetable, updateEnrollment } from '../../src/api/generated'
import {
  addClasses,
  captureScreen,
  createUser,
  expect,
  fetchTimetable,
  fillPickerField,
  goOffline,
  joinSection,
  setClock,
  setUpSection,
  test,
  TODAY,
} from '../support'
import { getDateInWeek, openTimetable, pressButton, selectDate } from '../support/timetableScreen'

const MONDAY = { date: getDateInWeek(0, 1) }
const TERM = { termStart: getDateInWeek(-2, 1), termEnd: getDateInWeek(13, 5) }
const LONG_NAME = 'Advanced Microprocessor Architecture and Embedded Systems II'
const WEEK = [
  [1, '09:00-10:00', 'Discrete Mathematics', 'LH-204'],
  [1, '10:00-11:00', 'Operating Systems', 'LH-204'],
  [1, '11:15-12:15', 'Computer Networks', 'LH-101'],
  [1, '14:00-16:00', 'Database Lab', 'Lab 3', 'B2'],
  [1, '14:00-16:00', 'Networks Lab', 'Lab 1', 'B1'],
  [1, '16:00-17:00', 'Software Engineering', 'LH-204'],
  [2, '09:00-10:00', 'Operating Systems', 'LH-204'],
  [2, '10:00-11:00', 'Database Systems', 'LH-204'],
  [2, '11:15-12:15', 'Software Engineering', 'LH-204'],
  [2, '12:15-13:15', 'Discrete Mathematics', 'LH-204'],
  [3, '09:00-10:00', 'Database Systems', 'LH-204'],
  [3, '10:00-11:30', 'Discrete Mathematics', 'LH-204'],
  [3, '14:00-16:00', 'Networks Lab', 'Lab 1', 'B2'],
  [3, '14:00-16:00', 'Database Lab', 'Lab 3', 'B1'],
  [4, '09:00-10:00', 'Software Engineering', 'LH-204'],
  [4, '10:00-11:00', 'Operating Systems', 'LH-204'],
  [5, '09:00-10:00', 'Computer Networks', 'LH-101'],
  [5, '10:00-11:00', 'Database Systems', 'LH-204'],
  [5, '12:15-13:15', 'Operating Systems', 'LH-204'],
  [5, '14:00-15:00', 'Software Engineering', 'LH-204'],
] as const

async function setUpWeek(term = {}) {
  const maintainer = await createUser()
  const section = await setUpSection(maintainer)
  const classes = WEEK.map(([weekday, time, subject, room, group = null]) => ({ weekday, time, subject, room, group }))
  const slots = await addClasses(maintainer, classes, term)
  const { client } = maintainer
  const path = { timetableId: (await fetchTimetable(maintainer)).id }
  await updateEnrollment({ client, path, body: { groups: ['B2'], loggedAt: new Date().toISOString() } })
  const thursday = getDateInWeek(0, 4)
  await createHoliday({
    client,
    body: {
      id: randomUUID(),
      scope: 'section',
      startDate: thursday,
      endDate: thursday,
      name: 'Makar Sankranti',
      localDate: TODAY,
    },
  })
  return { maintainer, section, slots, path }
}

test('day list and week grid', async ({ openApp }) => {
  const { maintainer } = await setUpWeek()
  const page = await openApp(maintainer, MONDAY)
  const screen = await openTimetable(page)
  await captureScreen(page, 'timetable-day')
  await selectDate(screen, getDateInWeek(0, 4))
  await captureScreen(page, 'timetable-holiday')
  await selectDate(screen, getDateInWeek(0, 7))
  await captureScreen(page, 'timetable-free-day')
  await page.getByRole('radio', { name: 'Week' }).click()
  await captureScreen(page, 'timetable-week')
  await page.getByRole('switch', { name: "Show everyone's classes" }).click()
  await screen.getByRole('button', { name: /^Subjects/ }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'timetable-tools')
  await page.getByRole('radio', { name: 'Week' }).click()
  await captureScreen(page, 'timetable-week-all-groups')
})

test('12-hour clock', async ({ openApp }) => {
  const { maintainer } = await setUpWeek()
  const page = await openApp(maintainer, MONDAY)
  await openTimetable(page)
  await page.evaluate(() => (window.standIns.device.uses24HourClock = () => false))
  await setClock(page, { ...MONDAY, time: '13:30' })
  await captureScreen(page, 'timetable-day-12-hour')
  await page
    .getByRole('button', { name: /Computer Networks/ })
    .filter({ visible: true })
    .last()
    .click()
  await captureScreen(page, 'slot-edit-12-hour')
  await page.getByRole('button', { name: 'Back', exact: true }).click()
  await page.getByRole('radio', { name: 'Week' }).click()
  await captureScreen(page, 'timetable-week-12-hour')
})

test('empty timetable', async ({ openApp }) => {
  const [maintainer, member] = [await createUser(), await createUser()]
  await joinSection(member, await setUpSection(maintainer))
  for (const [name, user] of Object.entries({ maintainer, member })) {
    const page = await openApp(user)
    await openTimetable(page)
    await captureScreen(page, `timetable-empty-${name}`)
  }
})

test('member details and change notice', async ({ openApp }) => {
  const { maintainer, section, slots, path } = await setUpWeek(TERM)
  const member = await createUser()
  await joinSection(member, section)
  const page = await openApp(member, MONDAY)
  const screen = await openTimetable(page)
  await pressButton(screen, 'Database Lab')
  await captureScreen(page, 'timetable-details')
  await pressButton(page, 'Close')

  const changedSlots = slots
    .slice(0, 2)
    .map((slot, index) => (index === 0 ? { ...slot, room: 'LH-110' } : { ...slot, validUntil: TODAY }))
  await saveTimetable({ client: maintainer.client, path, body: { baseVersion: 1, subjects: [], slots: changedSlots } })
  await addClasses(maintainer, [{ subject: LONG_NAME, time: '15:00-16:00', weekday: 5 }])
  await expect(screen.getByText('1 added')).toBeVisible({ timeout: 15_000 })
  await captureScreen(page, 'timetable-notice')
  await pressButton(screen, 'See what changed')
  await captureScreen(page, 'timetable-notice-details')
})

test('class editor', async ({ openApp }) => {
  const { maintainer } = await setUpWeek(TERM)
  const page = await openApp(maintainer, MONDAY)
  const screen = await openTimetable(page)
  await pressButton(screen, /Add$/)
  await captureScreen(page, 'slot-add')
  await fillPickerField(page, 'Ends', '08:00')
  await pressButton(page, 'Save class')
  await captureScreen(page, 'slot-errors')
  await pressButton(page, /^Back$/)
  await pressButton(page, /^Discard$/)

  await pressButton(screen, 'Operating Systems')
  await fillPickerField(page, 'Starts', '10:30')
  await captureScreen(page, 'slot-edit')
  await addClasses(maintainer, [{ subject: 'Seminar', time: '15:00-16:00', weekday: 5, room: 'Hall A' }])
  await pressButton(page, 'Save class')
  await expect(page.getByText('Another maintainer saved first')).toBeVisible()
  await captureScreen(page, 'slot-conflict')
  await pressButton(page, 'Keep editing')
  await pressButton(page, 'Delete class')
  await captureScreen(page, 'slot-delete')
  await pressButton(page, 'Cancel')
  await goOffline(page)
  await captureScreen(page, 'slot-offline')
})

test('subjects and term', async ({ openApp }) => {
  const { maintainer } = await setUpWeek(TERM)
  const page = await openApp(maintainer, MONDAY)
  const screen = await openTimetable(page)
  await pressButton(screen, 'Rename, recolour or merge')
  await captureScreen(page, 'subjects')
  await pressButton(page, 'Database Lab')
  await captureScreen(page, 'subject-edit')
  await pressButton(page, 'Merge into another subject')
  await page.getByRole('radio', { name: 'Database Systems' }).click()
  await captureScreen(page, 'subject-merge')
  await page.reload()

  await pressButton(await openTimetable(page), 'Term')
  await captureScreen(page, 'term')
  await pressButton(page, 'Start a new term')
  await fillPickerField(page, 'New term starts', getDateInWeek(2, 1))
  await page.getByRole('switch', { name: 'Keep the same classes' }).click()
  await captureScreen(page, 'term-new')
  await pressButton(page, 'Continue')
  await captureScreen(page, 'term-confirm')
  await pressButton(page, 'Start new term')
  await expect(screen.getByText('Before the term')).toBeVisible()
  await page.getByRole('radio', { name: 'Day' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'timetable-before-term')
})

test('one-off changes', async ({ openApp }) => {
  const { maintainer, slots, path } = await setUpWeek()
  const overrides = [{ isCancelled: true }, { isCancelled: false, room: 'LH-110' }]
  for (const [index, body] of overrides.entries()) {
    await putSlotOverride({ client: maintainer.client, path: { ...path, slotId: slots[index]!.id, ...MONDAY }, body })
  }
  const page = await openApp(maintainer, MONDAY)
  await pressButton(await openTimetable(page), 'Change one day')
  await captureScreen(page, 'day-changes')
  await pressButton(page, 'Computer Networks')
  await captureScreen(page, 'day-changes-class')
  await pressButton(page, 'Close')
  await selectDate(page, getDateInWeek(0, 4))
  await captureScreen(page, 'day-changes-holiday')
  await selectDate(page, getDateInWeek(0, 6))
  await pressButton(page, 'Add an extra class')
  await pressButton(page, 'Use Computer Networks')
  await fillPickerField(page, 'Starts', '14:00')
  await captureScreen(page, 'day-changes-extra')
  await pressButton(page, 'Add extra class')
  await pressButton(page, 'Follow another day')
  await page.getByRole('radio', { name: 'Tuesday' }).click()
  await captureScreen(page, 'day-changes-weekday')
  await pressButton(page, 'Follow Tuesday')
  await expect(page.getByRole('dialog')).toHaveCount(0)
  await captureScreen(page, 'day-changes-following')
  await pressButton(page, /^Back$/)
  await page.getByRole('radio', { name: 'Week' }).click()
  await captureScreen(page, 'timetable-week-changes')
})

test('60-character names', async ({ openApp }) => {
  const maintainer = await createUser()
  await setUpSection(maintainer, { batchName: LONG_NAME, name: LONG_NAME })
  const details = { subject: LONG_NAME, room: LONG_NAME, teacher: LONG_NAME, group: LONG_NAME }
  await addClasses(maintainer, [
    { ...details, weekday: 1, time: '09:00-11:00' },
    { subject: 'W'.repeat(60), weekday: 1, time: '10:00-10:30' },
    { ...details, weekday: 3, time: '08:00-11:00' },
    { subject: 'Physics', weekday: 7, time: '12:00-12:15' },
  ])
  const page = await openApp(maintainer, MONDAY)
  const screen = await openTimetable(page)
  await captureScreen(page, 'timetable-long-day')
  await page.getByRole('radio', { name: 'Week' }).click()
  await captureScreen(page, 'timetable-long-week')
  await pressButton(screen, `${LONG_NAME} · Monday`)
  await captureScreen(page, 'slot-long')
})
