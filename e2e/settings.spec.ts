import type { Page } from '@playwright/test'

import { createUser, expect, fetchAccount, goOffline, joinSection, setUpSection, test } from './support'
import { fillTextField, openSetting, openTab, pressButton, signInByCode } from './support/accounts'

const LIGHT_BACKGROUND = 'rgb(255, 255, 255)'
const DARK_BACKGROUND = 'rgb(15, 23, 19)'
const TAB_NAMES = ['Today', 'Timetable', 'Attendance', 'Settings']

async function createMaintainer() {
  const user = await createUser()
  await setUpSection(user)
  return user
}

/** Reads the colour that is painted in the screen's left margin. */
function readBackgroundColour(page: Page): Promise<string | undefined> {
  return page.evaluate(() =>
    document
      .elementsFromPoint(4, innerHeight / 2)
      .map((element) => getComputedStyle(element).backgroundColor)
      .find((colour) => colour !== 'rgba(0, 0, 0, 0)'),
  )
}

async function expectEveryTabDark(page: Page): Promise<void> {
  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName)
    await expect(page.getByRole('heading', { name: tabName, exact: true }).first()).toBeVisible()
    await expect.poll(() => readBackgroundColour(page)).toBe(DARK_BACKGROUND)
  }
}

test('acceptance 11: Dark in Settings makes every tab dark and persists after a restart', async ({ openApp }) => {
  const page = await openApp(await createMaintainer(), { colorScheme: 'light' })
  await openTab(page, 'Settings')
  expect(await readBackgroundColour(page)).toBe(LIGHT_BACKGROUND)

  await page.getByRole('radio', { name: 'Dark' }).click()

  await expectEveryTabDark(page)
  await page.reload()
  await expectEveryTabDark(page)
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked()
})

test('the theme and the goal follow to a second device', async ({ openApp }) => {
  const user = await createMaintainer()
  const [firstDevice, secondDevice] = [await openApp(user), await openApp(user)]
  await openTab(secondDevice, 'Settings')

  await openSetting(firstDevice, /^Goal/)
  await fillTextField(firstDevice, 'Goal', '82')
  await pressButton(firstDevice, 'Save')
  await firstDevice.getByRole('radio', { name: 'Dark' }).click()

  await expect(secondDevice.getByRole('button', { name: 'Goal 82%' })).toBeVisible()
  await expect(secondDevice.getByRole('radio', { name: 'Dark' })).toBeChecked()
})

test('a new name reaches the server', async ({ openApp }) => {
  const user = await createMaintainer()
  const page = await openApp(user)
  await openSetting(page, /^Name/)

  await fillTextField(page, 'Your name', ' Class Representative ')
  await pressButton(page, 'Save')

  await expect(page.getByRole('button', { name: 'Name Class Representative' })).toBeVisible()
  expect((await fetchAccount(user)).displayName).toBe('Class Representative')
})

test('a new password signs the other device out and keeps this one in', async ({ openApp }) => {
  const user = await createMaintainer()
  const [firstDevice, secondDevice] = [await openApp(user), await openApp(user)]
  await openSetting(firstDevice, 'Set a password')

  await fillTextField(firstDevice, 'New password', 'quiet-lecture-hall')
  await pressButton(firstDevice, 'Save')

  await expect(secondDevice.getByRole('button', { name: 'Email me a code' })).toBeVisible()
  await expect(firstDevice.getByRole('button', { name: 'Change password' })).toBeVisible()
})

test('signing out with an unsynced change asks first', async ({ openApp }) => {
  const page = await openApp(await createMaintainer())
  await openTab(page, 'Settings')
  await goOffline(page)
  await page.getByRole('radio', { name: 'Dark' }).click()

  await pressButton(page, 'Sign out')
  await expect(page.getByText("1 change hasn't synced yet.")).toBeVisible()
  await pressButton(page, 'Sign out')

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible()
})

test('a deleted account leaves its section to a member, and its address starts afresh', async ({ openApp }) => {
  const [user, member] = [await createUser(), await createUser()]
  await joinSection(member, await setUpSection(user))
  const page = await openApp(user)

  await openSetting(page, 'Delete account')
  await pressButton(page, 'Delete for good')

  await expect(page.getByText('Your account is deleted.')).toBeVisible()
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain(user.id)
  await expect(fetchAccount(user)).rejects.toThrow('failed with 401')
  expect((await fetchAccount(member)).role).toBe('maintainer')
  await signInByCode(page, user.email)
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible()
})
