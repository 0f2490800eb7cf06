import { fireEvent, screen } from '@testing-library/react-native'

import { createFixedConnectivity } from '../testing/createTestServices'
import { buildHoliday, buildRecord, buildSlot, buildStudentData, buildTimetable } from '../testing/factories'
import { mockApi, replyWithError, replyWithJson } from '../testing/mockApi'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'

const slots = [buildSlot(), buildSlot({ weekday: 2 })]

function renderWithHolidays(holidays, { role = 'maintainer', isOnline = true, records = [] } = {}) {
  const data = buildStudentData({ timetable: buildTimetable({ slots, holidays }), account: { role }, records })
  return renderApp({ data, services: { connectivity: createFixedConnectivity(isOnline) } })
}

async function openFromTimetable(rowName) {
  await pressByRole('tab', 'Timetable')
  await pressByRole('button', rowName)
}

async function pickDate(fieldName, date) {
  await pressByRole('button', fieldName)
  fireEvent.changeText(screen.getByTestId('picker'), date)
  await advanceTime(0)
}

async function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name)
  await advanceTime(0)
}

const listSentHolidays = (requests) =>
  requests.filter(({ route }) => route === 'POST /holidays').map(({ body }) => body)

describe('the form', () => {
  async function openForm(handlers = {}, options = {}) {
    const requests = mockApi(handlers)
    await renderWithHolidays([], options)
    await openFromTimetable(/^Announce holiday/)
    return requests
  }

  test('announces tomorrow for the section by default', async () => {
    const requests = await openForm({ 'POST /holidays': () => replyWithJson(buildHoliday(), 201) })

    await typeName('  Founders Day ')
    await pressByRole('button', 'Announce holiday')

    expect(listSentHolidays(requests)).toMatchObject([
      {
        name: 'Founders Day',
        scope: 'section',
        startDate: '2027-01-12',
        endDate: '2027-01-12',
        localDate: '2027-01-11',
      },
    ])
  })

  test('previews the classes of a range', async () => {
    await openForm()

    await pickDate(/^Last day/, '2027-01-19')

    expect(screen.getByText(/^Clears 3 classes/)).toBeOnTheScreen()
  })

  test('says when it covers past dates', async () => {
    await openForm()

    await pickDate(/^First day/, '2027-01-04')

    expect(screen.getByText('This covers days that have passed')).toBeOnTheScreen()
  })

  test('says at once when the first day moves past the last', async () => {
    await openForm()
    await pickDate(/^Last day/, '2027-01-13')

    await pickDate(/^First day/, '2027-01-20')

    expect(screen.getByText("The last day can't be before the first.")).toBeOnTheScreen()
  })

  test('asks for a name', async () => {
    await openForm()

    await pressByRole('button', 'Announce holiday')

    expect(screen.getByText('Give it a name, such as Founders Day.')).toBeOnTheScreen()
  })

  test('shows a refusal and keeps what was typed', async () => {
    await openForm({ 'POST /holidays': () => replyWithError(429, 'daily_limit_reached') })
    await typeName('Founders Day')

    await pressByRole('button', 'Announce holiday')

    expect(screen.getByText(/You've added 20 of these today/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Founders Day')
  })

  test('repeats its id after a lost reply', async () => {
    const requests = await openForm()
    await typeName('Founders Day')

    await pressByRole('button', 'Announce holiday')
    await pressByRole('button', 'Announce holiday')

    const [first, second] = listSentHolidays(requests)
    expect(second.id).toBe(first.id)
  })

  test('cannot be sent offline', async () => {
    await openForm({}, { isOnline: false })

    expect(screen.getByRole('button', { name: 'Announce holiday' })).toBeDisabled()
  })

  test('asks before discarding a typed name', async () => {
    await openForm()
    await typeName('Founders Day')

    await pressByRole('button', 'Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })
})

describe('the list', () => {
  async function openList(options) {
    mockApi()
    await renderWithHolidays([buildHoliday({ startDate: '2027-01-14' })], options)
    await openFromTimetable(/^Holidays/)
  }

  test('says who announced each holiday', async () => {
    await openList()

    expect(screen.getByText(/Announced by Class Representative/)).toBeOnTheScreen()
  })

  test('offers a member no change', async () => {
    await openList({ role: 'student' })

    await pressByRole('button', /Founders Day/)

    expect(screen.queryAllByRole('button', { name: /Delete holiday|Announce holiday/ })).toEqual([])
  })

  test('shows why a deletion failed', async () => {
    await openList()
    await pressByRole('button', /Founders Day/)
    await pressByRole('button', 'Delete holiday')

    await pressByRole('button', 'Delete')

    expect(screen.getByText("Can't reach Rollbell. Check your internet and try again.")).toBeOnTheScreen()
  })
})

describe('the panel on Today', () => {
  test('counts the silenced reminders', async () => {
    await renderWithHolidays([buildHoliday()], { isOnline: false })

    expect(screen.getByText('1 reminder silenced')).toBeOnTheScreen()
  })

  test('says that an earlier mark is kept', async () => {
    await renderWithHolidays([buildHoliday()], { isOnline: false, records: [buildRecord(slots[0])] })

    expect(screen.getByText(/What you marked for this day is kept/)).toBeOnTheScreen()
  })
})
