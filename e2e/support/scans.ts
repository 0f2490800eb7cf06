import { expect, type Locator, type Page } from '@playwright/test'

import type { ScanJob } from '../../src/api/generated'
import { API_URL, SAMPLE_TIMETABLE_PATH } from './stack'

/** The server's own limit. The first scan of a worker also loads the models. */
export const SCAN_TIMEOUT_MS = 60_000

export type ImageFile = string | { name: string; mimeType: string; buffer: Buffer }

export const getButton = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true })

export async function openScanScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Timetable' }).click()
  await page.getByRole('button', { name: /^Scan/ }).first().click()
  await expect(page.getByRole('heading', { name: 'Scan your timetable' })).toBeVisible()
}

export async function chooseImage(page: Page, image: ImageFile = SAMPLE_TIMETABLE_PATH): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser')
  await getButton(page, 'Choose from gallery').click()
  await (await fileChooser).setFiles(image)
}

export async function scanToReview(page: Page, image?: ImageFile): Promise<void> {
  await openScanScreen(page)
  await chooseImage(page, image)
  await expect(page.getByRole('heading', { name: 'Check your timetable' })).toBeVisible({ timeout: SCAN_TIMEOUT_MS })
}

export async function saveReview(page: Page): Promise<void> {
  await getButton(page, 'Save timetable').click()
  await confirmSave(page)
}

export async function confirmSave(page: Page): Promise<void> {
  await getButton(page.getByRole('dialog'), 'Save').click()
  await getButton(page, 'View timetable').click()
}

/** Renders `html` on white paper and returns its picture. */
export async function renderImage(page: Page, html: string): Promise<ImageFile> {
  const paper = await page.context().newPage()
  await paper.setViewportSize({ width: 900, height: 420 })
  await paper.setContent(
    `<meta name="viewport" content="width=device-width"><body style="font: 20px sans-serif">${html}`,
  )
  const buffer = await paper.screenshot({ scale: 'css' })
  await paper.close()
  return { name: 'timetable.png', mimeType: 'image/png', buffer }
}

/** Makes every poll of a scan report `fields`, for states that real recognition cannot be made to reach. */
export async function overrideScanJob(page: Page, fields: Partial<ScanJob>): Promise<void> {
  await page.route(`${API_URL}/scans/*`, async (route) => {
    if (route.request().method() !== 'GET') return route.fallback()
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), resultJson: null, error: null, ...fields } })
  })
}
