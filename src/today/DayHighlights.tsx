import { HolidayPanel } from '../holidays/HolidayPanel'
import { useStudentData } from '../sync/UserSessionContext'
import { formatWeekday } from '../time/format'
import { useNow } from '../time/useClock'
import type { DaySchedule, Occurrence } from '../timetable/occurrences'
import { selectSchedule } from '../timetable/schedule'
import { Banner } from '../ui/Banner'
import { findFirstAfterHoliday, findUpNext } from './currentClasses'
import { EmptyDay } from './EmptyDay'
import { NextClassCard } from './NextClassCard'
import { OngoingCard } from './OngoingCard'
import { formatNearDate } from './todayText'
import { UpNextCard } from './UpNextCard'

/** Everything between the date strip and the list of classes. */
export function DayHighlights({ day, ongoing }: { day: DaySchedule; ongoing: Occurrence | undefined }) {
  const now = useNow()
  const schedule = useStudentData(selectSchedule)
  const { date, holiday, followedWeekday, occurrences, cancelledOccurrences } = day
  const upNext = date === now.date ? findUpNext(schedule, now) : undefined
  const firstAfterHoliday = upNext ? undefined : findFirstAfterHoliday(schedule, date)

  return (
    <>
      {followedWeekday !== null && !day.isOutsideTerm && (
        <Banner icon="swap-horizontal" message={`This day follows ${formatWeekday(followedWeekday)}'s timetable`} />
      )}
      {holiday && <HolidayPanel date={date} />}
      {!holiday && occurrences.length + cancelledOccurrences.length === 0 && <EmptyDay day={day} />}
      {ongoing && <OngoingCard occurrence={ongoing} />}
      {upNext && <UpNextCard occurrence={upNext} isHero={!ongoing && occurrences.length > 0} />}
      {firstAfterHoliday && (
        <NextClassCard
          occurrence={firstAfterHoliday}
          label={`Back on ${formatNearDate(firstAfterHoliday.date, date)}`}
        />
      )}
    </>
  )
}
