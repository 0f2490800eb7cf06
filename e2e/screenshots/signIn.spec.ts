import { captureScreen, createUniqueEmail, expect, goOffline, goOnline, test } from '../support'
import { fillTextField, getWrongCode, pressButton, requestCodeOnScreen, signInByCode } from '../support/accounts'

test('sign-in', async ({ openApp }) => {
  const email = createUniqueEmail()
  const page = await openApp(null)
  await expect(page.getByText('Sign in or sign up')).toBeVisible()
  await captureScreen(page, 'sign-in-email')

  await goOffline(page)
  await fillTextField(page, 'Email', email)
  await pressButton(page, 'Email me a code')
  await expect(page.getByText("Can't reach Rollbell")).toBeVisible()
  await captureScreen(page, 'sign-in-unreachable')
  await goOnline(page)

  await pressButton(page, 'Use password instead')
  await fillTextField(page, 'Password', 'wrong-password')
  await pressButton(page, 'Sign in')
  await expect(page.getByText("don't match")).toBeVisible()
  await captureScreen(page, 'sign-in-password')

  await pressButton(page, 'Use a code instead')
  const wrongCode = getWrongCode(await requestCodeOnScreen(page, email))
  await fillTextField(page, 'Code', '4810')
  await captureScreen(page, 'sign-in-code')

  for (const attemptsLeft of [4, 3, 2, 1, 0]) {
    await fillTextField(page, 'Code', wrongCode)
    await expect(page.getByText(`isn't right. ${attemptsLeft}`)).toBeVisible()
    if (attemptsLeft === 4) await captureScreen(page, 'sign-in-wrong-code')
  }
  await fillTextField(page, 'Code', wrongCode)
  await expect(page.getByText('Too many wrong tries')).toBeVisible()
  await captureScreen(page, 'sign-in-locked')
})

test('name and password', async ({ openApp }) => {
  const page = await openApp(null)
  await signInByCode(page, createUniqueEmail())
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible()
  await captureScreen(page, 'onboarding-profile')

  await fillTextField(page, 'Password (optional)', 'short')
  await pressButton(page, 'Continue')
  await captureScreen(page, 'onboarding-profile-invalid')
})
