import { screen, within } from '@testing-library/react-native'
import { SectionList } from 'react-native'

import { createFixedConnectivity } from '../testing/createTestServices'
import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildSubject,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
  MONDAY,
} from '../testing/factories'
import { createMemoryKeyValueStore } from '../testing/memoryStores'
import { mockApi, replyWithJson } from '../testing/mockApi'
import { advanceTime, changeAppState, pressByRole, renderApp } from '../testing/renderApp'
import { getStatusButton, pressStatusButton } from '../testing/statusButtons'

const physics = buildSubject({ name: 'Physics' })
const earlySlot = buildSlot({ subjectId: physics.id, start: '09:00', end: '10:00' })
const ongoingSlot = buildSlot({ room: 'LH-204' })
const lateSlot = buildSlot({ subjectId: physics.id, start: '11:15', end: '12:15' })
const ONGOING_CLASS = 'Operating Systems at 10:00'

function renderToday({ timetable, now, services, ...options } = {}) {
  const slots = [earlySlot, ongoingSlot, lateSlot]
  const fullTimetable = buildTimetable({ subjects: [DEFAULT_SUBJECT, physics], slots, ...timetable })
  return renderApp({ data: buildStudentData({ timetable: fullTimetable, ...options }), now, services })
}

describe('the cards', () => {
  test('count down as the minute changes', async () => {
    await renderToday()

    await advanceTime(60_000)

    expect(screen.getByTestId('ongoing')).toHaveTextContent(/39 min left/)
    expect(screen.getByTestId('up-next')).toHaveTextContent(/in 54 min/)
  })

  test('show the earlier-ending of two overlapping classes as ongoing, and list the other', async () => {
    await renderToday({ timetable: { slots: [{ ...earlySlot, end: '12:00' }, ongoingSlot] } })

    expect(screen.getByTestId('ongoing')).toHaveTextContent(/Operating Systems/)
    expect(screen.getByRole('button', { name: /On now/ })).toHaveTextContent(/Physics/)
  })

  test('say how many classes the percentage leaves out', async () => {
    await renderToday({ followedFrom: '2026-12-21', records: buildWeeklyRecords(ongoingSlot, ['present']) })

    expect(screen.getByText('100.0% · can miss 0 · 2 not marked')).toBeOnTheScreen()
  })

  test("name the next class's day once today's are over", async () => {
    await renderToday({ timetable: { slots: [ongoingSlot, buildSlot({ weekday: 2 })] }, now: { time: '18:00' } })

    expect(screen.getByTestId('up-next')).toHaveTextContent(/Up Next · Tomorrow.*in 16 h/)
  })
})

