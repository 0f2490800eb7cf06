import { buildRecord, buildSlot, buildStudentData, DEFAULT_SUBJECT, MONDAY } from '../testing/factories'
import { baselineFormSchema, previewBaseline } from './baselineForm'

const parseCounts = (attendedCount, heldCount) =>
  baselineFormSchema.safeParse({ attendedCount, heldCount, baselineDate: MONDAY })

test('spaces and leading zeros are accepted', () => {
  expect(parseCounts(' 08', '12 ').data).toEqual({ attendedCount: 8, heldCount: 12, baselineDate: MONDAY })
})

test.each([
  ['', '12', 'Enter a whole number.'],
  ['8.5', '12', 'Enter a whole number.'],
  ['8', '', 'Enter a whole number.'],
  ['8', '10000', 'The most you can enter is 9999.'],
  ['13', '12', "This can't be more than the classes held."],
])('"%s" attended of "%s" held is refused with "%s"', (attendedCount, heldCount, expectedMessage) => {
  expect(parseCounts(attendedCount, heldCount).error.issues.map(({ message }) => message)).toEqual([expectedMessage])
})

test('the preview adds the records from the baseline date on', () => {
  const slot = buildSlot()
  const data = buildStudentData({ records: [buildRecord(slot), buildRecord(slot, { date: '2027-01-04' })] })

  const preview = previewBaseline(data, DEFAULT_SUBJECT.id, {
    attendedCount: '8',
    heldCount: '12',
    baselineDate: MONDAY,
  })

  expect(preview).toMatchObject({ presentCount: 9, heldCount: 13 })
})
