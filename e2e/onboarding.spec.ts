import {
  addClasses,
  createUniqueEmail,
  createUniqueSuffix,
  createUser,
  expect,
  fetchAccount,
  setUpSection,
  test,
} from './support'
import {
  addEntry,
  expectTodayTab,
  fillTextField,
  joinSectionOnScreen,
  openSectionList,
  openSectionPreview,
  openTab,
  pressButton,
  signInByCode,
} from './support/accounts'

test('acceptance 1: a new account adds a college, batch and section, becomes maintainer and has no classes today', async ({
  openApp,
}) => {
  const page = await openApp(null)
  await signInByCode(page, createUniqueEmail())
  await fillTextField(page, 'Your name', 'New Student')
  await pressButton(page, 'Continue')

  await addEntry(page, 'college', `College ${createUniqueSuffix()}`)
  await addEntry(page, 'batch', '2025 CSE')
  await addEntry(page, 'section', 'A')

  await expectTodayTab(page)
  await expect(page.getByText('No classes today')).toBeVisible()
  await openTab(page, 'Settings')
  await expect(page.getByText('Maintainer · 2025 CSE, A')).toBeVisible()
})

test('acceptance 3: a second user joins the section and has the same slots within 10 s', async ({ openApp }) => {
  const maintainer = await createUser()
  const section = await setUpSection(maintainer)
  await addClasses(maintainer, [
    { subject: 'Physics', time: '09:00-10:00', room: 'LH-204' },
    { subject: 'Chemistry', time: '14:00-15:00', room: 'Lab 3' },
  ])
  const page = await openApp(await createUser())
  await openSectionPreview(page, section)

  await pressButton(page, 'Join')

  await test.step(
    'the slots appear',
    async () => {
      await openTab(page, 'Timetable')
      for (const text of ['Physics', '09:00', 'LH-204', 'Chemistry', '14:00', 'Lab 3']) {
        await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible()
      }
    },
    { timeout: 10_000 },
  )
})

test("a section's week shows before joining it", async ({ openApp }) => {
  const maintainer = await createUser()
  const section = await setUpSection(maintainer)
  await addClasses(maintainer, [{ subject: 'Physics', time: '09:00-10:00', weekday: 3 }])
  const page = await openApp(await createUser())

  await openSectionPreview(page, section)

  await expect(page.getByText('Wednesday · 1 class')).toBeVisible()
  await expect(page.getByText('Physics')).toBeVisible()
})

test('adding a section that exists offers that section and grants no rights', async ({ openApp }) => {
  const section = await setUpSection(await createUser(), { name: 'Evening' })
  const user = await createUser()
  const page = await openApp(user)
  await openSectionList(page, section)

  await addEntry(page, 'section', ' EVENING ')
  await pressButton(page, 'Use the existing section')
  await pressButton(page, 'Join')

  await expectTodayTab(page)
  expect(await fetchAccount(user)).toMatchObject({ role: 'student', section: { id: section.id } })
})

test('adding a misspelt college suggests the one that exists', async ({ openApp }) => {
  const suffix = createUniqueSuffix()
  await setUpSection(await createUser(), { collegeName: `Lakeside Polytechnic ${suffix}` })
  const page = await openApp(await createUser())

  await pressButton(page, 'Add college')
  await fillTextField(page, 'Name', `lakeside politechnic ${suffix}`)

  await expect(page.getByRole('dialog').getByRole('button', { name: `Lakeside Polytechnic ${suffix}` })).toBeVisible()
})

test('"Scan my own instead" follows a personal timetable and opens Scan', async ({ openApp }) => {
  const user = await createUser()
  const page = await openApp(user)

  await pressButton(page, 'Scan my own instead')

  await expect(page.getByRole('heading', { name: 'Scan your timetable' })).toBeVisible()
  expect(await fetchAccount(user)).toMatchObject({ section: null, timetableId: expect.any(String) })
})

test('joining a section with lab groups asks for the group, and Today shows that lab only', async ({ openApp }) => {
  const maintainer = await createUser()
  const section = await setUpSection(maintainer)
  await addClasses(maintainer, [
    { subject: 'Physics Lab', time: '14:00-16:00', group: 'B1' },
    { subject: 'Chemistry Lab', time: '14:00-16:00', group: 'B2' },
  ])
  const page = await openApp(await createUser())
  await joinSectionOnScreen(page, section)

  await page.getByRole('checkbox', { name: 'Group B2' }).click()
  await pressButton(page, 'Done')

  await expectTodayTab(page)
  await expect(page.getByText('Chemistry Lab').first()).toBeVisible()
  await expect(page.getByText('Physics Lab')).toHaveCount(0)
})
