import { updateSubjectPreference } from '../../src/api/generated'
import {
  addClasses,
  captureScreen,
  createUser,
  expect,
  getDate,
  putPastRecords,
  setClock,
  setUpSection,
  test,
} from '../support'
import { announceHoliday, listSampleClasses } from '../support/holidays'
import { setPermission } from '../support/reminders'

async function setUpStudent() {
  const user = await createUser()
  await setUpSection(user)
  const slots = await addClasses(user, listSampleClasses())
  await putPastRecords(user, slots[1], ['present', 'absent', 'present'])
  return { user, slots }
}

test('reminder settings', async ({ openApp }) => {
  const { user, slots } = await setUpStudent()
  const loggedAt = new Date().toISOString()
  await updateSubjectPreference({
    client: user.client,
    path: { subjectId: slots[2].subjectId },
    body: { loggedAt, leadMin: 30 },
  })
  await updateSubjectPreference({
    client: user.client,
    path: { subjectId: slots[3].subjectId },
    body: { loggedAt, isMuted: true },
  })
  await announceHoliday(user, { name: 'Makar Sankranti', startDate: getDate(1) })
  const page = await openApp(user)
  await page.getByRole('tab', { name: 'Settings' }).click()
  await captureScreen(page, 'reminder-settings')

  await page.getByRole('button', { name: /^Remind me/ }).click()
  await captureScreen(page, 'reminder-lead-time')

  await page.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: /^Upcoming reminders/ }).click()
  await captureScreen(page, 'reminder-upcoming')

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: /^By subject/ }).click()
  await captureScreen(page, 'reminder-subjects')

  await page.getByRole('button', { name: /^Database Lab/ }).click()
  await captureScreen(page, 'reminder-subject')
})

test('reminders on a 12-hour clock', async ({ openApp }) => {
  const page = await openApp((await setUpStudent()).user)
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.evaluate(() => void (window.standIns.device.uses24HourClock = () => false))
  await setClock(page, {})
  await page.getByRole('switch', { name: /^Ask after class/ }).click()

  await page.getByRole('button', { name: /^Upcoming reminders/ }).click()
  await captureScreen(page, 'reminder-upcoming-12-hour')
})

test('reminder permission', async ({ openApp }) => {
  const page = await openApp((await setUpStudent()).user)
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible()
  await setPermission(page, 'requestable')
  await captureScreen(page, 'reminder-not-asked')

  await page.getByRole('button', { name: 'Turn on', exact: true }).click()
  await captureScreen(page, 'reminder-intro')

  await page.getByRole('button', { name: 'Not now' }).click()
  await setPermission(page, 'blocked')
  await page.getByRole('tab', { name: 'Settings' }).click()
  await captureScreen(page, 'reminder-denied')

  await page.getByRole('button', { name: /^Upcoming reminders/ }).click()
  await captureScreen(page, 'reminder-upcoming-denied')
})

test('reminders with no classes', async ({ openApp }) => {
  const user = await createUser()
  await setUpSection(user)
  const page = await openApp(user)
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /^Upcoming reminders/ }).click()
  await captureScreen(page, 'reminder-upcoming-empty')

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('button', { name: /^By subject/ }).click()
  await captureScreen(page, 'reminder-subjects-empty')

  await page.getByRole('button', { name: 'Back' }).click()
  await page.getByRole('switch', { name: /^Class reminders/ }).click()
  await captureScreen(page, 'reminder-settings-off')
})
