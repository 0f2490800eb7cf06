import { fireEvent, screen, within } from '@testing-library/react-native'

import { buildHoliday, buildSlot, buildStudentData, buildTimetable, MONDAY } from '../testing/factories'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'

const MAINTAINER = { role: 'maintainer' }

async function openTimetable(timetableFields, options = {}, now = {}) {
  await renderApp({ data: buildStudentData({ timetable: buildTimetable(timetableFields), ...options }), now })
  await pressByRole('tab', 'Timetable')
  return within(screen.getByTestId('timetable-screen'))
}

test('the day list shows the free time between classes', async () => {
  const tab = await openTimetable({ slots: [buildSlot(), buildSlot({ start: '12:45', end: '13:45' })] })

  expect(tab.getByText('1 h 45 min free')).toBeOnTheScreen()
})

test('only the class in progress is marked Now', async () => {
  const tab = await openTimetable({ slots: [buildSlot(), buildSlot({ start: '11:00', end: '12:00' })] })

  expect(tab.getAllByText('Now')).toHaveLength(1)
})

test('a holiday is named above the classes that it clears', async () => {
  const tab = await openTimetable({ slots: [buildSlot()], holidays: [buildHoliday()] })

  expect(tab.getByText('Founders Day')).toBeOnTheScreen()
})

test('a member who opens a class gets its details and no form', async () => {
  const tab = await openTimetable({ slots: [buildSlot()] })

  fireEvent.press(tab.getByRole('button', { name: 'Operating Systems' }))
  await advanceTime(0)

  expect(screen.getByRole('button', { name: 'See attendance' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Save class' })).toBeNull()
})

test("an editor can show another group's class", async () => {
  const slots = [buildSlot({ group: 'B1', weekday: 1, start: '14:00', end: '15:00' }), buildSlot({ group: 'B2' })]
  const tab = await openTimetable({ slots }, { groups: ['B2'], account: MAINTAINER })
  expect(tab.queryByText('Group B1')).toBeNull()

  fireEvent.press(tab.getByRole('switch'))
  await advanceTime(0)

  expect(tab.getByText('Group B1')).toBeOnTheScreen()
})

test("a Monday class that is added on Wednesday shows in this week's grid", async () => {
  const wednesday = '2027-01-13'
  const tab = await openTimetable({ slots: [buildSlot({ validFrom: wednesday })] }, {}, { date: wednesday })

  await pressByRole('radio', 'Week')

  expect(tab.getByRole('button', { name: 'Operating Systems · Monday 11 January · 10:00–11:00' })).toBeOnTheScreen()
})

test('an earlier week shows the classes that it had', async () => {
  const tab = await openTimetable({
    slots: [buildSlot({ room: 'Old', validUntil: MONDAY }), buildSlot({ validFrom: MONDAY })],
  })

  await pressByRole('button', 'Previous week')

  expect(tab.getByText('Old')).toBeOnTheScreen()
})
