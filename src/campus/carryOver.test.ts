import { selectAttendanceBySubjectId } from '../attendance/subjectAttendance'
import { selectUnmarkedOccurrences } from '../attendance/unmarkedOccurrences'
import { applyPendingWrites } from '../sync/applyPendingWrites'
import { createGroupsWrite } from '../sync/preferenceWrites'
import { findRecord } from '../sync/recordIndex'
import {
  buildHoliday,
  buildRecord,
  buildSlot,
  buildStudentData,
  buildSubject,
  buildSubjectPreference,
  buildTimetable,
  buildWeeklyRecords,
  MONDAY,
} from '../testing/factories'
import { createCarryOverWrites, selectCarryOverOffers } from './carryOver'

const NOW_MS = Date.parse('2027-01-11T12:00:00Z')
const LAST_MONDAY = '2027-01-04'

function buildSection(ownerId, { name = 'Physics', code = null, start = '10:00', ...fields } = {}) {
  const subject = buildSubject({ name, code })
  const slot = buildSlot({ subjectId: subject.id, start, end: '18:00' })
  return { subject, slot, timetable: buildTimetable({ ownerId, subjects: [subject], slots: [slot], ...fields }) }
}

function buildMove(sections, options = {}) {
  const timetables = sections.map(({ timetable }) => timetable)
  return buildStudentData({ timetable: timetables.at(-1), earlierTimetables: timetables.slice(0, -1), ...options })
}

function buildBaseline({ subject }, attendedCount, heldCount, baselineDate) {
  return buildSubjectPreference({
    subjectId: subject.id,
    baseline: { attendedCount, heldCount, baselineDate },
    loggedAt: `${baselineDate}T08:00:00.000Z`,
  })
}

const acceptOffers = (data, nowMs = NOW_MS) =>
  applyPendingWrites(data, createCarryOverWrites(data, selectCarryOverOffers(data), nowMs))
const mark = (data, record) =>
  applyPendingWrites(data, [{ kind: 'record', record: { ...record, loggedAt: '2027-01-11T13:00:00.000Z' } }])
const moveTo = (data, { timetable }) => ({ ...data, account: { ...data.account, timetableId: timetable.id } })

function getTotals(data, { subject }) {
  const { presentCount, heldCount } = selectAttendanceBySubjectId(data).get(subject.id)
  return `${presentCount}/${heldCount}`
}

const [first, second] = [buildSection('A'), buildSection('B')]
const twoOfThree = buildWeeklyRecords(first.slot, ['present', 'absent', 'present'])

describe('totals', () => {
  test('14/20 stays 14/20', () => {
    const records = buildWeeklyRecords(first.slot, [
      ...Array(14).fill('present'),
      ...Array(6).fill('absent'),
      'cancelled',
    ])

    expect(getTotals(acceptOffers(buildMove([first, second], { records })), second)).toBe('14/20')
  })

  test('an earlier baseline is included', () => {
    const subjectPreferences = [buildBaseline(first, 8, 12, LAST_MONDAY)]

    expect(
      getTotals(acceptOffers(buildMove([first, second], { records: twoOfThree, subjectPreferences })), second),
    ).toBe('9/13')
  })

  test("a record on the earlier section's holiday is left out", () => {
    const earlier = { timetable: { ...first.timetable, holidays: [buildHoliday({ startDate: LAST_MONDAY })] } }

    expect(getTotals(acceptOffers(buildMove([earlier, second], { records: twoOfThree })), second)).toBe('1/2')
  })

  test('classes marked since the move add to the totals', () => {
    const records = [...twoOfThree, buildRecord(second.slot, { date: '2027-01-18' })]

    expect(getTotals(acceptOffers(buildMove([first, second], { records })), second)).toBe('3/4')
  })

  test('totals pass through a section in which nothing was carried over', () => {
    const third = buildSection('C')
    const records = [...twoOfThree, buildRecord(second.slot, { date: LAST_MONDAY, start: '14:00' })]

    expect(getTotals(acceptOffers(buildMove([first, second, third], { records })), third)).toBe('3/4')
  })

  test('going back to a section counts its own records once', () => {
    const records = [...twoOfThree, buildRecord(second.slot)]
    const subjectPreferences = [buildBaseline(second, 2, 3, '2027-01-05')]
    const data = buildMove([second, first], { records, subjectPreferences, followedFrom: '2027-01-12' })

    expect(getTotals(acceptOffers(data), first)).toBe('3/4')
  })
})

