import type { Locator, Page } from '@playwright/test'

/** `className` is the subject and its start time: "Physics at 10:00". */
export function getStatusButton(page: Page, className: string, status: 'Present' | 'Absent' | 'Cancelled'): Locator {
  return page.getByRole('radiogroup', { name: className }).getByRole('radio', { name: status })
}

/** Opens the Attendance tab and returns the row of `subjectName`. */
export async function openSubjectRow(page: Page, subjectName: string): Promise<Locator> {
  await page.getByRole('tab', { name: 'Attendance' }).click()
  return page.getByRole('button', { name: `${subjectName} · ` })
}

export async function openSubjectHistory(page: Page, subjectName: string): Promise<void> {
  await (await openSubjectRow(page, subjectName)).click()
}
