import type { Page } from '@playwright/test'

import {
  addClasses,
  createUser,
  expect,
  fetchTimetable,
  fillPickerField,
  joinSection,
  putPastRecords,
  setUpSection,
  test,
} from './support'
import {
  chooseImage,
  confirmSave,
  getButton,
  openScanScreen,
  renderImage,
  saveReview,
  SCAN_TIMEOUT_MS,
  scanToReview,
} from './support/scans'

test.describe.configure({ timeout: 3 * SCAN_TIMEOUT_MS })

const LAB_SHEET_HTML = `
  <h2>Lab Timetable</h2>
  <table border="1" cellpadding="22" style="border-collapse: collapse; width: 100%; text-align: center">
    <tr><th>Day</th><th>14:00 - 15:00</th><th>15:00 - 16:00</th><th>16:00 - 17:00</th></tr>
    <tr><th>Monday</th><td>Physics Lab</td><td></td><td></td></tr>
    <tr><th>Tuesday</th><td></td><td>Chemistry Lab</td><td></td></tr>
    <tr><th>Wednesday</th><td></td><td></td><td>Electronics Lab</td></tr>
  </table>`

async function createMaintainer() {
  const user = await createUser()
  return { user, section: await setUpSection(user) }
}

async function editFirstRoom(page: Page, room: string): Promise<void> {
  await page
    .getByRole('button', { name: /Data Structures/ })
    .first()
    .click()
  await page.getByRole('textbox', { name: 'Room' }).fill(room)
  await getButton(page, 'Done').click()
}

test('acceptance 2: a scanned timetable with one edited room is saved as version 1', async ({ openApp }) => {
  const { user } = await createMaintainer()
  const page = await openApp(user)

  await scanToReview(page)
  await editFirstRoom(page, 'LH-999')
  await saveReview(page)

  await expect(page.getByRole('tab', { name: 'Timetable' })).toHaveAttribute('aria-selected', 'true')
  await expect(page.getByText(/version 1/).filter({ visible: true })).toBeVisible()
  await page.getByRole('button', { name: /^Monday/ }).click()
  await expect(page.getByRole('button', { name: /Data Structures.*LH-999/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /Discrete Mathematics.*LH-101/ })).toBeVisible()
  expect((await fetchTimetable(user)).slots).toHaveLength(28)
})

test('acceptance 10: a blank photo fails with Retry and Enter manually', async ({ openApp }) => {
  const { user } = await createMaintainer()
  const page = await openApp(user)

  await openScanScreen(page)
  await chooseImage(page, await renderImage(page, ''))

  await expect(page.getByText("Couldn't read this timetable")).toBeVisible({ timeout: SCAN_TIMEOUT_MS })
  await expect(page.getByText(/No classes were found/)).toBeVisible()
  await expect(getButton(page, 'Retry')).toBeVisible()
  await expect(getButton(page, 'Enter manually')).toBeVisible()
})

test("a mid-term rescan leaves a member's percentage unchanged", async ({ openApp }) => {
  const { user, section } = await createMaintainer()
  const [slot] = await addClasses(user, [{ subject: 'Data Structures', weekday: 1, time: '08:00-09:00' }])
  const member = await createUser()
  await joinSection(member, section)
  await putPastRecords(member, slot, ['present', 'present', 'absent', 'present'])
  const page = await openApp(user)

  await scanToReview(page)
  await saveReview(page)

  const memberPage = await openApp(member)
  await memberPage.getByRole('tab', { name: 'Attendance' }).click()
  await expect(memberPage.getByRole('button', { name: /Technical Writing/ })).toBeVisible()
  await expect(memberPage.getByRole('button', { name: /Data Structures/ })).toHaveText(/75\.0%/)
  expect((await fetchTimetable(user)).slots.find(({ id }) => id === slot.id)?.start).toBe('09:00')
})

test('a renamed subject that is matched at a rescan keeps one percentage', async ({ openApp }) => {
  const { user } = await createMaintainer()
  const [slot] = await addClasses(user, [{ subject: 'Optics Practical', weekday: 1, time: '14:00-15:00' }])
  await putPastRecords(user, slot, ['present', 'absent'])
  const page = await openApp(user)
  await scanToReview(page, await renderImage(page, LAB_SHEET_HTML))

  await getButton(page, 'Save timetable').click()
  await getButton(page, 'Match Physics Lab to Optics Practical').click()
  await confirmSave(page)

  await page.getByRole('tab', { name: 'Attendance' }).click()
  await expect(page.getByRole('button', { name: /Optics Practical.*50\.0%/ })).toBeVisible()
  await expect(page.getByRole('button', { name: /Physics Lab/ })).toHaveCount(0)
})

