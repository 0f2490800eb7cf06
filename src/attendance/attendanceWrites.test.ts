import { EMPTY_RECORD_INDEX, putRecords } from '../sync/recordIndex'
import { buildRecord, buildSlot } from '../testing/factories'
import { createRecordWrite } from './attendanceWrites'

const known = buildRecord(buildSlot(), { loggedAt: '2027-01-11T10:30:00+05:30' })
const records = putRecords(EMPTY_RECORD_INDEX, [known])

test('a write is logged at the time of the device', () => {
  const write = createRecordWrite(records, known, 'absent', Date.parse('2027-01-11T06:00:00Z'))

  expect(write.record.loggedAt).toBe('2027-01-11T06:00:00.000Z')
})

test('a write beats the record that it replaces when the clock is behind', () => {
  const write = createRecordWrite(records, known, 'absent', Date.parse('2020-01-01T00:00:00Z'))

  expect(write.record.loggedAt).toBe('2027-01-11T05:00:00.001Z')
})

test('a change of status keeps the subject and times of the record', () => {
  const editedClass = { ...known, subjectId: 'another subject', start: '14:00', end: '15:00' }

  const write = createRecordWrite(records, editedClass, 'absent', 0)

  expect(write.record).toMatchObject({ subjectId: known.subjectId, start: '10:00', end: '11:00' })
})
