import { addClasses, captureScreen, createUser, expect, getDate, putPastRecords, setUpSection, test } from '../support'

const LONG_NAME = 'Professional Ethics and Human Values in Software Engineering'

async function createStudent({ hasClasses }: { hasClasses: boolean }) {
  const user = await createUser()
  await setUpSection(user)
  if (!hasClasses) return user
  const classes = [
    { subject: 'Operating Systems', time: '11:00-12:00' },
    { subject: LONG_NAME, time: '14:00-15:00' },
  ] as const
  const [systems, ethics] = await addClasses(user, [...classes], { termEnd: getDate(28) })
  await putPastRecords(user, systems, Array(9).fill('present'))
  await putPastRecords(user, ethics, ['present', 'absent', 'absent', 'present', 'absent', 'present'])
  return user
}

for (const [state, hasClasses] of [
  ['filled', true],
  ['empty', false],
] as const) {
  test(`planner, ${state}`, async ({ openApp }) => {
    const page = await openApp(await createStudent({ hasClasses }))
    await page.getByRole('tab', { name: 'Attendance' }).click()
    await page.getByRole('button', { name: 'Plan ahead' }).click()
    await expect(page.getByText('Tick the classes you might miss')).toBeVisible()
    await captureScreen(page, `planner-${state}`)

    if (hasClasses) {
      await page.getByRole('button', { name: 'Miss the whole day' }).click()
      await page.getByTestId('forecast').last().scrollIntoViewIfNeeded()
      await captureScreen(page, 'planner-result')
    }

    await page.getByRole('radio', { name: 'Rest of term' }).click()
    await captureScreen(page, `planner-term-${state}`)
  })

  test(`export, ${state}`, async ({ openApp }) => {
    const page = await openApp(await createStudent({ hasClasses }))
    await page.getByRole('tab', { name: 'Settings' }).click()
    await page.getByRole('button', { name: 'Export' }).click()
    await expect(page.getByText('Calendar file', { exact: true })).toBeVisible()
    await captureScreen(page, `export-${state}`)
  })
}
