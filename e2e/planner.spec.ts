import { readFile } from 'node:fs/promises'

import type { Page } from '@playwright/test'

import { expandCalendar } from '../src/testing/expandCalendar'
import {
  addClasses,
  createUser,
  expect,
  fetchRecords,
  getDate,
  putPastRecords,
  setUpSection,
  test,
  TODAY,
} from './support'

/** A weekly class at 14:00, attended 3 times of 4, with `weekCount` classes left in the term. */
async function createStudentWithHistory(subject: string, weekCount: number) {
  const user = await createUser()
  await setUpSection(user)
  const [slot] = await addClasses(user, [{ subject, time: '14:00-15:00' }], { termEnd: getDate(7 * (weekCount - 1)) })
  await putPastRecords(user, slot, ['present', 'present', 'present', 'absent'])
  return user
}

async function openPlanner(page: Page) {
  await page.getByRole('tab', { name: 'Attendance' }).click()
  await page.getByRole('button', { name: 'Plan ahead' }).click()
}

async function downloadExport(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Settings' }).click()
  await page.getByRole('button', { name: 'Export' }).click()
  const download = page.waitForEvent('download')
  await page.getByRole('button', { name: title }).click()
  return readFile(await (await download).path(), 'utf8')
}

test('semester: planning to miss a class shows its percentage and changes no record', async ({ openApp }) => {
  const user = await createStudentWithHistory('Physics', 8)
  const page = await openApp(user)
  await openPlanner(page)

  await page.getByRole('checkbox', { name: 'Physics' }).click()

  await expect(page.getByTestId('forecast')).toContainText('60.0%')
  expect(await fetchRecords(user)).toHaveLength(4)
})

test('semester: the planner counts the classes left in the term', async ({ openApp }) => {
  const page = await openApp(await createStudentWithHistory('Physics', 8))
  await openPlanner(page)

  await page.getByRole('radio', { name: 'Rest of term' }).click()

  await expect(page.getByLabel('Classes left: 8')).toBeVisible()
  await expect(page.getByLabel('Can be missed: 2')).toBeVisible()
  await expect(page.getByLabel('Best possible: 91.7%')).toBeVisible()
})

test('semester: the exported attendance keeps a formula as text', async ({ openApp }) => {
  const page = await openApp(await createStudentWithHistory('=1+1', 2))

  const csv = await downloadExport(page, 'Every marked class')

  expect(csv).toContain(`"${getDate(-7)}","14:00","15:00","'=1+1",,"Present","Yes"`)
})

test('semester: the exported calendar holds the classes left in the term', async ({ openApp }) => {
  const page = await openApp(await createStudentWithHistory('Physics', 2))

  const calendar = await downloadExport(page, 'Calendar file')

  expect(expandCalendar(calendar)).toEqual([`${TODAY} 14:00-15:00 Physics`, `${getDate(7)} 14:00-15:00 Physics`])
})
