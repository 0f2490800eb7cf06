import { addDays, getWeekday, type LocalDate, toLocalDateTime } from '../../src/time/calendar'

/** The real date, which the server also uses. It is read once, so a test that crosses midnight keeps its dates. */
export const TODAY = toLocalDateTime(new Date()).date

/** `getDate(1)` is tomorrow and `getDate(-7)` is a week ago. */
export function getDate(dayOffset: number): LocalDate {
  return addDays(TODAY, dayOffset)
}

export function getWeekdayAfter(dayOffset: number): number {
  return getWeekday(getDate(dayOffset))
}
