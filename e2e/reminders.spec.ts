import {
  addClasses,
  createUser,
  expect,
  fetchRecords,
  getDate,
  getWeekdayAfter,
  setClock,
  setUpSection,
  test,
  TODAY,
} from './support'
import { listPendingTimes, setPermission } from './support/reminders'

async function setUpStudent() {
  const user = await createUser()
  await setUpSection(user)
  await addClasses(user, [
    { subject: 'Physics', time: '14:00-15:00', room: 'LH-204' },
    { subject: 'Chemistry', time: '09:00-10:00', weekday: getWeekdayAfter(1) },
  ])
  return user
}

test('acceptance 8: a lead time of 30 min moves the next reminder to 30 min before the class', async ({ openApp }) => {
  const page = await openApp(await setUpStudent())
  await page.getByRole('tab', { name: 'Settings' }).click()
  await expect(page.getByText('Next: Physics at 13:50')).toBeVisible()

  await page.getByRole('button', { name: /^Remind me/ }).click()
  await page.getByRole('radio', { name: '30 min' }).click()
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByText('Next: Physics at 13:30')).toBeVisible()
  expect(await listPendingTimes(page)).toEqual([`${TODAY} 13:30`, `${getDate(1)} 08:30`])
})

test('a muted subject stays silent after a restart', async ({ openApp }) => {
  const page = await openApp(await setUpStudent())
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: /^By subject/ }).click()
  await page.getByRole('button', { name: /^Physics/ }).click()
  await page.getByRole('radio', { name: 'Mute' }).click()
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('No reminders', { exact: true })).toBeVisible()

  await page.reload()

  await expect.poll(() => listPendingTimes(page)).toEqual([`${getDate(1)} 08:50`])
})

test('Absent on the end-of-class prompt marks the class on the server', async ({ openApp }) => {
  const user = await setUpStudent()
  const page = await openApp(user, { time: '14:30' })
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('switch', { name: /^Ask after class/ }).click()
  await expect.poll(() => listPendingTimes(page)).toContain(`${TODAY} 15:00`)
  await setClock(page, { time: '15:00' })

  await page.evaluate(() => {
    const { pushGateway } = window.standIns
    return pushGateway.respond(pushGateway.fireDue(Date.now())[0].id, 'absent')
  })

  expect(await fetchRecords(user)).toMatchObject([{ date: TODAY, start: '14:00', status: 'absent' }])
})

test('a denied permission shows a banner that opens the system settings', async ({ openApp }) => {
  const page = await openApp(await setUpStudent())
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible()
  await setPermission(page, 'blocked')

  await page.getByRole('button', { name: 'Open settings' }).click()

  expect(await page.evaluate(() => window.standIns.device.systemSettingsOpenCount)).toBe(1)
})

test('the push token is registered with the server after sign-in', async ({ openApp }) => {
  const page = await openApp(await setUpStudent())

  const [response] = await Promise.all([
    page.waitForResponse((reply) => reply.request().method() === 'PUT' && reply.url().includes('/devices/')),
    page.reload(),
  ])

  expect(response.status()).toBe(204)
})
