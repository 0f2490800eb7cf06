import { getWeekday, MINUTES_PER_HOUR, toMinuteOfDay } from '../time/calendar'
import type { DaySchedule } from './occurrences'
import type { TimeRange } from './slots'
import { listAllOccurrences } from './timetableView'

const FRIDAY = 5
export const HOURS_PER_DAY = 24
const MIN_HOUR_COUNT = 4
const DEFAULT_FIRST_HOUR = 9
/** A shorter class is drawn at this length, so that its label fits. */
const MIN_BLOCK_MINUTES = 25
const MIN_WORD_COLUMNS = 6

export type HourRange = { firstHour: number; lastHour: number }

export type GridBlock<Item> = {
  item: Item
  startMinute: number
  endMinute: number
  laneIndex: number
  laneCount: number
}

/** Monday to Friday always have a column; a weekend day has one only when it has classes. */
export function listGridDays(week: readonly DaySchedule[]): DaySchedule[] {
  return week.filter((day) => getWeekday(day.date) <= FRIDAY || listAllOccurrences(day).length > 0)
}

/** Returns the whole hours that cover `ranges`. */
export function getHourRange(ranges: readonly TimeRange[]): HourRange {
  const startHours = ranges.map(({ start }) => Math.floor(toMinuteOfDay(start) / MINUTES_PER_HOUR))
  const endHours = ranges.map(({ end }) => Math.ceil(toMinuteOfDay(end) / MINUTES_PER_HOUR))
  const earliestHour = ranges.length > 0 ? Math.min(...startHours) : DEFAULT_FIRST_HOUR
  const firstHour = Math.min(earliestHour, HOURS_PER_DAY - MIN_HOUR_COUNT)
  return { firstHour, lastHour: Math.max(firstHour + MIN_HOUR_COUNT, ...endHours) }
}

/** Puts overlapping `items`, which are in order of time, side by side. A chain of overlaps shares one lane count. */
export function layOutBlocks<Item extends TimeRange>(items: readonly Item[]): GridBlock<Item>[] {
  const blocks: GridBlock<Item>[] = []
  let cluster: GridBlock<Item>[] = []
  let laneEndMinutes: number[] = []

  for (const item of items) {
    const startMinute = toMinuteOfDay(item.start)
    const endMinute = Math.max(toMinuteOfDay(item.end), startMinute + MIN_BLOCK_MINUTES)
    const isLaneFree = (laneEndMinute: number): boolean => laneEndMinute <= startMinute
    if (laneEndMinutes.every(isLaneFree)) {
      cluster = []
      laneEndMinutes = []
    }
    const laneIndex = laneEndMinutes.some(isLaneFree) ? laneEndMinutes.findIndex(isLaneFree) : laneEndMinutes.length
    laneEndMinutes[laneIndex] = endMinute
    const block = { item, startMinute, endMinute, laneIndex, laneCount: 0 }
    blocks.push(block)
    cluster.push(block)
    for (const member of cluster) member.laneCount = laneEndMinutes.length
  }
  return blocks
}

function getInitials(words: readonly string[], maxLength: number): string {
  const [firstWord = ''] = words
  if (words.length === 1) return [...firstWord].slice(0, maxLength).join('')
  const majorWords = words.filter((word) => !/^(and|of|the|to|in|for|&|-)$/i.test(word))
  const initials = majorWords.map((word) => [...word][0]).slice(0, maxLength)
  return initials.join('').toUpperCase()
}

/** An abbreviation reads better when it ends in a consonant: "Datab.", not "Databa.". */
function abbreviateWord(word: string, maxLength: number): string {
  const characters = [...word]
  if (characters.length <= maxLength) return word
  const prefix = characters.slice(0, maxLength - 1).join('')
  return `${prefix.replace(/[aeiou]+$/, '')}.`
}

/** Breaks `name` into lines between words, shortening long words. Where that cannot fit, returns its initials. */
export function fitLabel(name: string, columnCount: number, lineCount: number): string[] {
  const words = name.split(/\s+/)
  const lines: string[] = []
  for (const word of words) {
    const fittedWord = abbreviateWord(word, columnCount)
    const extendedLine = `${lines.at(-1)} ${fittedWord}`
    if (lines.length > 0 && extendedLine.length <= columnCount) lines[lines.length - 1] = extendedLine
    else lines.push(fittedWord)
  }
  const isLegible = columnCount >= MIN_WORD_COLUMNS && lines.length <= lineCount
  // Capitals are wider than the average character.
  return isLegible ? lines : [getInitials(words, Math.max(2, Math.min(columnCount - 1, 4)))]
}
