import { fitLabel, getHourRange, layOutBlocks } from './weekGridLayout'

const parseRanges = (...texts) => texts.map((text) => ({ start: text.slice(0, 5), end: text.slice(-5) }))
const listLanes = (...texts) =>
  layOutBlocks(parseRanges(...texts)).map(({ laneIndex, laneCount }) => `${laneIndex + 1}/${laneCount}`)

test('back-to-back classes each fill the column', () => {
  expect(listLanes('09:00-10:00', '10:00-11:00')).toEqual(['1/1', '1/1'])
})

test('overlapping classes reuse a free lane, and a later class fills the column', () => {
  expect(listLanes('09:00-11:00', '09:30-10:00', '10:00-11:00', '11:00-12:00')).toEqual(['1/2', '2/2', '2/2', '1/1'])
})

test('a very short class is not covered by the next one', () => {
  expect(listLanes('09:00-09:10', '09:10-10:00')).toEqual(['1/2', '2/2'])
})

test('the axis covers the classes in whole hours', () => {
  expect(getHourRange(parseRanges('08:30-09:30', '16:00-17:10'))).toEqual({ firstHour: 8, lastHour: 18 })
})

test('the axis ends at midnight at the latest', () => {
  expect(getHourRange(parseRanges('23:00-23:59'))).toEqual({ firstHour: 20, lastHour: 24 })
})

test('a label breaks between words and shortens a long one', () => {
  expect(fitLabel('Discrete Mathematics II', 9, 3)).toEqual(['Discrete', 'Mathemat.', 'II'])
})

test('a label that does not fit becomes initials', () => {
  expect(fitLabel('Design and Analysis of Algorithms', 9, 2)).toEqual(['DAA'])
})
