import type { Holiday } from '../api/generated/types.gen'
import type { StudentData } from '../sync/snapshot'
import { addDays, listDates, type LocalDate } from '../time/calendar'
import { getDaySchedule } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { countSilencedReminders, type PlannedReminder, REMINDER_WINDOW_DAYS } from './reminderPlan'

export type SilencedDay = { id: string; kind: 'holiday'; holiday: Holiday; silencedCount: number }
export type AgendaItem = PlannedReminder | SilencedDay

/** Groups `reminders` under the date of their class, and puts each holiday of the window in place of its reminders. */
export function buildReminderAgenda(
  data: StudentData,
  reminders: PlannedReminder[],
  today: LocalDate,
): { date: LocalDate; items: AgendaItem[] }[] {
  const windowEnd = addDays(today, REMINDER_WINDOW_DAYS)
  return listDates(today, addDays(windowEnd, 1))
    .map((date) => {
      const { holiday } = getDaySchedule(selectSchedule(data), date)
      const items: AgendaItem[] =
        holiday && date <= windowEnd
          ? [{ id: date, kind: 'holiday', holiday, silencedCount: countSilencedReminders(data, date) }]
          : reminders.filter(({ occurrence }) => occurrence.date === date)
      return { date, items }
    })
    .filter(({ items }) => items.length > 0)
}
