import type { Locator, Page } from '@playwright/test'

import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../../src/time/calendar'
import { formatDate } from '../../src/time/format'
import { TODAY } from './dates'

/** Returns the date of `weekday` (Monday is 1) in the week `weekOffset` weeks from this one. */
export function getDateInWeek(weekOffset: number, weekday: number): LocalDate {
  return addDays(getWeekStart(TODAY), weekOffset * DAYS_PER_WEEK + weekday - 1)
}

export async function openTimetable(page: Page): Promise<Locator> {
  await page.getByRole('tab', { name: 'Timetable' }).click()
  return page.getByTestId('timetable-screen')
}

/** Presses the button whose accessible name contains `name`. */
export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name }).click()
}

/** Selects `date`, which must be in the week on screen, in the date strip. */
export async function selectDate(scope: Page | Locator, date: LocalDate): Promise<void> {
  await pressButton(scope, new RegExp(`^${formatDate(date, 'long')}`))
}
