import type { Page } from '@playwright/test'

import { addClasses, captureScreen, createUser, expect, getDate, putPastRecords, setUpSection, test } from '../support'

const LONG_NAME = 'Professional Ethics and Human Values in Software Engineering'

async function createStudentWithHistory(termEnd: string | null) {
  const user = await createUser()
  await setUpSection(user)
  const [systems, ethics] = await addClasses(
    user,
    [
      { subject: 'Operating Systems', time: '11:00-12:00' },
      { subject: LONG_NAME, time: '14:00-15:00' },
    ],
    { termEnd },
  )
  await putPastRecords(user, systems, Array(9).fill('present'))
  await putPastRecords(user, ethics, ['present', 'absent', 'absent', 'present', 'absent', 'present'])
  return user
}

async function openScreen(page: Page, tab: string, name: string) {
  await page.getByRole('tab', { name: tab }).click()
  await page.getByRole('button', { name }).click()
  await expect(page.getByRole('heading', { name })).toBeVisible()
}

test('planner', async ({ openApp }) => {
  const page = await openApp(await createStudentWithHistory(getDate(28)))
  await openScreen(page, 'Attendance', 'Plan ahead')
  await captureScreen(page, 'planner-filled')

  await page.getByRole('button', { name: 'Miss the whole day' }).click()
  await page.getByTestId('forecast').last().scrollIntoViewIfNeeded()
  await captureScreen(page, 'planner-result')

  await page.getByRole('radio', { name: 'Rest of term' }).click()
  await captureScreen(page, 'planner-term-filled')
})

test('planner with no term end', async ({ openApp }) => {
  const page = await openApp(await createStudentWithHistory(null))
  await openScreen(page, 'Attendance', 'Plan ahead')
  await page.getByRole('radio', { name: 'Rest of term' }).click()
  await captureScreen(page, 'planner-term-empty')
})

test('export', async ({ openApp }) => {
  const page = await openApp(await createStudentWithHistory(getDate(28)))
  await openScreen(page, 'Settings', 'Export')
  await captureScreen(page, 'export-filled')
})

test('export with nothing to export', async ({ openApp }) => {
  const user = await createUser()
  await setUpSection(user)
  const page = await openApp(user)
  await openScreen(page, 'Settings', 'Export')
  await captureScreen(page, 'export-empty')
})
