import { addMaintainer } from '../src/api/generated'
import {
  addClasses,
  createUser,
  expect,
  fetchAccount,
  joinSection,
  putPastRecords,
  putRecord,
  setUpSection,
  test,
  TODAY,
} from './support'
import { expectTodayTab, joinSectionOnScreen, openSetting, openTab, pressButton } from './support/accounts'

async function setUpSectionWithMember() {
  const maintainer = await createUser({ displayName: 'First Maintainer' })
  const member = await createUser({ displayName: 'Second Student' })
  const section = await setUpSection(maintainer)
  await joinSection(member, section)
  return { maintainer, member, section }
}

const fetchRole = async (user) => (await fetchAccount(user)).role

test("a change of section carries 14/20 over, with today's mark counted once", async ({ openApp }) => {
  const [user, otherMaintainer] = [await createUser(), await createUser()]
  const { batchId } = await setUpSection(user)
  const [physics] = await addClasses(user, [{ subject: 'Physics', time: '09:00-10:00' }])
  await putPastRecords(user, physics, [...Array(13).fill('present'), ...Array(6).fill('absent')])
  await putRecord(user, physics, TODAY, 'present')
  await setUpSection(otherMaintainer, { batchId, name: 'B' })
  await addClasses(otherMaintainer, [{ subject: 'physics', time: '09:00-10:00' }])
  const page = await openApp(user)

  await openSetting(page, 'Change section')
  await pressButton(page, 'Another section of my batch')
  await pressButton(page, 'B 1 member')
  await pressButton(page, 'Join')
  await pressButton(page, 'Carry over 1 subject')

  await expect(page.getByRole('radio', { name: /Present/ }).first()).toBeChecked()
  await openTab(page, 'Attendance')
  await expect(page.getByText('14/20 attended')).toBeVisible()
})

test('totals are offered when the new timetable gets its subjects later', async ({ openApp }) => {
  const [user, otherMaintainer] = [await createUser(), await createUser()]
  const { batchId } = await setUpSection(user)
  const [physics] = await addClasses(user, [{ subject: 'Physics', time: '09:00-10:00' }])
  await putPastRecords(user, physics, ['present', 'present', 'absent'])
  await joinSection(user, await setUpSection(otherMaintainer, { batchId, name: 'B' }))
  const page = await openApp(user)
  await openTab(page, 'Attendance')

  await addClasses(otherMaintainer, [{ subject: 'Physics', time: '14:00-15:00' }])
  await pressButton(page, 'Carry over')
  await pressButton(page, 'Carry over 1 subject')

  await expect(page.getByText('2/3 attended', { exact: true })).toBeVisible()
})

test('the last maintainer names a successor before moving to a personal timetable', async ({ openApp }) => {
  const { maintainer, member } = await setUpSectionWithMember()
  const page = await openApp(maintainer)
  await openSetting(page, 'Change section')
  await pressButton(page, 'Scan my own instead')
  await pressButton(page, 'Leave section')

  await page.getByRole('radio', { name: 'Second Student' }).click()
  await pressButton(page, 'Hand over and leave')

  await expect(page.getByRole('heading', { name: 'Scan your timetable' })).toBeVisible()
  expect(await fetchRole(member)).toBe('maintainer')
})

test('a student with a personal timetable joins a section', async ({ openApp }) => {
  const section = await setUpSection(await createUser())
  const user = await createUser()
  await joinSection(user, null)
  const page = await openApp(user)

  await openSetting(page, 'Join a section')
  await joinSectionOnScreen(page, section)

  await expectTodayTab(page)
  expect((await fetchAccount(user)).section?.id).toBe(section.id)
})

test('a maintainer makes a member a maintainer', async ({ openApp }) => {
  const { maintainer, member } = await setUpSectionWithMember()
  const page = await openApp(maintainer)
  await openSetting(page, 'Maintainers')

  await pressButton(page, 'Second Student')
  await pressButton(page, 'Make maintainer')

  await expect(page.getByText('Second Student is now a maintainer.')).toBeVisible()
  expect(await fetchRole(member)).toBe('maintainer')
})

test('a maintainer removes another maintainer', async ({ openApp }) => {
  const { maintainer, member, section } = await setUpSectionWithMember()
  await addMaintainer({ client: maintainer.client, path: { sectionId: section.id, userId: member.id } })
  const page = await openApp(maintainer)
  await openSetting(page, 'Maintainers')

  await pressButton(page, 'Second Student')
  await pressButton(page, 'Remove as maintainer')

  await expect(page.getByText('Second Student is no longer a maintainer.')).toBeVisible()
  expect(await fetchRole(member)).toBe('student')
})

test('a handover swaps the roles and leaves the list read-only', async ({ openApp }) => {
  const { maintainer, member } = await setUpSectionWithMember()
  const page = await openApp(maintainer)
  await openSetting(page, 'Maintainers')

  await pressButton(page, 'Second Student')
  await pressButton(page, 'Hand over')

  await expect(page.getByText('You handed over to Second Student.')).toBeVisible()
  await expect(page.getByRole('button', { name: 'Second Student' })).toHaveCount(0)
  expect([await fetchRole(maintainer), await fetchRole(member)]).toEqual(['student', 'maintainer'])
})
