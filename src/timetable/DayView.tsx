import { getWeekday, type LocalDate } from '../time/calendar'
import { formatWeekday } from '../time/format'
import { Banner } from '../ui/Banner'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { DayList } from './DayList'
import { getDaySchedule, type Occurrence } from './occurrences'
import { OutsideTermCard } from './OutsideTermCard'
import type { Schedule } from './schedule'
import { ScheduleDateStrip } from './ScheduleDateStrip'
import { listAllOccurrences } from './timetableView'

type Props = {
  schedule: Schedule
  date: LocalDate
  onSelectDate(date: LocalDate): void
  onOpen(occurrence: Occurrence): void
  /** Absent for a member, who cannot add a class. */
  onAdd?(): void
}

export function DayView({ schedule, date, onSelectDate, onOpen, onAdd }: Props) {
  const { timetable } = schedule
  const day = getDaySchedule(schedule, date)

  function renderClasses() {
    if (day.isOutsideTerm) return <OutsideTermCard timetable={timetable} date={date} onSelectDate={onSelectDate} />
    if (listAllOccurrences(day).length > 0) {
      return <DayList timetable={timetable} day={day} onOpen={onOpen} />
    }
    return (
      <Card>
        <EmptyState
          icon="cafe-outline"
          title={`No classes on ${formatWeekday(getWeekday(date))}`}
          message="The whole day is free."
          secondaryAction={onAdd && { label: 'Add a class', icon: 'add', onPress: onAdd }}
        />
      </Card>
    )
  }

  return (
    <>
      <ScheduleDateStrip selectedDate={date} onSelect={onSelectDate} />
      {day.holiday && <Banner icon="sunny" title={day.holiday.name} message="Holiday. No classes take place." />}
      {day.followedWeekday !== null && (
        <Banner icon="swap-horizontal" message={`Follows ${formatWeekday(day.followedWeekday)}'s timetable`} />
      )}
      {renderClasses()}
    </>
  )
}
