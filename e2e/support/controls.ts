import type { Page } from '@playwright/test'

/** Opens the DateField or TimeField named `label` and confirms `value`, which is "YYYY-MM-DD" or "HH:mm". */
export async function fillPickerField(page: Page, label: string, value: string): Promise<void> {
  // The field's accessible name is its label, a comma and its value.
  await page.getByRole('button', { name: `${label}, ` }).click()
  const picker = page.getByTestId('date-time-picker')
  await picker.locator('input').fill(value)
  await picker.getByRole('button', { name: 'OK' }).click()
}