describe('the day of the move', () => {
  const records = [...twoOfThree, buildRecord(first.slot)]

  test('a mark moves to the same class in the new timetable', () => {
    const data = acceptOffers(buildMove([first, second], { records }))

    expect(findRecord(data.records, { slotId: second.slot.id, date: MONDAY }).status).toBe('present')
  })

  test('marking that class again does not double it', () => {
    const data = mark(acceptOffers(buildMove([first, second], { records })), buildRecord(second.slot))

    expect(getTotals(data, second)).toBe('3/4')
  })

  test('a class marked in both timetables counts once, as the new one has it', () => {
    const data = buildMove([first, second], { records: [...records, buildRecord(second.slot, { status: 'absent' })] })

    expect(getTotals(acceptOffers(data), second)).toBe('2/4')
  })

  test('a mark moves to one of two parallel labs, not to both', () => {
    const slots = ['B1', 'B2'].map((group) => buildSlot({ subjectId: second.subject.id, group }))
    const withLabs = { timetable: { ...second.timetable, slots } }

    const data = acceptOffers(buildMove([first, withLabs], { records: [buildRecord(first.slot)] }))

    expect(getTotals(data, second)).toBe('1/1')
  })

  test.each(['B1', 'B2'])('a mark moved before group %s is chosen is not asked for again', (chosenGroup) => {
    const slots = ['B1', 'B2'].map((group) => buildSlot({ subjectId: second.subject.id, group }))
    const withLabs = { timetable: { ...second.timetable, slots } }
    const accepted = acceptOffers(buildMove([first, withLabs], { records: [buildRecord(first.slot)] }))

    const data = applyPendingWrites(accepted, [
      createGroupsWrite(accepted.account, second.timetable.id, [chosenGroup], NOW_MS),
    ])

    expect(selectUnmarkedOccurrences(data, { date: MONDAY, time: '19:00' })).toEqual([])
  })

  test('a morning class in the old section and an afternoon class in the new one both count', () => {
    const afternoon = buildSection('B', { start: '14:00' })

    const data = mark(acceptOffers(buildMove([first, afternoon], { records })), buildRecord(afternoon.slot))

    expect(getTotals(data, afternoon)).toBe('4/5')
  })

  test('a second move on that day does not count the mark again', () => {
    const [afternoon, evening] = [buildSection('B', { start: '14:00' }), buildSection('C', { start: '17:00' })]
    const afterFirstMove = acceptOffers(buildMove([first, evening, afternoon], { records }))

    expect(getTotals(acceptOffers(moveTo(afterFirstMove, evening), NOW_MS + 1000), evening)).toBe('3/4')
  })
})

describe('offers', () => {
  const listOfferedNames = (data) => selectCarryOverOffers(data).map(({ subject }) => subject.name)

  test('an accepted offer is not made again', () => {
    expect(listOfferedNames(acceptOffers(buildMove([first, second], { records: twoOfThree })))).toEqual([])
  })

  test('a subject with no counted class is not offered', () => {
    expect(listOfferedNames(buildMove([first, second]))).toEqual([])
  })

  test('a subject with another name is not offered', () => {
    expect(
      listOfferedNames(buildMove([first, buildSection('B', { name: 'Biology' })], { records: twoOfThree })),
    ).toEqual([])
  })

  test('a lecture is not offered to the lab that shares its code', () => {
    const lecture = buildSection('A', { code: 'PH101' })
    const subjects = [
      buildSubject({ name: 'Physics Lab', code: 'PH101' }),
      buildSubject({ name: 'Physics', code: 'PH101' }),
    ]
    const records = buildWeeklyRecords(lecture.slot, ['present'])

    expect(listOfferedNames(buildMove([lecture, buildSection('B', { subjects })], { records }))).toEqual(['Physics'])
  })

  test('a new term starts from nothing', () => {
    const archived = { timetable: { ...first.timetable, archivedOn: MONDAY } }

    expect(listOfferedNames(buildMove([archived, buildSection('A', { version: 2 })], { records: twoOfThree }))).toEqual(
      [],
    )
  })

  test('a section left during an earlier term is not offered in the new one', () => {
    const sections = [first, buildSection('B', { archivedOn: MONDAY }), buildSection('B', { version: 2 })]
    const data = buildMove(sections, { records: twoOfThree })
    data.account.enrollments[0].followedFrom = '2026-08-03'

    expect(listOfferedNames(data)).toEqual([])
  })

  test('a timetable whose term ended before the move is not offered', () => {
    const ended = { timetable: { ...first.timetable, termEnd: '2027-01-08' } }

    expect(listOfferedNames(buildMove([ended, second], { records: twoOfThree }))).toEqual([])
  })
})
