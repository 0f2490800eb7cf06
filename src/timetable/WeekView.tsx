import { View } from 'react-native'

import { joinDetails } from '../common/text'
import { addDays, DAYS_PER_WEEK, getWeekStart, listDates, type LocalDate } from '../time/calendar'
import { formatDateRange } from '../time/format'
import { useToday } from '../time/useClock'
import { WeekBar } from '../ui/WeekBar'
import { getDaySchedule, type Occurrence } from './occurrences'
import { OutsideTermCard } from './OutsideTermCard'
import type { Schedule } from './schedule'
import { formatTermWeek } from './termText'
import { WeekGrid } from './WeekGrid'

type Props = {
  schedule: Schedule
  date: LocalDate
  onSelectDate(date: LocalDate): void
  onOpenDay(date: LocalDate): void
  onOpen(occurrence: Occurrence): void
}

export function WeekView({ schedule, date, onSelectDate, onOpenDay, onOpen }: Props) {
  const weekStart = getWeekStart(date)
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1)
  const isThisWeek = getWeekStart(useToday()) === weekStart
  const week = listDates(weekStart, weekEnd).map((weekDate) => getDaySchedule(schedule, weekDate))

  return (
    <View>
      <WeekBar
        label={joinDetails(
          formatTermWeek(schedule.timetable, date),
          isThisWeek ? 'This week' : formatDateRange(weekStart, weekEnd),
        )}
        onWeekChange={(weekOffset) => onSelectDate(addDays(date, weekOffset * DAYS_PER_WEEK))}
      />
      {week.every(({ isOutsideTerm }) => isOutsideTerm) ? (
        <OutsideTermCard timetable={schedule.timetable} date={date} onSelectDate={onSelectDate} />
      ) : (
        <WeekGrid week={week} onOpenDay={onOpenDay} onOpen={onOpen} />
      )}
    </View>
  )
}
