import { addClasses, API_URL, captureScreen, createUser, expect, goOffline, setUpSection, test } from '../support'
import { openTab, signInByCode } from '../support/accounts'
import { getStatusButton } from '../support/attendance'
import type { OpenApp } from '../support/fixtures'

const SYNC_URL_PATTERN = `${API_URL}/sync*`
const ATTENDANCE_URL_PATTERN = `${API_URL}/attendance/**`

async function openToday(openApp: OpenApp) {
  const user = await createUser()
  await setUpSection(user)
  await addClasses(user, [
    { subject: 'Operating Systems', time: '10:00-11:00', room: 'LH-204' },
    { subject: 'Computer Networks', time: '11:15-12:15', room: 'LH-101' },
  ])
  const page = await openApp(user)
  const presentButton = getStatusButton(page, 'Operating Systems at 10:00', 'Present').first()
  await expect(presentButton).toBeVisible()
  return { page, presentButton }
}

test('first sync', async ({ openApp }) => {
  const { email } = await createUser()
  const page = await openApp(null)
  await page.route(SYNC_URL_PATTERN, () => undefined)
  await signInByCode(page, email)
  await expect(page.getByText('Getting your classes')).toBeVisible()
  await captureScreen(page, 'first-sync-loading')

  await page.route(SYNC_URL_PATTERN, (route) => route.abort())
  await page.reload()
  await expect(page.getByText("Couldn't get your classes")).toBeVisible()
  await captureScreen(page, 'first-sync-failed')
})

test('syncing marker', async ({ openApp }) => {
  const { page, presentButton } = await openToday(openApp)
  await page.route(ATTENDANCE_URL_PATTERN, () => undefined)
  await presentButton.click()
  await expect(page.getByText('Syncing')).toBeVisible()
  await captureScreen(page, 'sync-in-progress')
})

test('retry and offline markers', async ({ openApp }) => {
  const { page, presentButton } = await openToday(openApp)
  await page.route(ATTENDANCE_URL_PATTERN, (route) => route.abort())
  await presentButton.click()
  await expect(page.getByRole('button', { name: 'Retry sync' })).toBeVisible()
  await captureScreen(page, 'sync-failed')

  await goOffline(page)
  await expect(page.getByText('Offline · 1 to sync')).toBeVisible()
  await captureScreen(page, 'sync-offline')
})

test('refused write', async ({ openApp }) => {
  const { page, presentButton } = await openToday(openApp)
  const json = { code: 'future_date', message: 'The date is in the future.' }
  await page.route(ATTENDANCE_URL_PATTERN, (route) => route.fulfill({ status: 400, json }))
  await presentButton.click()
  await expect(page.getByText("couldn't be saved and was undone")).toBeVisible()
  await captureScreen(page, 'sync-write-refused')
})

test('error boundary', async ({ openApp }) => {
  const { page } = await openToday(openApp)
  await page.evaluate(() => {
    // The openApp fixture fails a test on any reported error, and this one is intended.
    window.reportError = () => {}
    // The Settings screen reads appVersion during render.
    Object.defineProperty(window.standIns.device, 'appVersion', {
      get() {
        throw new Error('Simulated render error')
      },
    })
  })
  await openTab(page, 'Settings')
  await expect(page.getByText('Something went wrong')).toBeVisible()
  await captureScreen(page, 'error-boundary')
})
