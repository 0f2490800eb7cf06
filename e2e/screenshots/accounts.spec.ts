import {
  API_URL,
  addClasses,
  captureScreen,
  createUniqueSuffix,
  createUser,
  expect,
  goOffline,
  joinSection,
  putPastRecords,
  setUpSection,
  test,
} from '../support'
import {
  fillTextField,
  joinSectionOnScreen,
  openSectionPreview,
  openSetting,
  openTab,
  pressButton,
} from '../support/accounts'

const LONG_NAME = 'Electronics and Telecommunication Engineering (Honours) 2025'
const LONG_COLLEGE_PREFIX =
  'The Northern Lakeside Memorial Educational Trust College of Engineering, Applied Sciences and Management Campus'

const CLASSES = [
  { subject: 'Discrete Mathematics', time: '09:00-10:00', weekday: 1, room: 'LH-204' },
  { subject: 'Operating Systems', time: '10:00-11:00', weekday: 1, room: 'LH-204' },
  { subject: 'Database Lab', time: '14:00-16:00', weekday: 1, room: 'Lab 3', group: 'B1' },
  { subject: 'Networks Lab', time: '14:00-16:00', weekday: 1, room: 'Lab 1', group: 'B2' },
  { subject: 'Machine Learning', time: '09:00-10:00', weekday: 2, room: 'LH-101' },
  { subject: 'Cryptography', time: '09:00-10:00', weekday: 2, room: 'LH-102' },
] as const

async function setUpClass(options = {}, displayName = 'Class Representative') {
  const maintainer = await createUser({ displayName })
  const section = await setUpSection(maintainer, options)
  return { maintainer, section, slots: await addClasses(maintainer, [...CLASSES]) }
}

test('campus picker', async ({ openApp }) => {
  const suffix = createUniqueSuffix()
  const { section } = await setUpClass({ collegeName: `Lakeside Polytechnic ${suffix}` })
  await setUpSection(await createUser(), { batchId: section.batchId, name: 'B' })
  const page = await openApp(await createUser())
  await expect(page.getByText(/\d+ members?/).first()).toBeVisible()
  await captureScreen(page, 'picker-colleges')

  await page.getByRole('searchbox').fill('Zzyzx')
  await expect(page.getByText('No college matches')).toBeVisible()
  await captureScreen(page, 'picker-no-match')

  await pressButton(page, 'Add college')
  await fillTextField(page, 'Name', `lakeside politechnic ${suffix}`)
  await expect(page.getByText('Is it one of these?')).toBeVisible()
  await captureScreen(page, 'picker-add-suggestions')

  await fillTextField(page, 'Name', section.collegeName.toLowerCase())
  await pressButton(page, 'Add college')
  await expect(page.getByText('already in the list')).toBeVisible()
  await captureScreen(page, 'picker-add-existing')

  await pressButton(page, 'Use the existing college')
  await pressButton(page, '2025 CSE')
  await captureScreen(page, 'picker-sections')

  await pressButton(page, /^B 1 member/)
  await expect(page.getByText('No timetable yet')).toBeVisible()
  await captureScreen(page, 'picker-preview-empty')

  await pressButton(page, 'Back')
  await pressButton(page, /^A 1 member/)
  await expect(page.getByText('6 classes a week')).toBeVisible()
  await captureScreen(page, 'picker-preview')

  await pressButton(page, 'Join')
  await page.getByRole('checkbox', { name: 'Group B2' }).click()
  await page.getByRole('checkbox', { name: 'Cryptography' }).click()
  await captureScreen(page, 'groups-and-electives')
})

test('campus picker while loading and offline', async ({ openApp }) => {
  const user = await createUser()
  await joinSection(user, null)
  const page = await openApp(user)
  await page.route(`${API_URL}/colleges*`, () => undefined)
  await openSetting(page, 'Join a section')
  await captureScreen(page, 'picker-loading')

  await page.unrouteAll()
  await goOffline(page)
  await page.getByRole('searchbox').fill('City')
  await expect(page.getByText("Couldn't load the colleges")).toBeVisible()
  await captureScreen(page, 'picker-offline')

  await pressButton(page, 'Back')
  await pressButton(page, 'My groups and electives')
  await captureScreen(page, 'groups-and-electives-empty')
})