test('an edited draft and its photo survive a restart', async ({ openApp }) => {
  const { user } = await createMaintainer()
  const page = await openApp(user)
  await scanToReview(page)
  await editFirstRoom(page, 'LH-999')

  await page.reload()
  await page.getByRole('tab', { name: 'Timetable' }).click()
  await page.getByRole('button', { name: /Resume your scan/ }).click()

  await expect(page.getByRole('button', { name: /Data Structures.*LH-999/ })).toBeVisible()
  await expect(page.getByRole('img', { name: 'Your timetable photo' }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1960,
  )
})

test('a lab sheet of 3 classes added to 20 gives 23', async ({ openApp }) => {
  const { user } = await createMaintainer()
  const times = ['09:00-10:00', '10:00-11:00', '11:00-12:00', '12:00-13:00'] as const
  await addClasses(
    user,
    [1, 2, 3, 4, 5].flatMap((weekday) => times.map((time) => ({ subject: 'Physics', weekday, time }))),
  )
  const page = await openApp(user)

  await scanToReview(page, await renderImage(page, LAB_SHEET_HTML))
  await getButton(page, 'Save timetable').click()
  await page.getByRole('radio', { name: /Add to the timetable/ }).click()
  await confirmSave(page)

  expect((await fetchTimetable(user)).slots.filter(({ validUntil }) => validUntil === null)).toHaveLength(23)
})

test('a week entered by hand is published as one version', async ({ openApp }) => {
  const { user } = await createMaintainer()
  const page = await openApp(user)
  await openScanScreen(page)
  await getButton(page, 'Enter manually').click()

  await getButton(page, 'Add a class').click()
  await page.getByRole('textbox', { name: 'Subject' }).fill('Physics')
  await page.getByRole('checkbox', { name: 'Wednesday' }).click()
  await getButton(page, 'Add and next').click()
  await expect(page.getByText('Physics added')).toBeVisible()
  await page.getByRole('textbox', { name: 'Subject' }).fill('Chemistry')
  await fillPickerField(page, 'Starts', '10:30')
  await getButton(page, 'Add class').click()
  await saveReview(page)

  const { version, slots } = await fetchTimetable(user)
  expect(version).toBe(1)
  expect(slots.map(({ weekday, start }) => `${weekday} ${start}`).sort()).toEqual(['1 09:00', '1 10:30', '3 09:00'])
})

test('manual entry keeps a class that another maintainer saved meanwhile', async ({ openApp }) => {
  const { user } = await createMaintainer()
  await addClasses(user, [{ subject: 'Data Structures', weekday: 1, time: '09:00-10:00' }])
  const page = await openApp(user)
  await openScanScreen(page)
  await getButton(page, 'Enter manually').click()
  await editFirstRoom(page, 'LH-999')
  await addClasses(user, [{ subject: 'Physics', weekday: 2, time: '09:00-10:00', room: 'Lab 1' }])

  await getButton(page, 'Save timetable').click()
  await getButton(page, 'Save').click()
  await getButton(page, 'Save my changes').click()

  await expect(page.getByText(/2 classes a week in 2 subjects/)).toBeVisible()
  const { slots } = await fetchTimetable(user)
  expect(slots.flatMap(({ room, validUntil }) => (validUntil ? [] : room)).sort()).toEqual(['LH-999', 'Lab 1'])
})

test('a tap and a pinch magnify the photo', async ({ openApp }) => {
  const { user } = await createMaintainer()
  const page = await openApp(user)
  await scanToReview(page)
  const frame = page.getByRole('img', { name: 'Your timetable photo' })
  const getPhotoWidth = async () => Math.round((await frame.locator('img').boundingBox())?.width ?? 0)
  await expect.poll(getPhotoWidth).toBeGreaterThan(0)
  const fittedWidth = await getPhotoWidth()

  await frame.tap()
  await expect.poll(getPhotoWidth).toBeGreaterThan(2.9 * fittedWidth)
  const touchscreen = await page.context().newCDPSession(page)
  const y = ((await frame.boundingBox())?.y ?? 0) + 80
  for (const [index, distance] of [20, 30, 45, 60, 80, 100].entries()) {
    const touchPoints = [195 - distance, 195 + distance].map((x, id) => ({ x, y, id }))
    await touchscreen.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints })
  }

  await expect.poll(getPhotoWidth).toBeGreaterThan(4 * fittedWidth)
})
