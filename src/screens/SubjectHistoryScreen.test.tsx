import { fireEvent, screen } from '@testing-library/react-native'

import { createFixedConnectivity } from '../testing/createTestServices'
import { mockApi, replyWithJson } from '../testing/mockApi'
import { addDays } from '../time/calendar'
import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildSubject,
  buildSubjectPreference,
  buildTimetable,
  buildWeeklyRecords,
  DEFAULT_SUBJECT,
  MONDAY,
} from '../testing/factories'
import { advanceTime, pressByRole, renderApp } from '../testing/renderApp'

const slot = buildSlot()
/** Present on 28 December and absent on 4 January. */
const records = buildWeeklyRecords(slot, ['present', 'absent'])

async function renderHistory({ timetable, services, ...options } = {}) {
  await renderApp({
    services,
    data: buildStudentData({ timetable: buildTimetable({ slots: [slot], ...timetable }), records, ...options }),
  })
  await pressByRole('tab', 'Attendance')
  await pressByRole('button', /^Operating Systems · /)
}

test('below the goal, it names the recovery date', async () => {
  await renderHistory()

  expect(screen.getByText('1 of 2 attended. Go to the next 2 and you are back at 75% on Mon 18 Jan.')).toBeOnTheScreen()
})

test('it says when too few classes are left to recover', async () => {
  await renderHistory({ timetable: { termEnd: '2027-01-15' } })

  expect(screen.getByText(/too few classes left/)).toBeOnTheScreen()
})

test('the strip reads out the run of classes', async () => {
  await renderHistory()

  expect(screen.getByLabelText('Last 2 classes, oldest first: present, absent')).toBeOnTheScreen()
})

test('changing a status updates the figures', async () => {
  await renderHistory()

  await pressByRole('button', /^Mon 4 Jan/)
  await pressByRole('radio', 'Present')

  expect(screen.getByText(/^2 of 2 attended/)).toBeOnTheScreen()
})

test('Undo restores a deleted record of a deleted slot', async () => {
  await renderHistory({ timetable: { slots: [{ ...slot, validUntil: '2027-01-05' }] } })
  await pressByRole('button', /^Mon 4 Jan/)
  await pressByRole('button', 'Delete record')
  expect(screen.queryByText('Mon 4 Jan')).toBeNull()

  await pressByRole('button', 'Undo')

  expect(screen.getByRole('button', { name: /^Mon 4 Jan/ })).toHaveTextContent(/10:00–11:00.*Absent/)
})

test('a record on a holiday is shown as not counted', async () => {
  await renderHistory({ timetable: { holidays: [buildHoliday({ startDate: '2027-01-04' })] } })

  expect(screen.getByText('Founders Day · Absent, not counted')).toBeOnTheScreen()
})

test('a subject with no records points to Today', async () => {
  await renderHistory({ records: [] })

  await pressByRole('button', 'Go to Today')

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected()
})

test('a subject that a sync removes is reported as gone', async () => {
  const { account, timetables } = buildStudentData({ timetable: buildTimetable({ subjects: [] }) })
  mockApi()
  await renderHistory({ services: { connectivity: createFixedConnectivity(true) } })

  mockApi({ 'GET /sync': () => replyWithJson({ cursor: '2', isSnapshot: true, account, timetables, records: [] }) })
  await advanceTime(30_000)

  expect(screen.getByText('This subject is gone')).toBeOnTheScreen()
})

test('of 1,000 records only the first rows are mounted', async () => {
  const dates = Array.from({ length: 1000 }, (_, index) => addDays(MONDAY, -1 - index))
  await renderHistory({ records: dates.map((date) => buildRecord(slot, { date })) })

  expect(screen.getAllByText('10:00–11:00').length).toBeLessThan(100)
})

