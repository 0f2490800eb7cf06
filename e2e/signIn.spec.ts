import { setPassword } from '../src/api/generated'
import {
  createUniqueEmail,
  createUser,
  expect,
  goOffline,
  goOnline,
  readSignInCode,
  setUpSection,
  test,
} from './support'
import {
  expectTodayTab,
  fillTextField,
  getWrongCode,
  pressButton,
  requestCodeOnScreen,
  signInByCode,
  signInByPassword,
} from './support/accounts'

const PASSWORD = 'quiet-lecture-hall'

test('an existing account signs in by code and opens on Today', async ({ openApp }) => {
  const user = await createUser()
  await setUpSection(user)
  const page = await openApp(null)

  await signInByCode(page, ` ${user.email.toUpperCase()} `)

  await expectTodayTab(page)
})

test('an existing account signs in by password and opens on Today', async ({ openApp }) => {
  const user = await createUser()
  await setUpSection(user)
  await setPassword({ client: user.client, body: { password: PASSWORD } })
  const page = await openApp(null)

  await signInByPassword(page, user.email, PASSWORD)

  await expectTodayTab(page)
})

test('a password chosen after the first sign-in works after signing out of onboarding', async ({ openApp }) => {
  const email = createUniqueEmail()
  const page = await openApp(null)
  await signInByCode(page, email)
  await fillTextField(page, 'Your name', 'New Student')
  await fillTextField(page, 'Password (optional)', PASSWORD)
  await pressButton(page, 'Continue')
  await expect(page.getByRole('heading', { name: 'Choose your college' })).toBeVisible()
  await pressButton(page, 'Sign out')

  await signInByPassword(page, email, PASSWORD)

  await expect(page.getByRole('heading', { name: 'Choose your college' })).toBeVisible()
})

test('after five wrong codes even the right one is refused', async ({ openApp }) => {
  const page = await openApp(null)
  const code = await requestCodeOnScreen(page, createUniqueEmail())
  for (const attemptsLeft of ['4 tries', '3 tries', '2 tries', '1 try', '0 tries']) {
    await fillTextField(page, 'Code', getWrongCode(code))
    await expect(page.getByText(`That code isn't right. ${attemptsLeft} left.`)).toBeVisible()
  }

  await fillTextField(page, 'Code', code)

  await expect(page.getByText('Too many wrong tries. Try again in 15 minutes.')).toBeVisible()
})

test('a code can be requested again once the server is reachable', async ({ openApp }) => {
  const email = createUniqueEmail()
  const page = await openApp(null)
  await fillTextField(page, 'Email', email)
  await goOffline(page)
  await pressButton(page, 'Email me a code')
  await expect(page.getByText("Can't reach Rollbell")).toBeVisible()

  await goOnline(page)
  await pressButton(page, 'Try again')
  await fillTextField(page, 'Code', await readSignInCode(email))

  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible()
})