test('longest names', async ({ openApp }) => {
  const collegeName = `${LONG_COLLEGE_PREFIX} ${createUniqueSuffix()}`
  const sectionName = 'Evening Division for Lateral Entry and Exchange Students Two'
  const { maintainer, section } = await setUpClass({ collegeName, batchName: LONG_NAME, name: sectionName }, LONG_NAME)
  await addClasses(maintainer, [{ subject: LONG_NAME, time: '08:00-09:00', weekday: 1, group: 'B1' }])
  const page = await openApp(maintainer)
  await openTab(page, 'Settings')
  await captureScreen(page, 'settings-long-names')

  await pressButton(page, 'Maintainers')
  await expect(page.getByText("It's just you so far")).toBeVisible()
  await captureScreen(page, 'maintainers-long-names')

  await pressButton(page, 'Back')
  await pressButton(page, 'Change section')
  await page.getByRole('searchbox').fill(collegeName)
  await expect(page.getByText(collegeName)).toBeVisible()
  await captureScreen(page, 'picker-long-names')

  await openSectionPreview(page, section)
  await expect(page.getByText('7 classes a week')).toBeVisible()
  await captureScreen(page, 'picker-preview-long-names')
})

test('maintainers and change of section', async ({ openApp }) => {
  const { maintainer, section, slots } = await setUpClass()
  for (const displayName of ['Front Row Student', 'Lab Partner'])
    await joinSection(await createUser({ displayName }), section)
  await putPastRecords(maintainer, slots[0], ['present', 'present', 'absent'])
  await putPastRecords(maintainer, slots[1], ['present', 'present'])
  const { section: otherSection } = await setUpClass({ batchId: section.batchId, name: 'B' })
  const page = await openApp(maintainer)
  await openSetting(page, 'Maintainers')
  await expect(page.getByText('Lab Partner')).toBeVisible()
  await captureScreen(page, 'maintainers')

  await pressButton(page, 'Lab Partner')
  await captureScreen(page, 'maintainers-member')

  await pressButton(page, 'Close')
  await pressButton(page, 'Back')
  await pressButton(page, 'Change section')
  await expect(page.getByText(/\d+ members?/).last()).toBeVisible()
  await captureScreen(page, 'change-section')

  await joinSectionOnScreen(page, otherSection)
  await page.getByRole('radio', { name: 'Lab Partner' }).click()
  await captureScreen(page, 'change-section-successor')

  await pressButton(page, 'Hand over and leave')
  await pressButton(page, 'Done')
  await expect(page.getByText('2/3 attended · 66.7%')).toBeVisible()
  await captureScreen(page, 'carry-over')

  await pressButton(page, 'Decide later')
  await captureScreen(page, 'group-prompt')
  await openTab(page, 'Attendance')
  await captureScreen(page, 'carry-over-prompt')

  await openSetting(page, 'Maintainers')
  await expect(page.getByText('Can edit', { exact: true })).toBeVisible()
  await captureScreen(page, 'maintainers-read-only')
})

test('settings', async ({ openApp }) => {
  const page = await openApp((await setUpClass()).maintainer)
  await openTab(page, 'Settings')
  await captureScreen(page, 'settings')

  const sheets = { goal: /^Goal/, name: /^Name/, password: 'Set a password', 'delete-account': 'Delete account' }
  for (const [captureName, buttonName] of Object.entries(sheets)) {
    await pressButton(page, buttonName)
    await captureScreen(page, `settings-${captureName}`)
    await pressButton(page, 'Close')
  }
  await page.getByText(/^Rollbell \d/).evaluate((element) => element.scrollIntoView())
  await captureScreen(page, 'settings-account')

  await goOffline(page)
  await page.getByRole('radio', { name: 'System' }).click()
  await pressButton(page, 'Sign out')
  await captureScreen(page, 'settings-sign-out-unsynced')
})