describe('Match college record', () => {
  const baseline = { attendedCount: 8, heldCount: 12, baselineDate: MONDAY }

  async function enterTotals(attendedCount, heldCount) {
    await pressByRole('button', /Match college record/)
    fireEvent.changeText(screen.getByLabelText('Classes attended'), attendedCount)
    fireEvent.changeText(screen.getByLabelText('Classes held'), heldCount)
    await advanceTime(0)
  }

  test('8 of 12 gives 66.7% and must attend 4, and earlier records are not counted', async () => {
    await renderHistory()
    await enterTotals('8', '12')

    await pressByRole('button', 'Save totals')

    expect(screen.getByText('66.7%')).toBeOnTheScreen()
    expect(screen.getByText('Must attend 4')).toBeOnTheScreen()
    expect(screen.getAllByText('In college record')).toHaveLength(2)
  })

  describe('with a second subject', () => {
    const physics = buildSubject({ name: 'Physics' })
    const timetable = {
      subjects: [DEFAULT_SUBJECT, physics],
      slots: [slot, buildSlot({ subjectId: physics.id, weekday: 2 })],
    }

    async function saveAndOpenNext() {
      await renderHistory({ timetable })
      await enterTotals('8', '12')
      await pressByRole('button', /^Held before, /)
      fireEvent.changeText(screen.getByTestId('picker'), '2027-01-08')
      await pressByRole('button', 'Save and next')
    }

    test('Save and next opens an empty form for that subject', async () => {
      await saveAndOpenNext()

      expect(screen.getByRole('heading', { name: 'Physics' })).toBeOnTheScreen()
      expect(screen.getByLabelText('Classes held')).toHaveDisplayValue('')
    })

    test('Save and next keeps the date', async () => {
      await saveAndOpenNext()

      expect(screen.getByRole('button', { name: 'Held before, Fri 8 Jan' })).toBeOnTheScreen()
    })

    test('the last subject without totals offers no Save and next', async () => {
      await saveAndOpenNext()

      expect(screen.queryByRole('button', { name: 'Save and next' })).toBeNull()
    })
  })

  describe('with totals from two weeks ago', () => {
    const subjectPreferences = [buildSubjectPreference({ baseline: { ...baseline, baselineDate: '2026-12-28' } })]

    test('new totals warn that the marks since then are added', async () => {
      await renderHistory({ subjectPreferences })

      await enterTotals('9', '14')

      expect(screen.getByText(/adds the 2 classes you marked since Mon 28 Dec/)).toBeOnTheScreen()
    })

    test('moving the date to today counts those marks once', async () => {
      await renderHistory({ subjectPreferences })
      await enterTotals('9', '14')

      await pressByRole('button', 'Use today')
      await pressByRole('button', 'Save totals')

      expect(screen.getByText(/^9 of 14 attended\./)).toBeOnTheScreen()
    })
  })

  test('the totals of a merged subject are shown', async () => {
    const merged = buildSubject({ name: 'OS', mergedIntoId: DEFAULT_SUBJECT.id })

    await renderHistory({
      timetable: { subjects: [DEFAULT_SUBJECT, merged] },
      subjectPreferences: [buildSubjectPreference({ subjectId: merged.id, baseline })],
    })

    expect(screen.getByText('8 of 12 attended before Mon 11 Jan')).toBeOnTheScreen()
  })

  test('more attended than held is refused beside the field', async () => {
    await renderHistory()
    await enterTotals('13', '12')

    await pressByRole('button', 'Save totals')

    expect(screen.getByText("This can't be more than the classes held.")).toBeOnTheScreen()
  })

  test('leaving with typed totals asks first', async () => {
    await renderHistory()
    await enterTotals('8', '12')

    await pressByRole('button', 'Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('Undo restores removed totals', async () => {
    await renderHistory({ subjectPreferences: [buildSubjectPreference({ baseline })] })
    await pressByRole('button', /Match college record/)
    await pressByRole('button', 'Remove these totals')
    expect(screen.getByText('50.0%')).toBeOnTheScreen()

    await pressByRole('button', 'Undo')

    expect(screen.getByText('8 of 12 attended before Mon 11 Jan')).toBeOnTheScreen()
  })
})
