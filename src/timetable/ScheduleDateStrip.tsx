import { useCallback } from 'react'

import { joinDetails } from '../common/text'
import { useStudentData } from '../sync/UserSessionContext'
import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate, WEEKDAYS } from '../time/calendar'
import { formatDate, formatDateRange, formatWeekday } from '../time/format'
import { useToday } from '../time/useClock'
import { DateStrip } from '../ui/DateStrip'
import { getDaySchedule } from './occurrences'
import { selectSchedule } from './schedule'

type Props = {
  selectedDate: LocalDate
  /** Keep it stable: a new function restarts a swipe. */
  onSelect(date: LocalDate): void
  /** Dates that get a dot, and what the dot means to a screen reader. */
  marker?: { dates: ReadonlySet<LocalDate>; label: string }
}

/** The week that holds `selectedDate`, with holidays tinted. */
export function ScheduleDateStrip({ selectedDate, onSelect, marker }: Props) {
  const schedule = useStudentData(selectSchedule)
  const today = useToday()
  const weekStart = getWeekStart(selectedDate)
  const changeWeek = useCallback(
    (direction: number) => onSelect(addDays(selectedDate, direction * DAYS_PER_WEEK)),
    [onSelect, selectedDate],
  )

  const days = WEEKDAYS.map((weekday) => {
    const date = addDays(weekStart, weekday - 1)
    const { holiday } = getDaySchedule(schedule, date)
    const hasDot = marker?.dates.has(date) ?? false
    return {
      key: date,
      label: formatWeekday(weekday, 'short'),
      dayNumber: Number(formatDate(date, 'day')),
      'aria-label': joinDetails(formatDate(date, 'long'), holiday && 'holiday', hasDot && marker?.label),
      isToday: date === today,
      isTinted: holiday !== null,
      hasDot,
    }
  })

  return (
    <DateStrip
      days={days}
      selectedKey={selectedDate}
      onSelect={onSelect}
      onWeekChange={changeWeek}
      weekLabel={
        weekStart === getWeekStart(today)
          ? 'This week'
          : formatDateRange(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1))
      }
    />
  )
}