describe('marking', () => {
  test('one tap gives a haptic and updates the percentage and hint', async () => {
    const records = buildWeeklyRecords(ongoingSlot, ['present', 'present', 'present', 'absent'])
    const { services } = await renderToday({ records })

    await pressStatusButton(ONGOING_CLASS, 'Absent')

    expect(services.device.playTapHaptic).toHaveBeenCalledTimes(1)
    expect(within(screen.getByTestId('ongoing')).getByText('60.0% · must attend 3')).toBeOnTheScreen()
  })

  test('Undo restores the previous status, also after a double tap', async () => {
    await renderToday({ records: [buildRecord(ongoingSlot)] })
    await pressStatusButton(ONGOING_CLASS, 'Absent')
    await pressStatusButton(ONGOING_CLASS, 'Absent')

    await pressByRole('button', 'Undo')

    expect(getStatusButton(ONGOING_CLASS, 'Present')).toBeChecked()
  })

  test('a mark that cannot be stored is rolled back with a message', async () => {
    const keyValueStore = createMemoryKeyValueStore()
    await renderToday({ services: { keyValueStore } })
    jest.spyOn(keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'))

    await pressStatusButton(ONGOING_CLASS, 'Present')

    expect(getStatusButton(ONGOING_CLASS, 'Present')).not.toBeChecked()
    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen()
  })

  test('a class that has not started has disabled buttons and the reason', async () => {
    await renderToday()

    expect(getStatusButton('Physics at 11:15', 'Present')).toBeDisabled()
    expect(screen.getByText('Mark from 11:15')).toBeOnTheScreen()
  })

  test('Mark all marks the classes that have started', async () => {
    await renderToday()

    await pressByRole('button', 'Mark all')
    await pressByRole('button', /All absent/)

    expect(screen.getByText('2 classes marked absent')).toBeOnTheScreen()
    expect(getStatusButton('Physics at 09:00', 'Absent')).toBeChecked()
  })
})

describe('one class in two slots', () => {
  const labs = ['B1', 'B2'].map((group) => buildSlot({ group }))
  const getOngoingCard = () => screen.getByTestId('ongoing')

  test("a mark made under another group's lab is changed, not doubled", async () => {
    await renderToday({ timetable: { slots: labs }, groups: ['B2'], records: [buildRecord(labs[0])] })

    await pressStatusButton(ONGOING_CLASS, 'Absent')

    expect(getOngoingCard()).toHaveTextContent(/0\.0% · must attend 3/)
  })

  test('Mark all writes one record for it', async () => {
    await renderToday({ timetable: { slots: labs }, groups: ['B1', 'B2'] })

    await pressByRole('button', 'Mark all')
    await pressByRole('button', /All absent/)

    expect(getOngoingCard()).toHaveTextContent(/0\.0% · must attend 3/)
  })

  test('Mark all asks for the group while none is chosen', async () => {
    await renderToday({ timetable: { slots: labs } })

    await pressByRole('button', 'Mark all')
    await pressByRole('button', 'Choose group')

    expect(screen.getByText('Tick every group you are in')).toBeOnTheScreen()
  })
})

describe('other days', () => {
  test('a past day has a dot until its classes are marked', async () => {
    await renderToday({ timetable: { slots: [ongoingSlot] }, followedFrom: '2027-01-01' })
    await pressByRole('button', 'Previous week')
    expect(screen.getByRole('button', { name: 'Monday 4 January · has classes not marked' })).toBeSelected()

    await pressStatusButton(ONGOING_CLASS, 'Present')

    expect(screen.getByRole('button', { name: 'Monday 4 January' })).toBeSelected()
  })

  test('a future day cannot be marked', async () => {
    await renderToday()

    await pressByRole('button', 'Next week')

    expect(getStatusButton(ONGOING_CLASS, 'Present')).toBeDisabled()
  })

  test.each([
    ['button', 'Back to today'],
    ['tab', 'Today'],
  ])('the %s "%s" returns to today', async (role, name) => {
    await renderToday()
    await pressByRole('button', 'Next week')

    await pressByRole(role, name)

    expect(screen.getByText('Monday 11 January · 2025 CSE, A')).toBeOnTheScreen()
  })

  test('the screen rolls over at midnight', async () => {
    await renderToday({ now: { time: '23:59' } })

    await advanceTime(60_000)

    expect(screen.getByText('Tuesday 12 January · 2025 CSE, A')).toBeOnTheScreen()
  })

  test('returning to the app on a later day shows that day, whichever was open', async () => {
    await renderToday()
    await pressByRole('button', 'Previous week')

    jest.setSystemTime(new Date('2027-01-13T08:00'))
    await changeAppState('active')

    expect(screen.getByText('Wednesday 13 January · 2025 CSE, A')).toBeOnTheScreen()
  })
})

describe('exceptional days', () => {
  test('a holiday is named and lists no class', async () => {
    await renderToday({ timetable: { holidays: [buildHoliday()] } })

    expect(screen.getByText('Founders Day')).toBeOnTheScreen()
    expect(screen.queryAllByRole('radio')).toHaveLength(0)
  })

  test('a coming holiday names the day on which classes resume', async () => {
    const holidays = [buildHoliday({ startDate: '2027-01-14' })]
    await renderToday({ timetable: { slots: [buildSlot({ weekday: 5 })], holidays } })

    await pressByRole('button', /Thursday 14 January/)

    expect(screen.getByText('Back on Friday')).toBeOnTheScreen()
  })

  test('an extra class is labelled', async () => {
    const extraSlot = { ...earlySlot, isExtra: true, validFrom: MONDAY, validUntil: '2027-01-12' }
    await renderToday({ timetable: { slots: [extraSlot] } })

    expect(screen.getByText('Extra')).toBeOnTheScreen()
  })

  test('a followed weekday is named', async () => {
    await renderToday({
      timetable: { dayOverrides: [{ date: '2027-01-16', weekday: 1 }] },
      now: { date: '2027-01-16' },
    })

    expect(screen.getByText("This day follows Monday's timetable")).toBeOnTheScreen()
  })

  test('a class cancelled in the timetable is labelled and has no buttons', async () => {
    const slotOverrides = [
      { slotId: earlySlot.id, date: MONDAY, isCancelled: true, start: null, end: null, room: null },
    ]
    await renderToday({ timetable: { slotOverrides } })

    expect(screen.getByText('Called off')).toBeOnTheScreen()
    expect(screen.queryByLabelText('Physics at 09:00')).toBeNull()
  })

  test.each([
    ['a maintainer with no timetable', { timetable: { slots: [] }, account: { role: 'maintainer' } }, 'Scan timetable'],
    ['a member with no timetable', { timetable: { slots: [] } }, 'Change section'],
    ['a free day', { now: { date: '2027-01-12' } }, 'See your week'],
    ['a day after the term', { timetable: { termEnd: '2027-01-08' } }, 'See attendance'],
  ])('%s has "No classes today" and a next action', async (_description, options, actionLabel) => {
    await renderToday(options)

    expect(screen.getByText('No classes today')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: actionLabel })).toBeOnTheScreen()
  })
})

test('an idle poll renders neither the Today list nor the Attendance list', async () => {
  const requests = mockApi({
    'GET /sync': () => replyWithJson({ cursor: '1', isSnapshot: false, account: null, timetables: null, records: [] }),
  })
  await renderToday({ services: { connectivity: createFixedConnectivity(true) } })
  await pressByRole('tab', 'Attendance')
  await advanceTime(1000)
  const renderList = jest.spyOn(SectionList.prototype, 'render')

  await advanceTime(15_000)

  expect(requests.filter(({ route }) => route === 'GET /sync')).toHaveLength(4)
  expect(renderList).not.toHaveBeenCalled()
})

test('a new minute renders the list once', async () => {
  await renderToday()
  await advanceTime(1000)
  const renderList = jest.spyOn(SectionList.prototype, 'render')

  await advanceTime(60_000)

  expect(renderList).toHaveBeenCalledTimes(1)
})
