import { screen } from '@testing-library/react-native'

import { buildSlot, buildStudentData, buildTimetable } from '../testing/factories'
import { pressByRole, renderApp } from '../testing/renderApp'

async function openExport(services = {}) {
  const runtime = await renderApp({
    data: buildStudentData({ timetable: buildTimetable({ slots: [buildSlot()] }) }),
    services,
  })
  await pressByRole('tab', 'Settings')
  await pressByRole('button', /Export/)
  return runtime
}

test('the calendar file goes to the share sheet', async () => {
  const { services } = await openExport()

  await pressByRole('button', /Calendar file/)

  expect(services.fileSharer.shareFile.mock.calls).toMatchObject([[{ name: 'timetable-2027-01-11.ics' }]])
})

test('attendance cannot be exported before a class is marked', async () => {
  await openExport()

  expect(screen.queryByRole('button', { name: /Every marked class/ })).toBeNull()
  expect(screen.getAllByText('Mark a class first')).toHaveLength(2)
})

test('a file that cannot be written says what to do', async () => {
  await openExport({ fileSharer: { shareFile: () => Promise.reject(new Error('Disk full')) } })

  await pressByRole('button', /Calendar file/)

  expect(screen.getByText(/Couldn't share the file/)).toBeOnTheScreen()
})
