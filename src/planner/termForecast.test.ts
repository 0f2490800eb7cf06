import { buildSlot, buildStudentData, buildSubjectPreference, buildTimetable, MONDAY } from '../testing/factories'
import { describeShortfall, selectTermForecasts } from './termForecast'

const EIGHTH_MONDAY = '2027-03-01'

function forecastTerm(attendedCount, heldCount, { termEnd = EIGHTH_MONDAY, time = '08:00' } = {}) {
  const data = buildStudentData({
    timetable: buildTimetable({ slots: [buildSlot()], termEnd }),
    subjectPreferences: [buildSubjectPreference({ baseline: { attendedCount, heldCount, baselineDate: MONDAY } })],
  })
  return selectTermForecasts(data, { date: MONDAY, time })[0]
}

test('without a term end there is no forecast', () => {
  expect(forecastTerm(9, 12, { termEnd: null })).toBeUndefined()
})

test('at 9 of 12 with 8 left, 2 can be missed and the best is 85%', () => {
  expect(forecastTerm(9, 12)).toMatchObject({ remainingCount: 8, missableCount: 2, bestPercent: 85 })
})

test('a class that is over does not remain', () => {
  expect(forecastTerm(9, 12, { time: '11:00' }).remainingCount).toBe(7)
})

test('no more classes can be missed than remain', () => {
  expect(forecastTerm(40, 40).missableCount).toBe(8)
})

test('a goal that needs every remaining class has no shortfall', () => {
  expect(describeShortfall(forecastTerm(7, 12))).toBeNull()
})

test('must attend 12 with 8 left is a shortfall', () => {
  expect(describeShortfall(forecastTerm(6, 12))).toBe(
    'You must attend 12, but only 8 classes remain. Attending every class ends the term at 70.0%.',
  )
})
