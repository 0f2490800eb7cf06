import { addHolidayExemption } from '../../src/api/generated'
import {
  addClasses,
  API_URL,
  captureScreen,
  createUser,
  expect,
  fillPickerField,
  getDate,
  goOffline,
  joinSection,
  setUpSection,
  test,
  TODAY,
} from '../support'
import { announceHoliday, listSampleClasses, openHolidayForm, openHolidayList } from '../support/holidays'

async function setUpMaintainer() {
  const maintainer = await createUser({ displayName: 'Class Representative' })
  const section = await setUpSection(maintainer)
  await addClasses(maintainer, listSampleClasses())
  return { maintainer, section }
}

test('holiday form', async ({ openApp }) => {
  const { maintainer } = await setUpMaintainer()
  await announceHoliday(maintainer, { startDate: getDate(3) })
  const page = await openApp(maintainer)
  const submitButton = page.getByRole('button', { name: 'Announce holiday', exact: true })
  await openHolidayForm(page)
  await captureScreen(page, 'holiday-form')

  await page.getByRole('radio', { name: 'Whole batch' }).click()
  await fillPickerField(page, 'First day', getDate(-3))
  await submitButton.click()
  await captureScreen(page, 'holiday-form-invalid')

  await page.getByRole('textbox', { name: 'Name' }).fill('Mid-term break')
  await fillPickerField(page, 'First day', getDate(1))
  await fillPickerField(page, 'Last day', getDate(14))
  await captureScreen(page, 'holiday-form-range')

  await page.route(`${API_URL}/holidays`, (route) => route.abort())
  await submitButton.click()
  await expect(page.getByText("Can't reach Rollbell")).toBeVisible()
  await captureScreen(page, 'holiday-form-failed')

  await goOffline(page)
  await captureScreen(page, 'holiday-form-offline')
})

test('holiday list', async ({ openApp }) => {
  const { maintainer, section } = await setUpMaintainer()
  const otherMaintainer = await createUser({ displayName: 'Batch Coordinator' })
  await setUpSection(otherMaintainer, { name: 'B', batchId: section.batchId })
  await announceHoliday(otherMaintainer, { scope: 'batch', name: 'Makar Sankranti', startDate: TODAY })
  const sportsDay = await announceHoliday(otherMaintainer, {
    scope: 'batch',
    name: 'Sports Day',
    startDate: getDate(4),
  })
  await addHolidayExemption({ client: maintainer.client, path: { holidayId: sportsDay.id } })
  await announceHoliday(maintainer, { name: 'Mid-term break', startDate: getDate(14), endDate: getDate(18) })
  await announceHoliday(maintainer, {
    name: 'Industrial visit to the regional power and water authorities',
    startDate: getDate(-10),
  })
  const page = await openApp(maintainer)
  await expect(page.getByTestId('holiday-panel')).toBeVisible()
  await captureScreen(page, 'holiday-today')

  await openHolidayList(page)
  await captureScreen(page, 'holiday-list')

  await page.getByRole('button', { name: /^Sports Day/ }).click()
  await captureScreen(page, 'holiday-details-exempt')

  await page.getByRole('button', { name: 'Close' }).click()
  await page.getByRole('button', { name: /^Mid-term break/ }).click()
  await captureScreen(page, 'holiday-details')

  await page.getByRole('button', { name: 'Delete holiday' }).click()
  await captureScreen(page, 'holiday-delete')
})

test('no holidays', async ({ openApp }) => {
  const { section } = await setUpMaintainer()
  const member = await createUser()
  await joinSection(member, section)
  const page = await openApp(member)

  await openHolidayList(page)
  await captureScreen(page, 'holiday-list-empty')
})

test('personal days off', async ({ openApp }) => {
  const user = await createUser()
  await joinSection(user, null)
  const page = await openApp(user)

  await openHolidayForm(page)
  await captureScreen(page, 'holiday-form-personal')
})
