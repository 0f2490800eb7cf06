import type { ScannedSlot } from '../../src/api/generated'
import {
  addClasses,
  API_URL,
  captureScreen,
  createUser,
  expect,
  goOffline,
  joinSection,
  setClock,
  setUpSection,
  test,
} from '../support'
import type { OpenApp } from '../support/fixtures'
import {
  chooseImage,
  getButton,
  openScanScreen,
  overrideScanJob,
  renderImage,
  SCAN_TIMEOUT_MS,
  scanToReview,
} from '../support/scans'

test.describe.configure({ timeout: 4 * SCAN_TIMEOUT_MS })

const LONG_NAME = 'Advanced Topics in Distributed and Fault-Tolerant Computing.'

/** A class in the cell of dev/sample-timetable.png at `weekday` and `period`. */
function buildScannedSlot(
  weekday: number,
  period: number,
  subject: string,
  fields: Partial<ScannedSlot> = {},
): ScannedSlot {
  const [start, end] = ['09:00-10:00', '10:00-11:00', '11:15-12:15', '12:15-13:15'][period - 1].split('-')
  const boundingBox = { x: 0.031 + 0.1172 * period, y: 0.134 + 0.1142 * weekday, width: 0.1172, height: 0.1142 }
  const details = { code: null, room: 'LH-204', teacher: null, group: null, needsReview: false }
  return { weekday, period, subject, start, end, boundingBox, ...details, ...fields }
}

async function openAsMaintainer(openApp: OpenApp, classes: Parameters<typeof addClasses>[1] = []) {
  const user = await createUser()
  await setUpSection(user)
  if (classes.length > 0) await addClasses(user, classes)
  return openApp(user)
}

test('capture', async ({ openApp }) => {
  const page = await openAsMaintainer(openApp)
  await openScanScreen(page)
  await captureScreen(page, 'scan-capture')

  await page.evaluate(() => window.standIns.imageSource.deniedOrigins.add('camera'))
  await getButton(page, 'Take a photo').click()
  await captureScreen(page, 'scan-camera-denied')

  await page.route(`${API_URL}/scans`, () => undefined)
  await chooseImage(page)
  await expect(page.getByText('Uploading your photo')).toBeVisible()
  await captureScreen(page, 'scan-uploading')
  await getButton(page, 'Cancel').click()
  await page.unroute(`${API_URL}/scans`)

  await overrideScanJob(page, { status: 'analysing' })
  await chooseImage(page)
  await expect(page.getByText('Reading your timetable')).toBeVisible()
  await captureScreen(page, 'scan-analysing')

  await overrideScanJob(page, { status: 'failed', error: 'timeout' })
  await expect(page.getByText(/more than a minute/)).toBeVisible()
  await captureScreen(page, 'scan-timeout')
})

test('failures', async ({ openApp }) => {
  const page = await openAsMaintainer(openApp)
  await openScanScreen(page)
  await chooseImage(page, await renderImage(page, '<h1>Shopping list</h1><p>Milk, bread and rice'))
  await expect(page.getByText(/No classes were found/)).toBeVisible({ timeout: SCAN_TIMEOUT_MS })
  await captureScreen(page, 'scan-unreadable')

  await getButton(page, 'Retry').click()
  const json = { code: 'scan_limit_reached', message: 'The daily limit is 20 scans.' }
  await page.route(`${API_URL}/scans`, (route) => route.fulfill({ status: 429, json }))
  await chooseImage(page)
  await expect(page.getByText('No scans left today')).toBeVisible()
  await captureScreen(page, 'scan-limit')

  await getButton(page, 'Back').click()
  await openScanScreen(page)
  await goOffline(page)
  await expect(page.getByText('Scanning needs internet')).toBeVisible()
  await captureScreen(page, 'scan-offline')
})

