import { expect, type Page } from '@playwright/test'

import type { AccountSection } from '../../src/api/generated'
import { readSignInCode } from './mailbox'

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  // A sheet is the last thing in the document, and may repeat the name of the button that opened it.
  await page.getByRole('button', { name }).last().click()
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click()
}

export async function openSetting(page: Page, name: string | RegExp): Promise<void> {
  await openTab(page, 'Settings')
  await pressButton(page, name)
}

export async function fillTextField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text)
}

export async function expectTodayTab(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Today' })).toHaveAttribute('aria-selected', 'true')
}

/** Asks for a code on the sign-in screen and resolves to the one that arrives. */
export async function requestCodeOnScreen(page: Page, email: string): Promise<string> {
  await fillTextField(page, 'Email', email)
  await pressButton(page, 'Email me a code')
  return readSignInCode(email)
}

export async function signInByCode(page: Page, email: string): Promise<void> {
  await fillTextField(page, 'Code', await requestCodeOnScreen(page, email))
}

export async function signInByPassword(page: Page, email: string, password: string): Promise<void> {
  await pressButton(page, 'Use password instead')
  await fillTextField(page, 'Email', email)
  await fillTextField(page, 'Password', password)
  await pressButton(page, 'Sign in')
}

export function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000'
}

export async function addEntry(page: Page, noun: 'college' | 'batch' | 'section', name: string): Promise<void> {
  await expect(page.getByRole('heading', { name: `Choose your ${noun}` })).toBeVisible()
  await pressButton(page, `Add ${noun}`)
  await fillTextField(page, 'Name', name)
  await pressButton(page, noun === 'section' ? 'Save and join' : `Add ${noun}`)
}

/** Goes from the list of colleges to the list of the sections in the batch of `section`. */
export async function openSectionList(page: Page, section: AccountSection): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search colleges' }).fill(section.collegeName)
  await pressButton(page, section.collegeName)
  await page.getByRole('searchbox', { name: 'Search batches' }).waitFor()
  await pressButton(page, section.batchName)
}

export async function openSectionPreview(page: Page, section: AccountSection): Promise<void> {
  await openSectionList(page, section)
  await pressButton(page, new RegExp(`^${section.name} (\\d+|No) member`))
}

export async function joinSectionOnScreen(page: Page, section: AccountSection): Promise<void> {
  await openSectionPreview(page, section)
  await pressButton(page, 'Join')
}
