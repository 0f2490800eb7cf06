import { randomUUID } from 'node:crypto'

import type { Page } from '@playwright/test'

import { createHoliday, type Holiday, type HolidayRequest } from '../../src/api/generated'
import { getDate, getWeekdayAfter, TODAY } from './dates'
import type { ClassDescription } from './timetables'
import type { TestUser } from './users'

/** The default is a section holiday tomorrow. */
export function announceHoliday({ client }: TestUser, fields: Partial<HolidayRequest> = {}): Promise<Holiday> {
  const { startDate = getDate(1), endDate = startDate } = fields
  const defaults = { id: randomUUID(), scope: 'section', name: 'Founders Day', localDate: TODAY } as const
  return createHoliday({ client, body: { ...defaults, ...fields, startDate, endDate } })
}

export async function openHolidayList(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Timetable' }).click()
  await page.getByRole('button', { name: /^(Holidays|Days off)/ }).click()
}

export async function openHolidayForm(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Timetable' }).click()
  await page.getByRole('button', { name: /^(Announce holiday|Add days off)/ }).click()
}

/** Four classes today and tomorrow, and two on each of the next three days. One subject has the longest name allowed. */
export function listSampleClasses(): ClassDescription[] {
  const classes = [
    { subject: 'Operating Systems', time: '09:00-10:00', room: 'LH-204' },
    { subject: 'Computer Networks', time: '11:15-12:15', room: 'LH-101' },
    { subject: 'Database Lab', time: '14:00-16:00', room: 'Lab 3' },
    { subject: 'Professional Ethics and Human Values in Engineering Practice', time: '16:00-17:00' },
  ] as const
  return [4, 4, 2, 2, 2].flatMap((classCount, dayOffset) =>
    classes.slice(0, classCount).map((description) => ({ ...description, weekday: getWeekdayAfter(dayOffset) })),
  )
}