test('a first scan', async ({ openApp }) => {
  const page = await openAsMaintainer(openApp)
  await scanToReview(page)
  await captureScreen(page, 'scan-review')
  await page.getByRole('radio', { name: 'Times' }).click()
  await captureScreen(page, 'scan-review-times')
  await getButton(page, 'Enlarge photo').click()
  await captureScreen(page, 'scan-photo')
  await getButton(page, 'Close').click()

  await getButton(page, 'Back').click()
  await captureScreen(page, 'scan-draft-banner')
  await page.getByRole('button', { name: /Resume your scan/ }).click()
  await getButton(page, 'Save timetable').click()
  await captureScreen(page, 'scan-save-first')
  await getButton(page, 'Save').click()
  await expect(page.getByText('Timetable saved')).toBeVisible()
  await captureScreen(page, 'scan-saved')
})

test('a rescan with doubtful rows and long names', async ({ openApp }) => {
  const page = await openAsMaintainer(openApp, [
    { subject: 'Data Structures', weekday: 1, time: '09:00-10:00', room: 'LH-101' },
    { subject: 'Database Systems', weekday: 1, time: '10:00-11:00', room: 'LH-204' },
    { subject: 'Economics', weekday: 5, time: '10:00-11:00' },
  ])
  const slots = [
    buildScannedSlot(1, 1, 'Data Structures'),
    buildScannedSlot(1, 2, 'DBMS', { needsReview: true, room: null }),
    buildScannedSlot(1, 3, LONG_NAME, { needsReview: true, room: LONG_NAME, group: 'B2' }),
    buildScannedSlot(1, 4, 'Operating Systems', { start: '12:00' }),
    buildScannedSlot(2, 1, 'Operating Systems'),
  ]
  await overrideScanJob(page, { status: 'review', resultJson: { slots } })
  await scanToReview(page)
  await captureScreen(page, 'scan-review-doubtful')
  await getButton(page, 'Check now').click()
  await captureScreen(page, 'scan-check-row')
  await getButton(page, 'Close').click()

  await getButton(page, 'Save timetable').click()
  await captureScreen(page, 'scan-save-replaced-subject')
  await getButton(page, 'Close').click()

  await page.getByRole('radio', { name: 'Subjects' }).click()
  await captureScreen(page, 'scan-review-subjects')
  await page.getByRole('button', { name: /DBMS/ }).click()
  await page.getByRole('radio', { name: /Database Systems/ }).click()
  await captureScreen(page, 'scan-subject')
  await getButton(page, 'Merge subjects').click()
  await getButton(page, 'Save timetable').click()
  await captureScreen(page, 'scan-save-rescan')

  await getButton(page, 'Close').click()
  await page.evaluate(() => (window.standIns.device.uses24HourClock = () => false))
  await setClock(page, { time: '13:30' })
  await page.getByRole('radio', { name: 'Classes' }).click()
  await captureScreen(page, 'scan-review-12-hour')
})

test('periods without times', async ({ openApp }) => {
  const page = await openAsMaintainer(openApp)
  const slots = ['Data Structures', 'Database Systems', 'Discrete Mathematics'].map((subject, index) =>
    buildScannedSlot(1, index + 1, subject, { start: null, end: null, needsReview: true }),
  )
  await overrideScanJob(page, { status: 'review', resultJson: { slots } })
  await scanToReview(page)
  await captureScreen(page, 'scan-review-periods')
  await getButton(page, 'Save timetable').click()
  await captureScreen(page, 'scan-period')
  await getButton(page, 'Close').click()
  await getButton(page, 'Enlarge photo').click()
  await getButton(page, 'Rotate').click()
  await captureScreen(page, 'scan-photo-rotated')
})

test('manual entry', async ({ openApp }) => {
  const user = await createUser()
  await joinSection(user, null)
  const page = await openApp(user)
  await openScanScreen(page)
  await getButton(page, 'Enter manually').click()
  await captureScreen(page, 'manual-entry-empty')

  await getButton(page, 'Add a class').click()
  await page.getByRole('textbox', { name: 'Subject' }).fill(LONG_NAME)
  await page.getByRole('checkbox', { name: 'Wednesday' }).click()
  await getButton(page, 'Add class').click()
  await captureScreen(page, 'manual-entry')
})
