import { act, fireEvent, screen } from '@testing-library/react-native'

import { createFakePushGateway } from '../../dev/standIns/createFakePushGateway'
import {
  buildHoliday,
  buildSlot,
  buildStudentData,
  buildSubjectPreference,
  buildTimetable,
  MONDAY,
} from '../testing/factories'
import { mockApi } from '../testing/mockApi'
import { advanceTime, changeAppState, pressByRole, renderApp } from '../testing/renderApp'
import { toLocalDateTime } from '../time/calendar'

const slots = [buildSlot({ start: '14:00', end: '15:00' }), buildSlot({ weekday: 2, start: '09:00', end: '10:00' })]

async function launchApp({
  permission = 'granted',
  holidays = [],
  pushGateway = createFakePushGateway({ permission }),
  ...options
} = {}) {
  mockApi()
  const data = buildStudentData({ timetable: buildTimetable({ slots, holidays }), ...options })
  const { services } = await renderApp({ data, services: { pushGateway } })
  const listPendingTimes = () => pushGateway.listScheduled().map(({ fireAt }) => toLocalDateTime(new Date(fireAt)).time)
  return { ...services, listPendingTimes }
}

async function openSettings(options) {
  const app = await launchApp(options)
  await pressByRole('tab', 'Settings')
  return app
}

describe('settings', () => {
  test('show the next reminder', async () => {
    await openSettings()

    expect(screen.getByText('Next: Operating Systems at 13:50')).toBeOnTheScreen()
  })

  test('name the day of a next reminder that is not today', async () => {
    await openSettings({ holidays: [buildHoliday()] })

    expect(screen.getByText('Next: Operating Systems tomorrow at 08:50')).toBeOnTheScreen()
  })

  test('switching reminders off cancels them', async () => {
    const { listPendingTimes } = await openSettings()

    await pressByRole('switch', /^Class reminders/)

    expect(listPendingTimes()).toEqual([])
  })

  test('a typed lead time reschedules the reminders', async () => {
    const { listPendingTimes } = await openSettings()
    await pressByRole('button', /^Remind me/)

    fireEvent.changeText(screen.getByLabelText('Minutes before class'), '47')
    await pressByRole('button', 'Save')

    expect(listPendingTimes()).toEqual(['13:13', '08:13'])
  })

  test('a subject gets its own lead time', async () => {
    const { listPendingTimes } = await openSettings()
    await pressByRole('button', /^By subject/)
    await pressByRole('button', /^Operating Systems/)

    await pressByRole('radio', 'Own time')
    await pressByRole('radio', '1 h')
    await pressByRole('button', 'Save')

    expect(listPendingTimes()).toEqual(['13:00', '08:00'])
  })

  test('a muted subject returns to the usual time', async () => {
    const { listPendingTimes } = await openSettings({
      subjectPreferences: [buildSubjectPreference({ isMuted: true, leadMin: 60 })],
    })
    await pressByRole('button', /^By subject/)
    await pressByRole('button', /^Operating Systems/)

    await pressByRole('radio', 'Usual time')
    await pressByRole('button', 'Save')

    expect(listPendingTimes()).toEqual(['13:50', '08:50'])
  })

  test('the upcoming list shows that a holiday was silenced', async () => {
    await openSettings({ holidays: [buildHoliday({ startDate: '2027-01-12' })] })

    await pressByRole('button', /^Upcoming reminders/)

    expect(screen.getByText('Holiday · 1 reminder silenced')).toBeOnTheScreen()
  })

  test('"Ring on time" opens the exact alarm settings', async () => {
    const { pushGateway } = await openSettings()

    await pressByRole('button', /^Ring on time/)

    expect(pushGateway.exactAlarmSettingsOpenCount).toBe(1)
  })
})

describe('permission', () => {
  test('is not requested before the explanation is accepted', async () => {
    const { pushGateway } = await launchApp({ permission: 'requestable' })

    await pressByRole('button', 'Turn on')
    await pressByRole('button', 'Not now')

    expect(pushGateway.permission).toBe('requestable')
  })

  test('granted after the explanation schedules the reminders', async () => {
    const { listPendingTimes } = await launchApp({ permission: 'requestable' })

    await pressByRole('button', 'Turn on')
    await pressByRole('button', 'Turn on reminders')

    expect(listPendingTimes()).toEqual(['13:50', '08:50'])
  })

  test('denied at the prompt leaves a banner that opens the system settings', async () => {
    const { pushGateway, device } = await launchApp({ permission: 'requestable' })
    pushGateway.promptResult = 'blocked'
    await pressByRole('button', 'Turn on')
    await pressByRole('button', 'Turn on reminders')

    await pressByRole('button', 'Open settings')

    expect(device.openSystemSettings).toHaveBeenCalledTimes(1)
  })

  test('granted in the system settings schedules the reminders on return', async () => {
    const { pushGateway, listPendingTimes } = await launchApp({ permission: 'blocked' })
    pushGateway.permission = 'granted'

    await changeAppState('active')

    expect(listPendingTimes()).toEqual(['13:50', '08:50'])
  })

  test('has no banner while reminders are off', async () => {
    await launchApp({ permission: 'blocked', settings: { remindersOn: false } })

    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull()
  })
})

describe('tapping a reminder', () => {
  test('opens Today from a stacked screen of another tab', async () => {
    const { pushGateway } = await openSettings()
    await pressByRole('button', /^Upcoming reminders/)

    await act(() => pushGateway.respond(`classStart/${MONDAY}/${slots[0].id}/0`))
    await advanceTime(0)

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected()
  })

  test('opens the class’s date when the tap launched the app', async () => {
    const pushGateway = createFakePushGateway()
    pushGateway.start = (handleEvent) =>
      handleEvent({ kind: 'tap', reminderId: `classStart/2027-01-12/${slots[1].id}/0` })

    await launchApp({ pushGateway })

    expect(screen.getByRole('heading', { name: /^(Tuesday|Tomorrow)$/ })).toBeOnTheScreen()
  })
})
